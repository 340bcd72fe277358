from datetime import datetime

from sketchtally.core.schemas import Schema
from sketchtally.models.user_achievement import AchievementCode


class AchievementResponse(Schema):
    code: AchievementCode
    name: str
    description: str
    earned_at: datetime | None
