"""Running a month's draw."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.dates import format_month
from sketchtally.core.errors import ConflictError, ErrorCode, InvalidInputError
from sketchtally.models.notice import NoticeType
from sketchtally.models.prize_draw import PrizeDraw, PrizeDrawWinner
from sketchtally.notices.service import create_notice
from sketchtally.prize_draws.eligibility import lock_eligible_members
from sketchtally.prize_draws.rules import choose_winners, get_closing_time


async def run_prize_draw(
    session: AsyncSession, *, month: date, winner_count: int, admin_id: UUID, current_time: datetime
) -> None:
    """Store the only draw of `month` and notify its winners."""
    closing_time = get_closing_time(month)
    if current_time < closing_time:
        raise ConflictError(
            ErrorCode.MONTH_NOT_CLOSED,
            f"month {format_month(month)} is open until {closing_time.isoformat()}",
        )
    eligible_ids = await lock_eligible_members(session, month=month)
    # The unique month makes a simultaneous call wait here, and then insert nothing.
    prize_draw_id = await session.scalar(
        insert(PrizeDraw)
        .values(month=month, eligible_count=len(eligible_ids), run_at=current_time, run_by=admin_id)
        .on_conflict_do_nothing()
        .returning(PrizeDraw.id)
    )
    if prize_draw_id is None:
        raise ConflictError(
            ErrorCode.DRAW_ALREADY_RUN, f"month {format_month(month)} already has a draw"
        )
    _validate_winner_count(winner_count, eligible_count=len(eligible_ids), month=month)
    for winner_id in choose_winners(eligible_ids, winner_count=winner_count):
        session.add(PrizeDrawWinner(prize_draw_id=prize_draw_id, user_id=winner_id))
        await create_notice(
            session,
            user_id=winner_id,
            notice_type=NoticeType.PRIZE_DRAW_WON,
            month=month,
            current_time=current_time,
        )


def _validate_winner_count(winner_count: int, *, eligible_count: int, month: date) -> None:
    if eligible_count == 0:
        raise ConflictError(
            ErrorCode.NO_ELIGIBLE_MEMBERS, f"month {format_month(month)} has no eligible members"
        )
    if not 1 <= winner_count <= eligible_count:
        raise InvalidInputError(
            ErrorCode.WINNER_COUNT_OUT_OF_RANGE,
            f"winnerCount {winner_count} is not between 1 and {eligible_count}",
        )
