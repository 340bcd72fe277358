"""Creating and deleting blocks. Each waits for a like or comment that either member is writing."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.blocks.comment_counts import recount_comments
from sketchtally.core.errors import ErrorCode, InvalidInputError
from sketchtally.core.pagination import KeysetQuery, Page
from sketchtally.live_updates.events import BlocksChangedEvent
from sketchtally.live_updates.service import publish_event
from sketchtally.models.block import Block
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing
from sketchtally.models.user import User
from sketchtally.users.locking import lock_users
from sketchtally.users.schemas import MemberSummary, build_member_summary

_BLOCKED_MEMBERS_QUERY = KeysetQuery(
    select(User.id.label("user_id"), User.handle, User.avatar_key)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == bindparam("blocker_id")),
    sort_columns=[Block.created_at, Block.blocked_id],
)


async def create_block(
    session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID, current_time: datetime
) -> None:
    if blocker_id == blocked_id:
        raise InvalidInputError(
            ErrorCode.SELF_TARGET_NOT_ALLOWED, "handle must not be the caller's own handle"
        )
    user_ids = (blocker_id, blocked_id)
    await lock_users(session, user_ids=user_ids)
    await session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=current_time)
        .on_conflict_do_nothing()
    )
    await _propagate_block_change(session, user_ids)


async def delete_block(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    user_ids = (blocker_id, blocked_id)
    await lock_users(session, user_ids=user_ids)
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )
    await _propagate_block_change(session, user_ids)


async def list_blocked_members(
    session: AsyncSession, *, blocker_id: UUID, cursor: str | None
) -> Page[MemberSummary]:
    """Return the members whom `blocker_id` blocks, most recently blocked first."""
    return await _BLOCKED_MEMBERS_QUERY.fetch_page(
        session,
        cursor=cursor,
        build_item=build_member_summary,
        parameters={"blocker_id": blocker_id},
    )


async def _propagate_block_change(session: AsyncSession, user_ids: tuple[UUID, UUID]) -> None:
    await publish_event(session, event=BlocksChangedEvent(user_ids=user_ids))
    drawing_ids = await session.scalars(
        select(Drawing.id)
        .join(Comment)
        .where(tuple_(Drawing.user_id, Comment.user_id).in_([user_ids, user_ids[::-1]]))
    )
    await recount_comments(session, drawing_ids=set(drawing_ids))
