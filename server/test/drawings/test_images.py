import pytest

from sketchtally.core.body_limits import MAX_IMAGE_BYTES
from test.support.api.drawings import SMALL_JPEG, post_drawing, send_drawing
from test.support.api.responses import get_error
from test.support.image_files import (
    METADATA_MARKER,
    build_jpeg_with_location,
    decode_image,
    read_heic_file,
)


async def test_heic_named_as_jpeg_is_served_as_jpeg(member, client):
    drawing = await post_drawing(member, image=read_heic_file("srgb.heic"))
    for key in (drawing["imageKey"], drawing["thumbnailKey"]):
        assert decode_image((await client.get(f"/media/{key}")).content).format == "JPEG"


async def test_no_stored_file_contains_location(member, image_store):
    await post_drawing(member, image=build_jpeg_with_location())
    assert [METADATA_MARKER in content for content in image_store.images.values()] == [False] * 2


async def test_crop_rect_is_applied(member):
    drawing = await post_drawing(member, cropRect='{"x": 4, "y": 8, "width": 40, "height": 20}')
    assert (drawing["width"], drawing["height"]) == (40, 20)


@pytest.mark.parametrize(
    ("crop_rect", "expected_code"),
    [
        ("not JSON", "validation_failed"),
        ('{"x": -1, "y": 0, "width": 0}', "validation_failed"),
        ('{"x": 0, "y": 0, "width": 65, "height": 48}', "invalid_crop"),
    ],
)
async def test_invalid_crop_rect_is_refused(member, crop_rect, expected_code):
    assert get_error(await send_drawing(member, cropRect=crop_rect)) == (422, expected_code)


async def test_image_of_8_megabytes_is_accepted(member):
    response = await send_drawing(member, image=SMALL_JPEG.ljust(MAX_IMAGE_BYTES, b"\0"))
    assert response.status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_IMAGE_BYTES + 1, 2 * MAX_IMAGE_BYTES])
async def test_image_over_8_megabytes_is_too_large(member, byte_count):
    response = await send_drawing(member, image=SMALL_JPEG.ljust(byte_count, b"\0"))
    assert get_error(response) == (413, "image_too_large")


async def test_unreadable_image_leaves_date_open(member):
    assert get_error(await send_drawing(member, image=b"text")) == (422, "image_not_readable")
    assert (await send_drawing(member)).status_code == 201
