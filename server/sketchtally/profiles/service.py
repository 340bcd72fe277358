from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.dates import get_local_date, get_utc_offset_minutes
from sketchtally.core.errors import ConflictError, ErrorCode, UnauthorizedError
from sketchtally.core.media_urls import build_media_url
from sketchtally.media.deletions import schedule_image_deletion
from sketchtally.media.store import ImageStore
from sketchtally.models.user import User
from sketchtally.profiles.schemas import HandleSelection, OwnProfile, ProfileUpdate
from sketchtally.streaks.time_zones import change_time_zone


def build_own_profile(user: User, *, current_time: datetime) -> OwnProfile:
    if user.email is None:
        raise UnauthorizedError(f"Account {user.id} was deleted during the request")
    return OwnProfile(
        id=user.id,
        email=user.email,
        handle=user.handle,
        bio=user.bio,
        avatar_url=build_media_url(user.avatar_key),
        time_zone=user.time_zone,
        utc_offset_minutes=get_utc_offset_minutes(current_time, user.time_zone),
        role=user.role,
        reminder_time=user.reminder_time,
        is_suspended=user.suspended_at is not None,
    )


async def set_handle(
    session: AsyncSession, *, user: User, selection: HandleSelection, current_time: datetime
) -> None:
    """Complete the sign-up of the locked `user`. Repeating it after a lost response is harmless."""
    if user.handle == selection.handle:
        return
    if user.handle is not None:
        raise ConflictError(ErrorCode.HANDLE_ALREADY_SET, f"handle is already {user.handle!r}")
    user.handle = selection.handle
    user.time_zone = selection.time_zone
    user.joined_on = get_local_date(current_time, selection.time_zone)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(
            ErrorCode.HANDLE_TAKEN, f"handle {selection.handle!r} is taken"
        ) from error


async def update_profile(
    session: AsyncSession, *, user: User, changes: ProfileUpdate, current_time: datetime
) -> None:
    """Apply `changes` to the locked `user`."""
    if changes.time_zone is not None:
        await change_time_zone(
            session, user=user, time_zone=changes.time_zone, current_time=current_time
        )
    if changes.bio is not None:
        user.bio = changes.bio
    if "reminder_time" in changes.model_fields_set:
        user.reminder_time = changes.reminder_time


async def replace_avatar(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    user: User,
    avatar_key: str | None,
    current_time: datetime,
) -> None:
    """Set or clear the avatar of the locked `user`, and delete the previous image after commit."""
    await schedule_image_deletion(
        session, image_store, keys=[user.avatar_key], current_time=current_time
    )
    user.avatar_key = avatar_key
