from fastapi import APIRouter

from sketchtally.auth.dependencies import Member
from sketchtally.core.dates import Month, get_local_date
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.daily_progress.schemas import CalendarResponse, TodayResponse
from sketchtally.daily_progress.service import build_calendar, build_today

router = APIRouter(tags=["daily_progress"])


@router.get("/me/today")
async def get_today(
    member: Member, session: DatabaseSession, current_time: CurrentTime
) -> TodayResponse:
    """Return the member's streaks and their progress in the current month."""
    today = get_local_date(current_time, member.time_zone)
    return await build_today(session, member=member, today=today)


@router.get("/me/calendar/{month}")
async def get_calendar(
    month: Month, member: Member, session: DatabaseSession, current_time: CurrentTime
) -> CalendarResponse:
    """Return the member's days in any month."""
    today = get_local_date(current_time, member.time_zone)
    return await build_calendar(session, member=member, month=month, today=today)
