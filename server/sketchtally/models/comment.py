from datetime import datetime

from sqlalchemy import CheckConstraint, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import (
    Base,
    ContentStatus,
    DrawingReference,
    UserReference,
    UuidPrimaryKey,
)

BODY_MAX_LENGTH = 500


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint("body <> ''", name="body_not_empty"),
        Index(None, "drawing_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    drawing_id: Mapped[DrawingReference]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    body: Mapped[str] = mapped_column(String(BODY_MAX_LENGTH))
    status: Mapped[ContentStatus] = mapped_column(server_default=ContentStatus.VISIBLE.value)
    created_at: Mapped[datetime]
