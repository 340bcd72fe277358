from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UuidPrimaryKey

EMAIL_MAX_LENGTH = 254
HANDLE_MIN_LENGTH = 3
HANDLE_MAX_LENGTH = 20
HANDLE_PATTERN = f"^[A-Za-z0-9_]{{{HANDLE_MIN_LENGTH},{HANDLE_MAX_LENGTH}}}$"
BIO_MAX_LENGTH = 160
REMINDER_TIME_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"


class Role(StrEnum):
    MEMBER = auto()
    ADMIN = auto()


class User(Base):
    """An account. `handle` is null until chosen; deletion clears it and `email`."""

    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_lower_handle", text("lower(handle)"), unique=True),
        CheckConstraint(f"handle ~ '{HANDLE_PATTERN}'", name="handle_format"),
        CheckConstraint(f"reminder_time ~ '{REMINDER_TIME_PATTERN}'", name="reminder_time_format"),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(String(EMAIL_MAX_LENGTH), unique=True)
    handle: Mapped[str | None]
    bio: Mapped[str] = mapped_column(String(BIO_MAX_LENGTH), server_default="")
    avatar_key: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(server_default="UTC", index=True)
    role: Mapped[Role] = mapped_column(server_default=Role.MEMBER.value)
    reminder_time: Mapped[str | None]
    created_at: Mapped[datetime]
    # The member's local date on joining. It stays the same when time_zone changes.
    joined_on: Mapped[date]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
