"""FastAPI dependencies for the objects that `create_app` stores in `app.state`.

Each is `async`, because FastAPI runs a synchronous dependency in a worker thread.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.clock import Clock
from sketchtally.core.database import open_transaction
from sketchtally.core.mailer import Mailer
from sketchtally.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_mailer(connection: HTTPConnection) -> Mailer:
    mailer: Mailer = connection.app.state.mailer
    return mailer


async def get_current_time(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.clock
    return clock.get_current_time()


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield a transaction, or for a GET an autocommit session, which needs no BEGIN or COMMIT.

    Reads lose nothing by it: at READ COMMITTED each statement has its own snapshot anyway.
    """
    state = request.app.state
    async with (
        AsyncSession(state.engine)
        if request.method == "GET"
        else open_transaction(state.session_factory)
    ) as session:
        yield session


SettingsDependency = Annotated[Settings, Depends(get_settings)]
MailerDependency = Annotated[Mailer, Depends(get_mailer)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
