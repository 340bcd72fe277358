import asyncio

from alembic import command

from dev.database import create_temporary_database
from sketchtally.migrations.runner import create_alembic_config


async def test_migrations_reverse_and_rebuild_the_schema_of_the_models():
    async with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        await asyncio.to_thread(command.downgrade, config, "base")
        await asyncio.to_thread(command.upgrade, config, "head")

        # Raises when autogenerate finds a difference between the database and the models.
        await asyncio.to_thread(command.check, config)
