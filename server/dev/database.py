"""Creation and removal of development, test and benchmark databases."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

from dev.settings import get_database_url
from sketchtally.migrations.runner import upgrade_database


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


async def create_database_if_absent(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        await execute_database_command(
            database_url, "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
        )
    else:
        await connection.close()


async def execute_database_command(database_url: str, command_template: str) -> None:
    """Run a command from outside the database of `database_url`, whose name replaces `{name}`."""
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        name = await connection.fetchval("SELECT quote_ident($1)", make_url(database_url).database)
        await connection.execute(command_template.format(name=name))
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database(*, is_migrated: bool = True) -> AsyncIterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it afterwards."""
    database_url = replace_database_name(
        get_database_url(), f"sketchtally_test_{secrets.token_hex(6)}"
    )
    await create_database_if_absent(database_url)
    try:
        if is_migrated:
            await asyncio.to_thread(upgrade_database, database_url)
        yield database_url
    finally:
        await execute_database_command(database_url, "DROP DATABASE {name} WITH (FORCE)")
