import pytest

from sketchtally.media.keys import generate_image_key
from test.support.api.responses import get_error


async def test_stored_image_is_served_as_cacheable_jpeg(client, image_store):
    key = generate_image_key()
    image_store.images[key] = b"content"
    response = await client.get(f"/media/{key}")
    assert response.content == b"content"
    assert response.headers["content-type"] == "image/jpeg"
    assert "max-age=31536000" in response.headers["cache-control"]


async def test_absent_image_is_not_found(client):
    response = await client.get(f"/media/{generate_image_key()}")
    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("key", ["settings.env", f"{'a' * 32}.jpg.partial"])
async def test_malformed_key_is_not_read_from_store(client, image_store, key):
    image_store.images[key] = b"content"
    assert (await client.get(f"/media/{key}")).status_code == 404


async def test_failing_store_is_service_unavailable(client, image_store):
    image_store.is_failing = True
    response = await client.get(f"/media/{generate_image_key()}")
    assert get_error(response) == (503, "service_unavailable")
