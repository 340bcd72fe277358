import pytest

from sketchtally.models.base import ContentStatus
from sketchtally.models.like import Like
from test.support.api.community import block_member
from test.support.api.drawings import list_titles
from test.support.api.responses import get_json, list_items
from test.support.rows import build_drawing, build_theme

FILTERS = ["today", "month", "all"]


@pytest.fixture
async def dated_drawings(other_member, insert_rows):
    await insert_rows(
        build_drawing(other_member, "2026-12-31", title="Last month"),
        build_drawing(other_member, "2027-01-12", title="Yesterday"),
        build_drawing(other_member, "2027-01-13", title="Today"),
        build_drawing(
            other_member, created_at="2027-01-13T10:00Z", is_theme_post=False, title="Challenge"
        ),
    )


@pytest.mark.parametrize(
    ("feed_filter", "expected_titles"),
    [
        ("today", ["Today"]),
        ("month", ["Today", "Yesterday"]),
        ("all", ["Challenge", "Today", "Yesterday", "Last month"]),
    ],
)
async def test_filter_selects_drawings(client, dated_drawings, feed_filter, expected_titles):
    assert await list_titles(client, "/feed", filter=feed_filter) == expected_titles


async def test_default_filter_is_month(client, dated_drawings):
    assert await list_titles(client, "/feed") == ["Today", "Yesterday"]


async def test_time_zone_parameter_sets_a_visitors_date(client, clock, dated_drawings):
    clock.set_time("2027-01-13T01:00Z")

    titles = await list_titles(client, "/feed", filter="today", timeZone="America/Chicago")

    assert titles == ["Yesterday"]


async def test_stored_time_zone_sets_a_members_month(create_member, clock, dated_drawings):
    viewer = await create_member(time_zone="America/Chicago")
    clock.set_time("2027-01-01T01:00Z")

    assert await list_titles(viewer.client, "/feed", timeZone="Asia/Tokyo") == ["Last month"]


async def test_late_upload_is_listed_in_the_month_that_it_counts_for(client, member, insert_rows):
    await insert_rows(
        build_drawing(member, "2026-12-31", created_at="2027-01-01T08:00Z", title="Late")
    )

    assert await list_titles(client, "/feed", filter="month") == []
    assert await list_titles(client, "/themes/2026-12/drawings") == ["Late"]


async def test_theme_drawings_exclude_challenge_only_posts(client, dated_drawings):
    assert await list_titles(client, "/themes/2027-01/drawings") == ["Today", "Yesterday"]


@pytest.mark.parametrize("feed_filter", FILTERS)
async def test_removed_drawing_is_absent_for_its_owner_too(member, insert_rows, feed_filter):
    await insert_rows(build_drawing(member, status=ContentStatus.REMOVED))

    assert await list_titles(member.client, "/feed", filter=feed_filter) == []


@pytest.mark.parametrize("feed_filter", FILTERS)
async def test_block_hides_each_members_drawings_from_the_other(
    client, member, other_member, insert_rows, feed_filter
):
    await insert_rows(
        build_drawing(member, title="Blocker"), build_drawing(other_member, title="Blocked")
    )

    await block_member(member, other_member)

    assert await list_titles(member.client, "/feed", filter=feed_filter) == ["Blocker"]
    assert await list_titles(other_member.client, "/feed", filter=feed_filter) == ["Blocked"]
    assert len(await list_titles(client, "/feed", filter=feed_filter)) == 2


async def test_is_liked_is_specific_to_the_viewer(client, member, other_member, insert_rows):
    drawing = build_drawing(other_member)
    like = Like(drawing_id=drawing.id, user_id=member.id, created_at=drawing.created_at)
    await insert_rows(drawing, like)

    pages = [
        await get_json(viewer, "/feed") for viewer in (member.client, other_member.client, client)
    ]

    assert [page["items"][0]["isLiked"] for page in pages] == [True, False, False]


async def test_drawing_names_its_artist(client, artist, drawing):
    [item] = await list_items(client, "/feed")

    assert item["artist"] == {"id": str(artist.id), "handle": artist.handle, "avatarUrl": None}


async def test_drawing_names_its_theme(client, drawing, insert_rows):
    await insert_rows(build_theme("2027-01", title="Things that grow"))

    [item] = await list_items(client, "/feed")

    assert item["themeTitle"] == "Things that grow"


@pytest.mark.parametrize(
    ("url", "parameter_name"),
    [
        ("/feed?filter=following", "filter"),
        ("/feed?timeZone=Mars/Olympus", "timeZone"),
        ("/feed?cursor=abc", "cursor"),
        ("/themes/2027-13/drawings", "month"),
    ],
)
async def test_invalid_parameter_is_named_in_the_error(client, url, parameter_name):
    response = await client.get(url)

    assert response.status_code == 422
    assert parameter_name in response.json()["message"]
