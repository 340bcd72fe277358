from datetime import date

import pytest

from sketchtally.core.dates import list_month_days, list_month_weekdays
from test.support.api.drawings import post_on_dates
from test.support.api.moderation import remove_drawing, undo_action
from test.support.api.responses import list_pages
from test.support.rows import build_drawing, insert_theme_posts

PATH = "/admin/draws/2026-12/eligible-members"


async def test_members_who_posted_every_weekday_are_counted(eligible_members, get_draw):
    assert (await get_draw())["eligibleCount"] == 5


async def test_weekend_posts_do_not_replace_a_missed_weekday(member, admin, session, get_draw):
    await insert_theme_posts(session, member, list_month_days(date(2026, 12, 1))[1:])

    assert (await get_draw())["eligibleCount"] == 0
    assert await list_pages(admin.client, PATH) == [[]]


@pytest.mark.parametrize("column_name", ["suspended_at", "deleted_at"])
async def test_inactive_member_is_not_eligible(
    create_eligible_member, admin, clock, get_draw, column_name
):
    await create_eligible_member(**{column_name: clock.get_current_time()})

    assert (await get_draw())["eligibleCount"] == 0
    assert await list_pages(admin.client, PATH) == [[]]


async def test_list_is_paged_by_handle_in_any_letter_case(create_eligible_member, admin):
    handles = [f"{'Aa'[number % 2]}rtist_{number:02}" for number in range(22)]
    for handle in reversed(handles):
        await create_eligible_member(handle=handle)

    pages = await list_pages(admin.client, PATH)

    assert [[item["handle"] for item in page] for page in pages] == [handles[:20], handles[20:]]


async def test_drawing_count_has_the_visible_drawings_of_the_month(
    create_eligible_member, admin, insert_rows
):
    artist = await create_eligible_member()
    await insert_rows(
        *(build_drawing(artist, day) for day in ["2026-11-30", "2026-12-01", "2027-01-01"]),
        build_drawing(artist, "2026-12-02", status="removed"),
    )

    [[item]] = await list_pages(admin.client, PATH)

    assert item["drawingCount"] == 1


@pytest.fixture
async def removal_action_id(session, clock, member, admin):
    """The removal of one drawing in a month that `member` completed."""
    *earlier_weekdays, last_weekday = list_month_weekdays(date(2026, 12, 1))
    await insert_theme_posts(session, member, earlier_weekdays)
    [drawing] = await post_on_dates(member, clock, [last_weekday])
    return await remove_drawing(admin, drawing)


async def test_removal_of_a_weekdays_drawing_ends_eligibility(removal_action_id, get_draw):
    assert (await get_draw())["eligibleCount"] == 0


async def test_undoing_the_removal_restores_eligibility(removal_action_id, admin, get_draw):
    await undo_action(admin, removal_action_id)

    assert (await get_draw())["eligibleCount"] == 1
