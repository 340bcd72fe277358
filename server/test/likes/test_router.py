from uuid import uuid4

import pytest

from test.support.api.community import like_drawing, send_like, unlike_drawing
from test.support.api.drawings import get_drawing


async def test_like_increments_the_count(member, drawing):
    assert await like_drawing(member, drawing) == {"likeCount": 1, "isLiked": True}


async def test_repeated_like_counts_once(member, drawing):
    await like_drawing(member, drawing)

    assert await like_drawing(member, drawing) == {"likeCount": 1, "isLiked": True}


async def test_unlike_decrements_the_count(member, drawing):
    await like_drawing(member, drawing)

    assert await unlike_drawing(member, drawing) == {"likeCount": 0, "isLiked": False}


async def test_unlike_without_a_like_keeps_other_likes(member, other_member, drawing):
    await like_drawing(other_member, drawing)

    assert await unlike_drawing(member, drawing) == {"likeCount": 1, "isLiked": False}


async def test_is_liked_is_true_only_for_the_member_who_liked(member, other_member, drawing):
    await like_drawing(member, drawing)

    assert (await get_drawing(member.client, drawing))["isLiked"] is True
    assert (await get_drawing(other_member.client, drawing))["isLiked"] is False


async def test_visitor_cannot_like(client, drawing):
    response = await client.post(f"/drawings/{drawing['id']}/like")

    assert response.status_code == 401
    assert (await get_drawing(client, drawing))["likeCount"] == 0


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_unknown_drawing_is_not_found(member, method):
    response = await member.client.request(method, f"/drawings/{uuid4()}/like")

    assert response.status_code == 404


async def test_removed_drawing_cannot_be_liked(member, removed_drawing):
    response = await send_like(member, removed_drawing)

    assert response.status_code == 404
