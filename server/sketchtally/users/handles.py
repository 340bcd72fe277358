"""Look-up of a member by handle."""

import re

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.errors import NotFoundError
from sketchtally.core.text import normalize_identifier
from sketchtally.models.user import HANDLE_PATTERN, User

_SELECT_USER_BY_HANDLE = select(User).where(func.lower(User.handle) == bindparam("handle"))


def normalize_handle(handle: str) -> str:
    """Return the form in which handles are compared: lower case, without a leading "@"."""
    return normalize_identifier(handle).removeprefix("@")


async def get_user_by_handle(session: AsyncSession, *, handle: str) -> User:
    """Return the member with `handle`, or raise `NotFoundError`."""
    normalized_handle = normalize_handle(handle)
    if not re.fullmatch(HANDLE_PATTERN, normalized_handle):
        raise NotFoundError(f"handle does not match {HANDLE_PATTERN}")
    user = await session.scalar(_SELECT_USER_BY_HANDLE, {"handle": normalized_handle})
    if user is None:
        raise NotFoundError(f"No member has the handle {normalized_handle!r}")
    return user
