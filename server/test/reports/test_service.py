from uuid import uuid4

import pytest

from test.support.api.community import block_member
from test.support.api.drawings import delete_drawing
from test.support.api.moderation import create_report, list_queue, remove_drawing, send_report
from test.support.api.responses import get_error


@pytest.mark.parametrize("target_type", ["drawing", "comment", "member"])
async def test_unknown_target_is_not_found(member, target_type):
    assert get_error(await send_report(member, target_type, uuid4())) == (404, "not_found")


async def test_removed_drawing_is_not_found(member, admin, drawing):
    await remove_drawing(admin, drawing)

    assert (await send_report(member, "drawing", drawing["id"])).status_code == 404


async def test_comment_on_a_removed_drawing_is_not_found(member, admin, drawing, comment):
    await remove_drawing(admin, drawing)

    assert (await send_report(member, "comment", comment["id"])).status_code == 404


async def test_member_cannot_report_their_own_content(artist, drawing):
    response = await send_report(artist, "drawing", drawing["id"])

    assert get_error(response) == (422, "self_target_not_allowed")


async def test_block_does_not_prevent_a_report(member, artist, drawing):
    await block_member(artist, member)

    assert (await send_report(member, "drawing", drawing["id"])).status_code == 201


@pytest.mark.parametrize(
    ("reason", "expected_status"),
    [("🎨" * 200, 201), ("🎨" * 201, 422), (" \n", 422)],
    ids=["longest", "too_long", "blank"],
)
async def test_reason_has_1_to_200_code_points(member, artist, reason, expected_status):
    assert (await send_report(member, "member", artist.id, reason)).status_code == expected_status


async def test_repeated_report_replaces_the_reason(member, artist, admin):
    report_id = await create_report(member, "member", artist.id, "Spam")

    await create_report(member, "member", artist.id, "Abuse")

    [group] = await list_queue(admin)
    assert group["reports"] == [
        {"id": report_id, "reason": "Abuse", "reporterHandle": member.handle}
    ]


async def test_deleting_a_drawing_deletes_the_reports_on_it_and_its_comments(
    member, artist, admin, drawing, comment
):
    await create_report(member, "drawing", drawing["id"])
    await create_report(member, "comment", comment["id"])

    await delete_drawing(artist, drawing)

    assert await list_queue(admin) == []
