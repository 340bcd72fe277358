from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference


class AchievementCode(StrEnum):
    FIRST_DRAWING = auto()
    STREAK_7 = auto()
    STREAK_30 = auto()
    MONTH_COMPLETE = auto()
    DRAWINGS_100 = auto()
    CHALLENGE_COMPLETED = auto()


class UserAchievement(Base):
    __tablename__ = "user_achievements"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    code: Mapped[AchievementCode] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime]
