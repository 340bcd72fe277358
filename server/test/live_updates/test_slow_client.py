import asyncio
from uuid import uuid4

import pytest

from sketchtally.live_updates.broadcaster import MAX_QUEUED_EVENT_COUNT, Broadcaster
from sketchtally.live_updates.connection import serve_connection
from sketchtally.live_updates.events import DrawingUpdatedEvent

EVENT = DrawingUpdatedEvent(drawing_id=uuid4(), artist_id=uuid4())


class StalledWebSocket:
    """A visitor's socket whose send buffer stays full after the ready message."""

    def __init__(self):
        self.is_ready = asyncio.Event()
        self._messages = asyncio.Queue()
        self._messages.put_nowait({"type": "websocket.receive", "text": '{"accessToken": null}'})

    async def receive(self):
        return await self._messages.get()

    async def send_text(self, text):
        if self.is_ready.is_set():
            await asyncio.Future()
        self.is_ready.set()


@pytest.fixture
def broadcaster():
    broadcaster = Broadcaster()
    broadcaster.mark_source_connected()
    return broadcaster


async def test_client_with_a_full_queue_is_closed_with_1013(broadcaster):
    websocket = StalledWebSocket()
    connection_task = asyncio.create_task(serve_connection(websocket, broadcaster))
    await websocket.is_ready.wait()

    for _ in range(MAX_QUEUED_EVENT_COUNT + 2):
        broadcaster.broadcast_event(EVENT)
        await asyncio.sleep(0)

    assert await connection_task == 1013


async def test_full_queue_does_not_affect_other_subscriptions(broadcaster):
    async with broadcaster.open_subscription(), broadcaster.open_subscription() as subscription:
        for _ in range(MAX_QUEUED_EVENT_COUNT + 1):
            broadcaster.broadcast_event(EVENT)
            subscription.events.get_nowait()

        assert not subscription.has_missed_events.is_set()
