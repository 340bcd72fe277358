from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.errors import NotFoundError
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing


async def lock_comment(session: AsyncSession, *, comment_id: UUID) -> Comment:
    """Return a comment after locking its drawing, whose lock guards all of its comments."""
    await session.execute(
        select(Drawing.id)
        .join(Comment)
        .where(Comment.id == comment_id)
        .with_for_update(of=Drawing, key_share=True)
    )
    comment = await session.get(Comment, comment_id, populate_existing=True)
    if comment is None:
        raise NotFoundError(f"Comment {comment_id} does not exist or is hidden")
    return comment
