"""The life cycle of a signed-in device's session."""

from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, Text, delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.auth.schemas import TokenPair
from sketchtally.auth.tokens import (
    TOKEN_LIFETIMES,
    TokenClaims,
    TokenType,
    decode_token,
    encode_token,
)
from sketchtally.core.errors import UnauthorizedError
from sketchtally.models.auth_session import AuthSession

# The NOTIFY channel that carries the id of each ended session, so that its sockets can be closed.
SESSION_ENDED_CHANNEL = "auth_session_ended"

_SESSION_LIFETIME = TOKEN_LIFETIMES[TokenType.REFRESH]


async def start_auth_session(
    session: AsyncSession, *, user_id: UUID, secret_key: SecretStr, current_time: datetime
) -> TokenPair:
    auth_session = AuthSession(user_id=user_id, expires_at=current_time + _SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return _issue_tokens(TokenClaims(auth_session.id, generation=0), secret_key, current_time)


async def refresh_auth_session(
    session: AsyncSession, *, refresh_token: str, secret_key: SecretStr, current_time: datetime
) -> TokenPair:
    """Issue the next tokens. `refresh_token` stays valid until its successor is used."""
    claims = decode_token(
        refresh_token,
        token_type=TokenType.REFRESH,
        secret_key=secret_key,
        current_time=current_time,
    )
    auth_session_id = await session.scalar(
        update(AuthSession)
        .where(
            AuthSession.id == claims.auth_session_id,
            AuthSession.refresh_generation <= claims.generation,
        )
        .values(refresh_generation=claims.generation, expires_at=current_time + _SESSION_LIFETIME)
        .returning(AuthSession.id)
    )
    if auth_session_id is None:
        raise UnauthorizedError("The refresh token was superseded or its session has ended")
    next_claims = TokenClaims(auth_session_id, generation=claims.generation + 1)
    return _issue_tokens(next_claims, secret_key, current_time)


async def end_auth_session(
    session: AsyncSession, *, refresh_token: str, secret_key: SecretStr, current_time: datetime
) -> None:
    """End the session of `refresh_token`. An invalid or expired token has no session to end."""
    try:
        claims = decode_token(
            refresh_token,
            token_type=TokenType.REFRESH,
            secret_key=secret_key,
            current_time=current_time,
        )
    except UnauthorizedError:
        return
    await _delete_auth_sessions(session, AuthSession.id == claims.auth_session_id)


async def end_all_auth_sessions(session: AsyncSession, *, user_id: UUID) -> None:
    await _delete_auth_sessions(session, AuthSession.user_id == user_id)


async def _delete_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    notification = func.pg_notify(SESSION_ENDED_CHANNEL, AuthSession.id.cast(Text))
    await session.execute(delete(AuthSession).where(condition).returning(notification))


def _issue_tokens(claims: TokenClaims, secret_key: SecretStr, current_time: datetime) -> TokenPair:
    access_token, refresh_token = (
        encode_token(
            claims, token_type=token_type, secret_key=secret_key, current_time=current_time
        )
        for token_type in (TokenType.ACCESS, TokenType.REFRESH)
    )
    return TokenPair(access_token=access_token, refresh_token=refresh_token)
