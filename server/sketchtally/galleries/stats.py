"""The totals that a gallery shows."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.galleries.schemas import GalleryStats
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.streaks.service import get_streak_summary

# ix_drawings_gallery covers this statement, so it needs no table rows.
_SELECT_DRAWING_TOTALS = select(func.count(), func.coalesce(func.sum(Drawing.like_count), 0)).where(
    Drawing.user_id == bindparam("user_id"), DRAWING_IS_VISIBLE
)


async def get_gallery_stats(session: AsyncSession, *, user_id: UUID, today: date) -> GalleryStats:
    """Return the totals of `user_id`, whose local date is `today`."""
    totals = await session.execute(_SELECT_DRAWING_TOTALS, {"user_id": user_id})
    drawing_count, received_like_count = totals.one()
    streak = await get_streak_summary(session, user_id=user_id, today=today)
    return GalleryStats(
        drawing_count=drawing_count,
        current_streak=streak.current_streak,
        best_streak=streak.best_streak,
        completed_month_count=streak.completed_month_count,
        received_like_count=received_like_count,
    )
