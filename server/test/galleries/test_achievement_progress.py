from test.support.api.drawings import post_on_dates
from test.support.api.responses import get_json


async def get_achievements_by_code(member):
    page = await get_json(member.client, "/achievements")
    return {achievement["code"]: achievement for achievement in page["items"]}


async def test_new_member_has_six_locked_achievements(member):
    achievements = await get_achievements_by_code(member)

    assert {
        code: (achievement["earnedAt"], achievement["progress"], achievement["target"])
        for code, achievement in achievements.items()
    } == {
        "first_drawing": (None, 0, 1),
        "streak_7": (None, 0, 7),
        "month_complete": (None, 0, 1),
        "challenge_completed": (None, 0, 1),
        "streak_30": (None, 0, 30),
        "drawings_100": (None, 0, 100),
    }


async def test_drawing_progress_is_the_drawing_count(member, clock):
    await post_on_dates(member, clock, ["2027-01-04", "2027-01-06", "2027-01-13"])

    assert (await get_achievements_by_code(member))["drawings_100"]["progress"] == 3


async def test_streak_progress_is_the_current_streak(member, clock):
    await post_on_dates(member, clock, ["2027-01-04", "2027-01-05", "2027-01-06", "2027-01-13"])

    assert (await get_achievements_by_code(member))["streak_7"]["progress"] == 1


async def test_earned_achievement_stays_complete_after_the_streak_ends(member, clock):
    await post_on_dates(member, clock, [f"2026-12-{day:02}" for day in range(1, 8)])

    achievement = (await get_achievements_by_code(member))["streak_7"]

    assert (achievement["earnedAt"], achievement["progress"]) == ("2026-12-07T12:00:00Z", 7)


async def test_visitor_is_unauthorized(client):
    assert (await client.get("/achievements")).status_code == 401
