"""Row locks. To prevent deadlocks, take members before drawings, and each in id order."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.errors import ResourceNotFoundError
from sketchtally.models.drawing import Drawing
from sketchtally.models.user import User

_LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"), User.deleted_at.is_(None))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Lock and return an account, or raise `NotFoundError` when it was deleted.

    Every change to a member's posts, streak, challenges or account takes this lock. FOR NO KEY
    UPDATE does not block rows that only reference the member.
    """
    user = await session.scalar(_LOCK_USER, {"user_id": user_id})
    if user is None:
        raise ResourceNotFoundError("Member", user_id)
    return user


async def lock_users(session: AsyncSession, *, user_ids: Iterable[UUID]) -> None:
    for user_id in sorted(user_ids):
        await lock_user(session, user_id=user_id)


async def lock_drawings(session: AsyncSession, *, condition: ColumnElement[bool]) -> None:
    await session.execute(
        select(Drawing.id).where(condition).order_by(Drawing.id).with_for_update(key_share=True)
    )
