"""The achievements, in display order."""

from dataclasses import dataclass
from enum import StrEnum, auto

from sketchtally.models.user_achievement import AchievementCode


class AchievementMetric(StrEnum):
    DRAWING_COUNT = auto()
    STREAK_LENGTH = auto()
    COMPLETED_MONTH_COUNT = auto()
    COMPLETED_CHALLENGE_COUNT = auto()


@dataclass(frozen=True)
class AchievementDefinition:
    """An achievement that a member earns when `metric` reaches `target`."""

    code: AchievementCode
    name: str
    description: str
    metric: AchievementMetric
    target: int


ACHIEVEMENTS = (
    AchievementDefinition(
        code=AchievementCode.FIRST_DRAWING,
        name="First drawing",
        description="Post your first drawing.",
        metric=AchievementMetric.DRAWING_COUNT,
        target=1,
    ),
    AchievementDefinition(
        code=AchievementCode.STREAK_7,
        name="7-day streak",
        description="Keep your streak going for 7 days.",
        metric=AchievementMetric.STREAK_LENGTH,
        target=7,
    ),
    AchievementDefinition(
        code=AchievementCode.MONTH_COMPLETE,
        name="Month complete",
        description="Post to the theme on every weekday of a month.",
        metric=AchievementMetric.COMPLETED_MONTH_COUNT,
        target=1,
    ),
    AchievementDefinition(
        code=AchievementCode.CHALLENGE_COMPLETED,
        name="Challenge completed",
        description="Finish one of your own challenges.",
        metric=AchievementMetric.COMPLETED_CHALLENGE_COUNT,
        target=1,
    ),
    AchievementDefinition(
        code=AchievementCode.STREAK_30,
        name="30-day streak",
        description="Keep your streak going for 30 days.",
        metric=AchievementMetric.STREAK_LENGTH,
        target=30,
    ),
    AchievementDefinition(
        code=AchievementCode.DRAWINGS_100,
        name="100 drawings",
        description="Fill your gallery with 100 drawings.",
        metric=AchievementMetric.DRAWING_COUNT,
        target=100,
    ),
)
