"""Converts an upload to an upright sRGB JPEG without metadata, and its thumbnail."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from tempfile import TemporaryFile
from typing import BinaryIO

from PIL import Image, ImageStat

from sketchtally.media.images.color_spaces import convert_to_srgb, read_color_profile
from sketchtally.media.images.decoding import (
    decode_pixels,
    flatten_on_white,
    open_image,
    read_upright_transpose,
)
from sketchtally.media.images.errors import InvalidCropError
from sketchtally.media.schemas import CropRect

IMAGE_MAX_EDGE = 2048
IMAGE_QUALITY = 90
# A card in a two-column phone grid is about 175 by 200 points, at up to 3 pixels per point.
THUMBNAIL_MAX_EDGE = 680
THUMBNAIL_QUALITY = 75
# A fast integer reduction runs first, and leaves at least this factor to the Lanczos filter.
REDUCING_GAP = 1.5


@dataclass(frozen=True)
class ConvertedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int
    average_color: str


def convert_image(source: BinaryIO, crop_rect: CropRect | None = None) -> ConvertedImage:
    image = _render_image(source, crop_rect)
    # These two steps take about as long as each other, and both release the GIL.
    with ThreadPoolExecutor(max_workers=1) as executor:
        content_future = executor.submit(_encode_jpeg, image, IMAGE_QUALITY, optimize=False)
        thumbnail = _scale_down(image, THUMBNAIL_MAX_EDGE)
    return ConvertedImage(
        content=content_future.result(),
        thumbnail_content=_encode_jpeg(thumbnail, THUMBNAIL_QUALITY, optimize=True),
        width=image.width,
        height=image.height,
        average_color=_compute_average_color(thumbnail),
    )


def _render_image(source: BinaryIO, crop_rect: CropRect | None) -> Image.Image:
    """Every step rebinds `image`, so at most two full-size copies are in memory at once."""
    image = _decode_image(source, needs_full_size=crop_rect is not None)
    color_profile = read_color_profile(image)
    transpose = read_upright_transpose(image)
    image = flatten_on_white(image)
    if transpose is not None:
        image = image.transpose(transpose)
    if crop_rect is not None:
        image = _crop_image(image, crop_rect)
    image = _scale_down(image, IMAGE_MAX_EDGE)
    return convert_to_srgb(image, color_profile)


def _decode_image(source: BinaryIO, *, needs_full_size: bool) -> Image.Image:
    image = open_image(source)
    if not needs_full_size:
        # A large JPEG decodes directly at a half, a quarter or an eighth of its size.
        image.draft(None, _fit_size(image.size, IMAGE_MAX_EDGE))
    return decode_pixels(image)


def _crop_image(image: Image.Image, crop_rect: CropRect) -> Image.Image:
    right, bottom = crop_rect.x + crop_rect.width, crop_rect.y + crop_rect.height
    if right > image.width or bottom > image.height:
        raise InvalidCropError(
            f"cropRect ({crop_rect}) is outside the {image.width}x{image.height} image"
        )
    return image.crop((crop_rect.x, crop_rect.y, right, bottom))


def _fit_size(size: tuple[int, int], max_edge: int) -> tuple[int, int]:
    width, height = size
    scale = min(max_edge / max(size), 1)
    return max(round(width * scale), 1), max(round(height * scale), 1)


def _scale_down(image: Image.Image, max_edge: int) -> Image.Image:
    size = _fit_size(image.size, max_edge)
    if size == image.size:
        return image
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=REDUCING_GAP)


def _encode_jpeg(image: Image.Image, quality: int, *, optimize: bool) -> bytes:
    # The encoder copies metadata such as the JPEG comment from `info`.
    image.info = {}
    # Pillow releases the GIL while it encodes to a file, but not while it encodes to a BytesIO.
    with TemporaryFile() as output:
        image.save(output, "JPEG", quality=quality, optimize=optimize)
        output.seek(0)
        return output.read()


def _compute_average_color(image: Image.Image) -> str:
    return f"#{bytes(round(mean) for mean in ImageStat.Stat(image).mean).hex()}"
