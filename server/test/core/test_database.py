from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select, update

from sketchtally.core.database import fetch_rows, open_transaction, run_after_commit
from sketchtally.core.dependencies import DatabaseSession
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


@pytest.mark.parametrize(("method", "expected_count"), [("GET", 2), ("POST", 1)])
async def test_only_a_get_runs_each_statement_in_its_own_transaction(
    app, client, method, expected_count
):
    @app.api_route("/test/transactions", methods=[method])
    async def count_transactions(session: DatabaseSession):
        return len({await session.scalar(select(func.txid_current())) for _ in range(2)})

    assert (await client.request(method, "/test/transactions")).json() == expected_count


async def test_fetch_rows_sees_unflushed_changes(member, session):
    user = await session.get_one(User, member.id)
    user.bio = "changed"

    assert await fetch_rows(session, select(User.bio), {}) == [("changed",)]
