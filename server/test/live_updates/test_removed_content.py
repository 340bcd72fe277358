from test.live_updates.helpers import receive_events
from test.support.api.community import delete_comment
from test.support.api.moderation import remove_comment, remove_drawing


async def test_removal_hides_the_drawing_and_reveals_nothing_else(
    session, subscribe_socket, artist, admin, drawing
):
    websocket = await subscribe_socket()

    await remove_drawing(admin, drawing)

    assert await receive_events(session, websocket) == [
        {"type": "drawing_hidden", "drawingId": drawing["id"], "artistId": str(artist.id)}
    ]


async def test_removal_of_a_comment_sends_only_the_new_count(
    session, subscribe_socket, admin, comment
):
    websocket = await subscribe_socket()

    await remove_comment(admin, comment)

    [event] = await receive_events(session, websocket)
    assert (event["type"], event["commentCount"]) == ("comments_changed", 0)


async def test_removed_drawing_sends_no_count(
    session, subscribe_socket, admin, commenter, drawing, comment
):
    await remove_drawing(admin, drawing)
    websocket = await subscribe_socket()

    (await delete_comment(commenter, comment)).raise_for_status()

    assert await receive_events(session, websocket) == []
