"""Paging of every list of drawings that the feed and galleries serve."""

import pytest

from test.support.api.responses import get_json, list_pages
from test.support.rows import build_drawing

for_each_list = pytest.mark.parametrize(
    ("path", "parameters"),
    [
        ("/feed", {"filter": "today"}),
        ("/feed", {"filter": "month"}),
        ("/feed", {"filter": "all"}),
        ("/themes/2027-01/drawings", {}),
        ("/users/artist/drawings", {}),
    ],
)


@for_each_list
async def test_drawings_with_one_timestamp_are_each_listed_once(
    client, artist, insert_rows, path, parameters
):
    drawings = [build_drawing(artist) for _ in range(45)]
    await insert_rows(*drawings)

    pages = await list_pages(client, path, **parameters)

    expected_ids = sorted((str(drawing.id) for drawing in drawings), reverse=True)
    assert [drawing["id"] for page in pages for drawing in page] == expected_ids


@for_each_list
async def test_full_last_page_has_no_cursor(client, artist, insert_rows, path, parameters):
    await insert_rows(*(build_drawing(artist) for _ in range(40)))

    pages = await list_pages(client, path, **parameters)

    assert [len(page) for page in pages] == [20, 20]


@for_each_list
async def test_next_page_is_stable_after_an_insertion_and_a_deletion(
    client, artist, insert_rows, session, path, parameters
):
    drawings = [
        build_drawing(artist, created_at=f"2027-01-13T09:{minute:02}Z") for minute in range(21)
    ]
    oldest_drawing, cursor_drawing = drawings[:2]
    await insert_rows(*drawings)
    first_page = await get_json(client, path, **parameters)

    await insert_rows(*(build_drawing(artist, created_at="2027-01-13T11:00Z") for _ in range(3)))
    await session.delete(cursor_drawing)
    await session.commit()

    next_page = await get_json(client, path, **parameters, cursor=first_page["nextCursor"])
    assert [drawing["id"] for drawing in next_page["items"]] == [str(oldest_drawing.id)]


@pytest.mark.parametrize("artist_count", [1, 25])
@pytest.mark.parametrize(
    "url",
    ["/feed?filter=today", "/feed?filter=month", "/feed?filter=all", "/themes/2027-01/drawings"],
)
async def test_page_takes_one_statement_after_authentication(
    member, create_member, insert_rows, record_statements, url, artist_count
):
    await insert_rows(*[build_drawing(await create_member()) for _ in range(artist_count)])

    with record_statements() as statements:
        response = await member.client.get(url)

    assert len(response.json()["items"]) == min(artist_count, 20)
    assert len(statements) == 2
