from test.support.api.community import (
    block_member,
    create_comment,
    delete_comment,
    list_comments,
    list_notice_types,
)
from test.support.api.drawings import get_drawing
from test.support.api.moderation import remove_comment, undo_action
from test.support.api.responses import list_items


async def test_removed_comment_is_hidden_from_others(client, artist, drawing, removed_comment):
    assert await list_comments(client, drawing) == []
    assert await list_comments(artist.client, drawing) == []


async def test_public_page_omits_a_removed_comment(client, drawing, removed_comment):
    response = await client.get(f"/d/{drawing['id']}")

    assert removed_comment["body"] not in response.raise_for_status().text


async def test_author_sees_the_comment_marked_removed(commenter, drawing, removed_comment):
    [own_comment] = await list_comments(commenter.client, drawing)

    assert own_comment["status"] == "removed"


async def test_author_is_notified_of_the_removal(commenter, removed_comment):
    assert await list_notice_types(commenter) == ["comment_removed"]


async def test_removed_comment_is_not_counted(client, drawing, removed_comment):
    [feed_drawing] = await list_items(client, "/feed")

    assert feed_drawing["commentCount"] == 0
    assert (await get_drawing(client, drawing))["commentCount"] == 0


async def test_deleting_a_removed_comment_keeps_the_count(commenter, drawing, removed_comment):
    await create_comment(commenter, drawing)

    (await delete_comment(commenter, removed_comment)).raise_for_status()

    assert (await get_drawing(commenter.client, drawing))["commentCount"] == 1


async def test_removed_comment_is_not_found_for_the_artist(artist, removed_comment):
    assert (await delete_comment(artist, removed_comment)).status_code == 404


async def test_restored_comment_is_listed_and_counted(client, admin, drawing, comment):
    await undo_action(admin, await remove_comment(admin, comment))

    assert await list_comments(client, drawing) == [comment]
    assert (await get_drawing(client, drawing))["commentCount"] == 1


async def test_restored_comment_is_not_counted_during_a_block(
    client, admin, artist, commenter, drawing, comment
):
    action_id = await remove_comment(admin, comment)
    await block_member(artist, commenter)

    await undo_action(admin, action_id)

    assert (await get_drawing(client, drawing))["commentCount"] == 0
