import pytest

from sketchtally.core.body_limits import MAX_IMAGE_REQUEST_BYTES, MAX_REQUEST_BYTES
from test.support.api.responses import get_error

CHUNK = b" " * 16_384
MULTIPART_TYPE = "multipart/form-data; boundary=x"
MULTIPART_START = b'--x\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n'

ROUTES = [
    ("PATCH", "/me", "application/json", MAX_REQUEST_BYTES, "request_too_large"),
    ("PUT", "/me/avatar", MULTIPART_TYPE, MAX_IMAGE_REQUEST_BYTES, "image_too_large"),
]
pytestmark = pytest.mark.parametrize(("method", "path", "content_type", "limit", "code"), ROUTES)


class InfiniteBody:
    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        yield MULTIPART_START
        while True:
            self.read_byte_count += len(CHUNK)
            yield CHUNK


async def test_declared_oversized_body_is_refused_unread(
    member, method, path, content_type, limit, code
):
    body = InfiniteBody()
    headers = {"Content-Type": content_type, "Content-Length": str(limit + 1)}

    response = await member.client.request(method, path, content=body, headers=headers)

    assert get_error(response) == (413, code)
    assert body.read_byte_count == 0


async def test_chunked_body_is_refused_at_the_limit(
    member, method, path, content_type, limit, code
):
    body = InfiniteBody()

    response = await member.client.request(
        method, path, content=body, headers={"Content-Type": content_type}
    )

    assert get_error(response) == (413, code)
    assert body.read_byte_count == limit
