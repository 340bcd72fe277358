from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base


class JobRun(Base):
    """The last successful run of a scheduled job."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    interval_start: Mapped[datetime]
