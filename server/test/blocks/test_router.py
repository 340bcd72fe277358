from datetime import timedelta

import pytest

from test.support.api.community import block_member, unblock_member
from test.support.api.responses import get_error


async def list_blocked_handles(member):
    response = await member.client.get("/me/blocks")
    return [item["handle"] for item in response.json()["items"]]


async def test_list_is_most_recently_blocked_first(clock, member, other_member, artist):
    await block_member(member, other_member)
    clock.advance_time(timedelta(minutes=1))
    await block_member(member, artist)

    assert await list_blocked_handles(member) == [artist.handle, other_member.handle]


async def test_list_does_not_show_who_blocks_the_caller(member, other_member):
    await block_member(other_member, member)

    assert await list_blocked_handles(member) == []


async def test_repeated_block_is_stored_once(member, other_member):
    await block_member(member, other_member)
    await block_member(member, other_member)

    assert await list_blocked_handles(member) == [other_member.handle]


async def test_unblock_removes_the_block(member, other_member):
    await block_member(member, other_member)
    await unblock_member(member, other_member)

    assert await list_blocked_handles(member) == []


async def test_blocked_member_cannot_remove_the_block(member, other_member):
    await block_member(member, other_member)
    await unblock_member(other_member, member)

    assert await list_blocked_handles(member) == [other_member.handle]


async def test_own_handle_is_refused(member):
    response = await member.client.put(f"/users/{member.handle}/block")

    assert get_error(response) == (422, "self_target_not_allowed")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_unknown_handle_is_not_found(member, method):
    assert (await member.client.request(method, "/users/nobody/block")).status_code == 404


async def test_list_takes_two_statements_for_any_length(member, create_member, record_statements):
    for _ in range(20):
        await block_member(member, await create_member())

    with record_statements() as statements:
        handles = await list_blocked_handles(member)

    assert (len(handles), len(statements)) == (20, 2)
