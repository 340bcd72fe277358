from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, DrawingReference, UserReference, UuidPrimaryKey

REASON_MAX_LENGTH = 200

_IS_OPEN = text("status = 'open'")


class ReportTargetType(StrEnum):
    DRAWING = auto()
    COMMENT = auto()
    MEMBER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class TargetColumns:
    """Identifies the drawing, comment or member that a report or a moderation action concerns."""

    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The artist, the comment's author, or the reported member.
    target_user_id: Mapped[UserReference] = mapped_column(index=True)
    # Copies of target_id as foreign keys, which delete the row together with its target.
    drawing_id: Mapped[DrawingReference | None] = mapped_column(index=True)
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )


class Report(TargetColumns, Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_queue", "created_at", "id", postgresql_where=_IS_OPEN),
        Index(
            "uq_reports_open_target_reporter",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=_IS_OPEN,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UserReference] = mapped_column(index=True)
    reason: Mapped[str] = mapped_column(String(REASON_MAX_LENGTH))
    status: Mapped[ReportStatus] = mapped_column(server_default=ReportStatus.OPEN.value)
    # The action that resolved the report; null while it is open.
    action_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("moderation_actions.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]


# A prepared statement matches a partial index only when the status is a literal.
OPEN_STATUS = literal_column("'open'", String)
REPORT_IS_OPEN = Report.status == OPEN_STATUS
