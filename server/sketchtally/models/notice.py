from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, DrawingReference, UserReference, UuidPrimaryKey

NOTICE_SUBJECT_CONSTRAINT = "uq_notices_subject"


class NoticeType(StrEnum):
    DRAWING_LIKED = auto()
    DRAWING_COMMENTED = auto()
    DRAWING_REMOVED = auto()
    COMMENT_REMOVED = auto()
    PRIZE_DRAW_WON = auto()


class Notice(Base):
    """An entry in the activity list of the member `user_id`.

    It stores no actor and no text. Both are read from the subject's likes or comment, so the
    entry cannot outlive what it describes.
    """

    __tablename__ = "notices"
    __table_args__ = (
        # One row per subject, which groups all the likes of a drawing.
        UniqueConstraint(
            "drawing_id",
            "comment_id",
            "type",
            "user_id",
            "month",
            name=NOTICE_SUBJECT_CONSTRAINT,
            postgresql_nulls_not_distinct=True,
        ),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notices_unread", "user_id", "type", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    type: Mapped[NoticeType]
    drawing_id: Mapped[DrawingReference | None] = mapped_column(index=True)
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    month: Mapped[date | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
