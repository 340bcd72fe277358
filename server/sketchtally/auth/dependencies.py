"""The access levels that routes declare. Each one resolves to a `Viewer`."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sketchtally.auth.rate_limits import RateLimit, consume_rate_limits
from sketchtally.auth.viewer import Viewer, authenticate_access_token
from sketchtally.core.dependencies import CurrentTime, DatabaseSession, SettingsDependency
from sketchtally.core.errors import ErrorCode, ForbiddenError, UnauthorizedError

_BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_optional_viewer(
    credentials: _BearerCredentials,
    session: DatabaseSession,
    settings: SettingsDependency,
    current_time: CurrentTime,
) -> Viewer | None:
    """Return None for a visitor. An invalid token is a 401, so that the app refreshes it."""
    if credentials is None:
        return None
    return await authenticate_access_token(
        session,
        access_token=credentials.credentials,
        secret_key=settings.secret_key,
        current_time=current_time,
    )


OptionalViewer = Annotated[Viewer | None, Depends(get_optional_viewer)]


async def require_signed_in_user(viewer: OptionalViewer) -> Viewer:
    """Require an account, which may have no handle yet."""
    if viewer is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return viewer


SignedInUser = Annotated[Viewer, Depends(require_signed_in_user)]


async def require_member(user: SignedInUser) -> Viewer:
    """Require an account with a handle, which may be suspended."""
    if user.handle is None:
        raise ForbiddenError(ErrorCode.HANDLE_REQUIRED, "Set a handle with POST /me/handle first")
    return user


Member = Annotated[Viewer, Depends(require_member)]


async def require_active_member(
    member: Member,
    session: DatabaseSession,
    settings: SettingsDependency,
    current_time: CurrentTime,
) -> Viewer:
    """Require a member who is not suspended, and count the request as one of their writes."""
    if member.is_suspended:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, f"Member {member.id} is suspended")
    limit = RateLimit(
        "member_writes", str(member.id), settings.member_writes_per_hour, timedelta(hours=1)
    )
    await consume_rate_limits(
        session, limit, secret_key=settings.secret_key, current_time=current_time
    )
    # Committing here counts refused writes too, and frees the counter's lock and the connection
    # while the route processes an image.
    await session.commit()
    return member


ActiveMember = Annotated[Viewer, Depends(require_active_member)]


async def require_admin(member: Member) -> Viewer:
    if not member.is_admin or member.is_suspended:
        raise ForbiddenError(ErrorCode.ADMIN_REQUIRED, f"Member {member.id} is not an active admin")
    return member


Admin = Annotated[Viewer, Depends(require_admin)]
