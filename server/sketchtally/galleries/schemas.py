from sketchtally.achievements.schemas import AchievementResponse
from sketchtally.core.schemas import Schema
from sketchtally.users.schemas import MemberSummary


class GalleryStats(Schema):
    """A member's totals. Removed drawings and their likes are not counted."""

    drawing_count: int
    current_streak: int
    best_streak: int
    completed_month_count: int
    received_like_count: int


class GalleryResponse(MemberSummary):
    """A member's public profile.

    `achievements` lists the earned ones. `isBlocked` is true when the viewer blocked the member.
    """

    bio: str
    public_url: str
    is_blocked: bool
    stats: GalleryStats
    achievements: list[AchievementResponse]


class AchievementProgress(AchievementResponse):
    """An achievement and its `progress`, which equals `target` once it is earned."""

    progress: int
    target: int
