from typing import Annotated
from uuid import UUID

from pydantic import Field

from sketchtally.core.schemas import Schema
from sketchtally.models.user import REMINDER_TIME_PATTERN, Role

ReminderTime = Annotated[str, Field(pattern=REMINDER_TIME_PATTERN)]


class MemberSummary(Schema):
    """What a list shows of a drawing's artist or a comment's author."""

    id: UUID
    handle: str
    avatar_url: str | None


class OwnProfile(Schema):
    """An account as its owner sees it. `handle` is null until it is chosen."""

    id: UUID
    email: str
    handle: str | None
    bio: str
    avatar_url: str | None
    time_zone: str
    utc_offset_minutes: int
    role: Role
    reminder_time: ReminderTime | None
    is_suspended: bool
