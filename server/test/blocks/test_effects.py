"""What a block hides and refuses. Each test runs for both directions of the block."""

import pytest

from test.support.api.community import (
    block_member,
    create_comment,
    like_drawing,
    list_comment_bodies,
    list_notices,
    send_comment,
    send_like,
    unblock_member,
)
from test.support.api.drawings import get_drawing
from test.support.api.responses import get_error


@pytest.fixture(params=["first blocks second", "second blocks first"])
def create_block(request):
    if request.param == "first blocks second":
        return block_member
    return lambda first, second: block_member(second, first)


async def test_drawing_and_its_comments_are_not_found(create_block, member, artist, drawing):
    await create_block(member, artist)

    assert (await member.client.get(f"/drawings/{drawing['id']}")).status_code == 404
    assert (await member.client.get(f"/drawings/{drawing['id']}/comments")).status_code == 404


async def test_like_is_refused(create_block, member, artist, drawing):
    await create_block(member, artist)

    response = await send_like(member, drawing)

    assert get_error(response) == (403, "member_blocked")


async def test_comment_is_refused(create_block, member, artist, drawing):
    await create_block(member, artist)

    response = await send_comment(member, drawing)

    assert get_error(response) == (403, "member_blocked")


async def test_comments_on_each_others_drawings_are_hidden_from_everyone(
    create_block, client, member, artist, drawing
):
    await create_comment(member, drawing)

    await create_block(member, artist)

    assert await list_comment_bodies(client, drawing) == []
    assert (await get_drawing(client, drawing))["commentCount"] == 0


async def test_comments_on_a_third_members_drawing_are_hidden_only_from_each_other(
    create_block, client, member, other_member, drawing
):
    await create_comment(member, drawing, "first")
    await create_comment(other_member, drawing, "second")

    await create_block(member, other_member)

    assert await list_comment_bodies(member.client, drawing) == ["first"]
    assert await list_comment_bodies(client, drawing) == ["first", "second"]


async def test_notices_are_hidden(create_block, member, artist, drawing):
    await like_drawing(member, drawing)
    await create_comment(member, drawing)

    await create_block(member, artist)

    assert await list_notices(artist) == []


async def test_unblock_restores_comments_and_their_count(
    create_block, client, member, artist, drawing
):
    await create_comment(member, drawing)
    await create_block(member, artist)

    await unblock_member(member, artist)
    await unblock_member(artist, member)

    assert await list_comment_bodies(client, drawing) == ["nice lines"]
    assert (await get_drawing(client, drawing))["commentCount"] == 1
