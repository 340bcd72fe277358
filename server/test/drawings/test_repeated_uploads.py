import asyncio
from collections import Counter

from sketchtally.models.challenge import ChallengeDrawing
from sketchtally.models.drawing import Drawing
from test.support.api.challenges import create_challenge
from test.support.api.drawings import post_drawing, send_drawing
from test.support.rows import count_rows


async def test_repeats_after_lost_response_create_nothing(member, session, image_store):
    fields = {
        "clientUploadId": "upload-1",
        "challengeIds": [(await create_challenge(member))["id"]],
    }
    statuses = [(await send_drawing(member, **fields)).status_code for _ in range(3)]
    assert statuses == [201, 200, 200]
    assert await count_rows(session, Drawing) == 1
    assert await count_rows(session, ChallengeDrawing) == 1
    assert len(image_store.images) == 2


async def test_repeat_returns_first_response(member, clock):
    challenge_ids = [
        (await create_challenge(member, target=1))["id"],
        (await create_challenge(member, status="paused"))["id"],
    ]
    fields = {"clientUploadId": "upload-1", "challengeIds": challenge_ids}
    drawing = await post_drawing(member, **fields)
    clock.set_time("2027-01-13T12:05Z")
    assert (await send_drawing(member, **fields)).json() == drawing


async def test_repeat_succeeds_after_its_date_has_expired(member, clock):
    drawing = await post_drawing(member, clientUploadId="upload-1")
    clock.set_time("2027-01-20T12:00Z")
    response = await send_drawing(member, clientUploadId="upload-1")
    assert (response.status_code, response.json()["id"]) == (200, drawing["id"])


async def test_client_upload_id_is_scoped_to_member(member, other_member):
    await post_drawing(member, clientUploadId="upload-1")
    drawing = await post_drawing(other_member, clientUploadId="upload-1")
    assert drawing["artist"]["handle"] == other_member.handle


async def test_concurrent_repeats_create_one_drawing(member, image_store):
    responses = await asyncio.gather(
        *(send_drawing(member, clientUploadId="upload-1") for _ in range(20))
    )
    assert Counter(response.status_code for response in responses) == {201: 1, 200: 19}
    assert len({response.json()["id"] for response in responses}) == 1
    assert len(image_store.images) == 2
