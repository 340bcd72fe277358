from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.errors import ResourceNotFoundError
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing
from sketchtally.users.locking import lock_drawings


async def lock_comment(session: AsyncSession, *, comment_id: UUID) -> Comment:
    """Return a comment after locking its drawing, whose lock guards all of its comments."""
    drawing_ids = select(Comment.drawing_id).where(Comment.id == comment_id)
    await lock_drawings(session, condition=Drawing.id.in_(drawing_ids))
    comment = await session.get(Comment, comment_id, populate_existing=True)
    if comment is None:
        raise ResourceNotFoundError("Comment", comment_id)
    return comment
