import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from test.support.api.auth import receive_code, request_code, sign_in, verify_code
from test.support.clients import create_client

LOCKOUT_DURATION = timedelta(minutes=15)


async def send_wrong_codes(client, attempt_count):
    responses = await asyncio.gather(*(verify_code(client, "0") for _ in range(attempt_count)))
    return Counter(response.status_code for response in responses)


async def test_five_wrong_codes_lock_out_the_right_code_too(client, mailer):
    code = await receive_code(client, mailer)
    assert await send_wrong_codes(client, 5) == {400: 5}

    response = await verify_code(client, code)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_right_code_is_not_counted_as_wrong(client, mailer):
    await send_wrong_codes(client, 4)
    await sign_in(client, mailer)

    assert await send_wrong_codes(client, 1) == {400: 1}


async def test_parallel_guesses_cannot_pass_the_limit(client):
    assert await send_wrong_codes(client, 20) == {400: 5, 429: 15}


async def test_new_code_does_not_reset_the_count(client, mailer):
    await send_wrong_codes(client, 5)

    response = await verify_code(client, await receive_code(client, mailer))

    assert response.status_code == 429


async def test_lockout_lasts_fifteen_minutes_from_the_fifth_wrong_code(client, clock):
    await send_wrong_codes(client, 4)
    clock.advance_time(timedelta(minutes=10))
    await send_wrong_codes(client, 1)

    clock.advance_time(LOCKOUT_DURATION - timedelta(seconds=1))
    assert await send_wrong_codes(client, 1) == {429: 1}

    clock.advance_time(timedelta(seconds=1))
    assert await send_wrong_codes(client, 1) == {400: 1}


async def test_one_ip_gets_ten_wrong_codes_a_day(client, clock):
    statuses = Counter()
    for _ in range(3):
        statuses += await send_wrong_codes(client, 5)
        clock.advance_time(LOCKOUT_DURATION)

    assert statuses == {400: 10, 429: 5}


async def test_one_address_gets_thirty_wrong_codes_a_day(app):
    statuses = Counter()
    for index in range(7):
        statuses += await send_wrong_codes(create_client(app, client_ip=f"192.0.2.{index}"), 5)

    assert statuses == {400: 30, 429: 5}


async def test_another_ip_cannot_lock_the_owner_out(app, client, mailer):
    other_ip_client = create_client(app, client_ip="192.0.2.1")
    await send_wrong_codes(other_ip_client, 40)
    for _ in range(40):
        await request_code(other_ip_client)

    response = await verify_code(client, await receive_code(client, mailer))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 400),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 400),
    ],
)
async def test_ipv6_clients_are_limited_by_network(app, first_ip, second_ip, expected_status):
    await send_wrong_codes(create_client(app, client_ip=first_ip), 5)

    assert await send_wrong_codes(create_client(app, client_ip=second_ip), 1) == {
        expected_status: 1
    }


async def test_code_requests_are_limited_per_address(client):
    statuses = [(await request_code(client)).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


async def test_code_requests_are_limited_per_ip(client, settings):
    settings.sign_in_requests_per_ip_per_hour = 2

    statuses = [(await request_code(client, f"{name}@example.com")).status_code for name in "abc"]

    assert statuses == [204, 204, 429]
