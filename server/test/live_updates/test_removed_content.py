from test.drawings.helpers import post_drawing
from test.live_updates.helpers import receive_events
from test.reports.helpers import moderate_target


async def test_removal_hides_the_drawing_and_reveals_nothing_else(
    session, subscribe_socket, member, admin
):
    drawing = await post_drawing(member)
    websocket = await subscribe_socket()

    await moderate_target(admin, "drawing", drawing["id"])

    assert await receive_events(session, websocket) == [
        {"type": "drawing_hidden", "drawingId": drawing["id"], "artistId": str(member.id)}
    ]


async def test_removal_of_a_comment_sends_only_the_new_count(
    session, subscribe_socket, member, admin
):
    drawing = await post_drawing(member)
    response = await member.client.post(f"/drawings/{drawing['id']}/comments", json={"body": "Hi"})
    websocket = await subscribe_socket()

    await moderate_target(admin, "comment", response.json()["id"])

    [event] = await receive_events(session, websocket)
    assert (event["type"], event["commentCount"]) == ("comments_changed", 0)
