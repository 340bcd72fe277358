"""Lists of dates."""

from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


def list_days(first_day, last_day):
    return [first_day + ONE_DAY * offset for offset in range((last_day - first_day).days + 1)]


def list_january_dates(*day_numbers):
    """Return dates of January 2027, whose Mondays are the 4th, 11th, 18th and 25th."""
    return [date(2027, 1, day_number) for day_number in day_numbers]
