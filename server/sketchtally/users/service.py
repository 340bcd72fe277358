import re
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.errors import NotFoundError
from sketchtally.models.user import HANDLE_PATTERN, User

_LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"), User.deleted_at.is_(None))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_SELECT_USER_BY_HANDLE = select(User).where(func.lower(User.handle) == bindparam("handle"))


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Lock and return an account, or raise `NotFoundError` when it was deleted.

    Every change to a member's posts, streak, challenges or account takes this lock, before any
    lock on a drawing. FOR NO KEY UPDATE does not block rows that only reference the member.
    """
    user = await session.scalar(_LOCK_USER, {"user_id": user_id})
    if user is None:
        raise NotFoundError(f"Member {user_id} does not exist")
    return user


async def get_user_by_handle(session: AsyncSession, *, handle: str) -> User:
    """Return the member with `handle` in any letter case, or raise `NotFoundError`."""
    if not re.fullmatch(HANDLE_PATTERN, handle):
        raise NotFoundError(f"handle does not match {HANDLE_PATTERN}")
    user = await session.scalar(_SELECT_USER_BY_HANDLE, {"handle": handle.lower()})
    if user is None:
        raise NotFoundError(f"No member has the handle {handle!r}")
    return user
