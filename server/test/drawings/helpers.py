"""Posts drawings through the API."""

from test.media.image_files import build_jpeg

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


def get_error(response):
    return response.status_code, response.json().get("code")
