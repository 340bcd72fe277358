"""Database rows, for states that would take many requests to reach."""

from datetime import date, datetime
from uuid import uuid4

from sqlalchemy import func, select

from sketchtally.core.dates import get_month, parse_month
from sketchtally.media.keys import generate_image_key
from sketchtally.models.drawing import Drawing
from sketchtally.models.theme import Theme
from sketchtally.models.theme_post import ThemePost
from sketchtally.streaks.service import recalculate_streak


def build_drawing(
    artist, local_date="2027-01-13", *, created_at=None, is_theme_post=True, **columns
):
    """Build a row that `artist` posted at 09:00 UTC on `local_date`, unless `created_at` is set."""
    day = date.fromisoformat(local_date)
    return Drawing(
        id=uuid4(),
        user_id=artist.id,
        image_key=generate_image_key(),
        thumbnail_key=generate_image_key(),
        width=960,
        height=1200,
        average_color="#e8e2d4",
        local_date=day,
        theme_month=get_month(day) if is_theme_post else None,
        created_at=datetime.fromisoformat(created_at or f"{local_date}T09:00Z"),
        **columns,
    )


def build_theme(month="2027-01", **columns):
    defaults = {"title": "Things that grow", "prompt": "Leaves and roots."}
    return Theme(month=parse_month(month), **defaults | columns)


async def insert_theme_posts(session, member, post_dates):
    """Commit theme posts without drawings, as if `member` posted on each of `post_dates`."""
    session.add_all(ThemePost(user_id=member.id, local_date=day) for day in post_dates)
    await recalculate_streak(session, user_id=member.id, today=max(post_dates))
    await session.commit()


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))
