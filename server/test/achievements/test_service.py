from datetime import date

import pytest

from sketchtally.achievements.service import list_achievements
from sketchtally.core.dates import list_month_weekdays
from test.support.api.challenges import create_challenge, post_to_challenges
from test.support.api.drawings import delete_drawing, post_drawing, post_on_dates
from test.support.dates import ONE_DAY, list_days
from test.support.rows import build_drawing, insert_theme_posts

TODAY = date(2027, 1, 13)


def list_earned_codes(drawing):
    return [achievement["code"] for achievement in drawing["earnedAchievements"]]


async def test_first_post_earns_only_first_drawing(member):
    assert list_earned_codes(await post_drawing(member)) == ["first_drawing"]


async def test_achievement_is_granted_once(member):
    await delete_drawing(member, await post_drawing(member))

    assert list_earned_codes(await post_drawing(member)) == []


async def test_achievement_remains_after_its_drawing_is_deleted(session, member, clock):
    await delete_drawing(member, await post_drawing(member))

    achievements = await list_achievements(session, user_id=member.id)

    earned_times = [achievement.earned_at for achievement in achievements]
    assert earned_times == [clock.get_current_time(), None, None, None, None, None]


@pytest.mark.parametrize(
    ("streak", "expected_codes"),
    [(6, []), (7, ["streak_7"]), (29, ["streak_7"]), (30, ["streak_7", "streak_30"])],
)
async def test_streak_achievements_at_their_targets(session, member, streak, expected_codes):
    await insert_theme_posts(
        session, member, list_days(TODAY - ONE_DAY * (streak - 1), TODAY - ONE_DAY)
    )

    assert list_earned_codes(await post_drawing(member)) == ["first_drawing", *expected_codes]


async def test_month_complete_is_earned_with_the_last_weekday(session, member, clock):
    weekdays = list_month_weekdays(date(2027, 1, 1))
    await insert_theme_posts(session, member, weekdays[:-2])

    drawings = await post_on_dates(member, clock, weekdays[-2:])

    assert ["month_complete" in list_earned_codes(drawing) for drawing in drawings] == [False, True]


@pytest.mark.parametrize(("status", "is_earned"), [("visible", True), ("removed", False)])
async def test_100_drawings_counts_only_visible_drawings(member, insert_rows, status, is_earned):
    rows = [build_drawing(member, is_theme_post=False) for _ in range(98)]
    await insert_rows(*rows, build_drawing(member, is_theme_post=False, status=status))

    assert ("drawings_100" in list_earned_codes(await post_drawing(member))) is is_earned


async def test_challenge_completed_is_earned_at_the_challenge_target(member):
    challenge = await create_challenge(member, target=2)
    await post_to_challenges(member, challenge)

    response = await post_to_challenges(member, challenge)

    assert list_earned_codes(response.json()) == ["challenge_completed"]
