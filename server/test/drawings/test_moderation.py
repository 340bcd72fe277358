import pytest

from sketchtally.models.theme_post import ThemePost
from test.support.api.challenges import create_challenge, get_challenge, post_to_challenges
from test.support.api.community import like_drawing
from test.support.api.drawings import get_drawing
from test.support.api.members import delete_account
from test.support.api.moderation import remove_drawing, undo_action
from test.support.rows import count_rows


async def test_removed_drawing_is_hidden_from_everyone_else(removed_drawing, member, client):
    for viewer_client in (member.client, client):
        assert (await viewer_client.get(f"/drawings/{removed_drawing['id']}")).status_code == 404


@pytest.mark.parametrize("key_name", ["imageKey", "thumbnailKey"])
async def test_removal_moves_the_image_to_a_new_key(removed_drawing, artist, client, key_name):
    drawing = await get_drawing(artist.client, removed_drawing)

    assert (await client.get(f"/media/{drawing[key_name]}")).status_code == 200
    assert (await client.get(f"/media/{removed_drawing[key_name]}")).status_code == 404


async def test_removal_revokes_theme_post(removed_drawing, session):
    assert await count_rows(session, ThemePost) == 0


async def test_restored_drawing_is_visible(drawing, admin, client):
    await undo_action(admin, await remove_drawing(admin, drawing))

    assert (await get_drawing(client, drawing))["status"] == "visible"


async def test_restored_drawing_is_a_theme_post_again(drawing, admin, session):
    await undo_action(admin, await remove_drawing(admin, drawing))

    assert await count_rows(session, ThemePost) == 1


async def test_restored_drawing_completes_a_challenge(member, admin):
    challenge = await create_challenge(member, target=2)
    action_id = await remove_drawing(admin, (await post_to_challenges(member, challenge)).json())
    await post_to_challenges(member, challenge)

    await undo_action(admin, action_id)

    assert (await get_challenge(member, challenge))["status"] == "completed"


async def test_restored_drawing_does_not_count_a_member_deleted_meanwhile(
    drawing, comment, commenter, admin, client
):
    await like_drawing(commenter, drawing)
    action_id = await remove_drawing(admin, drawing)
    await delete_account(commenter)

    await undo_action(admin, action_id)

    restored_drawing = await get_drawing(client, drawing)
    assert (restored_drawing["likeCount"], restored_drawing["commentCount"]) == (0, 0)
