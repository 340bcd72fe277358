"""Holds every route to its expected access. A new route fails here until it has an entry."""

from enum import Enum

import pytest
from fastapi.routing import iter_route_contexts

from test.support.api.moderation import moderate_target
from test.support.path_parameters import create_path_parameters


class Access(Enum):
    """The callers that a route admits. `owner` is the member whose resources the path names."""

    VISITOR = ("visitor", "no_handle", "suspended", "member", "admin", "owner")
    ACCOUNT = ("no_handle", "suspended", "member", "admin", "owner")
    MEMBER = ("suspended", "member", "admin", "owner")
    ACTIVE_MEMBER = ("member", "admin", "owner")
    OWNER = ("owner",)
    ADMIN = ("admin",)


ROUTES_BY_ACCESS = {
    Access.VISITOR: [
        "GET /",
        "GET /d/{drawing_id}",
        "GET /delete-account",
        "POST /delete-account",
        "POST /delete-account/confirm",
        "GET /privacy",
        "GET /prize-draw-rules",
        "GET /terms",
        "GET /u/{handle}",
        "POST /auth/refresh",
        "POST /auth/request-code",
        "POST /auth/signout",
        "POST /auth/verify",
        "GET /drawings/{drawing_id}",
        "GET /drawings/{drawing_id}/comments",
        "GET /feed",
        "GET /health",
        "GET /media/{imageKey}",
        "GET /openapi.json",
        "GET /themes",
        "GET /themes/{month}",
        "GET /themes/{month}/drawings",
        "GET /time-zones",
        "GET /users/{handle}",
        "GET /users/{handle}/drawings",
    ],
    Access.ACCOUNT: ["GET /me", "DELETE /me", "POST /me/handle"],
    Access.MEMBER: [
        "GET /achievements",
        "GET /challenges",
        "GET /me/blocks",
        "GET /me/calendar/{month}",
        "GET /me/export",
        "GET /me/notices",
        "POST /me/notices/read",
        "GET /me/notices/summary",
        "POST /me/notices/{notice_id}/read",
        "GET /me/prize-draw",
        "GET /me/today",
    ],
    Access.ACTIVE_MEMBER: [
        "POST /challenges",
        "POST /drawings",
        "POST /drawings/{drawing_id}/comments",
        "POST /drawings/{drawing_id}/like",
        "DELETE /drawings/{drawing_id}/like",
        "PATCH /me",
        "PUT /me/avatar",
        "DELETE /me/avatar",
        "POST /reports",
        "PUT /users/{handle}/block",
        "DELETE /users/{handle}/block",
    ],
    Access.OWNER: [
        "GET /challenges/{challenge_id}",
        "PATCH /challenges/{challenge_id}",
        "DELETE /challenges/{challenge_id}",
        "GET /challenges/{challenge_id}/drawings",
        "DELETE /comments/{comment_id}",
        "PATCH /drawings/{drawing_id}",
        "DELETE /drawings/{drawing_id}",
    ],
    Access.ADMIN: [
        "GET /admin/draws",
        "POST /admin/draws",
        "GET /admin/draws/{month}",
        "GET /admin/draws/{month}/eligible-members",
        "GET /admin/moderation-actions",
        "POST /admin/moderation-actions/{action_id}/undo",
        "GET /admin/reports",
        "PATCH /admin/reports/{report_id}",
        "GET /admin/suspensions",
        "PUT /admin/suspensions/{user_id}",
        "GET /admin/themes",
        "POST /admin/themes",
        "PATCH /admin/themes/{theme_id}",
        "PUT /admin/themes/{theme_id}/cover",
        "DELETE /admin/themes/{theme_id}/cover",
    ],
}
ROUTE_ACCESS_PAIRS = [
    (route, access) for access, routes in ROUTES_BY_ACCESS.items() for route in routes
]
# The WebSocket and the static files are open to visitors and have no HTTP method of their own.
PATHS_WITHOUT_METHOD = {"/live", "/static"}


@pytest.fixture
async def owner(create_member):
    return await create_member()


@pytest.fixture
async def call_route(owner, admin):
    path_parameters = await create_path_parameters(owner=owner, admin=admin)

    async def call_route(client, route):
        method, path = route.split()
        return await client.request(method, path.format(**path_parameters), json={})

    return call_route


def test_every_route_has_an_entry(app):
    routes = list(iter_route_contexts(app.routes))

    http_routes = [f"{method} {route.path}" for route in routes for method in route.methods or ()]

    assert sorted(http_routes) == sorted(route for route, _ in ROUTE_ACCESS_PAIRS)
    assert {route.path for route in routes if not route.methods} == PATHS_WITHOUT_METHOD


@pytest.mark.parametrize(("route", "access"), ROUTE_ACCESS_PAIRS)
async def test_route_admits_exactly_its_callers(
    route, access, call_route, client, create_member, suspended_member, member, admin, owner
):
    clients_by_caller = {
        "visitor": client,
        "no_handle": (await create_member(handle=None)).client,
        "suspended": suspended_member.client,
        "member": member.client,
        "admin": admin.client,
        "owner": owner.client,
    }
    # Another member's private resource is reported as absent.
    refusal_statuses = {401, 403, 404} if access is Access.OWNER else {401, 403}

    admitted_callers = [
        caller
        for caller, caller_client in clients_by_caller.items()
        if (await call_route(caller_client, route)).status_code not in refusal_statuses
    ]

    assert tuple(admitted_callers) == access.value


@pytest.mark.parametrize("route", ROUTES_BY_ACCESS[Access.OWNER])
async def test_suspended_owner_can_only_read(route, call_route, owner, admin):
    await moderate_target(admin, "member", owner.id)

    response = await call_route(owner.client, route)

    assert response.status_code == (200 if route.startswith("GET") else 403)
