"""Requests that post, read and delete drawings."""

from test.support.api.responses import get_json, list_items
from test.support.image_files import build_jpeg

SMALL_JPEG = build_jpeg()


def build_request_options(local_date="2027-01-13", *, image=SMALL_JPEG, **fields):
    """Describe a theme post. `fields` are further multipart fields, in camelCase."""
    return {
        "url": "/drawings",
        "data": {"localDate": str(local_date), "themeTicked": True} | fields,
        "files": {"image": ("drawing.jpg", image, "image/jpeg")},
    }


async def send_drawing(member, *arguments, **fields):
    return await member.client.post(**build_request_options(*arguments, **fields))


async def post_drawing(member, *arguments, **fields):
    """Call `send_drawing`, require a 201, and return the drawing's JSON."""
    response = await send_drawing(member, *arguments, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def post_on_dates(member, clock, post_dates):
    """Post at noon UTC on each of `post_dates`, set `clock` back, and return the drawings."""
    original_time = clock.get_current_time()
    drawings = []
    for day in post_dates:
        clock.set_time(f"{day}T12:00Z")
        drawings.append(await post_drawing(member, day))
    clock.set_time(original_time)
    return drawings


async def get_drawing(client, drawing):
    return await get_json(client, f"/drawings/{drawing['id']}")


async def delete_drawing(member, drawing):
    (await member.client.delete(f"/drawings/{drawing['id']}")).raise_for_status()


async def list_titles(client, path, **parameters):
    return [drawing["title"] for drawing in await list_items(client, path, **parameters)]
