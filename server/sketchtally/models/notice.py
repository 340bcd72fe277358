from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, DrawingReference, UserReference, UuidPrimaryKey


class NoticeType(StrEnum):
    DRAWING_LIKED = auto()
    DRAWING_COMMENTED = auto()
    DRAWING_REMOVED = auto()
    COMMENT_REMOVED = auto()
    PRIZE_DRAW_WON = auto()


class Notice(Base):
    """An entry in the activity list of the member `user_id`."""

    __tablename__ = "notices"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    type: Mapped[NoticeType]
    actor_id: Mapped[UserReference | None] = mapped_column(index=True)
    drawing_id: Mapped[DrawingReference | None] = mapped_column(index=True)
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    month: Mapped[date | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
