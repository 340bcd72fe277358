from http import HTTPStatus

from fastapi import APIRouter

from sketchtally.auth.dependencies import Admin, Member
from sketchtally.core.dates import Month, get_local_date, get_month
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.prize_draws import eligibility, queries, service
from sketchtally.prize_draws.schemas import (
    EligibleMember,
    PrizeDrawMonth,
    PrizeDrawOverview,
    PrizeDrawRequest,
    PrizeDrawResponse,
)

router = APIRouter(tags=["prize_draws"])


@router.get("/me/prize-draw")
async def get_prize_draw_overview(
    member: Member, session: DatabaseSession, current_time: CurrentTime
) -> PrizeDrawOverview:
    """Return the prize of the member's current month and the winners of the latest draw."""
    month = get_month(get_local_date(current_time, member.time_zone))
    return await queries.get_prize_draw_overview(session, month=month)


@router.get("/admin/draws")
async def list_draw_months(
    _admin: Admin, session: DatabaseSession, current_time: CurrentTime, cursor: str | None = None
) -> Page[PrizeDrawMonth]:
    return await queries.list_draw_months(session, cursor=cursor, current_time=current_time)


@router.post("/admin/draws", status_code=HTTPStatus.CREATED)
async def run_prize_draw(
    body: PrizeDrawRequest, admin: Admin, session: DatabaseSession, current_time: CurrentTime
) -> PrizeDrawResponse:
    await service.run_prize_draw(
        session,
        month=body.month,
        winner_count=body.winner_count,
        admin_id=admin.id,
        current_time=current_time,
    )
    return await queries.get_prize_draw(session, month=body.month, current_time=current_time)


@router.get("/admin/draws/{month}")
async def get_prize_draw(
    month: Month, _admin: Admin, session: DatabaseSession, current_time: CurrentTime
) -> PrizeDrawResponse:
    return await queries.get_prize_draw(session, month=month, current_time=current_time)


@router.get("/admin/draws/{month}/eligible-members")
async def list_eligible_members(
    month: Month, _admin: Admin, session: DatabaseSession, cursor: str | None = None
) -> Page[EligibleMember]:
    return await eligibility.list_eligible_members(session, month=month, cursor=cursor)
