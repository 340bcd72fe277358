from datetime import date, datetime
from uuid import UUID

from sketchtally.core.dates import Month
from sketchtally.core.schemas import Schema
from sketchtally.models.base import ContentStatus
from sketchtally.users.schemas import MemberSummary


class DrawingResponse(Schema):
    """`themeMonth` is null unless this is a theme post; `themeTitle` also in a free-draw month."""

    id: UUID
    title: str
    caption: str
    image_key: str
    thumbnail_key: str
    width: int
    height: int
    average_color: str
    local_date: date
    theme_month: Month | None
    theme_title: str | None
    like_count: int
    comment_count: int
    is_liked: bool
    status: ContentStatus
    created_at: datetime
    artist: MemberSummary
