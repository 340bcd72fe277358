import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from sketchtally.models.rate_limit_counter import RateLimitCounter
from sketchtally.models.sign_in_code import SignInCode
from sketchtally.models.user import User
from test.support.api.auth import (
    EMAIL,
    build_auth_headers,
    receive_code,
    request_code,
    sign_in,
    verify_code,
)
from test.support.api.responses import get_error


async def test_first_sign_in_creates_an_account_without_a_handle(client, mailer):
    tokens = await sign_in(client, mailer)

    profile = (await client.get("/me", headers=build_auth_headers(tokens))).json()
    assert tokens["needsHandle"] is True
    assert (profile["email"], profile["handle"], profile["role"]) == (EMAIL, None, "member")


@pytest.mark.parametrize(
    "typed_email",
    [
        "A@Example.com ",
        "\N{LEFT-TO-RIGHT EMBEDDING}a@example.com\N{POP DIRECTIONAL FORMATTING}",
        "\N{FULLWIDTH LATIN SMALL LETTER A}\N{FULLWIDTH COMMERCIAL AT}example.com",
    ],
    ids=ascii,
)
async def test_address_reaches_the_same_account_however_it_is_typed(
    client, mailer, create_member, typed_email
):
    member = await create_member(email="a@example.com")

    tokens = await sign_in(client, mailer, typed_email)

    profile = (await client.get("/me", headers=build_auth_headers(tokens))).json()
    assert tokens["needsHandle"] is False
    assert profile["id"] == str(member.id)


async def test_known_and_unknown_addresses_get_the_same_responses(client, member):
    async def collect_responses(email):
        responses = [await request_code(client, email), await verify_code(client, "0", email)]
        return [(response.status_code, response.content) for response in responses]

    assert await collect_responses(member.email) == await collect_responses("unknown@example.com")


async def test_requesting_a_code_creates_no_account(client, session):
    await request_code(client)

    assert await session.scalar(select(User)) is None


@pytest.mark.parametrize(
    "email", ["", "ink", "ink@", "a@example.com\nBcc: b@example.com", "a\0@example.com"]
)
async def test_malformed_address_is_refused_without_being_quoted(client, mailer, email):
    response = await request_code(client, email)

    assert response.status_code == 422
    assert "example.com" not in response.text
    assert mailer.last_recipient is None


@pytest.mark.parametrize("separator", [" ", "\N{NO-BREAK SPACE}", "\N{ZERO WIDTH SPACE}"])
async def test_pasted_code_may_contain_spaces(client, mailer, separator):
    code = await receive_code(client, mailer)

    response = await verify_code(client, f" {code[:3]}{separator}{code[3:]}\n")

    assert response.status_code == 200


async def test_code_of_another_address_is_refused(client, mailer):
    await request_code(client)
    other_code = await receive_code(client, mailer, "other@example.com")

    response = await verify_code(client, other_code)

    assert get_error(response) == (400, "code_not_valid")


async def test_code_works_once_even_in_parallel(client, mailer):
    code = await receive_code(client, mailer)

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_ten_minutes(client, mailer, clock, age_seconds, expected_status):
    code = await receive_code(client, mailer)
    clock.advance_time(timedelta(seconds=age_seconds))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(client, mailer):
    previous_code = await receive_code(client, mailer)
    new_code = await receive_code(client, mailer)

    assert (await verify_code(client, previous_code)).status_code == 400
    assert (await verify_code(client, new_code)).status_code == 200


async def test_database_holds_no_code_address_or_ip(client, mailer, session):
    code = await receive_code(client, mailer)

    result = await session.execute(select(SignInCode.email_hash, SignInCode.code_hash))
    stored_values = [*result.one(), *await session.scalars(select(RateLimitCounter.key_hash))]

    assert code not in stored_values
    assert {len(bytes.fromhex(value)) for value in stored_values} == {32}
