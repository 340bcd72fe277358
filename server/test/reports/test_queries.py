from datetime import timedelta

from test.support.api.community import block_member
from test.support.api.moderation import create_report, list_actions, list_queue, moderate_target
from test.support.api.responses import get_json, list_pages


async def test_reports_on_one_target_form_one_group(member, other_member, admin, drawing, clock):
    await create_report(member, "drawing", drawing["id"], "Spam")
    clock.advance_time(timedelta(minutes=1))
    await create_report(other_member, "drawing", drawing["id"], "Copied")

    page = await get_json(admin.client, "/admin/reports")

    [group] = page["items"]
    assert [report["reason"] for report in group["reports"]] == ["Spam", "Copied"]
    assert page["totalCount"] == 1


async def test_group_shows_the_reported_drawing(member, admin, drawing):
    await create_report(member, "drawing", drawing["id"])

    [group] = await list_queue(admin)

    assert group["drawing"]["imageKey"] == drawing["imageKey"]
    assert group["member"]["handle"] == "artist"


async def test_group_shows_the_reported_comment_and_its_drawing(member, admin, drawing, comment):
    await create_report(member, "comment", comment["id"])

    [group] = await list_queue(admin)

    assert group["commentBody"] == "Buy followers"
    assert group["drawing"]["id"] == drawing["id"]
    assert group["member"]["handle"] == "commenter"


async def test_group_lists_ten_reports_and_counts_all(create_member, artist, admin):
    for _ in range(11):
        await create_report(await create_member(), "member", artist.id)

    [group] = await list_queue(admin)

    assert (len(group["reports"]), group["reportCount"]) == (10, 11)


async def test_queue_ignores_blocks(member, artist, admin, drawing):
    await create_report(member, "drawing", drawing["id"])

    await block_member(artist, admin)

    assert len(await list_queue(admin)) == 1


async def test_queue_is_paged_oldest_first(create_member, member, admin, clock):
    report_ids = []
    for _ in range(21):
        clock.advance_time(timedelta(minutes=1))
        report_ids.append(await create_report(member, "member", (await create_member()).id))

    pages = await list_pages(admin.client, "/admin/reports")

    assert [[group["id"] for group in page] for page in pages] == [report_ids[:20], report_ids[20:]]


async def test_statement_count_is_independent_of_list_length(
    create_member, member, admin, record_statements
):
    async def count_statements():
        with record_statements() as statements:
            await list_queue(admin)
            await list_actions(admin)
        return len(statements)

    empty_list_statement_count = await count_statements()
    for _ in range(3):
        target = await create_member()
        await moderate_target(admin, "member", target.id, "dismissed")
        await create_report(member, "member", target.id)

    assert await count_statements() == empty_list_statement_count
