import pytest

from sketchtally.models.base import ContentStatus
from test.support.api.community import block_member
from test.support.api.drawings import list_titles
from test.support.api.responses import get_json, list_items
from test.support.rows import build_drawing


@pytest.fixture
def path(member):
    return f"/users/{member.handle}/drawings"


async def test_gallery_lists_only_the_members_drawings(
    client, member, other_member, insert_rows, path
):
    await insert_rows(
        build_drawing(member, "2027-01-12", title="Theme"),
        build_drawing(member, "2027-01-13", title="Challenge", is_theme_post=False),
        build_drawing(other_member, title="Other member"),
    )

    assert await list_titles(client, path) == ["Challenge", "Theme"]


async def test_late_upload_is_sorted_by_its_local_date(client, member, insert_rows, path):
    await insert_rows(
        build_drawing(member, "2027-01-01", title="January"),
        build_drawing(member, "2026-12-31", created_at="2027-01-01T20:00Z", title="December"),
    )

    assert await list_titles(client, path) == ["January", "December"]


async def test_only_the_owner_receives_a_removed_drawing(
    client, member, other_member, insert_rows, path
):
    await insert_rows(build_drawing(member, status=ContentStatus.REMOVED))

    [drawing] = await list_items(member.client, path)

    assert drawing["status"] == "removed"
    assert await list_titles(other_member.client, path) == []
    assert await list_titles(client, path) == []


async def test_block_empties_both_galleries(member, other_member, insert_rows, path):
    await insert_rows(build_drawing(member), build_drawing(other_member))

    await block_member(member, other_member)

    assert await list_titles(other_member.client, path) == []
    assert await list_titles(member.client, f"/users/{other_member.handle}/drawings") == []


@pytest.mark.parametrize("drawing_count", [1, 25])
async def test_statement_count_is_fixed(
    client, member, insert_rows, record_statements, path, drawing_count
):
    await insert_rows(*(build_drawing(member) for _ in range(drawing_count)))

    with record_statements() as statements:
        await get_json(client, path)

    assert len(statements) == 2
