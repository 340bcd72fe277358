from datetime import timedelta

import pytest

from sketchtally.auth.dependencies import ActiveMember, Admin, Member, OptionalViewer
from sketchtally.models.user import Role
from test.support.api.responses import get_error, get_json


@pytest.fixture(autouse=True)
def add_test_routes(app):
    @app.get("/test/optional")
    async def get_viewer_handle(viewer: OptionalViewer):
        return viewer and viewer.handle

    @app.get("/test/member")
    async def get_member_handle(member: Member):
        return member.handle

    @app.post("/test/write")
    async def get_writer_handle(member: ActiveMember):
        return member.handle

    @app.get("/test/admin")
    async def get_admin_handle(admin: Admin):
        return admin.handle


async def test_optional_viewer_is_none_for_a_visitor(client):
    assert await get_json(client, "/test/optional") is None


async def test_optional_viewer_refuses_an_invalid_token(client):
    response = await client.get("/test/optional", headers={"Authorization": "Bearer invalid"})

    assert get_error(response) == (401, "unauthorized")


async def test_authentication_takes_one_statement(member, record_statements):
    with record_statements() as statements:
        response = await member.client.get("/test/member")

    assert response.json() == member.handle
    assert len(statements) == 1


async def test_member_route_requires_a_handle(create_member):
    user = await create_member(handle=None)

    response = await user.client.get("/test/member")

    assert get_error(response) == (403, "handle_required")


async def test_suspended_member_can_read(suspended_member):
    assert (await suspended_member.client.get("/test/member")).status_code == 200


async def test_suspended_member_cannot_write(suspended_member):
    assert get_error(await suspended_member.client.post("/test/write")) == (
        403,
        "account_suspended",
    )


async def test_admin_route_requires_the_role(member, admin):
    assert get_error(await member.client.get("/test/admin")) == (403, "admin_required")
    assert (await admin.client.get("/test/admin")).status_code == 200


async def test_suspended_admin_has_no_admin_access(create_member, clock):
    admin = await create_member(role=Role.ADMIN, suspended_at=clock.get_current_time())

    assert (await admin.client.get("/test/admin")).status_code == 403


async def test_write_limit_lasts_until_its_window_ends(member, settings, clock):
    settings.member_writes_per_hour = 1
    await member.client.post("/test/write")

    clock.advance_time(timedelta(minutes=59))
    response = await member.client.post("/test/write")
    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")

    clock.advance_time(timedelta(minutes=1))
    assert (await member.client.post("/test/write")).status_code == 200


async def test_write_limit_is_per_member(member, other_member, settings):
    settings.member_writes_per_hour = 1
    await member.client.post("/test/write")

    assert (await other_member.client.post("/test/write")).status_code == 200
