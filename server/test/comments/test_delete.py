import pytest

from test.community import create_comment, get_drawing, list_comment_bodies


@pytest.fixture
async def comment_path(member, drawing):
    return f"/comments/{(await create_comment(member, drawing))['id']}"


async def test_author_can_delete(client, member, drawing, comment_path):
    assert (await member.client.delete(comment_path)).status_code == 204
    assert await list_comment_bodies(client, drawing) == []


async def test_artist_can_delete(client, artist, drawing, comment_path):
    assert (await artist.client.delete(comment_path)).status_code == 204
    assert await list_comment_bodies(client, drawing) == []


async def test_another_member_cannot_delete(client, other_member, drawing, comment_path):
    assert (await other_member.client.delete(comment_path)).status_code == 403
    assert await list_comment_bodies(client, drawing) == ["nice lines"]


async def test_deletion_decrements_the_count(client, member, drawing, comment_path):
    await member.client.delete(comment_path)

    assert (await get_drawing(client, drawing))["commentCount"] == 0


async def test_second_deletion_is_not_found(member, comment_path):
    await member.client.delete(comment_path)

    assert (await member.client.delete(comment_path)).status_code == 404
