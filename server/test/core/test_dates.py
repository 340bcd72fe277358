from datetime import date, datetime

import pytest

from sketchtally.core.dates import (
    add_months,
    get_local_date,
    list_month_weekdays,
    parse_month,
    parse_time_zone,
)


def test_local_date_can_be_before_the_utc_date():
    instant = datetime.fromisoformat("2027-01-16T01:00Z")

    assert get_local_date(instant, "America/Chicago") == date(2027, 1, 15)


@pytest.mark.parametrize(
    ("month_count", "expected"), [(-1, "2026-12"), (11, "2027-12"), (12, "2028-01")]
)
def test_month_arithmetic_crosses_years(month_count, expected):
    assert add_months(date(2027, 1, 1), month_count) == parse_month(expected)


@pytest.mark.parametrize(
    ("month", "expected_count"), [("2027-02", 20), ("2028-02", 21), ("2027-03", 23)]
)
def test_month_weekday_count(month, expected_count):
    assert len(list_month_weekdays(parse_month(month))) == expected_count


@pytest.mark.parametrize("value", ["2027-13", "2027-1", "0000-01", "2027-01-01", 202701])
def test_malformed_month_is_refused(value):
    with pytest.raises(ValueError, match="YYYY-MM"):
        parse_month(value)


def test_time_zone_ignores_letter_case_and_spaces():
    assert parse_time_zone(" europe/berlin ") == "Europe/Berlin"


@pytest.mark.parametrize("name", ["", "Europe", "Mars/Olympus", "../UTC", "localtime", "UTC\0"])
def test_unknown_time_zone_is_refused(name):
    with pytest.raises(ValueError, match="IANA"):
        parse_time_zone(name)
