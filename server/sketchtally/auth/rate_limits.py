"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.auth.hashing import compute_keyed_hash
from sketchtally.core.errors import RateLimitError
from sketchtally.models.rate_limit_counter import RateLimitCounter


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
        event_count, expires_at = await _increment_counter(session, limit, secret_key, current_time)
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


async def _increment_counter(
    session: AsyncSession, limit: RateLimit, secret_key: SecretStr, current_time: datetime
) -> tuple[int, datetime]:
    window_end = current_time + limit.window
    is_expired = RateLimitCounter.expires_at <= current_time
    next_count = RateLimitCounter.event_count + 1
    restarts_window = (
        is_expired | (next_count == limit.max_count) if limit.is_lockout else is_expired
    )
    result = await session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=limit.compute_key_hash(secret_key),
            event_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "event_count": case((is_expired, 1), else_=next_count),
                "expires_at": case(
                    (restarts_window, window_end), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.event_count, RateLimitCounter.expires_at)
    )
    return result.one()
