import pytest

from dev.router import create_development_router
from test.support.api.auth import EMAIL, request_code, verify_code
from test.support.clients import create_client


@pytest.fixture(autouse=True)
def add_development_routes(app, clock, mailer):
    app.include_router(create_development_router(clock, mailer))


async def test_mailbox_returns_a_working_code(client):
    await request_code(client)

    code = (await client.get("/dev/mailbox", params={"email": EMAIL.upper()})).json()["code"]

    assert (await verify_code(client, code)).status_code == 200


async def test_logins_include_the_last_code(client, mailer):
    await request_code(client)

    response = await client.get("/dev/logins")

    assert response.json()["lastCode"] == {"email": EMAIL, "code": mailer.codes_by_email[EMAIL]}


async def test_clock_can_be_frozen_at_an_instant(client):
    await client.put("/dev/clock", json={"currentTime": "2027-03-01T09:00+01:00", "isFrozen": True})

    response = await client.get("/dev/clock")

    assert response.json() == {"currentTime": "2027-03-01T08:00:00Z", "isFrozen": True}


async def test_moving_the_clock_back_lifts_a_rate_limit(client, settings):
    settings.sign_in_requests_per_ip_per_hour = 1
    await request_code(client)

    await client.put("/dev/clock", json={"currentTime": "2026-12-01T12:00Z"})

    assert (await request_code(client)).status_code == 204


async def test_null_restores_real_time(client, clock):
    clock.set_time("2001-01-01T00:00Z")

    await client.put("/dev/clock", json={"currentTime": None})

    assert clock.get_current_time().year > 2001


@pytest.mark.parametrize("path", ["/dev/clock", "/dev/logins", f"/dev/mailbox?email={EMAIL}"])
async def test_other_machines_are_refused(app, path):
    response = await create_client(app, client_ip="192.0.2.1").get(path)

    assert response.status_code == 403
