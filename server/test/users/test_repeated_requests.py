import asyncio
from collections import Counter

import pytest

from test.support.api.challenges import CHALLENGE_FIELDS
from test.support.api.responses import list_items

pytestmark = pytest.mark.parametrize(
    ("path_template", "fields"),
    [("/challenges", CHALLENGE_FIELDS), ("/drawings/{id}/comments", {"body": "nice lines"})],
    ids=["challenge", "comment"],
)


@pytest.fixture
def path(path_template, drawing):
    return path_template.format(**drawing)


@pytest.fixture
def send_creation(path, fields):
    async def send_creation(member, client_request_id):
        return await member.client.post(path, json=fields | {"clientRequestId": client_request_id})

    return send_creation


async def test_repeat_returns_the_first_response_with_200(member, send_creation):
    first_response = await send_creation(member, "request-1")

    response = await send_creation(member, "request-1")

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_concurrent_repeats_create_one_row(member, send_creation, path):
    responses = await asyncio.gather(*(send_creation(member, "request-1") for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 7}
    assert len(await list_items(member.client, path)) == 1


@pytest.mark.parametrize("request_ids", [("request-1", "request-2"), (None, None)])
async def test_equal_content_is_not_a_repeat(member, send_creation, request_ids):
    responses = [await send_creation(member, request_id) for request_id in request_ids]

    assert [response.status_code for response in responses] == [201, 201]


async def test_client_request_id_is_scoped_to_the_member(member, other_member, send_creation):
    await send_creation(member, "request-1")

    assert (await send_creation(other_member, "request-1")).status_code == 201
