from datetime import date, datetime

import pytest
from sqlalchemy import select

from sketchtally.models.streak_state import StreakState
from sketchtally.streaks.expiry import reset_expired_streaks
from test.support.api.members import get_streaks
from test.support.dates import list_january_dates
from test.support.rows import insert_theme_posts


async def run_job(session, instant):
    await reset_expired_streaks(session, current_time=datetime.fromisoformat(instant))
    await session.commit()


async def get_stored_streak(session, member):
    return await session.scalar(
        select(StreakState.current_streak).where(StreakState.user_id == member.id)
    )


@pytest.mark.parametrize(
    ("time_zone", "last_post_date", "instant", "expected_streak"),
    [
        pytest.param("UTC", "2027-01-12", "2027-01-13T00:30Z", 1, id="yesterday was posted"),
        pytest.param("UTC", "2027-01-11", "2027-01-13T00:15Z", 1, id="before 00:30"),
        pytest.param("UTC", "2027-01-11", "2027-01-13T00:30Z", 0, id="at 00:30"),
        pytest.param("UTC", "2027-01-11", "2027-01-13T09:00Z", 0, id="after downtime"),
        pytest.param("UTC", "2027-01-08", "2027-01-11T00:30Z", 1, id="skipped weekend"),
        pytest.param("UTC", "2027-01-07", "2027-01-09T00:30Z", 0, id="missed Friday"),
        pytest.param("Asia/Kathmandu", "2027-01-11", "2027-01-12T18:45Z", 0, id="offset +05:45"),
        pytest.param("Africa/Cairo", "2027-04-28", "2027-04-29T22:30Z", 0, id="day without 00:30"),
    ],
)
async def test_stored_streak_after_the_job(
    session, create_member, time_zone, last_post_date, instant, expected_streak
):
    member = await create_member(time_zone=time_zone)
    await insert_theme_posts(session, member, [date.fromisoformat(last_post_date)])

    await run_job(session, instant)

    assert await get_stored_streak(session, member) == expected_streak


async def test_job_resets_only_the_time_zones_that_are_due(session, create_member):
    members = [await create_member(time_zone=name) for name in ("Asia/Tokyo", "Europe/Berlin")]
    for member in members:
        await insert_theme_posts(session, member, list_january_dates(11))

    await run_job(session, "2027-01-12T15:30Z")

    assert [await get_stored_streak(session, member) for member in members] == [0, 1]


async def test_job_keeps_the_best_streak(session, member):
    await insert_theme_posts(session, member, list_january_dates(8, 11))

    await run_job(session, "2027-01-13T00:30Z")

    assert await get_streaks(member) == (0, 2)
