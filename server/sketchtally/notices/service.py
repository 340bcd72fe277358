"""Changes to notices."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.database import fetch_rows
from sketchtally.core.errors import ResourceNotFoundError
from sketchtally.live_updates.events import NoticesChangedEvent
from sketchtally.live_updates.service import publish_event, publish_events
from sketchtally.models.like import Like
from sketchtally.models.notice import NOTICE_SUBJECT_CONSTRAINT, Notice, NoticeType

_UPSERT_NOTICE = insert(Notice).on_conflict_do_update(
    constraint=NOTICE_SUBJECT_CONSTRAINT,
    set_={Notice.created_at: insert(Notice).excluded.created_at, Notice.read_at: None},
)
_LATEST_LIKE_TIME = (
    select(func.max(Like.created_at))
    .where(Like.drawing_id == Notice.drawing_id, Like.user_id != Notice.user_id)
    .scalar_subquery()
)
_RESET_LIKE_NOTICE_TIMES = (
    update(Notice)
    .where(
        Notice.drawing_id == any_(bindparam("drawing_ids", type_=ARRAY(Uuid))),
        Notice.comment_id.is_(None),
        Notice.type == NoticeType.DRAWING_LIKED,
    )
    .values(created_at=func.coalesce(_LATEST_LIKE_TIME, Notice.created_at))
    .returning(Notice.user_id)
)


async def create_notice(
    session: AsyncSession,
    *,
    user_id: UUID,
    notice_type: NoticeType,
    current_time: datetime,
    drawing_id: UUID | None = None,
    comment_id: UUID | None = None,
    month: date | None = None,
) -> None:
    """Notify `user_id`. An existing notice of the same subject becomes new and unread again.

    A notice about a comment takes both `comment_id` and the comment's `drawing_id`.
    """
    notice = {
        "user_id": user_id,
        "type": notice_type,
        "drawing_id": drawing_id,
        "comment_id": comment_id,
        "month": month,
        "created_at": current_time,
    }
    await session.execute(_UPSERT_NOTICE, notice)
    await publish_event(session, event=NoticesChangedEvent(user_id=user_id))


async def reset_like_notice_times(session: AsyncSession, *, drawing_ids: Collection[UUID]) -> None:
    """Date each drawing's like notice by the latest like that remains after a withdrawal."""
    rows = await fetch_rows(session, _RESET_LIKE_NOTICE_TIMES, {"drawing_ids": list(drawing_ids)})
    events = [NoticesChangedEvent(user_id=row.user_id) for row in set(rows)]
    await publish_events(session, events=events)


async def mark_notices_read(
    session: AsyncSession, *, user_id: UUID, until: datetime, current_time: datetime
) -> None:
    """Mark the notices created at or before `until` as read."""
    await session.execute(
        update(Notice)
        .where(Notice.user_id == user_id, Notice.read_at.is_(None), Notice.created_at <= until)
        .values(read_at=current_time)
    )
    await publish_event(session, event=NoticesChangedEvent(user_id=user_id))


async def mark_notice_read(
    session: AsyncSession, *, user_id: UUID, notice_id: UUID, current_time: datetime
) -> None:
    updated_notice_id = await session.scalar(
        update(Notice)
        .where(Notice.id == notice_id, Notice.user_id == user_id)
        .values(read_at=func.coalesce(Notice.read_at, current_time))
        .returning(Notice.id)
    )
    if updated_notice_id is None:
        raise ResourceNotFoundError("Notice", notice_id)
    await publish_event(session, event=NoticesChangedEvent(user_id=user_id))
