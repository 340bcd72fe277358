from uuid import UUID

import pytest

from sketchtally.models.base import ContentStatus
from sketchtally.models.comment import Comment
from sketchtally.models.user_achievement import AchievementCode, UserAchievement
from test.public_pages.helpers import fetch_linked_pages, find_matches, get_open_graph_value
from test.support.rows import build_drawing, build_theme

PAGE_PATHS = ["/", "/u/Moss_Ink", "/d/{drawing.id}"]
MARKUP = '"><script>alert(1)</script>'


@pytest.fixture
async def artist(create_member):
    return await create_member(handle="Moss_Ink")


def build_comment(drawing, body, **columns):
    return Comment(
        drawing_id=drawing.id,
        user_id=drawing.user_id,
        body=body,
        created_at=drawing.created_at,
        **columns,
    )


async def test_home_page_shows_the_theme_and_only_todays_idea(client, insert_rows):
    await insert_rows(build_theme(daily_ideas=[f"Idea {day}" for day in range(1, 32)]))

    response = await client.get("/")

    assert "Things that grow" in response.text
    assert find_matches(response, r"Idea (\d+)") == ["13"]


async def test_home_page_hides_a_future_theme(client, insert_rows):
    await insert_rows(build_theme("2027-02"))

    assert "Theme coming soon" in (await client.get("/")).text


async def test_drawing_page_has_a_link_preview(client, artist, insert_rows):
    drawing = build_drawing(artist, title="After the rain", caption="Fineliner")
    await insert_rows(drawing)

    response = await client.get(f"/d/{drawing.id}", headers={"Host": "other.example.com"})

    assert get_open_graph_value(response, "title") == "After the rain by Moss_Ink"
    assert get_open_graph_value(response, "description") == "Fineliner"
    assert get_open_graph_value(response, "url") == f"http://testserver/d/{drawing.id}"
    assert (
        get_open_graph_value(response, "image")
        == f"http://testserver/media/{drawing.thumbnail_key}"
    )


async def test_gallery_page_links_to_the_app_with_the_stored_handle(client, artist):
    assert 'href="sketchtally://u/Moss_Ink"' in (await client.get("/u/moss_ink")).text


async def test_gallery_page_has_an_icon_for_every_achievement(client, artist, insert_rows, clock):
    earned_at = clock.get_current_time()
    await insert_rows(
        *(
            UserAchievement(user_id=artist.id, code=code, earned_at=earned_at)
            for code in AchievementCode
        )
    )

    response = await client.get("/u/Moss_Ink")

    badge_icons = set(find_matches(response, r'class="badge".*icons.svg#([\w-]+)'))
    available_icons = find_matches(await client.get("/static/icons.svg"), r'id="([\w-]+)"')
    assert len(badge_icons.intersection(available_icons)) == len(AchievementCode)


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_members_text_is_escaped_exactly_once(client, artist, insert_rows, path):
    drawing = build_drawing(artist, title=MARKUP, caption=MARKUP)
    await insert_rows(
        build_theme(title=MARKUP, prompt=MARKUP), drawing, build_comment(drawing, MARKUP)
    )
    await artist.client.patch("/me", json={"bio": MARKUP})

    response = await client.get(path.format(drawing=drawing))

    assert "&lt;script&gt;" in response.text
    assert "<script" not in response.text
    assert "&amp;lt;" not in response.text


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_shows_no_member_address(client, artist, insert_rows, path):
    drawing = build_drawing(artist)
    await insert_rows(drawing, build_comment(drawing, "nice lines"))

    response = await client.get(path.format(drawing=drawing))

    assert artist.handle in response.text
    assert artist.email not in response.text


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_removed_drawing_is_hidden(client, artist, insert_rows, path):
    drawing = build_drawing(artist, title="Removed title", status=ContentStatus.REMOVED)
    await insert_rows(drawing)

    response = await client.get(path.format(drawing=drawing))

    assert drawing.title not in response.text
    assert "/media/" not in response.text


async def test_removed_comment_is_hidden(client, artist, insert_rows):
    drawing = build_drawing(artist)
    await insert_rows(drawing, build_comment(drawing, "Spam", status=ContentStatus.REMOVED))

    assert "No comments yet" in (await client.get(f"/d/{drawing.id}")).text


@pytest.mark.parametrize("path", ["/?filter=all", "/u/Moss_Ink"])
async def test_paging_reaches_every_drawing_once(client, artist, insert_rows, path):
    drawings = [build_drawing(artist, "2026-12-01") for _ in range(21)]
    await insert_rows(*drawings)

    first_ids, last_ids = (
        find_matches(page, 'href="/d/([^"]*)"') for page in await fetch_linked_pages(client, path)
    )

    assert sorted(first_ids + last_ids) == sorted(str(drawing.id) for drawing in drawings)


async def test_comments_are_paged(client, artist, insert_rows):
    drawing = build_drawing(artist)
    await insert_rows(drawing, *(build_comment(drawing, "nice lines") for _ in range(21)))

    pages = await fetch_linked_pages(client, f"/d/{drawing.id}")

    assert [page.text.count("nice lines") for page in pages] == [20, 1]


@pytest.mark.parametrize(
    "path", ["/u/nobody", "/u/%00", f"/d/{UUID(int=1)}", "/d/truncated", "/?cursor=x"]
)
async def test_unknown_url_gets_the_not_found_page(client, path):
    response = await client.get(path)

    assert response.status_code == 404
    assert "<h1>Not found</h1>" in response.text


@pytest.mark.parametrize("path", ["/", "/u/nobody", "/privacy", "/delete-account"])
async def test_content_security_policy_forbids_scripts(client, path):
    assert "script-src 'none'" in (await client.get(path)).headers["Content-Security-Policy"]
