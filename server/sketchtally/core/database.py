"""Database connections and transactions."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

logger = logging.getLogger(__name__)

SessionFactory = async_sessionmaker[AsyncSession]

_CALLBACKS_KEY = "after_commit_callbacks"
_CONNECT_TIMEOUT_SECONDS = 10


def create_database_engine(database_url: str, *, pool_size: int = 5) -> AsyncEngine:
    """Create a connection pool for a plain `postgresql://` URL."""
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq options such as sslmode work.
        connect_args={"dsn": database_url, "timeout": _CONNECT_TIMEOUT_SECONDS},
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Run `callback` once `open_transaction` has committed and closed `session`."""
    session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


@asynccontextmanager
async def open_transaction(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the block succeeds and rolls back when it raises."""
    async with session_factory() as session:
        yield session
        await session.commit()
    for callback in session.info.pop(_CALLBACKS_KEY, ()):
        try:
            await callback()
        except Exception:
            # The transaction is committed, so the caller must still see a success.
            logger.exception("After-commit callback failed")


@asynccontextmanager
async def open_standalone_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Run `open_transaction` on its own connection, for a command that has no application."""
    engine = create_database_engine(database_url)
    try:
        async with open_transaction(create_session_factory(engine)) as session:
            yield session
    finally:
        await engine.dispose()
