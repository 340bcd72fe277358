from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sketchtally.achievements.schemas import AchievementResponse
from sketchtally.challenges.schemas import CompletedChallenge
from sketchtally.core.blank_values import WITHOUT_BLANK_ITEMS
from sketchtally.core.client_ids import OptionalClientId
from sketchtally.core.dates import Month
from sketchtally.core.schemas import Schema
from sketchtally.core.text import UserText
from sketchtally.media.schemas import ImageForm
from sketchtally.models.base import ContentStatus
from sketchtally.models.drawing import CAPTION_MAX_LENGTH, TITLE_MAX_LENGTH
from sketchtally.users.schemas import MemberSummary

MAX_CHALLENGE_ID_COUNT = 200

Title = Annotated[str, UserText(max_length=TITLE_MAX_LENGTH)]
Caption = Annotated[str, UserText(max_length=CAPTION_MAX_LENGTH)]
ChallengeIds = Annotated[list[UUID], Field(max_length=MAX_CHALLENGE_ID_COUNT), WITHOUT_BLANK_ITEMS]


class DrawingForm(ImageForm):
    title: Title = ""
    caption: Caption = ""
    local_date: date
    theme_ticked: bool = False
    challenge_ids: ChallengeIds = Field(default=[])
    client_upload_id: OptionalClientId = None


class DrawingUpdate(Schema):
    """An absent or null field keeps its value."""

    title: Title | None = None
    caption: Caption | None = None


class DrawingContent(Schema):
    """The fields of a drawing that members' and admins' responses share."""

    id: UUID
    title: str
    caption: str
    image_key: str
    thumbnail_key: str
    width: int
    height: int
    average_color: str
    status: ContentStatus


class DrawingResponse(DrawingContent):
    """`themeMonth` is null unless this is a theme post; `themeTitle` also in a free-draw month."""

    local_date: date
    theme_month: Month | None
    theme_title: str | None
    like_count: int
    comment_count: int
    is_liked: bool
    created_at: datetime
    artist: MemberSummary


class PostedDrawingResponse(DrawingResponse):
    """A new drawing and its effects on the member's streak, achievements and challenges."""

    current_streak: int
    earned_achievements: list[AchievementResponse]
    completed_challenges: list[CompletedChallenge]
    skipped_challenge_ids: list[UUID]
