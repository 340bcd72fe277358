"""The streak and the achievements that follow from a member's sample theme posts."""

from collections.abc import Sequence
from datetime import datetime

from dev.seed.context import SeedContext
from sketchtally.achievements.catalog import ACHIEVEMENTS, AchievementMetric
from sketchtally.core.dates import get_local_date
from sketchtally.models.drawing import Drawing
from sketchtally.models.theme_post import ThemePost
from sketchtally.models.user import User
from sketchtally.models.user_achievement import AchievementCode, UserAchievement
from sketchtally.streaks.rules import count_completed_months, split_into_runs
from sketchtally.streaks.service import recalculate_streak


async def record_theme_posts(
    context: SeedContext, *, user: User, drawings: Sequence[Drawing]
) -> None:
    """Count `drawings` for the streak of `user`, and grant the achievements that they earned."""
    context.session.add_all(
        ThemePost(user_id=user.id, local_date=drawing.local_date, drawing_id=drawing.id)
        for drawing in drawings
    )
    context.session.add_all(
        UserAchievement(user_id=user.id, code=code, earned_at=earned_at)
        for code, earned_at in _find_earned_times(drawings).items()
    )
    today = get_local_date(context.current_time, user.time_zone)
    await recalculate_streak(context.session, user_id=user.id, today=today)


def _find_earned_times(drawings: Sequence[Drawing]) -> dict[AchievementCode, datetime]:
    """Return, for each earned achievement, the time of the drawing that reached its target."""
    earned_times: dict[AchievementCode, datetime] = {}
    post_dates = []
    for drawing in sorted(drawings, key=lambda drawing: drawing.local_date):
        post_dates.append(drawing.local_date)
        values_by_metric = {
            AchievementMetric.DRAWING_COUNT: len(post_dates),
            AchievementMetric.STREAK_LENGTH: split_into_runs(post_dates)[-1].length,
            AchievementMetric.COMPLETED_MONTH_COUNT: count_completed_months(post_dates),
        }
        for achievement in ACHIEVEMENTS:
            if values_by_metric.get(achievement.metric, 0) >= achievement.target:
                earned_times.setdefault(achievement.code, drawing.created_at)
    return earned_times
