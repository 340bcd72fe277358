"""FastAPI dependencies for the objects that `create_app` stores in `app.state`.

Each is `async`, because FastAPI runs a synchronous dependency in a worker thread.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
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


async def open_request_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with open_transaction(connection.app.state.session_factory) as session:
        yield session


SettingsDependency = Annotated[Settings, Depends(get_settings)]
MailerDependency = Annotated[Mailer, Depends(get_mailer)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_transaction, scope="function")]
