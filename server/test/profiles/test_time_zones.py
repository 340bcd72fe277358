import pytest

from test.support.api.responses import list_items


async def get_offsets_by_name(client):
    items = await list_items(client, "/time-zones")
    return {item["name"]: item["utcOffsetMinutes"] for item in items}


@pytest.mark.parametrize(
    ("instant", "expected_offset"), [("2027-01-13T12:00Z", -360), ("2027-07-13T12:00Z", -300)]
)
async def test_offsets_follow_daylight_saving_time(client, clock, instant, expected_offset):
    clock.set_time(instant)

    assert (await get_offsets_by_name(client))["America/Chicago"] == expected_offset


async def test_list_has_current_names_and_no_aliases(client):
    names = (await get_offsets_by_name(client)).keys()

    assert names >= {"Asia/Kolkata", "Europe/Amsterdam", "UTC"}
    assert names.isdisjoint({"Asia/Calcutta", "US/Eastern", "Etc/GMT+5"})


async def test_zone_names_its_country_and_region(client):
    items = await list_items(client, "/time-zones")

    [zone] = [item for item in items if item["name"] == "America/New_York"]
    assert (zone["countryName"], zone["comment"]) == ("United States", "Eastern (most areas)")
