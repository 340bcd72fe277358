"""A blank optional value gives the same result as an absent or null one."""

import pytest

from test.support.api.challenges import create_challenge, update_challenge
from test.support.api.drawings import post_drawing
from test.support.api.members import update_profile


@pytest.mark.parametrize(
    ("path", "query"),
    [("/feed", "filter=&cursor=&timeZone="), ("/challenges", "status="), ("/", "filter=")],
)
async def test_blank_query_parameter_takes_its_default(member, drawing, path, query):
    await create_challenge(member)

    response = await member.client.get(f"{path}?{query}")

    assert response.raise_for_status().text == (await member.client.get(path)).text


@pytest.mark.parametrize("value", ["", " "])
async def test_blank_multipart_ids_are_ignored(member, value):
    drawing = await post_drawing(member, challengeIds=[value], clientUploadId=value)

    assert drawing["skippedChallengeIds"] == []


async def test_blank_dates_create_a_challenge_without_dates(member):
    challenge = await create_challenge(member, startDate="", endDate=" ", clientRequestId="")

    assert (challenge["startDate"], challenge["endDate"]) == (None, None)


async def test_blank_date_removes_a_challenges_date(member):
    challenge = await create_challenge(member, startDate="2027-01-01", endDate="2027-01-31")

    response = await update_challenge(member, challenge, endDate="")

    assert response.json() == challenge | {"endDate": None}


async def test_blank_reminder_time_turns_the_reminder_off(create_member):
    member = await create_member(reminder_time="18:00")

    assert (await update_profile(member, reminderTime="")).json()["reminderTime"] is None
