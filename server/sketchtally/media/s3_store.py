"""An image store in an S3-compatible bucket, for running on more than one machine."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from obstore.exceptions import BaseError
from obstore.store import S3Store

from sketchtally.media.store import ImageStoreError

REQUEST_TIMEOUT = timedelta(seconds=10)
MAX_RETRY_COUNT = 2


class S3ImageStore:
    """Signs with the given key pair, so the client never looks for other credentials."""

    def __init__(
        self, *, endpoint: str, bucket: str, region: str, access_key_id: str, secret_access_key: str
    ) -> None:
        self._client = S3Store(
            bucket,
            endpoint=endpoint,
            region=region,
            access_key_id=access_key_id,
            secret_access_key=secret_access_key,
            client_options={
                "allow_http": endpoint.startswith("http://"),
                "timeout": REQUEST_TIMEOUT,
            },
            retry_config={"max_retries": MAX_RETRY_COUNT, "retry_timeout": REQUEST_TIMEOUT},
        )

    async def write_image(self, key: str, content: bytes) -> None:
        with _translate_errors():
            await self._client.put_async(key, content, use_multipart=False)

    async def read_image(self, key: str) -> bytes | None:
        with _translate_errors():
            try:
                response = await self._client.get_async(key)
            except FileNotFoundError:
                return None
            return bytes(await response.bytes_async())

    async def get_byte_count(self, key: str) -> int | None:
        with _translate_errors():
            try:
                return (await self._client.head_async(key))["size"]
            except FileNotFoundError:
                return None

    async def delete_image(self, key: str) -> None:
        with _translate_errors():
            await self._client.delete_async(key)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BaseError, OSError) as error:
        raise ImageStoreError(f"S3 image store failed: {type(error).__name__}") from error
