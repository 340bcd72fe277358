"""Fixtures for tests against the real application and a temporary PostgreSQL database."""

import itertools
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date
from uuid import UUID

import httpx
import pytest
from sqlalchemy import event, text

from dev.clock import AdjustableClock
from dev.database import create_temporary_database, execute_database_command
from dev.mailer import FakeMailer
from dev.settings import create_development_settings
from sketchtally.auth.tokens import TOKEN_LIFETIMES, TokenClaims, TokenType, encode_token
from sketchtally.core.database import create_database_engine, create_session_factory
from sketchtally.main import create_app
from sketchtally.models.auth_session import AuthSession
from sketchtally.models.base import Base
from sketchtally.models.user import Role, User
from test.clients import BASE_URL, create_client
from test.fake_image_store import FakeImageStore

pytest_plugins = ["test.community_fixtures"]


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


@pytest.fixture
def settings(database_url):
    return create_development_settings(database_url=database_url, public_url=BASE_URL)


@pytest.fixture
def clock():
    """A clock frozen at noon UTC on Wednesday 13 January 2027."""
    clock = AdjustableClock()
    clock.set_time("2027-01-13T12:00Z")
    return clock


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def image_store():
    return FakeImageStore()


@pytest.fixture
async def app(settings, clock, mailer, image_store):
    """The application without its lifespan, so no scheduler or event listener runs."""
    app = create_app(settings, clock, mailer, image_store)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def client(app):
    """A visitor's client."""
    return create_client(app)


class SessionAuth(httpx.Auth):
    """Signs a new access token for each request, so that moving the clock signs nobody out."""

    def __init__(self, auth_session_id, settings, clock):
        self._claims = TokenClaims(auth_session_id, generation=0)
        self._settings = settings
        self._clock = clock

    def create_access_token(self):
        return encode_token(
            self._claims,
            token_type=TokenType.ACCESS,
            secret_key=self._settings.secret_key,
            current_time=self._clock.get_current_time(),
        )

    def auth_flow(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_access_token()}"
        yield request


@dataclass(frozen=True)
class SignedInMember:
    id: UUID
    handle: str | None
    email: str
    auth: SessionAuth
    client: httpx.AsyncClient


@pytest.fixture
def create_member(app, settings, clock, insert_rows):
    """`await create_member(handle="ink", time_zone="Asia/Tokyo")` takes any `User` column."""
    member_numbers = itertools.count(1)

    async def create_member(**columns):
        name = f"member_{next(member_numbers)}"
        current_time = clock.get_current_time()
        defaults = {
            "email": f"{name}@example.com",
            "handle": name,
            "created_at": current_time,
            "joined_on": date(2026, 1, 1),
        }
        user = User(**defaults | columns)
        await insert_rows(user)
        auth_session = AuthSession(
            user_id=user.id, expires_at=current_time + TOKEN_LIFETIMES[TokenType.REFRESH]
        )
        await insert_rows(auth_session)
        auth = SessionAuth(auth_session.id, settings, clock)
        return SignedInMember(user.id, user.handle, user.email, auth, create_client(app, auth=auth))

    return create_member


@pytest.fixture
async def member(create_member):
    return await create_member()


@pytest.fixture
async def other_member(create_member):
    return await create_member()


@pytest.fixture
async def admin(create_member):
    return await create_member(role=Role.ADMIN)


@pytest.fixture
def record_statements(app):
    """`with record_statements() as statements:` lists the SQL that the application executes."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        listener = (app.state.engine.sync_engine, "before_cursor_execute", append_statement)
        event.listen(*listener)
        try:
            yield statements
        finally:
            event.remove(*listener)

    return record_statements
