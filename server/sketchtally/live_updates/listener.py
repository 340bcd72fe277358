"""A worker's LISTEN connection, which feeds its broadcaster."""

import asyncio
import logging
from contextlib import suppress
from typing import Annotated
from uuid import UUID

import asyncpg
from pydantic import Field, TypeAdapter

from sketchtally.auth.sessions import SESSION_ENDED_CHANNEL
from sketchtally.live_updates.broadcaster import Broadcaster, BroadcastEvent, SessionEndedEvent
from sketchtally.live_updates.events import PublishedEvent
from sketchtally.live_updates.service import EVENT_CHANNEL

logger = logging.getLogger(__name__)

# Identifies the connection in pg_stat_activity.
LISTENER_APPLICATION_NAME = "sketchtally_listener"

_RECONNECT_DELAY_SECONDS = 1
_HEALTH_CHECK_INTERVAL_SECONDS = 15
_DATABASE_TIMEOUT_SECONDS = 10
_EVENT_ADAPTER = TypeAdapter[PublishedEvent](Annotated[PublishedEvent, Field(discriminator="type")])


async def run_listener(database_url: str, broadcaster: Broadcaster) -> None:
    """Relay notifications to `broadcaster` until cancelled, reconnecting after any failure."""
    while True:
        try:
            await _relay_notifications(database_url, broadcaster)
        except Exception:
            logger.exception("Listener failed; reconnecting in %d s", _RECONNECT_DELAY_SECONDS)
        await asyncio.sleep(_RECONNECT_DELAY_SECONDS)


async def _relay_notifications(database_url: str, broadcaster: Broadcaster) -> None:
    def relay_notification(_connection: object, _pid: int, channel: str, payload: object) -> None:
        broadcaster.broadcast_event(_parse_notification(channel, str(payload)))

    connection = await asyncpg.connect(
        database_url,
        timeout=_DATABASE_TIMEOUT_SECONDS,
        command_timeout=_DATABASE_TIMEOUT_SECONDS,
        server_settings={"application_name": LISTENER_APPLICATION_NAME},
    )
    try:
        is_terminated = asyncio.Event()
        connection.add_termination_listener(lambda _connection: is_terminated.set())
        for channel in (EVENT_CHANNEL, SESSION_ENDED_CHANNEL):
            await connection.add_listener(channel, relay_notification)
        broadcaster.mark_source_connected()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(is_terminated.wait(), _HEALTH_CHECK_INTERVAL_SECONDS)
            # Raises on a terminated connection, and on a half-open one, which reports nothing.
            await connection.execute("SELECT 1")
    finally:
        broadcaster.mark_source_disconnected()
        connection.terminate()


def _parse_notification(channel: str, payload: str) -> BroadcastEvent:
    if channel == SESSION_ENDED_CHANNEL:
        return SessionEndedEvent(auth_session_id=UUID(payload))
    return _EVENT_ADAPTER.validate_json(payload)
