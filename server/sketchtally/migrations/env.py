"""The script that Alembic runs for every command."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from sketchtally.core.database import open_standalone_transaction
from sketchtally.core.settings import DatabaseSettings
from sketchtally.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with open_standalone_transaction(database_url) as session:
        connection = await session.connection()
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_run_migrations())
