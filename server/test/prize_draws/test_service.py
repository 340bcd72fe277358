import asyncio

import pytest

from test.support.api.community import list_notices
from test.support.api.drawings import send_drawing
from test.support.api.responses import get_error


async def list_notified_ids(members):
    return [
        str(member.id)
        for member in members
        for notice in await list_notices(member)
        if notice["type"] == "prize_draw_won"
    ]


def list_winner_ids(draw):
    return sorted(winner["id"] for winner in draw["winners"])


async def test_draw_stores_distinct_eligible_winners(eligible_members, run_draw, get_draw):
    response = await run_draw(2)

    winner_ids = set(list_winner_ids(await get_draw()))
    assert response.status_code == 201
    assert len(winner_ids) == 2
    assert winner_ids <= {str(member.id) for member in eligible_members}


async def test_only_winners_are_notified(eligible_members, run_draw):
    draw = (await run_draw(2)).json()

    assert sorted(await list_notified_ids(eligible_members)) == list_winner_ids(draw)


async def test_admin_sees_the_email_addresses_of_winners(create_eligible_member, run_draw):
    winner = await create_eligible_member()

    draw = (await run_draw()).json()

    assert draw["winners"][0]["email"] == winner.email


async def test_draw_records_its_admin_and_time(create_eligible_member, run_draw, admin):
    await create_eligible_member()

    draw = (await run_draw()).json()

    assert (draw["runByHandle"], draw["runAt"]) == (admin.handle, "2027-01-13T12:00:00Z")


async def test_second_draw_changes_nothing(eligible_members, run_draw, get_draw):
    first_draw = (await run_draw(2)).json()

    assert get_error(await run_draw(3)) == (409, "draw_already_run")
    assert await get_draw() == first_draw


async def test_simultaneous_calls_store_one_draw(eligible_members, run_draw, get_draw):
    responses = await asyncio.gather(*(run_draw(2) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert sorted(await list_notified_ids(eligible_members)) == list_winner_ids(await get_draw())


async def test_month_is_open_throughout_the_first(eligible_members, run_draw, clock):
    clock.set_time("2027-01-01T23:59:59Z")

    assert get_error(await run_draw()) == (409, "month_not_closed")


async def test_month_closes_at_midnight_utc_on_the_second(eligible_members, run_draw, clock):
    clock.set_time("2027-01-02T00:00Z")

    assert (await run_draw()).status_code == 201


async def test_closed_month_accepts_no_post(member, clock):
    clock.set_time("2027-01-02T00:00Z")

    assert get_error(await send_drawing(member, "2026-12-31")) == (422, "local_date_expired")


@pytest.mark.parametrize("winner_count", [-1, 0, 6, 10**30])
async def test_winner_count_out_of_range_changes_nothing(
    eligible_members, run_draw, get_draw, winner_count
):
    assert get_error(await run_draw(winner_count)) == (422, "winner_count_out_of_range")
    assert (await get_draw())["state"] == "closed"


async def test_draw_without_eligible_members_changes_nothing(run_draw, get_draw):
    assert get_error(await run_draw()) == (409, "no_eligible_members")
    assert (await get_draw())["state"] == "closed"
