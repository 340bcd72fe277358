from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from sketchtally.models.base import Base, UserReference, UuidPrimaryKey
from sketchtally.models.report import TargetColumns


class ModerationActionType(StrEnum):
    REMOVE = auto()
    DISMISS = auto()
    SUSPEND = auto()


class ModerationAction(TargetColumns, Base):
    """Records which admin acted on a target and when, and who undid the action."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "type", "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    type: Mapped[ModerationActionType]
    admin_id: Mapped[UserReference]
    created_at: Mapped[datetime]
    undone_by_id: Mapped[UserReference | None]
    undone_at: Mapped[datetime | None]
