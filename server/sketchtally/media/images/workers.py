"""Runs conversions off the event loop, few enough at a time to bound the server's memory."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

import anyio.to_process

from sketchtally.media.images.conversion import ConvertedImage, convert_image
from sketchtally.media.images.decoding import open_image
from sketchtally.media.images.errors import ImageNotReadableError
from sketchtally.media.schemas import CropRect

# A conversion needs about 10 bytes per pixel, so images above a 12-megapixel photo run one at a
# time. They have their own executor, so ordinary posts never wait behind them.
LARGE_IMAGE_PIXEL_COUNT = 13_000_000

_default_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")
_large_image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="large-image")
_large_image_lock = anyio.Lock()


async def convert_image_in_worker(source: BinaryIO, crop_rect: CropRect | None) -> ConvertedImage:
    if _has_heif_signature(source):
        async with _large_image_lock:
            return await _convert_in_subprocess(source, crop_rect)
    loop = asyncio.get_running_loop()
    width, height = await loop.run_in_executor(_default_executor, lambda: open_image(source).size)
    if width * height <= LARGE_IMAGE_PIXEL_COUNT:
        return await loop.run_in_executor(_default_executor, convert_image, source, crop_rect)
    async with _large_image_lock:
        return await loop.run_in_executor(_large_image_executor, convert_image, source, crop_rect)


def _has_heif_signature(source: BinaryIO) -> bool:
    header = source.read(8)
    source.seek(0)
    return header[4:] == b"ftyp"


async def _convert_in_subprocess(source: BinaryIO, crop_rect: CropRect | None) -> ConvertedImage:
    """Isolate the HEIC decoder, in which some corrupt files cause a segmentation fault."""
    content = await asyncio.to_thread(source.read)
    try:
        return await anyio.to_process.run_sync(convert_image, BytesIO(content), crop_rect)
    except anyio.BrokenWorkerProcess as error:
        raise ImageNotReadableError("image could not be decoded: HEIC decoder failed") from error
