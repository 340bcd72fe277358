from typing import Annotated

from sketchtally.core.dates import TimeZoneName
from sketchtally.core.schemas import Schema
from sketchtally.core.text import UserText
from sketchtally.models.user import (
    BIO_MAX_LENGTH,
    HANDLE_MAX_LENGTH,
    HANDLE_MIN_LENGTH,
    HANDLE_PATTERN,
)
from sketchtally.users.schemas import ReminderTime

Handle = Annotated[
    str,
    UserText(min_length=HANDLE_MIN_LENGTH, max_length=HANDLE_MAX_LENGTH, pattern=HANDLE_PATTERN),
]
Bio = Annotated[str, UserText(max_length=BIO_MAX_LENGTH)]


class HandleSelection(Schema):
    handle: Handle
    time_zone: TimeZoneName


class ProfileUpdate(Schema):
    """An omitted field keeps its value. A null `reminderTime` turns the reminder off."""

    bio: Bio | None = None
    time_zone: TimeZoneName | None = None
    reminder_time: ReminderTime | None = None


class TimeZoneResponse(Schema):
    """`comment` tells the zones of one country apart, as in "Eastern (most areas)"."""

    name: str
    utc_offset_minutes: int
    country_name: str | None
    comment: str | None
