import pytest

from sketchtally.streaks.expiry import reset_expired_streaks
from test.support.api.challenges import create_challenge, post_to_challenges
from test.support.api.drawings import delete_drawing, get_drawing, post_drawing, post_on_dates
from test.support.api.members import find_day, get_streaks, get_today
from test.support.api.moderation import remove_drawing, undo_action
from test.support.dates import list_january_dates


@pytest.fixture
async def drawings(member, clock):
    """The member's theme posts on Monday, Tuesday and today, Wednesday the 13th."""
    posts = await post_on_dates(member, clock, list_january_dates(11, 12, 13))
    return dict(zip(["monday", "tuesday", "today"], posts, strict=True))


async def test_post_counts_for_the_local_date(create_member, clock):
    clock.set_time("2027-01-16T01:00Z")
    member = await create_member(time_zone="America/Chicago")

    await post_drawing(member, "2027-01-15")

    today = await get_today(member)
    assert (today["localDate"], today["hasPostedToday"]) == ("2027-01-15", True)
    assert find_day(today, "2027-01-16")["state"] == "weekend"


async def test_posted_day_carries_its_drawing(member, drawings):
    day = find_day(await get_today(member), "2027-01-12")

    assert day["drawing"] == {
        field: drawings["tuesday"][field] for field in ("id", "thumbnailKey", "averageColor")
    }


async def test_challenge_only_post_counts_as_a_drawing_but_not_for_the_streak(member):
    await post_to_challenges(member, await create_challenge(member))

    today = await get_today(member)
    assert (today["monthPostCount"], today["currentStreak"]) == (1, 0)


async def test_late_upload_repairs_a_streak_that_the_job_reset(session, member, clock, drawings):
    clock.set_time("2027-01-15T08:00Z")
    await reset_expired_streaks(session, current_time=clock.get_current_time())
    await session.commit()

    await post_drawing(member, "2027-01-14")

    assert await get_streaks(member) == (4, 4)


async def test_deleting_todays_post_reopens_today(member, drawings):
    await delete_drawing(member, drawings["today"])

    assert find_day(await get_today(member), "2027-01-13")["state"] == "today"


async def test_deleting_todays_post_keeps_the_best_streak(member, drawings):
    await delete_drawing(member, drawings["today"])

    assert await get_streaks(member) == (2, 3)


async def test_deleting_an_earlier_post_keeps_its_credit(member, drawings):
    await delete_drawing(member, drawings["tuesday"])

    today = await get_today(member)
    day = find_day(today, "2027-01-12")
    assert (today["currentStreak"], day["state"], day["drawing"]) == (3, "posted", None)


async def test_removal_uncounts_the_day(member, drawings, admin):
    await remove_drawing(admin, drawings["tuesday"])

    today = await get_today(member)
    assert (today["currentStreak"], today["monthPostCount"]) == (1, 2)
    assert find_day(today, "2027-01-12")["state"] == "missed"


async def test_deleting_a_removed_drawing_gives_no_credit(member, drawings, admin):
    await remove_drawing(admin, drawings["tuesday"])

    await delete_drawing(member, drawings["tuesday"])

    assert await get_streaks(member) == (1, 3)


async def test_undoing_a_removal_restores_the_credit(member, drawings, admin):
    action_id = await remove_drawing(admin, drawings["tuesday"])

    await undo_action(admin, action_id)

    assert await get_streaks(member) == (3, 3)


async def test_undoing_a_removal_leaves_the_day_to_its_replacement(member, drawings, admin):
    action_id = await remove_drawing(admin, drawings["today"])
    replacement = await post_drawing(member, "2027-01-13")

    await undo_action(admin, action_id)

    restored = await get_drawing(member.client, drawings["today"])
    assert restored["themeMonth"] is None
    assert find_day(await get_today(member), "2027-01-13")["drawing"]["id"] == replacement["id"]
