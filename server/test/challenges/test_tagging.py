import pytest

from test.support.api.challenges import (
    create_challenge,
    get_progress,
    post_to_challenges,
    update_challenge,
)


async def test_one_drawing_counts_for_several_challenges(member):
    challenges = [await create_challenge(member, type=name) for name in ("count", "daily")]

    await post_to_challenges(member, *challenges, themeTicked=True)

    assert [await get_progress(member, challenge) for challenge in challenges] == [1, 1]


async def test_repeated_challenge_id_counts_once(member):
    challenge = await create_challenge(member)

    await post_to_challenges(member, challenge, challenge)

    assert await get_progress(member, challenge) == 1


async def test_start_and_end_dates_are_inclusive(member):
    challenge = await create_challenge(member, startDate="2027-01-12", endDate="2027-01-12")

    await post_to_challenges(member, challenge, localDate="2027-01-12")

    assert await get_progress(member, challenge) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "paused"},
        {"status": "archived"},
        {"startDate": "2027-01-14"},
        {"endDate": "2027-01-12"},
    ],
)
async def test_challenge_that_accepts_no_post_is_skipped(member, fields):
    challenge = await create_challenge(member, **fields)

    response = await post_to_challenges(member, challenge, themeTicked=True)

    assert response.json()["skippedChallengeIds"] == [challenge["id"]]
    assert await get_progress(member, challenge) == 0


async def test_another_members_challenge_is_skipped(member, other_member):
    challenge = await create_challenge(other_member)

    response = await post_to_challenges(member, challenge, themeTicked=True)

    assert response.json()["skippedChallengeIds"] == [challenge["id"]]
    assert await get_progress(other_member, challenge) == 0


@pytest.mark.parametrize(
    ("fields", "changes"),
    [
        pytest.param({"status": "paused"}, {"status": "active"}, id="resumed"),
        pytest.param({"status": "archived"}, {"status": "active"}, id="restored"),
        pytest.param({"endDate": "2027-01-12"}, {"endDate": "2027-01-20"}, id="extended"),
    ],
)
async def test_reopened_challenge_accepts_posts(member, fields, changes):
    challenge = await create_challenge(member, **fields)
    await update_challenge(member, challenge, **changes)

    await post_to_challenges(member, challenge)

    assert await get_progress(member, challenge) == 1
