from uuid import uuid4

import pytest

from test.support.api.drawings import post_drawing
from test.support.api.responses import get_error, get_json
from test.support.api.themes import send_theme
from test.support.image_files import (
    METADATA_MARKER,
    build_jpeg,
    build_jpeg_with_location,
    decode_image,
)


@pytest.fixture
async def theme_path(admin):
    theme = (await send_theme(admin, prizeDescription="Pens", dailyIdeas="Fern")).json()
    return f"/admin/themes/{theme['id']}"


@pytest.fixture
def upload_cover(admin, theme_path):
    return lambda content: admin.client.put(f"{theme_path}/cover", files={"image": content})


async def test_created_theme_is_public(admin, client):
    response = await send_theme(admin)

    assert response.status_code == 201
    assert await get_json(client, "/themes/2027-01") == response.json()


async def test_pasted_ideas_are_stored_as_a_list(admin):
    response = await send_theme(admin, dailyIdeas="1. Fern\r\n\r\n2. Moss\r\n")

    assert response.json()["dailyIdeas"] == ["Fern", "Moss"]


async def test_list_of_ideas_is_stored_as_sent(admin):
    response = await send_theme(admin, dailyIdeas=["Day 1 of spring", "Moss"])

    assert response.json()["dailyIdeas"] == ["Day 1 of spring", "Moss"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("month", "2027-13"),
        ("title", "  "),
        ("title", "x" * 61),
        ("prompt", "x" * 201),
        ("prizeDescription", "x" * 201),
        ("dailyIdeas", "Fern\n" * 32),
        ("dailyIdeas", "x" * 81),
        ("dailyIdeas", "Fe\x00rn"),
    ],
)
async def test_invalid_field_is_refused_by_name(admin, field_name, value):
    response = await send_theme(admin, **{field_name: value})

    assert response.status_code == 422
    assert field_name in response.json()["message"]


async def test_second_theme_for_a_month_changes_nothing(admin, client):
    await send_theme(admin)

    response = await send_theme(admin, title="Another")

    assert get_error(response) == (409, "theme_month_taken")
    assert (await get_json(client, "/themes/2027-01"))["title"] == "Things that grow"


async def test_theme_created_mid_month_includes_earlier_posts(admin, member):
    drawing = await post_drawing(member)

    await send_theme(admin)

    response = await member.client.get(f"/drawings/{drawing['id']}")
    assert response.json()["themeTitle"] == "Things that grow"


async def test_admin_list_includes_future_themes(admin):
    await send_theme(admin, month="2027-06")

    page = await get_json(admin.client, "/admin/themes")

    assert [theme["month"] for theme in page["items"]] == ["2027-06"]


async def test_update_keeps_the_fields_it_omits(admin, client, theme_path):
    theme = await get_json(client, "/themes/2027-01")

    await admin.client.patch(theme_path, json={"title": "Roots"})

    assert await get_json(client, "/themes/2027-01") == theme | {"title": "Roots"}


async def test_empty_text_clears_the_prize_and_the_ideas(admin, theme_path):
    response = await admin.client.patch(theme_path, json={"prizeDescription": "", "dailyIdeas": ""})

    assert (response.json()["prizeDescription"], response.json()["dailyIdeas"]) == ("", [])


async def test_theme_cannot_move_to_a_month_that_has_one(admin, theme_path):
    await send_theme(admin, month="2027-02")

    response = await admin.client.patch(theme_path, json={"month": "2027-02"})

    assert get_error(response) == (409, "theme_month_taken")


async def test_update_of_an_unknown_theme_is_not_found(admin):
    response = await admin.client.patch(f"/admin/themes/{uuid4()}", json={"title": "Roots"})

    assert response.status_code == 404


async def test_uploaded_cover_is_served(client, upload_cover):
    theme = (await upload_cover(build_jpeg(size=(64, 48)))).json()

    assert decode_image((await client.get(theme["coverUrl"])).content).size == (64, 48)


async def test_cover_is_stored_without_location(upload_cover, image_store):
    await upload_cover(build_jpeg_with_location())

    [content] = image_store.images.values()
    assert METADATA_MARKER not in content
    assert not decode_image(content).getexif()


async def test_new_cover_deletes_the_previous_image(upload_cover, image_store):
    await upload_cover(build_jpeg())

    theme = (await upload_cover(build_jpeg())).json()

    assert [f"/media/{key}" for key in image_store.images] == [theme["coverUrl"]]


async def test_unreadable_cover_keeps_the_previous_image(client, upload_cover):
    theme = (await upload_cover(build_jpeg())).json()

    response = await upload_cover(b"not an image")

    assert get_error(response) == (422, "image_not_readable")
    assert (await client.get(theme["coverUrl"])).status_code == 200


async def test_deleting_the_cover_deletes_its_image(admin, theme_path, upload_cover, image_store):
    await upload_cover(build_jpeg())

    response = await admin.client.delete(f"{theme_path}/cover")

    assert response.json()["coverUrl"] is None
    assert image_store.images == {}
