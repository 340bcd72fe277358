"""Changes to the days that count for a member's streak.

In each function, `user` is the artist, locked with `lock_user`, and `drawing` is a flushed row.
"""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.dates import get_local_date
from sketchtally.core.errors import ConflictError, ErrorCode
from sketchtally.models.drawing import Drawing
from sketchtally.models.theme_post import ThemePost
from sketchtally.models.user import User
from sketchtally.streaks.service import recalculate_streak


class AlreadyPostedError(ConflictError):
    def __init__(self, local_date: date) -> None:
        super().__init__(
            ErrorCode.ALREADY_POSTED_TODAY,
            f"Already posted today: a theme post with localDate {local_date} exists",
        )


async def has_theme_post(session: AsyncSession, *, user_id: UUID, local_date: date) -> bool:
    condition = exists().where(ThemePost.user_id == user_id, ThemePost.local_date == local_date)
    return bool(await session.scalar(select(condition)))


async def record_theme_post(
    session: AsyncSession, *, user: User, drawing: Drawing, current_time: datetime
) -> None:
    """Count `drawing` for its date, or raise `AlreadyPostedError`."""
    if not await _insert_theme_post(session, user=user, drawing=drawing, current_time=current_time):
        raise AlreadyPostedError(drawing.local_date)


async def release_theme_post(
    session: AsyncSession, *, user: User, drawing: Drawing, current_time: datetime
) -> None:
    """Reopen the date of `drawing`, which is about to be deleted, unless that date has ended.

    An earlier date keeps its credit: deleting the drawing only clears `ThemePost.drawing_id`.
    """
    if drawing.local_date >= get_local_date(current_time, user.time_zone):
        await revoke_theme_post(session, user=user, drawing=drawing, current_time=current_time)


async def revoke_theme_post(
    session: AsyncSession, *, user: User, drawing: Drawing, current_time: datetime
) -> None:
    """Remove the credit that `drawing` holds, if any."""
    await session.execute(delete(ThemePost).where(ThemePost.drawing_id == drawing.id))
    today = get_local_date(current_time, user.time_zone)
    await recalculate_streak(session, user_id=user.id, today=today)


async def restore_theme_post(
    session: AsyncSession, *, user: User, drawing: Drawing, current_time: datetime
) -> None:
    """Undo `revoke_theme_post`. If the date was posted again, `drawing` leaves the theme."""
    if drawing.theme_month is None:
        return
    if not await _insert_theme_post(session, user=user, drawing=drawing, current_time=current_time):
        drawing.theme_month = None


async def _insert_theme_post(
    session: AsyncSession, *, user: User, drawing: Drawing, current_time: datetime
) -> bool:
    """Return False, and change nothing, when the date of `drawing` already has a theme post."""
    inserted_date = await session.scalar(
        insert(ThemePost)
        .values(user_id=user.id, local_date=drawing.local_date, drawing_id=drawing.id)
        .on_conflict_do_nothing()
        .returning(ThemePost.local_date)
    )
    if inserted_date is None:
        return False
    today = get_local_date(current_time, user.time_zone)
    await recalculate_streak(session, user_id=user.id, today=today)
    return True
