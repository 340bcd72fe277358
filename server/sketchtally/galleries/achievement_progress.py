"""How far a member is from each achievement."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.achievements.catalog import ACHIEVEMENTS, AchievementMetric
from sketchtally.achievements.service import list_achievements
from sketchtally.galleries.schemas import AchievementProgress
from sketchtally.galleries.stats import get_gallery_stats


async def list_achievement_progress(
    session: AsyncSession, *, user_id: UUID, today: date
) -> list[AchievementProgress]:
    """Return every achievement in catalog order, with the progress of `user_id`."""
    stats = await get_gallery_stats(session, user_id=user_id, today=today)
    values_by_metric = {
        AchievementMetric.DRAWING_COUNT: stats.drawing_count,
        # Only the running streak can still reach a target.
        AchievementMetric.STREAK_LENGTH: stats.current_streak,
    }
    achievements = await list_achievements(session, user_id=user_id)
    return [
        AchievementProgress(
            **dict(achievement),
            target=definition.target,
            progress=definition.target
            if achievement.earned_at
            else min(values_by_metric.get(definition.metric, 0), definition.target),
        )
        for definition, achievement in zip(ACHIEVEMENTS, achievements, strict=True)
    ]
