from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, DrawingReference, UserReference


class Like(Base):
    __tablename__ = "likes"
    __table_args__ = (Index(None, "drawing_id", "created_at"),)

    drawing_id: Mapped[DrawingReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
