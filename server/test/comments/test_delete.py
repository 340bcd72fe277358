from test.support.api.community import delete_comment, list_comment_bodies
from test.support.api.drawings import get_drawing


async def test_author_can_delete(client, commenter, drawing, comment):
    assert (await delete_comment(commenter, comment)).status_code == 204
    assert await list_comment_bodies(client, drawing) == []


async def test_artist_can_delete(client, artist, drawing, comment):
    assert (await delete_comment(artist, comment)).status_code == 204
    assert await list_comment_bodies(client, drawing) == []


async def test_another_member_cannot_delete(client, other_member, drawing, comment):
    assert (await delete_comment(other_member, comment)).status_code == 403
    assert await list_comment_bodies(client, drawing) == [comment["body"]]


async def test_deletion_decrements_the_count(client, commenter, drawing, comment):
    await delete_comment(commenter, comment)

    assert (await get_drawing(client, drawing))["commentCount"] == 0


async def test_second_deletion_is_not_found(commenter, comment):
    await delete_comment(commenter, comment)

    assert (await delete_comment(commenter, comment)).status_code == 404
