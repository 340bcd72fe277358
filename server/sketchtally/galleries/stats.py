"""The totals that a gallery shows."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.database import fetch_rows
from sketchtally.galleries.schemas import GalleryStats
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.streaks.service import SELECT_STREAK_STATE, summarize_streak_state

# ix_drawings_gallery covers this subquery, so it needs no table rows.
_DRAWING_TOTALS = (
    select(
        func.count().label("drawing_count"),
        func.coalesce(func.sum(Drawing.like_count), 0).label("received_like_count"),
    )
    .where(Drawing.user_id == bindparam("user_id"), DRAWING_IS_VISIBLE)
    .subquery()
)
_SELECT_TOTALS = SELECT_STREAK_STATE.add_columns(_DRAWING_TOTALS).join(_DRAWING_TOTALS, true())


async def get_gallery_stats(session: AsyncSession, *, user_id: UUID, today: date) -> GalleryStats:
    """Return the totals of `user_id`, whose local date is `today`."""
    [totals] = await fetch_rows(session, _SELECT_TOTALS, {"user_id": user_id})
    streak = await summarize_streak_state(session, totals, user_id=user_id, today=today)
    return GalleryStats(
        drawing_count=totals.drawing_count,
        current_streak=streak.current_streak,
        best_streak=streak.best_streak,
        completed_month_count=streak.completed_month_count,
        received_like_count=totals.received_like_count,
    )
