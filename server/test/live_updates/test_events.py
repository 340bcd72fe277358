from uuid import uuid4

from sketchtally.live_updates.events import DrawingHiddenEvent
from sketchtally.live_updates.service import publish_event
from test.live_updates.helpers import receive_events
from test.support.api.community import (
    block_member,
    create_comment,
    delete_comment,
    like_drawing,
    unblock_member,
)


async def test_visitor_receives_the_like_count(session, subscribe_socket, member, drawing):
    websocket = await subscribe_socket()

    await like_drawing(member, drawing)

    assert await receive_events(session, websocket) == [
        {
            "type": "likes_changed",
            "drawingId": drawing["id"],
            "artistId": drawing["artist"]["id"],
            "likeCount": 1,
        }
    ]


async def test_comment_and_its_deletion_each_send_the_count(
    session, subscribe_socket, member, drawing
):
    websocket = await subscribe_socket()

    comment = await create_comment(member, drawing)
    await delete_comment(member, comment)

    assert [event["commentCount"] for event in await receive_events(session, websocket)] == [1, 0]


async def test_artist_receives_a_notice_event(session, subscribe_socket, member, artist, drawing):
    websocket = await subscribe_socket(artist)

    await like_drawing(member, drawing)

    event_types = [event["type"] for event in await receive_events(session, websocket)]
    assert event_types == ["likes_changed", "notices_changed"]


async def test_other_members_receive_no_notice_event(session, subscribe_socket, member, drawing):
    websocket = await subscribe_socket(member)

    await like_drawing(member, drawing)

    event_types = [event["type"] for event in await receive_events(session, websocket)]
    assert event_types == ["likes_changed"]


async def test_rolled_back_event_is_not_sent(session, subscribe_socket):
    websocket = await subscribe_socket()

    await publish_event(session, event=DrawingHiddenEvent(drawing_id=uuid4(), artist_id=uuid4()))
    await session.rollback()

    assert await receive_events(session, websocket) == []


async def test_existing_block_filters_events(
    session, subscribe_socket, member, other_member, artist, drawing
):
    await block_member(member, artist)
    websocket = await subscribe_socket(member)

    await like_drawing(other_member, drawing)

    assert await receive_events(session, websocket) == []


async def test_block_applies_to_an_open_socket_without_announcing_itself(
    session, subscribe_socket, member, other_member, artist, drawing
):
    websocket = await subscribe_socket(member)

    await block_member(artist, member)
    await like_drawing(other_member, drawing)

    assert await receive_events(session, websocket) == []


async def test_unblock_applies_to_an_open_socket(
    session, subscribe_socket, member, other_member, artist, drawing
):
    await block_member(member, artist)
    websocket = await subscribe_socket(member)

    await unblock_member(member, artist)
    await like_drawing(other_member, drawing)

    assert len(await receive_events(session, websocket)) == 1
