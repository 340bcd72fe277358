from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    CompoundSelect,
    Index,
    SQLColumnExpression,
    select,
    union_all,
)
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UserReference


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="distinct_members"),
        Index(None, "blocker_id", "created_at", "blocked_id"),
    )

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]


def select_hidden_user_ids(user_id: UUID | SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """Select the members whom `user_id` blocks or is blocked by."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )
