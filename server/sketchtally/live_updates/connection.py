"""One client's WebSocket, from its subscribe message to its close code."""

import asyncio
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from sketchtally.auth.viewer import Viewer, authenticate_access_token
from sketchtally.core.errors import UnauthorizedError
from sketchtally.core.schemas import Schema
from sketchtally.live_updates.broadcaster import Broadcaster, SessionEndedEvent, Subscription
from sketchtally.live_updates.events import BlocksChangedEvent, DrawingEvent, NoticesChangedEvent
from sketchtally.live_updates.schemas import (
    CloseCode,
    HeartbeatMessage,
    ReadyMessage,
    SubscribeMessage,
)
from sketchtally.models.block import select_hidden_user_ids

_SUBSCRIBE_TIMEOUT_SECONDS = 10
_HEARTBEAT_INTERVAL_SECONDS = 25


async def serve_connection(websocket: WebSocket, broadcaster: Broadcaster) -> CloseCode:
    """Return the code to close `websocket` with, or raise `WebSocketDisconnect`."""
    try:
        text = await asyncio.wait_for(_receive_text(websocket), _SUBSCRIBE_TIMEOUT_SECONDS)
        access_token = SubscribeMessage.model_validate_json(text).access_token
    except (TimeoutError, ValidationError):
        return CloseCode.INVALID_MESSAGE
    return await _race_tasks(
        asyncio.create_task(_serve_subscription(websocket, broadcaster, access_token)),
        asyncio.create_task(_reject_next_message(websocket)),
    )


async def _serve_subscription(
    websocket: WebSocket, broadcaster: Broadcaster, access_token: str | None
) -> CloseCode:
    # Subscribing first queues a sign-out or block that commits while the viewer is loaded.
    async with broadcaster.open_subscription() as subscription:
        try:
            viewer = await _authenticate_viewer(websocket, access_token)
        except UnauthorizedError:
            return CloseCode.UNAUTHORIZED
        await _send_message(websocket, ReadyMessage())
        return await _race_tasks(
            asyncio.create_task(_forward_events(websocket, subscription, viewer)),
            asyncio.create_task(_send_heartbeats(websocket)),
            asyncio.create_task(_wait_for_missed_events(subscription)),
        )


async def _forward_events(
    websocket: WebSocket, subscription: Subscription, viewer: Viewer | None
) -> CloseCode:
    hidden_user_ids = await _load_hidden_user_ids(websocket, viewer) if viewer else set()
    while True:
        match event := await subscription.events.get():
            case DrawingEvent() if event.artist_id not in hidden_user_ids:
                await _send_message(websocket, event)
            case NoticesChangedEvent() if viewer and viewer.id == event.user_id:
                await _send_message(websocket, event)
            case BlocksChangedEvent() if viewer and viewer.id in event.user_ids:
                hidden_user_ids = await _load_hidden_user_ids(websocket, viewer)
            case SessionEndedEvent() if viewer and viewer.auth_session_id == event.auth_session_id:
                return CloseCode.UNAUTHORIZED


async def _send_heartbeats(websocket: WebSocket) -> CloseCode:
    while True:
        await asyncio.sleep(_HEARTBEAT_INTERVAL_SECONDS)
        await _send_message(websocket, HeartbeatMessage())


async def _wait_for_missed_events(subscription: Subscription) -> CloseCode:
    await subscription.has_missed_events.wait()
    return CloseCode.TRY_AGAIN


async def _reject_next_message(websocket: WebSocket) -> CloseCode:
    await _receive_text(websocket)
    return CloseCode.INVALID_MESSAGE


async def _authenticate_viewer(websocket: WebSocket, access_token: str | None) -> Viewer | None:
    if access_token is None:
        return None
    state = websocket.app.state
    async with state.session_factory() as session:
        return await authenticate_access_token(
            session,
            access_token=access_token,
            secret_key=state.settings.secret_key,
            current_time=state.clock.get_current_time(),
        )


async def _load_hidden_user_ids(websocket: WebSocket, viewer: Viewer) -> set[UUID]:
    async with websocket.app.state.session_factory() as session:
        return set(await session.scalars(select_hidden_user_ids(viewer.id)))


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _send_message(websocket: WebSocket, message: Schema) -> None:
    await websocket.send_text(message.model_dump_json())


async def _race_tasks(*tasks: asyncio.Task[CloseCode]) -> CloseCode:
    """Return the result of the first of `tasks` to finish, after cancelling the others."""
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        return finished_tasks.pop().result()
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
