import asyncio

import pytest
from sqlalchemy import select

from sketchtally.models.user_achievement import AchievementCode, UserAchievement
from test.support.api.challenges import (
    create_challenge,
    get_challenge,
    get_progress,
    post_to_challenges,
    update_challenge,
)
from test.support.api.drawings import delete_drawing


@pytest.fixture
async def completed_challenge(member):
    challenge = await create_challenge(member, target=1)
    await post_to_challenges(member, challenge)
    return await get_challenge(member, challenge)


async def has_completion_achievement(session):
    codes = await session.scalars(select(UserAchievement.code))
    return AchievementCode.CHALLENGE_COMPLETED in codes.all()


@pytest.mark.parametrize(("post_count", "expected_status"), [(2, "active"), (3, "completed")])
async def test_challenge_completes_at_its_target(member, post_count, expected_status):
    challenge = await create_challenge(member, target=3)

    for _ in range(post_count):
        await post_to_challenges(member, challenge)

    assert (await get_challenge(member, challenge))["status"] == expected_status


async def test_completion_grants_the_achievement(completed_challenge, session):
    assert await has_completion_achievement(session)


@pytest.fixture
async def challenge_with_lowered_target(member):
    challenge = await create_challenge(member, target=3)
    await post_to_challenges(member, challenge)
    return (await update_challenge(member, challenge, target=1)).json()


async def test_lowering_the_target_to_the_progress_completes_it(challenge_with_lowered_target):
    assert challenge_with_lowered_target["status"] == "completed"


async def test_lowering_the_target_grants_the_achievement(challenge_with_lowered_target, session):
    assert await has_completion_achievement(session)


async def test_simultaneous_posts_stop_at_the_target(member):
    challenge = await create_challenge(member, target=3)

    await asyncio.gather(*(post_to_challenges(member, challenge) for _ in range(6)))

    assert await get_progress(member, challenge) == 3


async def test_completed_challenge_accepts_no_post(member, completed_challenge):
    response = await post_to_challenges(member, completed_challenge)

    assert response.json()["code"] == "nothing_to_count_for"


async def test_challenge_stays_completed_after_a_drawing_is_deleted(member, completed_challenge):
    await delete_drawing(member, completed_challenge["firstDrawing"])

    challenge = await get_challenge(member, completed_challenge)

    assert (challenge["status"], challenge["progress"]) == ("completed", 0)


async def test_challenge_stays_completed_after_its_target_is_raised(member, completed_challenge):
    response = await update_challenge(member, completed_challenge, target=5)

    assert response.json()["status"] == "completed"


@pytest.mark.parametrize("status", ["active", "paused"])
async def test_completed_challenge_cannot_be_reopened(member, completed_challenge, status):
    await update_challenge(member, completed_challenge, status="archived")

    response = await update_challenge(member, completed_challenge, status=status)

    assert response.json()["code"] == "challenge_status_not_allowed"


async def test_archived_challenge_returns_to_completed(member, completed_challenge):
    (await update_challenge(member, completed_challenge, status="archived")).raise_for_status()

    response = await update_challenge(member, completed_challenge, status="completed")

    assert response.json() == completed_challenge
