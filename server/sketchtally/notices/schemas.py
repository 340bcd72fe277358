from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from sketchtally.core.dates import Month
from sketchtally.core.schemas import Schema
from sketchtally.models.notice import NoticeType
from sketchtally.users.schemas import MemberSummary


class NoticeDrawing(Schema):
    id: UUID
    title: str
    thumbnail_key: str
    average_color: str


class NoticeResponse(Schema):
    """An entry of the activity list.

    `actor` is the comment's author or the latest member to like the drawing, and
    `otherActorCount` counts the members who liked it earlier. `month` is that of a prize draw.
    """

    id: UUID
    type: NoticeType
    created_at: datetime
    read_at: datetime | None
    actor: MemberSummary | None
    other_actor_count: int
    drawing: NoticeDrawing | None
    comment_body: str | None
    month: Month | None


class PrizeWin(Schema):
    notice_id: UUID
    month: Month


class NoticeSummary(Schema):
    """`unreadCount` is capped at 20. `unreadPrizeWin` is the latest win that is unread."""

    unread_count: int
    unread_prize_win: PrizeWin | None


class MarkNoticesReadRequest(Schema):
    """`until` is the `createdAt` of the newest notice shown, so that later ones stay unread."""

    # The bounds refuse an offset that puts the instant outside the years of `datetime` in UTC.
    until: Annotated[
        AwareDatetime,
        Field(gt=datetime.min.replace(tzinfo=UTC), lt=datetime.max.replace(tzinfo=UTC)),
    ]
