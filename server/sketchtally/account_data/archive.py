"""Streams a ZIP archive whose size is known in advance, with one image in memory at a time."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterable, Mapping
from dataclasses import dataclass

from zipstream import ZipStream

from sketchtally.media.store import ImageStore

logger = logging.getLogger(__name__)

_MAX_CONCURRENT_SIZE_READS = 8


@dataclass(frozen=True)
class ArchiveContent:
    documents_by_path: Mapping[str, bytes]
    image_keys_by_path: Mapping[str, str]


@dataclass(frozen=True)
class Archive:
    byte_count: int
    chunks: AsyncIterator[bytes]


@dataclass(frozen=True)
class _ImageEntry:
    path: str
    key: str
    byte_count: int


async def open_archive(image_store: ImageStore, content: ArchiveContent) -> Archive:
    """Measure the archive. No image is read until `chunks` is iterated."""
    images = await _measure_images(image_store, content.image_keys_by_path)
    # The library reads entries synchronously, so one stream computes the size from placeholders
    # and a second one receives each image once the store has returned it.
    size_stream = _create_zip_stream(content.documents_by_path)
    for image in images:
        size_stream.add(iter(()), image.path, size=image.byte_count)
    return Archive(
        byte_count=len(size_stream),
        chunks=_generate_chunks(image_store, content.documents_by_path, images),
    )


def _create_zip_stream(documents_by_path: Mapping[str, bytes]) -> ZipStream:
    stream = ZipStream(sized=True)
    for path, document in documents_by_path.items():
        stream.add(document, path)
    return stream


async def _measure_images(
    image_store: ImageStore, image_keys_by_path: Mapping[str, str]
) -> list[_ImageEntry]:
    """Return an entry for each stored image. A lost file must not block the rest of an export."""
    semaphore = asyncio.Semaphore(_MAX_CONCURRENT_SIZE_READS)

    async def measure_image(path: str, key: str) -> _ImageEntry | None:
        async with semaphore:
            byte_count = await image_store.get_byte_count(key)
        if byte_count is None:
            logger.warning("Export omits image %s, which is absent from the image store", key)
            return None
        return _ImageEntry(path, key, byte_count)

    entries = await asyncio.gather(
        *(measure_image(path, key) for path, key in image_keys_by_path.items())
    )
    return [entry for entry in entries if entry]


async def _generate_chunks(
    image_store: ImageStore, documents_by_path: Mapping[str, bytes], images: Iterable[_ImageEntry]
) -> AsyncIterator[bytes]:
    stream = _create_zip_stream(documents_by_path)
    yield b"".join(stream.all_files())
    for image in images:
        image_content = await image_store.read_image(image.key)
        if image_content is None:
            # The response then ends short of its Content-Length, which clients report as a failure.
            raise RuntimeError(f"Image {image.key} was deleted during the export")
        stream.add(image_content, image.path)
        yield b"".join(stream.file())
    yield b"".join(stream.footer())
