"""Signed access and refresh tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from sketchtally.core.errors import UnauthorizedError

_ALGORITHM = "HS256"


class TokenType(StrEnum):
    ACCESS = auto()
    REFRESH = auto()


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(minutes=15), TokenType.REFRESH: timedelta(days=90)}


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    # The number of refreshes between sign-in and this token.
    generation: int


def encode_token(
    claims: TokenClaims, *, token_type: TokenType, secret_key: SecretStr, current_time: datetime
) -> str:
    payload = {
        "aud": token_type,
        "sid": str(claims.auth_session_id),
        "gen": claims.generation,
        "exp": current_time + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(payload, _load_signing_key(secret_key), _ALGORITHM)


def decode_token(
    token: str, *, token_type: TokenType, secret_key: SecretStr, current_time: datetime
) -> TokenClaims:
    """Return the claims of a valid, unexpired token, or raise `UnauthorizedError`."""
    claims, expiry_timestamp = _verify_token(token, token_type, secret_key)
    if expiry_timestamp <= current_time.timestamp():
        raise UnauthorizedError(f"The {token_type} token has expired")
    return claims


# A device repeats one token for 15 minutes. Its expiry and its session are checked every time.
@lru_cache(maxsize=4096)
def _verify_token(
    token: str, token_type: TokenType, secret_key: SecretStr
) -> tuple[TokenClaims, int]:
    """Check the signature and type of `token`, and return its claims and expiry timestamp."""
    try:
        payload = jwt.decode(
            token,
            _load_signing_key(secret_key),
            algorithms=[_ALGORITHM],
            audience=token_type,
            # PyJWT would compare the expiry with the system time instead of current_time.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {token_type} token is invalid") from error
    return TokenClaims(UUID(payload["sid"]), generation=payload["gen"]), payload["exp"]


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), _ALGORITHM)
