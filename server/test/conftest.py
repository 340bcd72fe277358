"""The real application, with a frozen clock, a fake mailer and a fake image store."""

from contextlib import contextmanager

import pytest
from sqlalchemy import event

from dev.clock import AdjustableClock
from dev.mailer import FakeMailer
from dev.settings import create_development_settings
from sketchtally.main import create_app
from test.support.clients import BASE_URL, create_client
from test.support.fake_image_store import FakeImageStore

pytest_plugins = [
    "test.support.database_fixtures",
    "test.support.member_fixtures",
    "test.support.content_fixtures",
]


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
