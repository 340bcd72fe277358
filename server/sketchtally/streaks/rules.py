"""Streaks and completed months as pure functions of a member's theme post dates."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta

from sketchtally.core.dates import get_month, is_weekday, list_month_weekdays

_ONE_DAY = timedelta(days=1)


def _find_weekday(start: date, *, step: timedelta) -> date:
    day = start + step
    while not is_weekday(day):
        day += step
    return day


def get_next_weekday(day: date) -> date:
    return _find_weekday(day, step=_ONE_DAY)


def get_previous_weekday(day: date) -> date:
    return _find_weekday(day, step=-_ONE_DAY)


@dataclass(frozen=True)
class Run:
    """Successive theme posts with no unposted weekday between them."""

    length: int
    last_post_date: date

    @property
    def valid_through(self) -> date:
        """The last date on which the run counts without another post."""
        return get_next_weekday(self.last_post_date)


def split_into_runs(post_dates: Iterable[date]) -> list[Run]:
    """Return the runs of the distinct `post_dates`, oldest first."""
    runs: list[Run] = []
    for post_date in sorted(post_dates):
        if runs and post_date <= runs[-1].valid_through:
            runs[-1] = Run(runs[-1].length + 1, post_date)
        else:
            runs.append(Run(1, post_date))
    return runs


def list_valid_runs(runs: Iterable[Run], *, today: date) -> list[Run]:
    """Return the runs that make up the streak on `today`.

    There are two when a post is dated after `today`, as after a westward time zone change, and the
    unposted weekday before it has not ended.
    """
    return [run for run in runs if today <= run.valid_through]


def calculate_current_streak(runs: Iterable[Run], *, today: date) -> int:
    return sum(run.length for run in list_valid_runs(runs, today=today))


def calculate_best_streak(runs: list[Run], *, today: date, previous_best: int) -> int:
    current_streak = calculate_current_streak(runs, today=today)
    return max(previous_best, current_streak, *(run.length for run in runs))


def find_skipped_weekday(runs: list[Run], *, old_today: date, new_today: date) -> date | None:
    """Return the unposted weekday that would break the streak if the date became `new_today`."""
    for run in list_valid_runs(runs, today=old_today):
        if run.valid_through < new_today:
            return run.valid_through
    return None


def count_completed_months(post_dates: Iterable[date]) -> int:
    """Count the months in which every weekday is among the distinct `post_dates`."""
    posted_weekday_counts = Counter(get_month(day) for day in post_dates if is_weekday(day))
    return sum(
        posted_weekday_count == len(list_month_weekdays(month))
        for month, posted_weekday_count in posted_weekday_counts.items()
    )
