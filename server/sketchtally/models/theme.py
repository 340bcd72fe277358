from datetime import date

from sqlalchemy import ARRAY, String
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base, UuidPrimaryKey, build_month_check

TITLE_MAX_LENGTH = 60
PROMPT_MAX_LENGTH = 200
PRIZE_DESCRIPTION_MAX_LENGTH = 200
DAILY_IDEA_MAX_LENGTH = 80


class Theme(Base):
    __tablename__ = "themes"
    __table_args__ = (build_month_check("month"),)

    id: Mapped[UuidPrimaryKey]
    month: Mapped[date] = mapped_column(unique=True)
    title: Mapped[str] = mapped_column(String(TITLE_MAX_LENGTH))
    prompt: Mapped[str] = mapped_column(String(PROMPT_MAX_LENGTH))
    cover_key: Mapped[str | None]
    prize_description: Mapped[str] = mapped_column(
        String(PRIZE_DESCRIPTION_MAX_LENGTH), server_default=""
    )
    daily_ideas: Mapped[list[str]] = mapped_column(
        ARRAY(String(DAILY_IDEA_MAX_LENGTH)), server_default="{}"
    )
