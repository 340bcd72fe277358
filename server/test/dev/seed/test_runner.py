"""The whole seed, started at the boundaries of a day, a week and a month."""

import pytest
from sqlalchemy import DateTime, func, select

from dev.seed.runner import seed_database_if_empty
from sketchtally.models.base import Base
from test.support.api.members import get_today

TIMESTAMP_COLUMNS = [
    column
    for table in Base.metadata.sorted_tables
    for column in table.columns
    if isinstance(column.type, DateTime)
]


@pytest.fixture
def seed_database(database_url, image_store, clock):
    async def seed_database(start_time):
        clock.set_time(start_time)
        await seed_database_if_empty(
            database_url, image_store=image_store, current_time=clock.get_current_time()
        )

    return seed_database


@pytest.mark.parametrize(
    "start_time",
    [
        pytest.param("2027-05-01T00:00:01Z", id="just after midnight on Saturday the 1st"),
        pytest.param("2028-02-29T23:59Z", id="end of a leap day"),
    ],
)
async def test_no_row_is_dated_after_the_start_time(seed_database, session, clock, start_time):
    await seed_database(start_time)

    latest_times = [await session.scalar(select(func.max(column))) for column in TIMESTAMP_COLUMNS]
    assert max(filter(None, latest_times)) <= clock.get_current_time()


async def test_time_zone_in_the_next_month_has_a_theme(seed_database, create_member):
    await seed_database("2027-01-31T23:30Z")

    member = await create_member(time_zone="Europe/Berlin")
    assert (await get_today(member))["theme"]["month"] == "2027-02"
