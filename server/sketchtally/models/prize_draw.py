from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference, UuidPrimaryKey, build_month_check


class PrizeDraw(Base):
    __tablename__ = "prize_draws"
    __table_args__ = (build_month_check("month"),)

    id: Mapped[UuidPrimaryKey]
    month: Mapped[date] = mapped_column(unique=True)
    eligible_count: Mapped[int]
    run_at: Mapped[datetime]
    run_by: Mapped[UserReference] = mapped_column(index=True)


class PrizeDrawWinner(Base):
    __tablename__ = "prize_draw_winners"

    prize_draw_id: Mapped[UUID] = mapped_column(
        ForeignKey("prize_draws.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
