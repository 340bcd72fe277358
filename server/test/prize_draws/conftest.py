from datetime import date

import pytest

from sketchtally.core.dates import list_month_weekdays
from test.support.api.responses import get_json
from test.support.rows import insert_theme_posts


@pytest.fixture
def create_eligible_member(create_member, session):
    """Create a member who posted on every weekday of December 2026, the latest closed month."""

    async def create_eligible_member(**columns):
        member = await create_member(**columns)
        await insert_theme_posts(session, member, list_month_weekdays(date(2026, 12, 1)))
        return member

    return create_eligible_member


@pytest.fixture
async def eligible_members(create_eligible_member):
    return [await create_eligible_member() for _ in range(5)]


@pytest.fixture
def run_draw(admin):
    def run_draw(winner_count=1, month="2026-12"):
        return admin.client.post("/admin/draws", json={"month": month, "winnerCount": winner_count})

    return run_draw


@pytest.fixture
def get_draw(admin):
    async def get_draw():
        return await get_json(admin.client, "/admin/draws/2026-12")

    return get_draw
