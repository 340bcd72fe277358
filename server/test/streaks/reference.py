"""A naive day-by-day statement of the streak rules. It shares no code with the server."""

from test.support.dates import ONE_DAY, list_days


def count_streak_day_by_day(post_dates, today):
    """Walk back from the latest date, and stop at the first weekday that ended without a post."""
    streak = 0
    day = max([today, *post_dates])
    while day in post_dates or day >= today or day.isoweekday() > 5:
        streak += day in post_dates
        day -= ONE_DAY
    return streak


def count_longest_run_day_by_day(post_dates):
    return max(
        (
            count_streak_day_by_day({day for day in post_dates if day <= last_day}, last_day)
            for last_day in post_dates
        ),
        default=0,
    )


def count_completed_months_day_by_day(post_dates):
    first_days = {day.replace(day=1) for day in post_dates}
    return sum(
        all(
            day in post_dates or day.isoweekday() > 5 or day.month != first_day.month
            for day in list_days(first_day, first_day + ONE_DAY * 30)
        )
        for first_day in first_days
    )
