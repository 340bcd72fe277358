from datetime import date, datetime

import pytest

from sketchtally.core.errors import InvalidInputError
from sketchtally.drawings.rules import validate_local_date


def find_error_code(local_date, time_zone, current_time):
    try:
        validate_local_date(
            date.fromisoformat(local_date),
            time_zone=time_zone,
            current_time=datetime.fromisoformat(current_time),
        )
    except InvalidInputError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    ("local_date", "time_zone", "current_time", "expected_code"),
    [
        ("2027-01-12", "UTC", "2027-01-13T23:59Z", None),
        ("2027-01-12", "UTC", "2027-01-14T00:00Z", "local_date_expired"),
        ("2027-01-14", "UTC", "2027-01-13T23:54Z", "local_date_in_future"),
        ("2027-01-14", "UTC", "2027-01-13T23:55Z", None),
        ("2027-01-14", "Pacific/Kiritimati", "2027-01-13T10:00Z", None),
        ("2027-01-12", "Pacific/Pago_Pago", "2027-01-13T10:59Z", None),
        ("2027-01-15", "America/Chicago", "2027-01-16T01:00Z", None),
        ("2027-01-16", "America/Chicago", "2027-01-16T01:00Z", "local_date_in_future"),
        ("0001-01-01", "UTC", "2027-01-13T12:00Z", "local_date_expired"),
        ("9999-12-31", "UTC", "2027-01-13T12:00Z", "local_date_in_future"),
    ],
)
def test_local_date_range(local_date, time_zone, current_time, expected_code):
    assert find_error_code(local_date, time_zone, current_time) == expected_code
