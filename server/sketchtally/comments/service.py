from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.blocks.comment_counts import recount_comments
from sketchtally.blocks.interactions import lock_drawing_for_interaction
from sketchtally.comments.locking import lock_comment
from sketchtally.comments.queries import get_visible_comment
from sketchtally.comments.schemas import CommentRequest
from sketchtally.core.errors import ErrorCode, ForbiddenError
from sketchtally.live_updates.events import CommentsChangedEvent
from sketchtally.live_updates.service import publish_event
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing
from sketchtally.models.notice import NoticeType
from sketchtally.notices.service import create_notice


async def create_comment(
    session: AsyncSession,
    *,
    drawing_id: UUID,
    user_id: UUID,
    fields: CommentRequest,
    current_time: datetime,
) -> UUID:
    """Store a comment, notify the drawing's artist, and return the comment's id."""
    drawing = await lock_drawing_for_interaction(session, drawing_id=drawing_id, user_id=user_id)
    # Strictly increasing times keep the list in commit order, so that a cursor skips no comment.
    earliest_free_time = (
        select(func.max(Comment.created_at) + timedelta.resolution)
        .where(Comment.drawing_id == drawing_id)
        .scalar_subquery()
    )
    comment = Comment(
        drawing_id=drawing_id,
        user_id=user_id,
        client_request_id=fields.client_request_id,
        body=fields.body,
        created_at=func.greatest(current_time, earliest_free_time),
    )
    session.add(comment)
    drawing.comment_count += 1
    await session.flush()

    event = CommentsChangedEvent(
        drawing_id=drawing_id, artist_id=drawing.user_id, comment_count=drawing.comment_count
    )
    await publish_event(session, event=event)
    if drawing.user_id != user_id:
        await create_notice(
            session,
            user_id=drawing.user_id,
            notice_type=NoticeType.DRAWING_COMMENTED,
            drawing_id=drawing_id,
            comment_id=comment.id,
            current_time=current_time,
        )
    return comment.id


async def delete_comment(session: AsyncSession, *, comment_id: UUID, user_id: UUID) -> None:
    """Delete a comment for its author or for the drawing's artist."""
    comment = await lock_comment(session, comment_id=comment_id)
    if user_id != comment.user_id:
        await get_visible_comment(session, comment_id=comment_id, viewer_id=user_id)
        drawing = await session.get_one(Drawing, comment.drawing_id)
        if user_id != drawing.user_id:
            raise ForbiddenError(
                ErrorCode.FORBIDDEN,
                f"Only its author or the drawing's artist can delete comment {comment_id}",
            )
    await session.delete(comment)
    await recount_comments(session, drawing_ids=[comment.drawing_id])
