from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference, UuidPrimaryKey

REASON_MAX_LENGTH = 200


class ReportTargetType(StrEnum):
    DRAWING = auto()
    COMMENT = auto()
    MEMBER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reporter_id: Mapped[UserReference] = mapped_column(index=True)
    reason: Mapped[str] = mapped_column(String(REASON_MAX_LENGTH))
    status: Mapped[ReportStatus] = mapped_column(server_default=ReportStatus.OPEN.value)
    created_at: Mapped[datetime]
