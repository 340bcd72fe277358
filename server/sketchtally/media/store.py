"""The interface that every image store implements."""

from typing import Protocol


class ImageStoreError(OSError):
    """The image store is unreachable, full or otherwise failing. The API answers 503."""


class ImageStore(Protocol):
    """Immutable image files addressed by key. Every method raises ImageStoreError on failure."""

    async def write_image(self, key: str, content: bytes) -> None:
        """Store `content` durably. A concurrent reader sees all of it or none of it."""

    async def read_image(self, key: str) -> bytes | None:
        """Return the content stored under `key`, or None if there is none."""

    async def get_byte_count(self, key: str) -> int | None:
        """Return the size of the content stored under `key`, or None if there is none."""

    async def delete_image(self, key: str) -> None:
        """Delete the content stored under `key`. An absent key is not an error."""
