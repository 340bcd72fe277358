from datetime import datetime

from sqlalchemy import CheckConstraint, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import (
    Base,
    ClientIdColumn,
    ContentStatus,
    DrawingReference,
    UserReference,
    UuidPrimaryKey,
)

BODY_MAX_LENGTH = 500


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        CheckConstraint("body <> ''", name="body_not_empty"),
        Index(None, "drawing_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    drawing_id: Mapped[DrawingReference]
    user_id: Mapped[UserReference]
    client_request_id: Mapped[ClientIdColumn | None]
    body: Mapped[str] = mapped_column(String(BODY_MAX_LENGTH))
    status: Mapped[ContentStatus] = mapped_column(server_default=ContentStatus.VISIBLE.value)
    created_at: Mapped[datetime]
