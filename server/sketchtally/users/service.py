import re
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.errors import NotFoundError
from sketchtally.models.user import HANDLE_PATTERN, User


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Lock and return an account, or raise `NotFoundError` when it was deleted.

    Every change to a member's posts, streak, challenges or account takes this lock, before any
    lock on a drawing. FOR NO KEY UPDATE does not block rows that only reference the member.
    """
    user = await session.scalar(
        select(User)
        .where(User.id == user_id, User.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise NotFoundError(f"Member {user_id} does not exist")
    return user


async def get_user_by_handle(session: AsyncSession, *, handle: str) -> User:
    """Return the member with `handle` in any letter case, or raise `NotFoundError`."""
    if not re.fullmatch(HANDLE_PATTERN, handle):
        raise NotFoundError(f"handle does not match {HANDLE_PATTERN}")
    user = await session.scalar(select(User).where(func.lower(User.handle) == handle.lower()))
    if user is None:
        raise NotFoundError(f"No member has the handle {handle!r}")
    return user
