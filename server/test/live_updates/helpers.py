import asyncio
import json
from uuid import uuid4

from sketchtally.live_updates.events import DrawingUpdatedEvent
from sketchtally.live_updates.service import publish_event

# Ends a failing test. A passing one never waits for it.
TIMEOUT_SECONDS = 60


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def receive_events(session, websocket):
    """Return all the events sent to `websocket` so far, by reading up to a sentinel event."""
    sentinel = DrawingUpdatedEvent(drawing_id=uuid4(), artist_id=uuid4())
    await publish_event(session, event=sentinel)
    await session.commit()
    events = []
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (message := await receive_message(websocket)) != sentinel.model_dump(mode="json"):
            if message["type"] != "heartbeat":
                events.append(message)
    return events
