from uuid import uuid4

import pytest

from sketchtally.models.drawing import Drawing
from test.support.api.challenges import create_challenge, post_to_challenges
from test.support.api.drawings import post_drawing, send_drawing
from test.support.api.responses import get_error
from test.support.rows import build_theme, count_rows

PALETTE_EMOJI = "\U0001f3a8"


async def test_response_describes_new_drawing(member):
    drawing = await post_drawing(member, title="Fern", caption="Ink on paper")
    expected = {
        "title": "Fern",
        "caption": "Ink on paper",
        "width": 64,
        "height": 48,
        "averageColor": "#c86432",
        "localDate": "2027-01-13",
        "themeMonth": "2027-01",
        "likeCount": 0,
        "commentCount": 0,
        "isLiked": False,
        "status": "visible",
        "createdAt": "2027-01-13T12:00:00Z",
        "artist": {"id": str(member.id), "handle": member.handle, "avatarUrl": None},
    }
    assert {name: drawing[name] for name in expected} == expected


async def test_first_theme_post_starts_streak(member):
    assert (await post_drawing(member))["currentStreak"] == 1


async def test_second_theme_post_of_date_is_conflict(member, image_store):
    await post_drawing(member)
    assert get_error(await send_drawing(member)) == (409, "already_posted_today")
    assert len(image_store.images) == 2


async def test_evening_post_in_chicago_leaves_next_day_open(create_member, clock):
    member = await create_member(time_zone="America/Chicago")
    clock.set_time("2027-01-16T01:00Z")
    await post_drawing(member, "2027-01-15")
    clock.set_time("2027-01-16T18:00Z")
    assert (await post_drawing(member, "2027-01-16"))["currentStreak"] == 2


async def test_expired_date_is_refused(member):
    assert get_error(await send_drawing(member, "2027-01-11")) == (422, "local_date_expired")


async def test_late_upload_belongs_to_theme_of_its_local_date(member, clock, insert_rows):
    await insert_rows(build_theme("2027-01", title="Things that grow"))
    clock.set_time("2027-02-01T09:00Z")
    drawing = await post_drawing(member, "2027-01-31")
    assert (drawing["themeMonth"], drawing["themeTitle"]) == ("2027-01", "Things that grow")


@pytest.mark.parametrize(
    ("field_name", "text", "expected_status"),
    [
        ("title", PALETTE_EMOJI * 60, 201),
        ("title", PALETTE_EMOJI * 61, 422),
        ("title", "a\0b", 422),
        ("caption", "a\r\n" * 249 + "ab", 201),
        ("caption", "a" * 501, 422),
    ],
    ids=["60 emoji", "61 emoji", "NUL", "500 with CRLF", "501"],
)
async def test_text_limits(member, field_name, text, expected_status):
    assert (await send_drawing(member, **{field_name: text})).status_code == expected_status


async def test_empty_optional_fields_are_treated_as_absent(member):
    drawing = await post_drawing(member, title=" ", caption="", clientUploadId="", cropRect="")
    assert (drawing["title"], drawing["caption"]) == ("", "")


async def test_challenge_only_posts_are_not_limited_to_one_a_day(member):
    challenge = await create_challenge(member)
    responses = [await post_to_challenges(member, challenge) for _ in range(2)]
    assert [response.status_code for response in responses] == [201, 201]


async def test_challenge_only_post_is_not_a_theme_post(member):
    drawing = (await post_to_challenges(member, await create_challenge(member))).json()
    assert (drawing["themeMonth"], drawing["currentStreak"]) == (None, 0)


async def test_completed_challenge_is_reported(member):
    challenge_id = (await create_challenge(member, name="One head", target=1))["id"]
    drawing = await post_drawing(member, challengeIds=[challenge_id])
    assert drawing["completedChallenges"] == [{"id": challenge_id, "name": "One head"}]


async def test_challenges_that_do_not_accept_post_are_skipped(member, other_member):
    challenge_ids = [
        (await create_challenge(member, status="paused"))["id"],
        (await create_challenge(other_member))["id"],
        str(uuid4()),
    ]
    drawing = await post_drawing(member, challengeIds=challenge_ids)
    assert (drawing["skippedChallengeIds"], drawing["currentStreak"]) == (challenge_ids, 1)


@pytest.mark.parametrize("challenge_count", [0, 1])
async def test_post_with_nothing_to_count_for_is_refused(
    member, image_store, session, challenge_count
):
    challenge_ids = [str(uuid4())] * challenge_count
    response = await send_drawing(member, themeTicked=False, challengeIds=challenge_ids)
    assert get_error(response) == (422, "nothing_to_count_for")
    assert (await count_rows(session, Drawing), image_store.images) == (0, {})
