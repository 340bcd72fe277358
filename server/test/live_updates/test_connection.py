import json

import pytest
from sqlalchemy import text

from sketchtally.auth.sessions import end_all_auth_sessions
from sketchtally.live_updates.listener import LISTENER_APPLICATION_NAME
from test.live_updates.helpers import receive_close_code, receive_events, receive_message
from test.support.api.auth import sign_in, sign_out
from test.support.api.community import like_drawing


async def terminate_listener_connection(session):
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": LISTENER_APPLICATION_NAME},
    )


async def test_invalid_token_closes_with_4401(open_socket):
    websocket = await open_socket()

    await websocket.send(json.dumps({"accessToken": "invalid"}))

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["not JSON", "{}", b"\x00"])
async def test_invalid_subscribe_message_closes_with_1008(open_socket, message):
    websocket = await open_socket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == 1008


async def test_sign_out_closes_with_4401(open_socket, client, mailer):
    tokens = await sign_in(client, mailer)
    websocket = await open_socket()
    await websocket.send(json.dumps({"accessToken": tokens["accessToken"]}))
    await receive_message(websocket)

    await sign_out(client, tokens)

    assert await receive_close_code(websocket) == 4401


async def test_another_members_sign_out_leaves_the_socket_open(
    session, subscribe_socket, member, other_member
):
    websocket = await subscribe_socket(member)

    await end_all_auth_sessions(session, user_id=other_member.id)

    assert await receive_events(session, websocket) == []


async def test_dropped_listener_tells_clients_to_reconnect(session, subscribe_socket):
    websocket = await subscribe_socket()

    await terminate_listener_connection(session)

    assert await receive_close_code(websocket) == 1013


async def test_events_resume_after_the_listener_is_dropped(
    session, subscribe_socket, member, drawing
):
    first_websocket = await subscribe_socket()
    await terminate_listener_connection(session)
    await receive_close_code(first_websocket)

    websocket = await subscribe_socket()
    await like_drawing(member, drawing)

    assert [event["likeCount"] for event in await receive_events(session, websocket)] == [1]
