from uuid import uuid4

import pytest

from sketchtally.models.theme_post import ThemePost
from test.drawings.helpers import get_error, post_drawing, send_drawing


@pytest.fixture
async def drawing(member):
    return await post_drawing(member, title="Fern", caption="Ink")


@pytest.fixture
def drawing_url(drawing):
    return f"/drawings/{drawing['id']}"


async def test_visitor_reads_drawing(client, drawing, drawing_url):
    assert (await client.get(drawing_url)).json().items() <= drawing.items()


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_absent_drawing_is_not_found(member, method):
    response = await member.client.request(method, f"/drawings/{uuid4()}", json={})
    assert get_error(response) == (404, "not_found")


async def test_is_liked_depends_on_viewer(member, other_member, drawing_url):
    await other_member.client.post(f"{drawing_url}/like")
    assert (await other_member.client.get(drawing_url)).json()["isLiked"] is True
    assert (await member.client.get(drawing_url)).json()["isLiked"] is False


async def test_drawing_is_hidden_from_blocked_member(member, other_member, drawing_url):
    await member.client.put(f"/users/{other_member.handle}/block")
    assert (await other_member.client.get(drawing_url)).status_code == 404


async def test_update_changes_only_given_fields(member, client, drawing_url):
    updated = (await member.client.patch(drawing_url, json={"caption": " Pencil "})).json()
    assert (updated["title"], updated["caption"]) == ("Fern", "Pencil")
    assert (await client.get(drawing_url)).json() == updated


async def test_update_can_clear_title(member, drawing_url):
    assert (await member.client.patch(drawing_url, json={"title": ""})).json()["title"] == ""


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_artist_changes_drawing(admin, drawing_url, method):
    response = await admin.client.request(method, drawing_url, json={"title": "Changed"})
    assert get_error(response) == (403, "forbidden")


async def test_deleted_drawing_and_its_images_are_not_found(member, drawing, drawing_url):
    assert (await member.client.delete(drawing_url)).status_code == 204
    for url in (drawing_url, f"/media/{drawing['imageKey']}", f"/media/{drawing['thumbnailKey']}"):
        assert (await member.client.get(url)).status_code == 404


async def test_deleting_todays_theme_post_reopens_today(member, drawing_url):
    await member.client.delete(drawing_url)
    assert (await send_drawing(member)).status_code == 201


async def test_deleting_earlier_theme_post_keeps_its_day(member, drawing_url, clock, count_rows):
    clock.set_time("2027-01-14T12:00Z")
    assert (await member.client.delete(drawing_url)).status_code == 204
    assert await count_rows(ThemePost) == 1
