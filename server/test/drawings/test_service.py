from uuid import uuid4

import pytest

from sketchtally.models.theme_post import ThemePost
from test.support.api.drawings import send_drawing
from test.support.api.responses import get_error, get_json
from test.support.rows import count_rows


@pytest.fixture
def drawing_url(drawing):
    return f"/drawings/{drawing['id']}"


async def test_visitor_reads_drawing(client, drawing, drawing_url):
    assert (await get_json(client, drawing_url)).items() <= drawing.items()


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_absent_drawing_is_not_found(artist, method):
    response = await artist.client.request(method, f"/drawings/{uuid4()}", json={})
    assert get_error(response) == (404, "not_found")


async def test_update_changes_only_given_fields(artist, client, drawing_url):
    updated = (await artist.client.patch(drawing_url, json={"caption": " Pencil "})).json()
    assert (updated["title"], updated["caption"]) == ("After the rain", "Pencil")
    assert await get_json(client, drawing_url) == updated


async def test_update_can_clear_title(artist, drawing_url):
    assert (await artist.client.patch(drawing_url, json={"title": ""})).json()["title"] == ""


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_artist_changes_drawing(admin, drawing_url, method):
    response = await admin.client.request(method, drawing_url, json={"title": "Changed"})
    assert get_error(response) == (403, "forbidden")


async def test_deleted_drawing_and_its_images_are_not_found(artist, drawing, drawing_url):
    assert (await artist.client.delete(drawing_url)).status_code == 204
    for url in (drawing_url, f"/media/{drawing['imageKey']}", f"/media/{drawing['thumbnailKey']}"):
        assert (await artist.client.get(url)).status_code == 404


async def test_deleting_todays_theme_post_reopens_today(artist, drawing_url):
    await artist.client.delete(drawing_url)
    assert (await send_drawing(artist)).status_code == 201


async def test_deleting_earlier_theme_post_keeps_its_day(artist, drawing_url, clock, session):
    clock.set_time("2027-01-14T12:00Z")
    assert (await artist.client.delete(drawing_url)).status_code == 204
    assert await count_rows(session, ThemePost) == 1
