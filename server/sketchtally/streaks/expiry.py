"""The job that resets stored streaks at 00:30 in each time zone."""

from collections import defaultdict
from datetime import date, datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.dates import get_local_date
from sketchtally.models.streak_state import StreakState
from sketchtally.models.user import User
from sketchtally.streaks.rules import get_previous_weekday

_DELAY_AFTER_MIDNIGHT = timedelta(minutes=30)


async def reset_expired_streaks(session: AsyncSession, *, current_time: datetime) -> None:
    """Set `current_streak` to 0 where an unposted weekday ended at least 30 minutes ago.

    It covers every zone that has passed 00:30, not only those at 00:30 now, so it also catches up
    after downtime and on a day whose 00:30 is skipped by daylight saving time. The zones share at
    most three dates, and each date is one statement.
    """
    time_zones_by_date: defaultdict[date, list[str]] = defaultdict(list)
    for time_zone in await session.scalars(select(User.time_zone).distinct()):
        local_date = get_local_date(current_time - _DELAY_AFTER_MIDNIGHT, time_zone)
        time_zones_by_date[local_date].append(time_zone)

    for local_date, time_zones in time_zones_by_date.items():
        await session.execute(
            update(StreakState)
            .where(
                StreakState.user_id == User.id,
                User.time_zone.in_(time_zones),
                StreakState.current_streak > 0,
                StreakState.last_post_date < get_previous_weekday(local_date),
            )
            .values(current_streak=0)
            .execution_options(synchronize_session=False)
        )
