from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base


class RateLimitCounter(Base):
    """The events counted in one window. The key is a keyed hash, so it reveals no address."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
