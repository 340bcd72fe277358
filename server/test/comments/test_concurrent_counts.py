"""A drawing's stored counts equal its rows after concurrent writes."""

import asyncio
from random import Random

import pytest
from sqlalchemy import func, select

from sketchtally.models.like import Like
from test.community import (
    block_member,
    create_comment,
    get_drawing,
    like_drawing,
    list_comment_bodies,
    send_comment,
    unlike_drawing,
)


@pytest.mark.parametrize("seed", range(3))
async def test_likes_unlikes_comments_and_deletions(
    session, client, create_member, artist, drawing, seed
):
    requests = []
    for _ in range(8):
        member = await create_member()
        comment_path = f"/comments/{(await create_comment(member, drawing))['id']}"
        requests += [
            like_drawing(member, drawing),
            like_drawing(member, drawing),
            unlike_drawing(member, drawing),
            create_comment(member, drawing),
            member.client.delete(comment_path),
            artist.client.delete(comment_path),
        ]
    Random(seed).shuffle(requests)

    await asyncio.gather(*requests)

    counts = await get_drawing(client, drawing)
    assert counts["likeCount"] == await session.scalar(select(func.count()).select_from(Like))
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
            member.client.post(f"/drawings/{drawing.id}/like"),
        ]
    requests.insert(4, artist.client.delete(f"/drawings/{drawing.id}"))

    responses = await asyncio.gather(*requests)

    assert responses.pop(4).status_code == 204
    assert {response.status_code for response in responses} <= {200, 201, 404}
