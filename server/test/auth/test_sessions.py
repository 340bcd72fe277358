from datetime import timedelta

import pytest
from pydantic import SecretStr

from test.support.api.auth import build_auth_headers, sign_in, sign_out


@pytest.fixture
async def tokens(client, mailer):
    return await sign_in(client, mailer)


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_profile_status(client, tokens):
    return (await client.get("/me", headers=build_auth_headers(tokens))).status_code


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_fifteen_minutes(
    client, tokens, clock, age_seconds, expected_status
):
    clock.advance_time(timedelta(seconds=age_seconds))

    assert await get_profile_status(client, tokens) == expected_status


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
async def test_refresh_token_lasts_ninety_days(client, tokens, clock, age_days, expected_status):
    clock.advance_time(timedelta(days=age_days))

    assert (await refresh_tokens(client, tokens)).status_code == expected_status


async def test_refresh_restores_access(client, tokens, clock):
    clock.advance_time(timedelta(hours=1))

    new_tokens = (await refresh_tokens(client, tokens)).json()

    assert await get_profile_status(client, new_tokens) == 200


async def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    await refresh_tokens(client, tokens)

    repeated_tokens = (await refresh_tokens(client, tokens)).json()

    assert (await refresh_tokens(client, repeated_tokens)).status_code == 200


async def test_refresh_token_is_refused_once_its_successor_is_used(client, tokens):
    successor_tokens = (await refresh_tokens(client, tokens)).json()
    await refresh_tokens(client, successor_tokens)

    assert (await refresh_tokens(client, tokens)).status_code == 401


async def test_token_types_are_not_interchangeable(client, tokens):
    swapped_tokens = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert await get_profile_status(client, swapped_tokens) == 401
    assert (await refresh_tokens(client, swapped_tokens)).status_code == 401


async def test_token_signed_with_another_key_is_refused(client, tokens, settings):
    settings.secret_key = SecretStr("another-secret-key-of-sufficient-length")

    assert await get_profile_status(client, tokens) == 401


async def test_sign_out_invalidates_both_tokens_at_once(client, tokens):
    await sign_out(client, tokens)

    assert await get_profile_status(client, tokens) == 401
    assert (await refresh_tokens(client, tokens)).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(client, tokens, mailer):
    other_device_tokens = await sign_in(client, mailer)

    await sign_out(client, tokens)

    assert await get_profile_status(client, other_device_tokens) == 200


async def test_sign_out_with_an_invalid_token_succeeds(client):
    assert (await sign_out(client, {"refreshToken": "invalid"})).status_code == 204
