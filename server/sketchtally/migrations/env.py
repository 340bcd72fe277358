"""The script that Alembic runs for every command."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from sketchtally.core.database import create_database_engine
from sketchtally.core.settings import DatabaseSettings
from sketchtally.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_run_migrations())
