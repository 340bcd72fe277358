"""A second worker, served on loopback, that shares only the database with the `app` fixture."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from sketchtally.main import create_app
from test.live_updates.helpers import receive_message


@pytest.fixture
async def open_socket(settings, clock, mailer, image_store):
    """`await open_socket()` connects to the second worker and sends nothing."""
    worker_app = create_app(settings, clock, mailer, image_store)
    server = uvicorn.Server(uvicorn.Config(worker_app, log_config=None))
    server_socket = socket.create_server(("127.0.0.1", 0))
    url = f"ws://127.0.0.1:{server_socket.getsockname()[1]}/live"
    server_task = asyncio.create_task(server.serve([server_socket]))
    async with AsyncExitStack() as exit_stack:
        yield lambda: exit_stack.enter_async_context(connect(url, proxy=None, open_timeout=60))
    server.should_exit = True
    await server_task


@pytest.fixture
def subscribe_socket(open_socket):
    """`await subscribe_socket(member)` returns a ready socket; a visitor's without `member`."""

    async def subscribe_socket(member=None):
        websocket = await open_socket()
        access_token = member.auth.create_access_token() if member else None
        await websocket.send(json.dumps({"accessToken": access_token}))
        assert await receive_message(websocket) == {"type": "ready"}
        return websocket

    return subscribe_socket
