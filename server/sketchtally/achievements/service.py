"""Granting and listing achievements. Each is granted once and never revoked."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.achievements.catalog import ACHIEVEMENTS, AchievementDefinition, AchievementMetric
from sketchtally.achievements.schemas import AchievementResponse
from sketchtally.core.database import fetch_rows
from sketchtally.models.challenge import Challenge
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.models.streak_state import StreakState
from sketchtally.models.user_achievement import UserAchievement

_USER_ID = bindparam("user_id", type_=UserAchievement.user_id.type)

_METRIC_QUERIES = {
    AchievementMetric.DRAWING_COUNT: select(func.count()).where(
        Drawing.user_id == _USER_ID, DRAWING_IS_VISIBLE
    ),
    AchievementMetric.STREAK_LENGTH: select(StreakState.best_streak).where(
        StreakState.user_id == _USER_ID
    ),
    AchievementMetric.COMPLETED_MONTH_COUNT: select(StreakState.completed_month_count).where(
        StreakState.user_id == _USER_ID
    ),
    AchievementMetric.COMPLETED_CHALLENGE_COUNT: select(func.count(Challenge.completed_at)).where(
        Challenge.user_id == _USER_ID
    ),
}
_SELECT_EARNED_CODES = select(UserAchievement.code).where(UserAchievement.user_id == _USER_ID)
_SELECT_EARNED_TIMES = _SELECT_EARNED_CODES.add_columns(UserAchievement.earned_at)
_SELECT_METRICS = select(
    *(
        func.coalesce(query.scalar_subquery(), 0).label(metric)
        for metric, query in _METRIC_QUERIES.items()
    ),
    func.array(_SELECT_EARNED_CODES.scalar_subquery()).label("earned_codes"),
)


async def grant_achievements(
    session: AsyncSession, *, user_id: UUID, current_time: datetime
) -> list[AchievementResponse]:
    """Grant each achievement whose target the member has reached, and return the new ones."""
    metrics = (await session.execute(_SELECT_METRICS, {"user_id": user_id})).mappings().one()
    reached = [
        achievement
        for achievement in ACHIEVEMENTS
        if metrics[achievement.metric] >= achievement.target
        and achievement.code not in metrics["earned_codes"]
    ]
    if not reached:
        return []
    rows = [
        {"user_id": user_id, "code": achievement.code, "earned_at": current_time}
        for achievement in reached
    ]
    statement = insert(UserAchievement).values(rows).on_conflict_do_nothing()
    new_codes = set(await session.scalars(statement.returning(UserAchievement.code)))
    return [
        _build_response(achievement, earned_at=current_time)
        for achievement in reached
        if achievement.code in new_codes
    ]


async def list_achievements(session: AsyncSession, *, user_id: UUID) -> list[AchievementResponse]:
    """Return every achievement. `earned_at` is None for one that the member has not earned."""
    rows = await fetch_rows(session, _SELECT_EARNED_TIMES, {"user_id": user_id})
    earned_times = {row.code: row.earned_at for row in rows}
    return [
        _build_response(achievement, earned_at=earned_times.get(achievement.code))
        for achievement in ACHIEVEMENTS
    ]


def _build_response(
    achievement: AchievementDefinition, *, earned_at: datetime | None
) -> AchievementResponse:
    return AchievementResponse(
        code=achievement.code,
        name=achievement.name,
        description=achievement.description,
        earned_at=earned_at,
    )
