"""Reading draws, for admins and for members."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Date, DateTime, cast, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.dates import get_month
from sketchtally.core.media_urls import build_media_url
from sketchtally.core.pagination import AnyRow, KeysetQuery, Page
from sketchtally.models.prize_draw import PrizeDraw, PrizeDrawWinner
from sketchtally.models.theme_post import ThemePost
from sketchtally.models.user import User
from sketchtally.prize_draws.eligibility import count_eligible_members
from sketchtally.prize_draws.rules import get_closing_time, get_draw_state
from sketchtally.prize_draws.schemas import (
    PrizeDrawMonth,
    PrizeDrawOverview,
    PrizeDrawResponse,
    PrizeDrawResult,
    WinnerContact,
)
from sketchtally.themes.service import get_theme
from sketchtally.users.schemas import MemberSummary


async def list_draw_months(
    session: AsyncSession, *, cursor: str | None, current_time: datetime
) -> Page[PrizeDrawMonth]:
    """List every month from the current one back to the first theme post or draw."""
    current_month = get_month(current_time.date())
    first_date = func.least(
        select(func.min(ThemePost.local_date)).scalar_subquery(),
        select(func.min(PrizeDraw.month)).scalar_subquery(),
        current_month,
    )
    series = func.generate_series(
        func.date_trunc("month", cast(first_date, DateTime)),
        current_month,
        text("interval '1 month'"),
    )
    months = select(cast(series, Date).label("month")).subquery()
    statement = select(months.c.month, PrizeDraw.id.is_not(None).label("is_drawn")).outerjoin_from(
        months, PrizeDraw, PrizeDraw.month == months.c.month
    )

    def build_month(row: AnyRow) -> PrizeDrawMonth:
        state = get_draw_state(row.month, is_drawn=row.is_drawn, current_time=current_time)
        return PrizeDrawMonth(month=row.month, state=state)

    query = KeysetQuery(statement, sort_columns=[months.c.month])
    return await query.fetch_page(session, cursor=cursor, build_item=build_month)


async def get_prize_draw(
    session: AsyncSession, *, month: date, current_time: datetime
) -> PrizeDrawResponse:
    """Return the stored draw of `month`, or its present eligible count when it has none."""
    statement = (
        select(PrizeDraw.id, PrizeDraw.eligible_count, PrizeDraw.run_at, User.handle)
        .join(User, User.id == PrizeDraw.run_by)
        .where(PrizeDraw.month == month)
    )
    draw = (await session.execute(statement)).first()
    return PrizeDrawResponse(
        month=month,
        state=get_draw_state(month, is_drawn=draw is not None, current_time=current_time),
        closes_at=get_closing_time(month),
        prize_description=await _get_prize_description(session, month),
        eligible_count=(
            draw.eligible_count if draw else await count_eligible_members(session, month=month)
        ),
        winners=await _list_winners(session, draw.id) if draw else [],
        run_at=draw.run_at if draw else None,
        run_by_handle=draw.handle if draw else None,
    )


async def get_prize_draw_overview(session: AsyncSession, *, month: date) -> PrizeDrawOverview:
    return PrizeDrawOverview(
        month=month,
        closes_at=get_closing_time(month),
        prize_description=await _get_prize_description(session, month),
        latest_result=await _get_latest_result(session),
    )


async def _get_latest_result(session: AsyncSession) -> PrizeDrawResult | None:
    draw = await session.scalar(select(PrizeDraw).order_by(PrizeDraw.month.desc()).limit(1))
    if draw is None:
        return None
    winners = await _list_winners(session, draw.id)
    return PrizeDrawResult(
        month=draw.month,
        eligible_count=draw.eligible_count,
        winners=[MemberSummary.model_validate(winner) for winner in winners if winner.handle],
    )


async def _list_winners(session: AsyncSession, prize_draw_id: UUID) -> list[WinnerContact]:
    users = await session.scalars(
        select(User)
        .join(PrizeDrawWinner)
        .where(PrizeDrawWinner.prize_draw_id == prize_draw_id)
        .order_by(func.lower(User.handle), User.id)
    )
    return [
        WinnerContact(
            id=user.id,
            handle=user.handle,
            email=user.email,
            avatar_url=build_media_url(user.avatar_key),
        )
        for user in users
    ]


async def _get_prize_description(session: AsyncSession, month: date) -> str:
    theme = await get_theme(session, month=month)
    return theme.prize_description if theme else ""
