from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference


class StreakState(Base):
    """A summary of a member's theme posts, so that a read costs the same for any history.

    A member who has never posted to a theme may have no row.
    """

    __tablename__ = "streak_states"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    last_post_date: Mapped[date | None]
    # The number of posts in the run that ends on last_post_date, whether or not it has expired.
    last_run_length: Mapped[int] = mapped_column(server_default="0")
    # last_run_length until the 00:30 job finds the run expired, then 0. It serves SQL reports; the
    # API derives the streak from the two columns above and so never depends on the job.
    current_streak: Mapped[int] = mapped_column(server_default="0")
    best_streak: Mapped[int] = mapped_column(server_default="0")
    completed_month_count: Mapped[int] = mapped_column(server_default="0")
