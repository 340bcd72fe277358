from datetime import date

from sketchtally.core.dates import list_month_weekdays
from test.support.api.members import find_day, get_streaks, get_today
from test.support.api.responses import get_json
from test.support.dates import list_days, list_january_dates
from test.support.rows import build_theme, insert_theme_posts


async def test_today_of_a_new_member(create_member):
    member = await create_member(joined_on=date(2027, 1, 13))

    today = await get_today(member)

    assert len(today.pop("days")) == 31
    assert today == {
        "localDate": "2027-01-13",
        "joinedOn": "2027-01-13",
        "currentStreak": 0,
        "bestStreak": 0,
        "streakRuns": [],
        "hasPostedToday": False,
        "postedWeekdayCount": 0,
        "elapsedWeekdayCount": 8,
        "monthPostCount": 0,
        "monthWeekdayCount": 21,
        "prizeDrawEligibility": {"status": "joined_mid_month", "remainingWeekdayCount": 13},
        "theme": None,
        "recentPostDates": [],
    }


async def test_streak_is_kept_until_the_unposted_weekday_ends(session, member, clock):
    await insert_theme_posts(session, member, list_january_dates(11, 12))
    clock.set_time("2027-01-13T23:59Z")

    assert await get_streaks(member) == (2, 2)


async def test_streak_is_zero_after_midnight_without_the_job(session, member, clock):
    await insert_theme_posts(session, member, list_january_dates(11, 12))
    clock.set_time("2027-01-14T00:01Z")

    assert await get_streaks(member) == (0, 2)


async def test_day_with_a_daylight_saving_change_ends_at_local_midnight(
    session, create_member, clock
):
    clock.set_time("2027-03-28T22:30Z")
    member = await create_member(time_zone="Europe/Berlin")
    await insert_theme_posts(session, member, [date(2027, 3, 26), date(2027, 3, 28)])

    today = await get_today(member)

    assert (today["localDate"], today["currentStreak"]) == ("2027-03-29", 2)
    assert find_day(today, "2027-03-28")["state"] == "posted"


async def test_streak_run_names_its_last_valid_date(session, member, clock):
    clock.set_time("2027-01-15T12:00Z")
    await insert_theme_posts(session, member, list_january_dates(14, 15))

    today = await get_today(member)

    assert today["streakRuns"] == [{"length": 2, "validThrough": "2027-01-18"}]


async def test_theme_is_that_of_the_members_local_month(create_member, insert_rows, clock):
    await insert_rows(build_theme("2027-01"), build_theme("2027-02", title="Birds"))
    clock.set_time("2027-01-31T20:00Z")
    member = await create_member(time_zone="Asia/Tokyo")

    assert (await get_today(member))["theme"]["title"] == "Birds"


async def test_recent_post_dates_cross_a_month_boundary(session, member, clock):
    clock.set_time("2027-01-01T12:00Z")
    await insert_theme_posts(
        session, member, [date(2026, 12, 20), date(2026, 12, 21), date(2027, 1, 1)]
    )

    assert (await get_today(member))["recentPostDates"] == ["2026-12-21", "2027-01-01"]


async def test_member_who_posted_every_weekday_is_eligible(session, member, clock):
    clock.set_time("2027-01-29T12:00Z")
    await insert_theme_posts(session, member, list_month_weekdays(date(2027, 1, 1)))

    today = await get_today(member)

    assert today["prizeDrawEligibility"] == {"status": "eligible", "remainingWeekdayCount": 0}


async def test_today_runs_the_same_statements_for_any_history(
    session, member, other_member, record_statements
):
    await insert_theme_posts(session, member, list_days(date(2025, 1, 1), date(2027, 1, 13)))

    with record_statements() as long_history_statements:
        await get_today(member)
    with record_statements() as empty_history_statements:
        await get_today(other_member)

    assert long_history_statements == empty_history_statements


async def test_calendar_lists_an_earlier_month(session, create_member):
    member = await create_member(joined_on=date(2026, 12, 3))
    await insert_theme_posts(session, member, [date(2026, 12, 3)])

    calendar = await get_json(member.client, "/me/calendar/2026-12")

    assert (calendar["postedWeekdayCount"], calendar["monthWeekdayCount"]) == (1, 23)
    assert [day["state"] for day in calendar["days"][1:5]] == [
        "before_joining",
        "posted",
        "missed",
        "weekend",
    ]


async def test_calendar_omits_the_posts_of_other_members(session, member, other_member):
    await insert_theme_posts(session, other_member, [date(2026, 12, 3)])

    calendar = await get_json(member.client, "/me/calendar/2026-12")

    assert find_day(calendar, "2026-12-03")["state"] == "missed"


async def test_calendar_refuses_a_malformed_month(member):
    response = await member.client.get("/me/calendar/2026-13")

    assert response.status_code == 422
    assert "YYYY-MM" in response.json()["message"]
