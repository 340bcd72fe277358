from typing import Annotated
from uuid import UUID

from pydantic import Field

from sketchtally.core.blank_values import BLANK_AS_NONE
from sketchtally.core.dates import TimeZoneName
from sketchtally.core.schemas import Schema
from sketchtally.core.text import UserText
from sketchtally.models.user import (
    BIO_MAX_LENGTH,
    HANDLE_MAX_LENGTH,
    HANDLE_MIN_LENGTH,
    HANDLE_PATTERN,
    REMINDER_TIME_PATTERN,
    Role,
)

Handle = Annotated[
    str,
    UserText(min_length=HANDLE_MIN_LENGTH, max_length=HANDLE_MAX_LENGTH, pattern=HANDLE_PATTERN),
]
Bio = Annotated[str, UserText(max_length=BIO_MAX_LENGTH)]
ReminderTime = Annotated[str, Field(pattern=REMINDER_TIME_PATTERN)]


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


class HandleSelection(Schema):
    handle: Handle
    time_zone: TimeZoneName


class ProfileUpdate(Schema):
    """An omitted field keeps its value. A null `reminderTime` turns the reminder off."""

    bio: Bio | None = None
    time_zone: TimeZoneName | None = None
    reminder_time: Annotated[ReminderTime | None, BLANK_AS_NONE] = None


class TimeZoneResponse(Schema):
    """`comment` tells the zones of one country apart, as in "Eastern (most areas)"."""

    name: str
    utc_offset_minutes: int
    country_name: str | None
    comment: str | None
