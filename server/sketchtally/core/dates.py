"""Local dates, months and time zones. A month is the `date` of its first day."""

import calendar
import re
from datetime import date, datetime, timedelta
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, PlainSerializer, PlainValidator, WithJsonSchema

# "localtime" and "Factory" are files in the system's zone directory, not IANA zones.
TIME_ZONE_NAMES = frozenset(available_timezones() - {"localtime", "Factory"})

_TIME_ZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in TIME_ZONE_NAMES}
_MONTH_PATTERN = "^[12][0-9]{3}-(0[1-9]|1[0-2])$"
# ZoneInfo's own cache keeps eight zones, and reads any other from its file again.
_load_time_zone = cache(ZoneInfo)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(_load_time_zone(time_zone)).date()


def get_utc_offset_minutes(instant: datetime, time_zone: str) -> int:
    offset = instant.astimezone(_load_time_zone(time_zone)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def is_weekday(day: date) -> bool:
    return day.weekday() < calendar.SATURDAY


def get_month(day: date) -> date:
    """Return the month that contains `day`."""
    return day.replace(day=1)


def add_months(month: date, month_count: int) -> date:
    """Return the month `month_count` months after `month`; a negative count goes back."""
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def list_month_days(month: date) -> list[date]:
    _, day_count = calendar.monthrange(month.year, month.month)
    return [month.replace(day=day_number) for day_number in range(1, day_count + 1)]


def list_month_weekdays(month: date) -> list[date]:
    return [day for day in list_month_days(month) if is_weekday(day)]


def format_month(month: date) -> str:
    return f"{month.year}-{month.month:02}"


def parse_month(value: object) -> date:
    if isinstance(value, date):
        return get_month(value)
    if isinstance(value, str) and re.fullmatch(_MONTH_PATTERN, value.strip()):
        return date.fromisoformat(f"{value.strip()}-01")
    raise ValueError("month must have the format YYYY-MM")


def parse_time_zone(name: str) -> str:
    """Return the IANA spelling of `name`, ignoring letter case and surrounding spaces."""
    time_zone = _TIME_ZONES_BY_LOWERCASE_NAME.get(name.strip().lower())
    if time_zone is None:
        raise ValueError("time zone must be an IANA name such as Europe/Berlin")
    return time_zone


# A `date` in Python and "YYYY-MM" in JSON, paths and query strings.
Month = Annotated[
    date,
    PlainValidator(parse_month),
    PlainSerializer(format_month, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": _MONTH_PATTERN}),
]
TimeZoneName = Annotated[str, AfterValidator(parse_time_zone)]
