"""A drawing's stored counts equal its rows after concurrent writes."""

import asyncio
from random import Random

import pytest

from sketchtally.models.like import Like
from test.support.api.community import (
    block_member,
    create_comment,
    delete_comment,
    like_drawing,
    list_comment_bodies,
    send_comment,
    send_like,
    unlike_drawing,
)
from test.support.api.drawings import get_drawing
from test.support.rows import count_rows


@pytest.mark.parametrize("seed", range(3))
async def test_likes_unlikes_comments_and_deletions(
    session, client, create_member, artist, drawing, seed
):
    requests = []
    for _ in range(8):
        member = await create_member()
        comment = await create_comment(member, drawing)
        requests += [
            like_drawing(member, drawing),
            like_drawing(member, drawing),
            unlike_drawing(member, drawing),
            create_comment(member, drawing),
            delete_comment(member, comment),
            delete_comment(artist, comment),
        ]
    Random(seed).shuffle(requests)

    await asyncio.gather(*requests)

    counts = await get_drawing(client, drawing)
    assert counts["likeCount"] == await count_rows(session, Like)
    assert counts["commentCount"] == len(await list_comment_bodies(client, drawing)) == 8


async def test_comments_that_race_a_block_are_not_counted(client, create_member, artist, drawing):
    requests = []
    for _ in range(6):
        member = await create_member()
        requests += [
            send_comment(member, drawing),
            block_member(artist, member),
            send_comment(member, drawing),
            block_member(member, artist),
        ]

    await asyncio.gather(*requests)

    assert (await get_drawing(client, drawing))["commentCount"] == 0


async def test_writes_that_race_the_drawings_deletion_succeed_or_are_not_found(
    create_member, artist, drawing
):
    requests = []
    for _ in range(6):
        member = await create_member()
        requests += [
            send_comment(member, drawing),
            send_like(member, drawing),
        ]
    requests.insert(4, artist.client.delete(f"/drawings/{drawing['id']}"))

    responses = await asyncio.gather(*requests)

    assert responses.pop(4).status_code == 204
    assert {response.status_code for response in responses} <= {200, 201, 404}
