"""Signed-in members, each with a client that calls the application."""

import itertools
from dataclasses import dataclass
from datetime import date
from uuid import UUID

import httpx
import pytest

from sketchtally.auth.tokens import TOKEN_LIFETIMES, TokenClaims, TokenType, encode_token
from sketchtally.models.auth_session import AuthSession
from sketchtally.models.user import Role, User
from test.support.clients import create_client


class SessionAuth(httpx.Auth):
    """Signs a new access token for each request, so that moving the clock signs nobody out."""

    def __init__(self, auth_session_id, settings, clock):
        self._claims = TokenClaims(auth_session_id, generation=0)
        self._settings = settings
        self._clock = clock

    def create_access_token(self):
        return encode_token(
            self._claims,
            token_type=TokenType.ACCESS,
            secret_key=self._settings.secret_key,
            current_time=self._clock.get_current_time(),
        )

    def auth_flow(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_access_token()}"
        yield request


@dataclass(frozen=True)
class SignedInMember:
    id: UUID
    handle: str | None
    email: str
    auth: SessionAuth
    client: httpx.AsyncClient


@pytest.fixture
def create_member(app, settings, clock, insert_rows):
    """`await create_member(handle="ink", time_zone="Asia/Tokyo")` takes any `User` column."""
    member_numbers = itertools.count(1)

    async def create_member(**columns):
        name = f"member_{next(member_numbers)}"
        current_time = clock.get_current_time()
        defaults = {
            "email": f"{name}@example.com",
            "handle": name,
            "created_at": current_time,
            "joined_on": date(2026, 1, 1),
        }
        user = User(**defaults | columns)
        await insert_rows(user)
        auth_session = AuthSession(
            user_id=user.id, expires_at=current_time + TOKEN_LIFETIMES[TokenType.REFRESH]
        )
        await insert_rows(auth_session)
        auth = SessionAuth(auth_session.id, settings, clock)
        return SignedInMember(user.id, user.handle, user.email, auth, create_client(app, auth=auth))

    return create_member


@pytest.fixture
async def member(create_member):
    return await create_member()


@pytest.fixture
async def other_member(create_member):
    return await create_member()


@pytest.fixture
async def admin(create_member):
    return await create_member(role=Role.ADMIN)


@pytest.fixture
async def suspended_member(create_member, clock):
    return await create_member(suspended_at=clock.get_current_time())
