"""Publication of events. PostgreSQL delivers a NOTIFY on commit and drops it on rollback."""

from collections.abc import Iterable

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.live_updates.events import PublishedEvent

EVENT_CHANNEL = "live_events"

_NOTIFY = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


async def publish_event(session: AsyncSession, *, event: PublishedEvent) -> None:
    await publish_events(session, events=[event])


async def publish_events(session: AsyncSession, *, events: Iterable[PublishedEvent]) -> None:
    """Publish any number of `events` with one SQL statement."""
    await session.execute(_NOTIFY, {"payloads": [event.model_dump_json() for event in events]})
