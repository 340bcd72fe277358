"""Time zone changes, which move a member's today and never a stored date."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.achievements.service import grant_achievements
from sketchtally.core.dates import get_local_date
from sketchtally.core.errors import ConflictError, ErrorCode
from sketchtally.models.user import User
from sketchtally.streaks.rules import find_skipped_weekday, split_into_runs
from sketchtally.streaks.service import list_post_dates, recalculate_streak


async def change_time_zone(
    session: AsyncSession, *, user: User, time_zone: str, current_time: datetime
) -> None:
    """Move the locked `user` to `time_zone`, or raise `ConflictError` if that breaks the streak."""
    new_today = get_local_date(current_time, time_zone)
    skipped_weekday = find_skipped_weekday(
        split_into_runs(await list_post_dates(session, user_id=user.id)),
        old_today=get_local_date(current_time, user.time_zone),
        new_today=new_today,
    )
    if skipped_weekday is not None:
        raise ConflictError(
            ErrorCode.TIME_ZONE_CHANGE_BREAKS_STREAK,
            f"timeZone {time_zone} would end {skipped_weekday}, which has no theme post",
        )
    user.time_zone = time_zone
    # A westward change can reopen a missed weekday, which lengthens the streak.
    await recalculate_streak(session, user_id=user.id, today=new_today)
    await grant_achievements(session, user_id=user.id, current_time=current_time)
