import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect

from sketchtally.live_updates.broadcaster import Broadcaster
from sketchtally.live_updates.connection import serve_connection
from sketchtally.live_updates.listener import run_listener
from sketchtally.live_updates.schemas import LiveMessage, SubscribeMessage


@asynccontextmanager
async def _run_broadcaster(app: FastAPI) -> AsyncIterator[None]:
    app.state.broadcaster = Broadcaster()
    listener_task = asyncio.create_task(
        run_listener(app.state.settings.database_url, app.state.broadcaster)
    )
    try:
        yield
    finally:
        listener_task.cancel()
        await asyncio.wait([listener_task])


router = APIRouter(lifespan=_run_broadcaster)
# OpenAPI cannot describe a WebSocket. A webhook entry adds no route, but it puts the message
# schemas in openapi.json, from which the app's types are generated.
webhooks = APIRouter(tags=["live_updates"])


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await websocket.close(await serve_connection(websocket, websocket.app.state.broadcaster))


@webhooks.post("live", response_model=None, responses={"default": {"model": LiveMessage}})
async def describe_live_messages(_message: SubscribeMessage) -> None:
    """The `/live` WebSocket: the client sends one message, then receives a stream of them."""
