"""Publication of events. PostgreSQL delivers a NOTIFY on commit and drops it on rollback."""

from collections.abc import Iterable

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.live_updates.events import PublishedEvent

EVENT_CHANNEL = "live_events"


async def publish_event(session: AsyncSession, *, event: PublishedEvent) -> None:
    await publish_events(session, events=[event])


async def publish_events(session: AsyncSession, *, events: Iterable[PublishedEvent]) -> None:
    """Publish any number of `events` with one SQL statement."""
    payloads = literal([event.model_dump_json() for event in events], ARRAY(Text))
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, func.unnest(payloads))))
