from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sketchtally.core.dates import list_month_days, list_month_weekdays
from sketchtally.streaks.rules import (
    calculate_best_streak,
    calculate_current_streak,
    count_completed_months,
    find_skipped_weekday,
    split_into_runs,
)
from test.streaks.reference import (
    count_completed_months_day_by_day,
    count_longest_run_day_by_day,
    count_streak_day_by_day,
)
from test.support.dates import ONE_DAY, list_days, list_january_dates

JANUARY = date(2027, 1, 1)


def build_january_runs(*day_numbers):
    return split_into_runs(list_january_dates(*day_numbers))


@pytest.mark.parametrize(
    ("posted_days", "today", "expected_streak"),
    [
        pytest.param([], 13, 0, id="no posts"),
        pytest.param([13], 13, 1, id="first post on a Wednesday"),
        pytest.param([11, 12], 13, 2, id="an unposted today does not break"),
        pytest.param([11], 13, 0, id="a missed weekday breaks once it has ended"),
        pytest.param([11, 13], 13, 1, id="a post after a missed weekday starts again"),
        pytest.param([4, 5, 6, 7, 8, 11], 11, 6, id="a skipped weekend does not break"),
        pytest.param([8, 9, 10, 11], 11, 4, id="each weekend post adds one"),
        pytest.param([8], 11, 1, id="a Friday post lasts through Monday"),
        pytest.param([8], 12, 0, id="a Friday post has expired on Tuesday"),
        pytest.param([7], 9, 0, id="a missed Friday breaks on Saturday"),
        pytest.param([7, 9], 9, 1, id="a Saturday post does not replace a missed Friday"),
        pytest.param([11, 12, 13], 12, 3, id="a post dated after today counts"),
        pytest.param([11, 13], 12, 2, id="an unposted today before a later post does not break"),
    ],
)
def test_current_streak(posted_days, today, expected_streak):
    runs = build_january_runs(*posted_days)

    assert calculate_current_streak(runs, today=JANUARY.replace(day=today)) == expected_streak


def test_streak_continues_across_a_year_boundary():
    runs = split_into_runs([date(2026, 12, 31), *list_january_dates(1, 4)])

    assert calculate_current_streak(runs, today=date(2027, 1, 4)) == 3


def test_best_streak_is_the_longest_run_in_the_history():
    runs = build_january_runs(4, 5, 6, 12)

    assert calculate_best_streak(runs, today=date(2027, 1, 12), previous_best=0) == 3


def test_best_streak_never_decreases():
    runs = build_january_runs(12)

    assert calculate_best_streak(runs, today=date(2027, 1, 12), previous_best=9) == 9


def test_month_is_complete_without_its_weekends():
    assert count_completed_months(list_month_weekdays(JANUARY)) == 1


def test_weekend_posts_do_not_complete_a_month_with_a_missed_weekday():
    assert count_completed_months(set(list_month_days(JANUARY)) - {date(2027, 1, 13)}) == 0


@pytest.mark.parametrize(
    ("posted_days", "old_today", "new_today", "expected_date"),
    [
        pytest.param([11], 12, 13, date(2027, 1, 12), id="ends an unposted weekday"),
        pytest.param([11], 11, 13, date(2027, 1, 12), id="skips a whole weekday"),
        pytest.param([11, 13], 12, 13, date(2027, 1, 12), id="ends a reopened weekday"),
        pytest.param([11, 12], 12, 13, None, id="ends a posted weekday"),
        pytest.param([8], 10, 11, None, id="ends an unposted Sunday"),
        pytest.param([11], 12, 12, None, id="keeps the date"),
        pytest.param([11], 12, 11, None, id="moves the date back"),
        pytest.param([4], 12, 13, None, id="has no streak to break"),
    ],
)
def test_weekday_skipped_by_a_date_change(posted_days, old_today, new_today, expected_date):
    skipped_weekday = find_skipped_weekday(
        build_january_runs(*posted_days),
        old_today=JANUARY.replace(day=old_today),
        new_today=JANUARY.replace(day=new_today),
    )

    assert skipped_weekday == expected_date


@st.composite
def generate_histories(draw):
    """Draw up to 100 days of posts with a few gaps, and a today near the last day."""
    first_day = draw(st.dates(date(2026, 1, 1), date(2028, 12, 31)))
    days = list_days(first_day, first_day + ONE_DAY * draw(st.integers(0, 100)))
    unposted_days = draw(st.sets(st.sampled_from(days)))
    return set(days) - unposted_days, days[-1] + ONE_DAY * draw(st.integers(-2, 5))


deterministic_settings = settings(derandomize=True, deadline=None, max_examples=300)


@deterministic_settings
@given(generate_histories())
def test_current_streak_equals_the_reference(history):
    post_dates, today = history

    streak = calculate_current_streak(split_into_runs(post_dates), today=today)

    assert streak == count_streak_day_by_day(post_dates, today)


@deterministic_settings
@given(generate_histories())
def test_best_streak_equals_the_reference(history):
    post_dates, today = history

    best_streak = calculate_best_streak(split_into_runs(post_dates), today=today, previous_best=0)

    assert best_streak == max(
        count_longest_run_day_by_day(post_dates), count_streak_day_by_day(post_dates, today)
    )


@deterministic_settings
@given(generate_histories())
def test_completed_month_count_equals_the_reference(history):
    post_dates, _ = history

    assert count_completed_months(post_dates) == count_completed_months_day_by_day(post_dates)
