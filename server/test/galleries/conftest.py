import pytest

from sketchtally.achievements.service import grant_achievements
from sketchtally.models.theme_post import ThemePost
from sketchtally.streaks.service import recalculate_streak
from test.feed.helpers import build_drawing


@pytest.fixture
def add_theme_posts(session, insert_rows):
    """`await add_theme_posts(member, "2027-01-11", ...)` also updates streak and achievements."""

    async def add_theme_posts(artist, *local_dates):
        for local_date in local_dates:
            drawing = build_drawing(artist, str(local_date))
            day = drawing.local_date
            await insert_rows(
                drawing, ThemePost(user_id=artist.id, local_date=day, drawing_id=drawing.id)
            )
            await recalculate_streak(session, user_id=artist.id, today=day)
            await grant_achievements(session, user_id=artist.id, current_time=drawing.created_at)
            await session.commit()

    return add_theme_posts
