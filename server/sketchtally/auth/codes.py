"""Single-use codes that prove control of an email address."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.auth.code_mail import CodePurpose, build_code_mail
from sketchtally.auth.hashing import compute_keyed_hash
from sketchtally.auth.rate_limits import consume_rate_limits, refund_rate_limits
from sketchtally.auth.sign_in_limits import build_address_limits, build_ip_limit
from sketchtally.core.errors import BadRequestError, ErrorCode, ServiceUnavailableError
from sketchtally.core.mailer import Mailer
from sketchtally.core.settings import Settings
from sketchtally.models.sign_in_code import SignInCode

CODE_LIFETIME = timedelta(minutes=10)


async def send_code(
    session: AsyncSession,
    mailer: Mailer,
    *,
    email: str,
    purpose: CodePurpose,
    client_ip: str,
    settings: Settings,
    current_time: datetime,
) -> None:
    """Mail a new code, which replaces the address's previous one.

    Commits before sending, so that a slow SMTP server holds no database connection.
    """
    secret_key = settings.secret_key
    ip_limit = build_ip_limit(
        client_ip, requests_per_hour=settings.sign_in_requests_per_ip_per_hour
    )
    address_limits = build_address_limits("code_requests", email=email, client_ip=client_ip)
    await consume_rate_limits(
        session, ip_limit, *address_limits, secret_key=secret_key, current_time=current_time
    )
    await session.commit()

    code = f"{secrets.randbelow(10**6):06}"
    try:
        await mailer.send_mail(
            build_code_mail(email, code=code, purpose=purpose, lifetime=CODE_LIFETIME)
        )
    except ServiceUnavailableError:
        # Retrying during an SMTP outage must not lock the address out once the outage is over.
        await refund_rate_limits(session, *address_limits, secret_key=secret_key)
        await session.commit()
        raise

    columns = {
        "code_hash": compute_keyed_hash(secret_key, purpose, email, code),
        "expires_at": current_time + CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCode)
        .values(email_hash=compute_keyed_hash(secret_key, email), **columns)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=columns)
    )


async def redeem_code(
    session: AsyncSession,
    *,
    email: str,
    code: str,
    purpose: CodePurpose,
    client_ip: str,
    settings: Settings,
    current_time: datetime,
) -> None:
    """Consume the address's code, or commit a wrong attempt and raise `BadRequestError`."""
    secret_key = settings.secret_key
    # The attempt is counted before the comparison. The counters' row locks then serialize
    # parallel guesses, so none can pass the limit.
    limits = build_address_limits("wrong_codes", email=email, client_ip=client_ip)
    await consume_rate_limits(session, *limits, secret_key=secret_key, current_time=current_time)
    redeemed_email_hash = await session.scalar(
        delete(SignInCode)
        .where(
            SignInCode.email_hash == compute_keyed_hash(secret_key, email),
            SignInCode.code_hash == compute_keyed_hash(secret_key, purpose, email, code),
            SignInCode.expires_at > current_time,
        )
        .returning(SignInCode.email_hash)
    )
    if redeemed_email_hash is None:
        await session.commit()
        raise BadRequestError(ErrorCode.CODE_NOT_VALID, "Code not valid: wrong, expired or used")
    await refund_rate_limits(session, *limits, secret_key=secret_key)
