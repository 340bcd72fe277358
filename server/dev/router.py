"""Routes that expose the fake mailer, the clock and the test logins to this machine."""

from datetime import datetime
from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request
from pydantic import AwareDatetime
from sqlalchemy import delete

from dev.clock import AdjustableClock
from dev.mailer import FakeMailer
from dev.seed.members import SAMPLE_MEMBERS
from sketchtally.auth.email_addresses import EmailAddress
from sketchtally.core.dependencies import DatabaseSession
from sketchtally.core.errors import ErrorCode, ForbiddenError, NotFoundError
from sketchtally.core.schemas import Schema
from sketchtally.models.rate_limit_counter import RateLimitCounter


class SentCode(Schema):
    email: str
    code: str


class Login(Schema):
    email: str
    handle: str
    description: str


class LoginsResponse(Schema):
    logins: list[Login]
    last_code: SentCode | None


class ClockResponse(Schema):
    current_time: datetime
    is_frozen: bool


class ClockUpdate(Schema):
    current_time: AwareDatetime | None
    is_frozen: bool = False


LOGINS = [
    Login(email=member.email, handle=member.handle, description=member.login_description)
    for member in SAMPLE_MEMBERS
    if member.login_description
]


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError(ErrorCode.FORBIDDEN, "/dev routes accept only loopback clients")


def create_development_router(clock: AdjustableClock, mailer: FakeMailer) -> APIRouter:
    router = APIRouter(
        prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False
    )

    @router.get("/mailbox")
    async def get_last_code(email: EmailAddress) -> SentCode:
        if email not in mailer.codes_by_email:
            raise NotFoundError("No code was sent to the address in email")
        return SentCode(email=email, code=mailer.codes_by_email[email])

    @router.get("/logins")
    async def list_logins() -> LoginsResponse:
        last_code = await get_last_code(mailer.last_recipient) if mailer.last_recipient else None
        return LoginsResponse(logins=LOGINS, last_code=last_code)

    @router.get("/clock")
    async def get_clock() -> ClockResponse:
        return ClockResponse(current_time=clock.get_current_time(), is_frozen=clock.is_frozen)

    @router.put("/clock")
    async def set_clock(body: ClockUpdate, session: DatabaseSession) -> ClockResponse:
        previous_time = clock.get_current_time()
        if body.current_time is None:
            clock.restore_real_time()
        else:
            clock.set_time(body.current_time, is_frozen=body.is_frozen)
        if clock.get_current_time() < previous_time:
            # Their windows would otherwise last until the clock is at previous_time again.
            await session.execute(delete(RateLimitCounter))
        return await get_clock()

    return router
