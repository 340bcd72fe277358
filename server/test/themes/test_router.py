from test.support.api.responses import get_json
from test.support.rows import build_theme


async def test_visitor_reads_the_theme_of_a_month(client, insert_rows):
    theme = build_theme(cover_key="cover.jpg", prize_description="Pens", daily_ideas=["Fern"])
    await insert_rows(theme)

    response = await client.get("/themes/2027-01")

    assert response.json() == {
        "id": str(theme.id),
        "month": "2027-01",
        "title": "Things that grow",
        "prompt": "Leaves and roots.",
        "coverUrl": "/media/cover.jpg",
        "prizeDescription": "Pens",
        "dailyIdeas": ["Fern"],
    }


async def test_month_without_a_theme_is_not_found(client):
    assert (await client.get("/themes/2027-01")).status_code == 404


async def test_future_theme_is_not_found(client, insert_rows):
    await insert_rows(build_theme("2027-02"))

    assert (await client.get("/themes/2027-02")).status_code == 404


async def test_theme_is_public_once_its_month_begins_in_any_time_zone(client, clock, insert_rows):
    await insert_rows(build_theme("2027-02"))
    clock.set_time("2027-01-31T10:00Z")

    assert (await client.get("/themes/2027-02")).status_code == 200


async def test_list_has_current_and_past_themes_newest_first(client, insert_rows):
    await insert_rows(*map(build_theme, ["2026-12", "2027-02", "2027-01"]))

    page = await get_json(client, "/themes")

    assert [theme["month"] for theme in page["items"]] == ["2027-01", "2026-12"]


async def test_list_continues_after_the_cursor(client, insert_rows):
    await insert_rows(*(build_theme(f"{year}-01") for year in range(2007, 2028)))
    first_page = await get_json(client, "/themes")

    page = (await client.get("/themes", params={"cursor": first_page["nextCursor"]})).json()

    assert [theme["month"] for theme in page["items"]] == ["2007-01"]
