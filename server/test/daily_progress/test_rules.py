from datetime import date

import pytest

from sketchtally.core.dates import list_month_weekdays
from sketchtally.daily_progress.rules import (
    WeekdayCounts,
    count_weekdays,
    get_day_states,
    get_eligibility_status,
)
from test.support.dates import list_january_dates

JANUARY = date(2027, 1, 1)
EVERY_WEEKDAY = [day.day for day in list_month_weekdays(JANUARY)]


def get_january_states(*, posted_days, today, joined_day=1):
    return get_day_states(
        JANUARY,
        post_dates=list_january_dates(*posted_days),
        today=JANUARY.replace(day=today),
        joined_on=JANUARY.replace(day=joined_day),
    )


@pytest.mark.parametrize(
    ("day_number", "expected_state"),
    [
        pytest.param(3, "weekend", id="Sunday before joining"),
        pytest.param(5, "before_joining", id="weekday before joining"),
        pytest.param(6, "missed", id="unposted day of joining"),
        pytest.param(8, "posted", id="posted weekday"),
        pytest.param(9, "posted", id="posted Saturday"),
        pytest.param(10, "weekend", id="skipped Sunday"),
        pytest.param(12, "missed", id="unposted yesterday"),
        pytest.param(13, "today", id="unposted today"),
        pytest.param(14, "posted", id="post dated after today"),
        pytest.param(15, "future", id="later weekday"),
        pytest.param(16, "weekend", id="later Saturday"),
    ],
)
def test_day_state(day_number, expected_state):
    day_states = get_january_states(posted_days=[8, 9, 14], today=13, joined_day=6)

    assert day_states[JANUARY.replace(day=day_number)] == expected_state


def test_unposted_today_is_today_on_a_weekend():
    assert get_january_states(posted_days=[], today=9)[date(2027, 1, 9)] == "today"


@pytest.mark.parametrize(
    ("posted_days", "today", "expected_posted", "expected_elapsed"),
    [
        pytest.param([], 1, 0, 0, id="zero of zero on the first day"),
        pytest.param([1, 4], 5, 2, 2, id="an unposted today has not elapsed"),
        pytest.param([1, 4, 5], 5, 3, 3, id="a posted today has elapsed"),
        pytest.param([1, 5], 6, 2, 3, id="a missed weekday has elapsed"),
        pytest.param([1, 2, 3], 3, 1, 1, id="weekend posts are in neither count"),
        pytest.param([1, 4, 5], 4, 3, 3, id="a post dated after today stays within 100%"),
    ],
)
def test_weekday_counts(posted_days, today, expected_posted, expected_elapsed):
    counts = count_weekdays(get_january_states(posted_days=posted_days, today=today))

    assert counts == WeekdayCounts(posted=expected_posted, elapsed=expected_elapsed, total=21)


def test_weekdays_before_joining_count_against_progress():
    counts = count_weekdays(get_january_states(posted_days=[6], today=6, joined_day=6))

    assert (counts.posted, counts.elapsed) == (1, 4)


@pytest.mark.parametrize(
    ("posted_days", "today", "joined_day", "expected_status"),
    [
        pytest.param([], 1, 1, "on_track", id="joined on the first weekday"),
        pytest.param(EVERY_WEEKDAY[:-1], 29, 1, "on_track", id="last weekday still open"),
        pytest.param(EVERY_WEEKDAY, 29, 1, "eligible", id="every weekday posted"),
        pytest.param(EVERY_WEEKDAY[:-1], 30, 1, "missed_weekday", id="last weekday missed"),
        pytest.param([4, 5], 5, 4, "joined_mid_month", id="joined after the first weekday"),
    ],
)
def test_eligibility_status(posted_days, today, joined_day, expected_status):
    day_states = get_january_states(posted_days=posted_days, today=today, joined_day=joined_day)

    assert get_eligibility_status(day_states, is_suspended=False) == expected_status


def test_joining_on_the_weekend_that_opens_a_month_keeps_that_draw_possible():
    sunday = date(2027, 5, 2)
    day_states = get_day_states(date(2027, 5, 1), post_dates=[], today=sunday, joined_on=sunday)

    assert get_eligibility_status(day_states, is_suspended=False) == "on_track"


def test_suspended_member_is_not_eligible():
    day_states = get_january_states(posted_days=EVERY_WEEKDAY, today=31)

    assert get_eligibility_status(day_states, is_suspended=True) == "suspended"
