from datetime import date

from test.support.api.members import delete_account
from test.support.api.responses import get_json, list_pages
from test.support.rows import build_theme, insert_theme_posts


async def get_overview(member):
    return await get_json(member.client, "/me/prize-draw")


async def test_months_since_the_first_post_are_listed_with_their_state(
    create_eligible_member, member, admin, session, run_draw
):
    await insert_theme_posts(session, member, [date(2026, 11, 30)])
    await create_eligible_member()
    await run_draw()

    [months] = await list_pages(admin.client, "/admin/draws")

    assert months == [
        {"month": "2027-01", "state": "open"},
        {"month": "2026-12", "state": "drawn"},
        {"month": "2026-11", "state": "closed"},
    ]


async def test_community_without_posts_lists_the_current_month(admin):
    assert await list_pages(admin.client, "/admin/draws") == [
        [{"month": "2027-01", "state": "open"}]
    ]


async def test_months_are_paged(member, admin, session):
    await insert_theme_posts(session, member, [date(2025, 2, 3)])

    pages = await list_pages(admin.client, "/admin/draws")

    assert [len(page) for page in pages] == [20, 4]


async def test_member_sees_the_prize_of_their_local_month(create_member, insert_rows, clock):
    await insert_rows(build_theme("2027-02", prize_description="Pens"))
    clock.set_time("2027-01-31T20:00Z")

    assert await get_overview(await create_member(time_zone="Asia/Tokyo")) == {
        "month": "2027-02",
        "closesAt": "2027-03-02T00:00:00Z",
        "prizeDescription": "Pens",
        "latestResult": None,
    }


async def test_member_sees_winners_without_email_addresses(
    create_eligible_member, member, run_draw
):
    winner = await create_eligible_member()
    await run_draw()

    assert (await get_overview(member))["latestResult"] == {
        "month": "2026-12",
        "eligibleCount": 1,
        "winners": [{"id": str(winner.id), "handle": winner.handle, "avatarUrl": None}],
    }


async def test_deleted_winner_becomes_anonymous(create_eligible_member, member, run_draw, get_draw):
    winner = await create_eligible_member()
    await run_draw()

    await delete_account(winner)

    assert (await get_draw())["winners"] == [
        {"id": str(winner.id), "handle": None, "email": None, "avatarUrl": None}
    ]
    assert (await get_overview(member))["latestResult"]["winners"] == []
