from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference


class StreakState(Base):
    """A summary of a member's theme posts, so that a read costs the same for any history."""

    __tablename__ = "streak_states"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    current_streak: Mapped[int] = mapped_column(server_default="0")
    best_streak: Mapped[int] = mapped_column(server_default="0")
    last_post_date: Mapped[date | None]
