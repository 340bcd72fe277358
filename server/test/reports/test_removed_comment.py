"""Each surface on which a removed comment could remain visible."""

import pytest

from test.reports.helpers import list_items, list_notice_types, moderate_target


@pytest.fixture(autouse=True)
async def remove_comment(admin, comment):
    await moderate_target(admin, "comment", comment["id"])


async def test_comment_list_omits_the_comment(artist, drawing):
    assert await list_items(artist, f"/drawings/{drawing['id']}/comments") == []


async def test_comment_count_omits_the_comment(member):
    [drawing] = await list_items(member, "/feed?filter=all")

    assert drawing["commentCount"] == 0


async def test_notices_of_the_artist_omit_the_comment(artist):
    assert await list_notice_types(artist) == []


async def test_public_page_omits_the_comment(client, drawing, comment):
    response = await client.get(f"/d/{drawing['id']}")

    assert comment["body"] not in response.raise_for_status().text


async def test_author_sees_the_comment_as_removed(commenter, drawing):
    [own_comment] = await list_items(commenter, f"/drawings/{drawing['id']}/comments")

    assert own_comment["status"] == "removed"


async def test_author_is_notified(commenter):
    assert await list_notice_types(commenter) == ["comment_removed"]
