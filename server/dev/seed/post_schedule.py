"""When each sample member posted, relative to the current time."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from sketchtally.core.dates import (
    add_months,
    get_local_date,
    get_month,
    is_weekday,
    list_month_weekdays,
)

_CLOSED_MONTH_COUNT = 2
_WEEKEND_POST_PROBABILITY = 0.2


@dataclass(frozen=True)
class PostingPattern:
    usual_hour: int
    # The member posted on every weekday of this many closed months, and on every weekday since.
    completed_month_count: int = 0
    # Applies to the weekdays outside that run.
    weekday_post_probability: float = 0.8
    has_posted_today: bool = True


POSTING_PATTERNS_BY_HANDLE = {
    "moss_ink": PostingPattern(usual_hour=7, completed_month_count=1, has_posted_today=False),
    "citrus_88": PostingPattern(usual_hour=14, completed_month_count=1),
    "bluewash": PostingPattern(usual_hour=8, completed_month_count=2),
    "dry_brush": PostingPattern(usual_hour=19, completed_month_count=2),
    "gesso": PostingPattern(usual_hour=12, completed_month_count=2),
    "petal_pusher": PostingPattern(usual_hour=18),
    "nib_and_tuck": PostingPattern(usual_hour=21, weekday_post_probability=0.6),
    "sumi_sora": PostingPattern(usual_hour=6),
    "ochre_owl": PostingPattern(usual_hour=9, weekday_post_probability=0.5),
    "half_pan": PostingPattern(usual_hour=17, weekday_post_probability=0.5),
    "smudge": PostingPattern(usual_hour=20, weekday_post_probability=0.3),
    "crosshatch": PostingPattern(
        usual_hour=22, weekday_post_probability=0.2, has_posted_today=False
    ),
    "tally_admin": PostingPattern(
        usual_hour=13, weekday_post_probability=0.2, has_posted_today=False
    ),
}


def get_last_closed_month(current_time: datetime) -> date:
    """A month closes one day after it ends in UTC."""
    return add_months(get_month(current_time.date() - timedelta(days=1)), -1)


def generate_post_times(
    pattern: PostingPattern, *, time_zone: str, current_time: datetime, random_generator: Random
) -> list[datetime]:
    """Return at most one time for each local date, none of them after `current_time`."""
    zone = ZoneInfo(time_zone)
    post_times = []
    for day in _generate_post_dates(
        pattern,
        today=get_local_date(current_time, time_zone),
        last_closed_month=get_last_closed_month(current_time),
        random_generator=random_generator,
    ):
        day_start = datetime.combine(day, time.min, zone).astimezone(UTC)
        usual_time = datetime.combine(day, time(pattern.usual_hour), zone).astimezone(UTC)
        latest_time = min(usual_time + timedelta(hours=1), current_time)
        earliest_time = max(latest_time - timedelta(hours=2), day_start)
        post_times.append(earliest_time + (latest_time - earliest_time) * random_generator.random())
    return post_times


def _generate_post_dates(
    pattern: PostingPattern, *, today: date, last_closed_month: date, random_generator: Random
) -> list[date]:
    closed_months = [add_months(last_closed_month, -index) for index in range(_CLOSED_MONTH_COUNT)]
    run_start = min(closed_months[: pattern.completed_month_count], default=date.max)
    # One missed weekday in each other closed month prevents its completion by chance.
    missed_dates = {
        random_generator.choice(list_month_weekdays(month))
        for month in closed_months[pattern.completed_month_count :]
    }

    def has_post(day: date) -> bool:
        if day == today:
            return pattern.has_posted_today
        if day in missed_dates:
            return False
        if not is_weekday(day):
            return random_generator.random() < _WEEKEND_POST_PROBABILITY
        return day >= run_start or random_generator.random() < pattern.weekday_post_probability

    ordinals = range(min(closed_months).toordinal(), today.toordinal() + 1)
    return [day for day in map(date.fromordinal, ordinals) if has_post(day)]
