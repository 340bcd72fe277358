"""Which local dates a post may count for."""

from datetime import UTC, date, datetime, timedelta

from sketchtally.core.dates import get_local_date
from sketchtally.core.errors import ErrorCode, InvalidInputError

MAX_DISTANCE_FROM_UTC_DATE = timedelta(days=1)
MAX_CLOCK_SKEW = timedelta(minutes=5)


def validate_local_date(local_date: date, *, time_zone: str, current_time: datetime) -> None:
    """Require a date within a day of the UTC date that has begun in the member's time zone."""
    utc_date = current_time.astimezone(UTC).date()
    earliest_date = utc_date - MAX_DISTANCE_FROM_UTC_DATE
    if local_date < earliest_date:
        raise InvalidInputError(
            ErrorCode.LOCAL_DATE_EXPIRED, f"localDate {local_date} is before {earliest_date}"
        )
    latest_date = min(
        utc_date + MAX_DISTANCE_FROM_UTC_DATE,
        get_local_date(current_time + MAX_CLOCK_SKEW, time_zone),
    )
    if local_date > latest_date:
        raise InvalidInputError(
            ErrorCode.LOCAL_DATE_IN_FUTURE, f"localDate {local_date} is after {latest_date}"
        )
