from datetime import date, datetime

from sqlalchemy import CheckConstraint, Index, String, UniqueConstraint, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import (
    Base,
    ClientIdColumn,
    ContentStatus,
    UserReference,
    UuidPrimaryKey,
    build_month_check,
)

TITLE_MAX_LENGTH = 60
CAPTION_MAX_LENGTH = 500

_IS_VISIBLE = text("status = 'visible'")
_IS_VISIBLE_THEME_POST = text("status = 'visible' AND theme_month IS NOT NULL")


class Drawing(Base):
    __tablename__ = "drawings"
    __table_args__ = (
        UniqueConstraint("user_id", "client_upload_id"),
        CheckConstraint("like_count >= 0 AND comment_count >= 0", name="counts_not_negative"),
        build_month_check("theme_month"),
        Index("ix_drawings_feed_all", "created_at", "id", postgresql_where=_IS_VISIBLE),
        Index(
            "ix_drawings_feed_month",
            "theme_month",
            "created_at",
            "id",
            postgresql_where=_IS_VISIBLE_THEME_POST,
        ),
        Index(
            "ix_drawings_feed_today",
            "local_date",
            "created_at",
            "id",
            postgresql_where=_IS_VISIBLE_THEME_POST,
        ),
        Index(
            "ix_drawings_gallery",
            "user_id",
            "local_date",
            "created_at",
            "id",
            postgresql_include=["status", "like_count"],
        ),
        Index("ix_drawings_removed", "user_id", "id", postgresql_where=text("status <> 'visible'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    client_upload_id: Mapped[ClientIdColumn | None]
    image_key: Mapped[str]
    thumbnail_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    average_color: Mapped[str]
    title: Mapped[str] = mapped_column(String(TITLE_MAX_LENGTH), server_default="")
    caption: Mapped[str] = mapped_column(String(CAPTION_MAX_LENGTH), server_default="")
    local_date: Mapped[date]
    # The month of local_date for a theme post, else null. It is not a reference to a theme, so a
    # theme created mid-month includes the month's earlier posts.
    theme_month: Mapped[date | None]
    like_count: Mapped[int] = mapped_column(server_default="0")
    comment_count: Mapped[int] = mapped_column(server_default="0")
    status: Mapped[ContentStatus] = mapped_column(server_default=ContentStatus.VISIBLE.value)
    created_at: Mapped[datetime]


# A prepared statement matches a partial index only when the status is a literal.
DRAWING_IS_VISIBLE = Drawing.status == literal_column("'visible'")
