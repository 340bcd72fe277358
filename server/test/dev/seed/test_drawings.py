from datetime import datetime

import pytest
from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.drawings import seed_drawings
from dev.seed.members import seed_members
from dev.seed.post_schedule import get_last_closed_month
from sketchtally.achievements.service import grant_achievements
from sketchtally.core.dates import get_local_date
from sketchtally.models.drawing import Drawing
from sketchtally.models.theme_post import ThemePost
from sketchtally.streaks.service import get_streak_summary, select_month_completers
from test.support.api.responses import get_json, list_items

at_boundary_times = pytest.mark.parametrize(
    "seed_time",
    [
        pytest.param("2027-01-01T00:00Z", id="previous month still open"),
        pytest.param("2027-03-02T00:00Z", id="previous month just closed"),
        pytest.param("2027-03-28T01:30Z", id="Sunday of a DST change"),
    ],
)


@pytest.fixture
def seed_time():
    return "2027-01-13T12:00Z"


@pytest.fixture
async def context(session, image_store, clock, seed_time):
    clock.set_time(seed_time)
    context = SeedContext(session, image_store, datetime.fromisoformat(seed_time))
    await seed_members(context)
    await session.flush()
    await seed_drawings(context)
    await session.commit()
    return context


@at_boundary_times
async def test_five_members_completed_the_last_closed_month(session, context):
    month = get_last_closed_month(context.current_time)

    assert len((await session.scalars(select_month_completers(month))).all()) == 5


@at_boundary_times
async def test_posts_reach_today_but_not_the_future(client, context):
    today_page = await get_json(client, "/feed", filter="today")
    newest_drawing = (await get_json(client, "/feed", filter="all"))["items"][0]

    assert len(today_page["items"]) >= 4
    assert datetime.fromisoformat(newest_drawing["createdAt"]) <= context.current_time


@at_boundary_times
async def test_first_test_login_has_a_streak_to_extend_today(session, context):
    user = context.members_by_handle["moss_ink"]
    today = get_local_date(context.current_time, user.time_zone)

    assert (await get_streak_summary(session, user_id=user.id, today=today)).current_streak >= 20
    assert await session.get(ThemePost, (user.id, today)) is None


async def test_no_reached_achievement_is_missing(session, context):
    for user in context.members_by_handle.values():
        new_achievements = await grant_achievements(
            session, user_id=user.id, current_time=context.current_time
        )
        assert new_achievements == []


async def test_each_drawing_has_its_own_image_files(session, image_store, context):
    rows = await session.execute(select(Drawing.image_key, Drawing.thumbnail_key))
    keys = [key for row in rows for key in row]

    assert len(set(keys)) == len(keys)
    assert None not in [await image_store.get_byte_count(key) for key in keys]


async def test_no_image_repeats_within_three_feed_rows(client, image_store, context):
    drawings = await list_items(client, "/feed")
    images = [await image_store.read_image(drawing["thumbnailKey"]) for drawing in drawings]

    assert len(images) == 20
    assert all(image not in images[index + 1 : index + 6] for index, image in enumerate(images))
