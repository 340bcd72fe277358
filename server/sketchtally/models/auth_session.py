from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference, UuidPrimaryKey


class AuthSession(Base):
    """One signed-in device. Deleting the row invalidates its tokens at once."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    # The generation of the newest refresh token that was used. Older tokens are refused.
    refresh_generation: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime] = mapped_column(index=True)
