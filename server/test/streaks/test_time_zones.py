import pytest

from test.support.api.drawings import post_drawing
from test.support.api.members import get_streaks, get_today, update_profile
from test.support.api.responses import get_error
from test.support.dates import list_january_dates
from test.support.rows import insert_theme_posts

POST_DATES = list_january_dates(4, 5, 6, 7, 8, 11)


@pytest.fixture
async def member(session, create_member, clock):
    """A member in Berlin at 22:00 on Tuesday the 12th, with a streak of 6 through Monday."""
    clock.set_time("2027-01-12T21:00Z")
    member = await create_member(time_zone="Europe/Berlin")
    await insert_theme_posts(session, member, POST_DATES)
    return member


async def test_post_after_a_westward_change_continues_the_streak(member, clock):
    await update_profile(member, timeZone="America/Los_Angeles")
    clock.set_time("2027-01-13T02:00Z")

    await post_drawing(member, "2027-01-12")

    today = await get_today(member)
    assert (today["localDate"], today["currentStreak"]) == ("2027-01-12", 7)
    assert today["recentPostDates"] == [*map(str, POST_DATES), "2027-01-12"]


async def test_change_that_ends_an_unposted_weekday_is_refused(member):
    response = await update_profile(member, timeZone="Asia/Tokyo")

    assert get_error(response) == (409, "time_zone_change_breaks_streak")
    assert (await get_today(member))["localDate"] == "2027-01-12"


async def test_same_change_is_accepted_after_that_days_post(member):
    await post_drawing(member, "2027-01-12")

    await update_profile(member, timeZone="Asia/Tokyo")

    today = await get_today(member)
    assert (today["localDate"], today["currentStreak"]) == ("2027-01-13", 7)


async def test_post_dated_after_the_new_today_still_counts(session, member, clock):
    clock.set_time("2027-01-13T00:00Z")
    await insert_theme_posts(session, member, list_january_dates(12, 13))

    await update_profile(member, timeZone="America/Los_Angeles")

    assert await get_streaks(member) == (8, 8)


async def test_westward_change_reopens_a_weekday_that_just_ended(member, clock):
    clock.set_time("2027-01-13T00:00Z")

    await update_profile(member, timeZone="US/Pacific")

    assert await get_streaks(member) == (6, 6)
