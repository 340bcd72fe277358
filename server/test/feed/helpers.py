from datetime import date, datetime
from uuid import uuid4

from sketchtally.core.dates import get_month
from sketchtally.media.keys import generate_image_key
from sketchtally.models.drawing import Drawing


def build_drawing(
    artist, local_date="2027-01-13", *, created_at=None, is_theme_post=True, **columns
):
    """Build a row that `artist` posted at 09:00 UTC on `local_date`, unless `created_at` is set."""
    day = date.fromisoformat(local_date)
    return Drawing(
        id=uuid4(),
        user_id=artist.id,
        image_key=generate_image_key(),
        thumbnail_key=generate_image_key(),
        width=960,
        height=1200,
        average_color="#e8e2d4",
        local_date=day,
        theme_month=get_month(day) if is_theme_post else None,
        created_at=datetime.fromisoformat(created_at or f"{local_date}T09:00Z"),
        **columns,
    )


async def get_page(client, path, **parameters):
    response = await client.get(path, params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def list_titles(client, path, **parameters):
    page = await get_page(client, path, **parameters)
    return [drawing["title"] for drawing in page["items"]]


async def list_pages(client, path, **parameters):
    """Return the items of every page, following `nextCursor`."""
    page = await get_page(client, path, **parameters)
    if page["nextCursor"] is None:
        return [page["items"]]
    next_parameters = parameters | {"cursor": page["nextCursor"]}
    return [page["items"], *await list_pages(client, path, **next_parameters)]
