from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference, UuidPrimaryKey
from sketchtally.models.report import ReportTargetType


class ModerationActionType(StrEnum):
    REMOVE = auto()
    RESTORE = auto()
    DISMISS = auto()
    SUSPEND = auto()
    REINSTATE = auto()


class ModerationAction(Base):
    """A record of which admin acted on a target, and when."""

    __tablename__ = "moderation_actions"

    id: Mapped[UuidPrimaryKey]
    admin_id: Mapped[UserReference] = mapped_column(index=True)
    type: Mapped[ModerationActionType]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime]
