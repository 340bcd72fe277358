from uuid import UUID

import pytest

from sketchtally.comments.moderation import remove_comment, restore_comment
from test.community import create_comment, get_drawing, list_comment_bodies


@pytest.fixture
async def removed_comment_id(session, member, drawing):
    comment_id = UUID((await create_comment(member, drawing))["id"])
    await remove_comment(session, comment_id=comment_id)
    await session.commit()
    return comment_id


async def test_removed_comment_is_hidden_from_others(client, artist, drawing, removed_comment_id):
    assert await list_comment_bodies(client, drawing) == []
    assert await list_comment_bodies(artist.client, drawing) == []


async def test_author_sees_the_comment_marked_removed(member, drawing, removed_comment_id):
    response = await member.client.get(f"/drawings/{drawing.id}/comments")

    assert [comment["status"] for comment in response.json()["items"]] == ["removed"]


async def test_removed_comment_is_not_counted(client, drawing, removed_comment_id):
    assert (await get_drawing(client, drawing))["commentCount"] == 0


async def test_deleting_a_removed_comment_keeps_the_count(member, drawing, removed_comment_id):
    await create_comment(member, drawing)

    (await member.client.delete(f"/comments/{removed_comment_id}")).raise_for_status()

    assert (await get_drawing(member.client, drawing))["commentCount"] == 1


async def test_removed_comment_is_not_found_for_the_artist(artist, removed_comment_id):
    assert (await artist.client.delete(f"/comments/{removed_comment_id}")).status_code == 404


async def test_restored_comment_is_listed_and_counted(session, client, drawing, removed_comment_id):
    await restore_comment(session, comment_id=removed_comment_id)
    await session.commit()

    assert await list_comment_bodies(client, drawing) == ["nice lines"]
    assert (await get_drawing(client, drawing))["commentCount"] == 1
