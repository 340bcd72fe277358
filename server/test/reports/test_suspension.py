from uuid import uuid4

from test.support.api.drawings import send_drawing
from test.support.api.moderation import create_report, list_queue, moderate_target, undo_action
from test.support.api.responses import get_error, list_items


async def suspend_member(admin, user_id):
    return await admin.client.put(f"/admin/suspensions/{user_id}")


async def list_suspended_handles(admin):
    return [
        item["member"]["handle"] for item in await list_items(admin.client, "/admin/suspensions")
    ]


async def test_suspended_member_cannot_post(admin, artist):
    await suspend_member(admin, artist.id)

    assert get_error(await send_drawing(artist)) == (403, "account_suspended")


async def test_suspended_member_can_read(admin, artist, drawing):
    await suspend_member(admin, artist.id)

    assert len(await list_items(artist.client, "/feed?filter=all")) == 1


async def test_actioned_report_on_a_member_suspends_them(admin, artist):
    await moderate_target(admin, "member", artist.id)

    assert await list_suspended_handles(admin) == ["artist"]


async def test_suspension_resolves_open_reports_on_the_member(member, admin, artist):
    await create_report(member, "member", artist.id)

    await suspend_member(admin, artist.id)

    assert await list_queue(admin) == []


async def test_repeated_suspension_is_recorded_once(admin, artist):
    await suspend_member(admin, artist.id)

    await suspend_member(admin, artist.id)

    assert await list_suspended_handles(admin) == ["artist"]


async def test_reinstated_member_can_post(admin, artist):
    await undo_action(admin, await moderate_target(admin, "member", artist.id))

    assert (await send_drawing(artist)).status_code == 201


async def test_reinstated_member_is_not_listed_as_suspended(admin, artist):
    await undo_action(admin, await moderate_target(admin, "member", artist.id))

    assert await list_suspended_handles(admin) == []


async def test_reinstatement_leaves_the_reports_resolved(admin, artist):
    await undo_action(admin, await moderate_target(admin, "member", artist.id))

    assert await list_queue(admin) == []


async def test_admin_cannot_suspend_their_own_account(admin):
    assert get_error(await suspend_member(admin, admin.id)) == (422, "self_target_not_allowed")


async def test_unknown_member_is_not_found(admin):
    assert (await suspend_member(admin, uuid4())).status_code == 404


async def test_account_without_a_handle_is_not_found(admin, create_member):
    account = await create_member(handle=None)

    assert (await suspend_member(admin, account.id)).status_code == 404
