"""The account behind an access token."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.auth.tokens import TokenType, decode_token
from sketchtally.core.database import fetch_first_row
from sketchtally.core.errors import UnauthorizedError
from sketchtally.models.auth_session import AuthSession
from sketchtally.models.user import Role, User


@dataclass(frozen=True)
class Viewer:
    id: UUID
    handle: str | None
    avatar_key: str | None
    time_zone: str
    joined_on: date
    is_admin: bool
    is_suspended: bool
    auth_session_id: UUID


# Built once, because every signed-in request runs it. The columns are in Viewer's field order.
_SELECT_VIEWER = (
    select(
        User.id,
        User.handle,
        User.avatar_key,
        User.time_zone,
        User.joined_on,
        User.role == Role.ADMIN,
        User.suspended_at.is_not(None),
        AuthSession.id,
    )
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"), User.deleted_at.is_(None))
)


async def authenticate_access_token(
    session: AsyncSession, *, access_token: str, secret_key: SecretStr, current_time: datetime
) -> Viewer:
    """Return the owner of `access_token`, or raise `UnauthorizedError`."""
    claims = decode_token(
        access_token, token_type=TokenType.ACCESS, secret_key=secret_key, current_time=current_time
    )
    row = await fetch_first_row(
        session, _SELECT_VIEWER, {"auth_session_id": claims.auth_session_id}
    )
    if row is None:
        raise UnauthorizedError("The access token's session has ended")
    return Viewer(*row)
