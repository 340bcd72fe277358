"""Fan-out of events to the connections of one worker."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sketchtally.live_updates.events import PublishedEvent

MAX_QUEUED_EVENT_COUNT = 1000


@dataclass(frozen=True)
class SessionEndedEvent:
    auth_session_id: UUID


BroadcastEvent = PublishedEvent | SessionEndedEvent


class Subscription:
    def __init__(self) -> None:
        self.events: asyncio.Queue[BroadcastEvent] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        self.has_missed_events = asyncio.Event()


class Broadcaster:
    """Gives each subscription every event in order, or sets its `has_missed_events`."""

    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()
        self._is_source_connected = asyncio.Event()

    @asynccontextmanager
    async def open_subscription(self) -> AsyncIterator[Subscription]:
        """Wait until the event source is connected, then yield a new subscription."""
        await self._is_source_connected.wait()
        subscription = Subscription()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def broadcast_event(self, event: BroadcastEvent) -> None:
        for subscription in self._subscriptions:
            try:
                subscription.events.put_nowait(event)
            except asyncio.QueueFull:
                subscription.has_missed_events.set()

    def mark_source_connected(self) -> None:
        self._is_source_connected.set()

    def mark_source_disconnected(self) -> None:
        self._is_source_connected.clear()
        for subscription in self._subscriptions:
            subscription.has_missed_events.set()
