from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.models.auth_session import AuthSession
from sketchtally.models.rate_limit_counter import RateLimitCounter
from sketchtally.models.sign_in_code import SignInCode


async def delete_expired_auth_rows(session: AsyncSession, *, current_time: datetime) -> None:
    """Delete the rate-limit counters, sign-in codes and sessions that have expired."""
    for model in (RateLimitCounter, SignInCode, AuthSession):
        [key] = model.__table__.primary_key
        # Waiting for a counter that a request holds could deadlock with its other counters.
        expired_keys = (
            select(key).where(model.expires_at <= current_time).with_for_update(skip_locked=True)
        )
        await session.execute(delete(model).where(key.in_(expired_keys)))
