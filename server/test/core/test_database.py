from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select, update

from sketchtally.core.database import open_transaction, run_after_commit
from sketchtally.models.user import User


async def update_bio(session_factory, *, callback, error=None):
    async with open_transaction(session_factory) as session:
        await session.execute(update(User).values(bio="changed"))
        run_after_commit(session, callback)
        if error:
            raise error


async def test_callback_sees_the_committed_change(member, session_factory, session):
    observed_bios = []

    async def read_bio():
        observed_bios.append(await session.scalar(select(User.bio)))

    await update_bio(session_factory, callback=read_bio)

    assert observed_bios == ["changed"]


async def test_error_rolls_back_and_skips_the_callback(member, session_factory, session):
    callback = AsyncMock()

    with pytest.raises(RuntimeError):
        await update_bio(session_factory, callback=callback, error=RuntimeError())

    assert await session.scalar(select(User.bio)) == ""
    callback.assert_not_called()


async def test_failed_callback_does_not_fail_the_transaction(member, session_factory, session):
    await update_bio(session_factory, callback=AsyncMock(side_effect=OSError()))

    assert await session.scalar(select(User.bio)) == "changed"
