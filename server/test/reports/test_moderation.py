import asyncio
from uuid import UUID, uuid4

import pytest

from sketchtally.comments.service import delete_comment
from test.support.api.members import get_streaks
from test.support.api.moderation import (
    create_report,
    list_actions,
    list_queue,
    moderate_target,
    remove_drawing,
    resolve_report,
    undo_action,
)
from test.support.api.responses import get_error, list_items
from test.support.locks import wait_until_blocked


@pytest.mark.parametrize("status", ["actioned", "dismissed"])
async def test_resolution_covers_every_open_report_on_that_target_only(
    member, other_member, artist, admin, drawing, status
):
    await create_report(member, "drawing", drawing["id"])
    report_id = await create_report(other_member, "drawing", drawing["id"])
    await create_report(member, "member", artist.id)

    await resolve_report(admin, report_id, status)

    assert [group["targetType"] for group in await list_queue(admin)] == ["member"]


async def test_dismissal_leaves_the_drawing_visible(member, admin, drawing):
    await moderate_target(admin, "drawing", drawing["id"], "dismissed")

    assert (await member.client.get(f"/drawings/{drawing['id']}")).status_code == 200


async def test_simultaneous_resolutions_record_one_action(member, admin, drawing):
    report_id = await create_report(member, "drawing", drawing["id"])

    responses = await asyncio.gather(
        resolve_report(admin, report_id, "actioned"), resolve_report(admin, report_id, "dismissed")
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "report_already_resolved")}
    assert len(await list_actions(admin)) == 1


@pytest.mark.parametrize("status", ["actioned", "dismissed"])
async def test_resolution_that_races_the_comments_deletion_is_not_found(
    session, member, artist, admin, comment, status
):
    report_id = await create_report(member, "comment", comment["id"])
    await delete_comment(session, comment_id=UUID(comment["id"]), user_id=artist.id)
    resolution_task = asyncio.create_task(resolve_report(admin, report_id, status))
    await wait_until_blocked(session)

    await session.commit()

    assert get_error(await resolution_task) == (404, "not_found")


async def test_unknown_report_is_not_found(admin):
    assert (await resolve_report(admin, uuid4())).status_code == 404


async def test_image_store_failure_leaves_the_report_open(member, admin, drawing, image_store):
    report_id = await create_report(member, "drawing", drawing["id"])
    image_store.is_failing = True

    assert (await resolve_report(admin, report_id)).status_code == 503
    [group] = await list_queue(admin)
    assert group["drawing"]["status"] == "visible"


async def test_action_records_its_admin_and_time(admin, drawing):
    await remove_drawing(admin, drawing)

    [action] = await list_actions(admin)

    assert action["type"] == "remove"
    assert (action["adminHandle"], action["createdAt"]) == (admin.handle, "2027-01-13T12:00:00Z")


async def test_undo_records_its_admin_and_time(create_member, admin, drawing, clock):
    action_id = await remove_drawing(admin, drawing)
    clock.set_time("2027-01-13T15:00Z")

    await undo_action(await create_member(handle="second_admin", role="admin"), action_id)

    [action] = await list_actions(admin)
    assert (action["undoneByHandle"], action["undoneAt"]) == (
        "second_admin",
        "2027-01-13T15:00:00Z",
    )


@pytest.mark.parametrize("status", ["actioned", "dismissed"])
async def test_undo_reopens_the_reports(admin, drawing, status):
    await undo_action(admin, await moderate_target(admin, "drawing", drawing["id"], status))

    assert [group["targetId"] for group in await list_queue(admin)] == [drawing["id"]]


async def test_undo_leaves_one_open_report_for_each_reporter(admin, drawing):
    action_id = await moderate_target(admin, "drawing", drawing["id"], "dismissed")
    await create_report(admin, "drawing", drawing["id"], "Still spam")

    await undo_action(admin, action_id)

    [group] = await list_queue(admin)
    assert [report["reason"] for report in group["reports"]] == ["Still spam"]


async def test_undo_returns_the_drawing_to_the_feed(member, admin, drawing):
    await undo_action(admin, await remove_drawing(admin, drawing))

    [restored_drawing] = await list_items(member.client, "/feed?filter=today")
    assert (await member.client.get(f"/media/{restored_drawing['imageKey']}")).status_code == 200


async def test_undo_restores_the_streak(artist, admin, drawing):
    action_id = await remove_drawing(admin, drawing)
    assert await get_streaks(artist) == (0, 1)

    await undo_action(admin, action_id)

    assert await get_streaks(artist) == (1, 1)


async def test_repeated_undo_does_not_revert_a_later_removal(member, admin, drawing):
    first_action_id = await remove_drawing(admin, drawing)
    await undo_action(admin, first_action_id)
    await remove_drawing(admin, drawing)

    await undo_action(admin, first_action_id)

    assert (await member.client.get(f"/drawings/{drawing['id']}")).status_code == 404


async def test_reopened_report_joins_the_removal_that_is_in_force(member, admin, drawing):
    report_id = await create_report(member, "drawing", drawing["id"])
    dismissal = (await resolve_report(admin, report_id, "dismissed")).json()
    removal_id = await moderate_target(admin, "drawing", drawing["id"])
    await undo_action(admin, dismissal["id"])

    action = (await resolve_report(admin, report_id)).json()

    assert (action["id"], action["reportCount"]) == (removal_id, 2)
