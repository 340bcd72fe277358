from datetime import timedelta

import pytest
from sqlalchemy import select

from sketchtally.auth.cleanup import delete_expired_auth_rows
from sketchtally.models.auth_session import AuthSession
from sketchtally.models.rate_limit_counter import RateLimitCounter
from sketchtally.models.sign_in_code import SignInCode
from test.auth.helpers import request_code, sign_in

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
