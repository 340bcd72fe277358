import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from sketchtally.auth.cleanup import delete_expired_auth_rows
from sketchtally.models.auth_session import AuthSession
from sketchtally.models.rate_limit_counter import RateLimitCounter
from sketchtally.models.sign_in_code import SignInCode
from test.support.api.auth import request_code, sign_in

MODELS = [SignInCode, RateLimitCounter, AuthSession]


@pytest.mark.parametrize(
    ("age_days", "expected_models"), [(0, MODELS), (1, [AuthSession]), (90, [])]
)
async def test_only_expired_rows_are_deleted(
    client, mailer, session, clock, age_days, expected_models
):
    await sign_in(client, mailer)
    await request_code(client)
    clock.advance_time(timedelta(days=age_days))

    await delete_expired_auth_rows(session, current_time=clock.get_current_time())

    assert [model for model in MODELS if await session.scalar(select(model))] == expected_models


async def test_counters_that_a_request_holds_are_skipped(client, session, session_factory, clock):
    await request_code(client)
    clock.advance_time(timedelta(days=1))
    locked_key = await session.scalar(select(RateLimitCounter.key_hash).limit(1).with_for_update())

    async with asyncio.timeout(30), session_factory.begin() as job_session:
        await delete_expired_auth_rows(job_session, current_time=clock.get_current_time())

    assert list(await session.scalars(select(RateLimitCounter.key_hash))) == [locked_key]
