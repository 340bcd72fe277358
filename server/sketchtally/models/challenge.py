from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import (
    Base,
    ClientIdColumn,
    DrawingReference,
    UserReference,
    UuidPrimaryKey,
)

NAME_MAX_LENGTH = 40
MAX_TARGET = 1000


class ChallengeType(StrEnum):
    COUNT = auto()
    DAILY = auto()


class ChallengeStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()
    COMPLETED = auto()
    ARCHIVED = auto()


class Challenge(Base):
    __tablename__ = "challenges"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        CheckConstraint("name <> ''", name="name_not_empty"),
        CheckConstraint(f"target BETWEEN 1 AND {MAX_TARGET}", name="target_range"),
        CheckConstraint("end_date >= start_date", name="date_order"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    client_request_id: Mapped[ClientIdColumn | None]
    name: Mapped[str] = mapped_column(String(NAME_MAX_LENGTH))
    type: Mapped[ChallengeType]
    target: Mapped[int]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    status: Mapped[ChallengeStatus] = mapped_column(server_default=ChallengeStatus.ACTIVE.value)
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class ChallengeDrawing(Base):
    """A drawing that counts for a challenge."""

    __tablename__ = "challenge_drawings"
    __table_args__ = (
        Index(
            "ix_challenge_drawings_grid", "challenge_id", "local_date", "created_at", "drawing_id"
        ),
    )

    challenge_id: Mapped[UUID] = mapped_column(
        ForeignKey("challenges.id", ondelete="CASCADE"), primary_key=True
    )
    drawing_id: Mapped[DrawingReference] = mapped_column(primary_key=True, index=True)
    # Copies of the drawing's columns, which never change, so that one index sorts a challenge.
    local_date: Mapped[date]
    created_at: Mapped[datetime]
