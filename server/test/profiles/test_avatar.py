import json

from test.support.api.members import get_profile, upload_avatar
from test.support.image_files import (
    METADATA_MARKER,
    build_jpeg,
    build_jpeg_with_location,
    decode_image,
)


async def test_visitor_receives_the_cropped_avatar(member, client):
    crop_rect = json.dumps({"x": 0, "y": 0, "width": 40, "height": 40})

    profile = (await upload_avatar(member, build_jpeg(), cropRect=crop_rect)).json()

    assert decode_image((await client.get(profile["avatarUrl"])).content).size == (40, 40)


async def test_avatar_keeps_no_location(member, image_store):
    await upload_avatar(member, build_jpeg_with_location())

    [content] = image_store.images.values()
    assert METADATA_MARKER not in content


async def test_new_avatar_deletes_the_previous_file(member, image_store):
    await upload_avatar(member, build_jpeg())

    profile = (await upload_avatar(member, build_jpeg())).json()

    assert [f"/media/{key}" for key in image_store.images] == [profile["avatarUrl"]]


async def test_unreadable_image_keeps_the_current_avatar(member):
    profile = (await upload_avatar(member, build_jpeg())).json()

    response = await upload_avatar(member, b"not an image")

    assert response.json()["code"] == "image_not_readable"
    assert await get_profile(member) == profile


async def test_deleting_the_avatar_deletes_its_file(member, image_store):
    await upload_avatar(member, build_jpeg())

    response = await member.client.delete("/me/avatar")

    assert response.json()["avatarUrl"] is None
    assert image_store.images == {}
