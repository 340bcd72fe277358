"""A temporary PostgreSQL database, emptied before each test."""

import itertools

import pytest
from sqlalchemy import text

from dev.database import create_temporary_database, execute_database_command
from sketchtally.core.database import create_database_engine, create_session_factory
from sketchtally.models.base import Base


@pytest.fixture(scope="session")
async def migrated_database_url():
    """One database for each pytest process, so that xdist workers share nothing."""
    async with create_temporary_database() as url:
        await execute_database_command(url, "ALTER DATABASE {name} SET synchronous_commit = off")
        yield url


@pytest.fixture(scope="session")
async def engine(migrated_database_url):
    """The tests' own connection pool, separate from the application's."""
    engine = create_database_engine(migrated_database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def database_url(migrated_database_url, engine):
    """The URL of the test database, with every table empty."""
    deletions = "".join(f"{table.delete()};" for table in reversed(Base.metadata.sorted_tables))
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    return migrated_database_url


@pytest.fixture
def session_factory(database_url, engine):
    return create_session_factory(engine)


@pytest.fixture
async def session(session_factory):
    """A session for calling services and reading rows. Requests see only what it commits."""
    async with session_factory() as session:
        yield session


@pytest.fixture
def insert_rows(session_factory):
    """`await insert_rows(drawing, like)` commits model instances in the given order."""

    async def insert_rows(*rows):
        async with session_factory.begin() as session:
            for _, rows_of_one_table in itertools.groupby(rows, type):
                session.add_all(rows_of_one_table)
                await session.flush()

    return insert_rows
