"""Ordering of concurrent transactions without timing."""

import asyncio

from sqlalchemy import text

# A waiting transaction holds a lock on a table of its database; the awaited lock names none.
_COUNT_WAITING_TRANSACTIONS = text(
    "SELECT count(DISTINCT pid) FROM pg_locks JOIN pg_database ON pg_database.oid = database"
    " WHERE datname = current_database() AND pg_blocking_pids(pid) <> '{}'"
)


async def wait_until_blocked(session, transaction_count=1):
    """Wait until `transaction_count` transactions in the test database are waiting for a lock."""
    async with asyncio.timeout(30):
        while await session.scalar(_COUNT_WAITING_TRANSACTIONS) < transaction_count:
            pass
