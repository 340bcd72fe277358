from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base


class PendingImageDeletion(Base):
    """An image that no row references and that the image store may still hold."""

    __tablename__ = "pending_image_deletions"

    image_key: Mapped[str] = mapped_column(primary_key=True)
    delete_after: Mapped[datetime] = mapped_column(index=True)
