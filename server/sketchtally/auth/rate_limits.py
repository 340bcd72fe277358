"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import Integer, bindparam, case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.auth.hashing import compute_keyed_hash
from sketchtally.core.database import fetch_rows
from sketchtally.core.errors import RateLimitError
from sketchtally.models.rate_limit_counter import RateLimitCounter

_WINDOW_END = bindparam("window_end", type_=RateLimitCounter.expires_at.type)
_IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("current_time")
_NEXT_COUNT = RateLimitCounter.event_count + 1
_RESTARTS_WINDOW = _IS_EXPIRED | (bindparam("lockout_count", type_=Integer) == _NEXT_COUNT)
_INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key_hash=bindparam("key_hash"), event_count=1, expires_at=_WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_hash],
        set_={
            "event_count": case((_IS_EXPIRED, 1), else_=_NEXT_COUNT),
            "expires_at": case((_RESTARTS_WINDOW, _WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.event_count, RateLimitCounter.expires_at)
)


@dataclass(frozen=True)
class RateLimit:
    """Allows `subject` `max_count` events in a window that starts at the first of them."""

    name: str
    subject: str
    max_count: int
    window: timedelta
    # Restarts the window at the last allowed event, so that the refusal lasts a whole window.
    is_lockout: bool = False

    def compute_key_hash(self, secret_key: SecretStr) -> str:
        return compute_keyed_hash(secret_key, self.name, self.subject)


async def consume_rate_limits(
    session: AsyncSession, *limits: RateLimit, secret_key: SecretStr, current_time: datetime
) -> None:
    """Count one event against each limit, or raise `RateLimitError` with the longest wait.

    The counters stay locked until the transaction ends, and a rollback uncounts the event.
    """
    refusals = []
    for limit in limits:
        parameters = {
            "key_hash": limit.compute_key_hash(secret_key),
            "current_time": current_time,
            "window_end": current_time + limit.window,
            "lockout_count": limit.max_count if limit.is_lockout else None,
        }
        [(event_count, expires_at)] = await fetch_rows(session, _INCREMENT_COUNTER, parameters)
        if event_count > limit.max_count:
            refusals.append((math.ceil((expires_at - current_time).total_seconds()), limit.name))
    if refusals:
        wait_seconds, name = max(refusals)
        raise RateLimitError(
            f"Rate limit {name} exceeded; retry after {wait_seconds} seconds",
            retry_after_seconds=wait_seconds,
        )


async def refund_rate_limits(
    session: AsyncSession, *limits: RateLimit, secret_key: SecretStr
) -> None:
    """Uncount an event that `consume_rate_limits` counted."""
    # One statement per counter keeps the lock order of `consume_rate_limits`.
    for limit in limits:
        await session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_hash == limit.compute_key_hash(secret_key))
            .values(event_count=RateLimitCounter.event_count - 1)
        )
