from datetime import timedelta

from sqlalchemy import update

from dev.seed.context import SeedContext
from dev.seed.post_schedule import get_last_closed_month
from sketchtally.core.dates import add_months
from sketchtally.models.notice import Notice, NoticeType
from sketchtally.prize_draws.rules import get_closing_time
from sketchtally.prize_draws.service import run_prize_draw


async def seed_prize_draws(context: SeedContext) -> None:
    """Draw the month before the latest closed one, which stays ready to draw."""
    drawn_month = add_months(get_last_closed_month(context.current_time), -1)
    run_at = get_closing_time(drawn_month) + timedelta(hours=10)
    await run_prize_draw(
        context.session,
        month=drawn_month,
        winner_count=2,
        admin_id=context.members_by_handle["tally_admin"].id,
        current_time=run_at,
    )
    await context.session.execute(
        update(Notice).filter_by(type=NoticeType.PRIZE_DRAW_WON).values(read_at=run_at)
    )
