"""An admin's changes to a comment. Both are idempotent; the caller creates the notice."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.blocks.comment_counts import recount_comments
from sketchtally.comments.locking import lock_comment
from sketchtally.models.base import ContentStatus
from sketchtally.models.comment import Comment


async def remove_comment(session: AsyncSession, *, comment_id: UUID) -> Comment:
    return await _set_comment_status(session, comment_id, ContentStatus.REMOVED)


async def restore_comment(session: AsyncSession, *, comment_id: UUID) -> Comment:
    return await _set_comment_status(session, comment_id, ContentStatus.VISIBLE)


async def _set_comment_status(
    session: AsyncSession, comment_id: UUID, status: ContentStatus
) -> Comment:
    comment = await lock_comment(session, comment_id=comment_id)
    comment.status = status
    await recount_comments(session, drawing_ids=[comment.drawing_id])
    return comment
