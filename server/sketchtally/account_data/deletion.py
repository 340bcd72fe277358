"""Deletes an account and everything that belongs to it, in one transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.auth.sessions import end_all_auth_sessions
from sketchtally.blocks.comment_counts import recount_comments
from sketchtally.live_updates.events import DrawingHiddenEvent, LikesChangedEvent
from sketchtally.live_updates.service import publish_events
from sketchtally.media.deletions import schedule_image_deletion
from sketchtally.media.store import ImageStore
from sketchtally.models.block import Block
from sketchtally.models.challenge import Challenge
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.models.like import Like
from sketchtally.models.moderation_action import ModerationAction
from sketchtally.models.notice import Notice
from sketchtally.models.report import Report
from sketchtally.models.streak_state import StreakState
from sketchtally.models.theme_post import ThemePost
from sketchtally.models.user import Role, User
from sketchtally.models.user_achievement import UserAchievement
from sketchtally.notices.service import reset_like_notice_times
from sketchtally.users.locking import lock_drawings, lock_user

_DELETION_LOCK_KEY = 1

# A row is deleted when one of these columns references the member. Prize draws and the actions
# that the member took as an admin are absent: they keep referencing the anonymous row.
_OWNER_COLUMNS = (
    ThemePost.user_id,
    StreakState.user_id,
    UserAchievement.user_id,
    Challenge.user_id,
    Notice.user_id,
    Block.blocker_id,
    Block.blocked_id,
    Report.reporter_id,
    Report.target_user_id,
    ModerationAction.target_user_id,
)


async def delete_account(
    session: AsyncSession, image_store: ImageStore, *, user_id: UUID, current_time: datetime
) -> None:
    """Delete a member's data and end their sessions. Image files are deleted after the commit."""
    # Deletions run one at a time. Two members who block or report each other would otherwise
    # delete the same rows in opposite order and deadlock.
    await session.execute(select(func.pg_advisory_xact_lock(_DELETION_LOCK_KEY)))
    user = await lock_user(session, user_id=user_id)
    await _lock_affected_drawings(session, user_id)
    await _delete_likes(session, user_id)
    await _delete_comments(session, user_id)
    for column in _OWNER_COLUMNS:
        await session.execute(delete(column.class_).where(column == user_id))
    image_keys = await _delete_drawings(session, user_id)
    await schedule_image_deletion(
        session, image_store, keys=[user.avatar_key, *image_keys], current_time=current_time
    )
    await end_all_auth_sessions(session, user_id=user_id)
    _anonymize_user(user, current_time)


async def _lock_affected_drawings(session: AsyncSession, user_id: UUID) -> None:
    """Lock the drawings that the member posted, liked or commented on, in one ascending pass."""
    drawing_ids = union(
        select(Drawing.id).where(Drawing.user_id == user_id).correlate(None),
        select(Like.drawing_id).where(Like.user_id == user_id),
        select(Comment.drawing_id).where(Comment.user_id == user_id),
    )
    await lock_drawings(session, condition=Drawing.id.in_(drawing_ids))


async def _delete_likes(session: AsyncSession, user_id: UUID) -> None:
    result = await session.execute(
        update(Drawing)
        .where(Drawing.id == Like.drawing_id, Like.user_id == user_id)
        .values(like_count=Drawing.like_count - 1)
        .returning(Drawing.id, Drawing.user_id, Drawing.like_count, DRAWING_IS_VISIBLE)
    )
    drawings = result.all()
    await session.execute(delete(Like).where(Like.user_id == user_id))
    events = [
        LikesChangedEvent(drawing_id=drawing_id, artist_id=artist_id, like_count=like_count)
        for drawing_id, artist_id, like_count, is_visible in drawings
        if is_visible
    ]
    await publish_events(session, events=events)
    await reset_like_notice_times(session, drawing_ids=[drawing.id for drawing in drawings])


async def _delete_comments(session: AsyncSession, user_id: UUID) -> None:
    drawing_ids = await session.scalars(
        delete(Comment).where(Comment.user_id == user_id).returning(Comment.drawing_id)
    )
    await recount_comments(session, drawing_ids=set(drawing_ids))


async def _delete_drawings(session: AsyncSession, user_id: UUID) -> list[str]:
    """Delete the member's drawings and return the keys of their image files."""
    result = await session.execute(
        delete(Drawing)
        .where(Drawing.user_id == user_id)
        .returning(
            Drawing.id,
            Drawing.image_key,
            Drawing.thumbnail_key,
            DRAWING_IS_VISIBLE.label("is_visible"),
        )
    )
    drawings = result.all()
    events = [
        DrawingHiddenEvent(drawing_id=drawing.id, artist_id=user_id)
        for drawing in drawings
        if drawing.is_visible
    ]
    await publish_events(session, events=events)
    return [key for drawing in drawings for key in (drawing.image_key, drawing.thumbnail_key)]


def _anonymize_user(user: User, current_time: datetime) -> None:
    user.email = None
    user.handle = None
    user.bio = ""
    user.avatar_key = None
    user.time_zone = "UTC"
    user.role = Role.MEMBER
    user.reminder_time = None
    user.suspended_at = None
    user.created_at = current_time
    user.joined_on = current_time.date()
    user.deleted_at = current_time
