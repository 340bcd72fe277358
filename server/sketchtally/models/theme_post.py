from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference


class ThemePost(Base):
    """A day that counts for a member's streak."""

    __tablename__ = "theme_posts"
    __table_args__ = (Index(None, "local_date", "user_id"),)

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    # Null when the member deleted the drawing and the day kept its credit.
    drawing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("drawings.id", ondelete="SET NULL"), unique=True
    )
