from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.blocks.interactions import lock_drawing_for_interaction
from sketchtally.core.database import fetch_first_row
from sketchtally.likes.schemas import LikeState
from sketchtally.live_updates.events import LikesChangedEvent
from sketchtally.live_updates.service import publish_event
from sketchtally.models.drawing import Drawing
from sketchtally.models.like import Like
from sketchtally.models.notice import NoticeType
from sketchtally.notices.service import create_notice, reset_like_notice_times

# Each returns a row only when it changed one.
_INSERT_LIKE = insert(Like).on_conflict_do_nothing().returning(Like.user_id)
_DELETE_LIKE = (
    delete(Like)
    .where(Like.drawing_id == bindparam("drawing_id"), Like.user_id == bindparam("user_id"))
    .returning(Like.user_id)
)


async def create_like(
    session: AsyncSession, *, drawing_id: UUID, user_id: UUID, current_time: datetime
) -> LikeState:
    """Like a drawing. A repeated call changes nothing."""
    drawing = await lock_drawing_for_interaction(session, drawing_id=drawing_id, user_id=user_id)
    like = {"drawing_id": drawing_id, "user_id": user_id, "created_at": current_time}
    if await fetch_first_row(session, _INSERT_LIKE, like):
        await _change_like_count(session, drawing, difference=1)
        if drawing.user_id != user_id:
            await create_notice(
                session,
                user_id=drawing.user_id,
                notice_type=NoticeType.DRAWING_LIKED,
                drawing_id=drawing_id,
                current_time=current_time,
            )
    return LikeState(like_count=drawing.like_count, is_liked=True)


async def delete_like(session: AsyncSession, *, drawing_id: UUID, user_id: UUID) -> LikeState:
    """Withdraw a like. A repeated call changes nothing."""
    drawing = await lock_drawing_for_interaction(session, drawing_id=drawing_id, user_id=user_id)
    if await fetch_first_row(session, _DELETE_LIKE, {"drawing_id": drawing_id, "user_id": user_id}):
        await _change_like_count(session, drawing, difference=-1)
        await reset_like_notice_times(session, drawing_ids=[drawing_id])
    return LikeState(like_count=drawing.like_count, is_liked=False)


async def _change_like_count(session: AsyncSession, drawing: Drawing, *, difference: int) -> None:
    """Add `difference` to the count of `drawing`, which the transaction has locked."""
    drawing.like_count += difference
    event = LikesChangedEvent(
        drawing_id=drawing.id, artist_id=drawing.user_id, like_count=drawing.like_count
    )
    await publish_event(session, event=event)
