"""Day states, month progress and prize draw eligibility as pure functions."""

from collections.abc import Container, Mapping
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

from sketchtally.core.dates import is_weekday, list_month_days


class DayState(StrEnum):
    POSTED = auto()
    MISSED = auto()
    WEEKEND = auto()
    TODAY = auto()
    FUTURE = auto()
    BEFORE_JOINING = auto()


class EligibilityStatus(StrEnum):
    """A member's standing in the current month's prize draw."""

    ELIGIBLE = auto()
    ON_TRACK = auto()
    MISSED_WEEKDAY = auto()
    JOINED_MID_MONTH = auto()
    SUSPENDED = auto()


@dataclass(frozen=True)
class WeekdayCounts:
    posted: int
    elapsed: int
    total: int


def get_unposted_day_state(day: date, *, today: date, joined_on: date) -> DayState:
    if day == today:
        return DayState.TODAY
    if not is_weekday(day):
        return DayState.WEEKEND
    if day > today:
        return DayState.FUTURE
    return DayState.BEFORE_JOINING if day < joined_on else DayState.MISSED


def get_day_states(
    month: date, *, post_dates: Container[date], today: date, joined_on: date
) -> dict[date, DayState]:
    """Return the state of each day of `month`, in date order."""
    return {
        day: DayState.POSTED
        if day in post_dates
        else get_unposted_day_state(day, today=today, joined_on=joined_on)
        for day in list_month_days(month)
    }


def count_weekdays(day_states: Mapping[date, DayState]) -> WeekdayCounts:
    """Count a month's weekdays. One has elapsed once it has ended or has a theme post."""
    states = [state for day, state in day_states.items() if is_weekday(day)]
    open_count = states.count(DayState.TODAY) + states.count(DayState.FUTURE)
    return WeekdayCounts(
        posted=states.count(DayState.POSTED), elapsed=len(states) - open_count, total=len(states)
    )


def get_eligibility_status(
    day_states: Mapping[date, DayState], *, is_suspended: bool
) -> EligibilityStatus:
    if is_suspended:
        return EligibilityStatus.SUSPENDED
    if DayState.BEFORE_JOINING in day_states.values():
        return EligibilityStatus.JOINED_MID_MONTH
    if DayState.MISSED in day_states.values():
        return EligibilityStatus.MISSED_WEEKDAY
    weekday_counts = count_weekdays(day_states)
    if weekday_counts.posted < weekday_counts.total:
        return EligibilityStatus.ON_TRACK
    return EligibilityStatus.ELIGIBLE
