"""Opens an uploaded file and decodes it to opaque 8-bit pixels."""

import os
import struct
from collections.abc import Iterator
from contextlib import contextmanager
from typing import BinaryIO

import pi_heif
from PIL import ExifTags, Image, ImageFile, UnidentifiedImageError

from sketchtally.core.body_limits import MAX_IMAGE_BYTES
from sketchtally.media.images.errors import ImageNotReadableError, ImageTooLargeError

MAX_PIXEL_COUNT = 50_000_000
# Pillow's JPEG reader also opens MPO, the multi-picture JPEG that many cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF")
# What Pillow and libheif raise for malformed content.
DECODER_ERRORS = (
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
)
TRANSPOSES_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

pi_heif.register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# `open_image` enforces the stricter MAX_PIXEL_COUNT.
Image.MAX_IMAGE_PIXELS = None


def open_image(source: BinaryIO) -> ImageFile.ImageFile:
    """Read the header of `source` and check the size limits, without decoding any pixels."""
    byte_count = source.seek(0, os.SEEK_END)
    if byte_count > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(f"Image too large: {byte_count} bytes exceed {MAX_IMAGE_BYTES}")
    with _translate_decoder_errors():
        image = Image.open(source, formats=ACCEPTED_FORMATS)
    pixel_count = image.width * image.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(f"Image too large: {pixel_count} pixels exceed {MAX_PIXEL_COUNT}")
    return image


def decode_pixels(image: ImageFile.ImageFile) -> Image.Image:
    """Decode to 8 bits per channel, in mode L, LA, RGB, RGBA or CMYK."""
    png_raw_mode = image.tile[0].args if image.format == "PNG" and image.tile else None
    with _translate_decoder_errors():
        image.load()
        if image.mode == "I;16":
            return _reduce_16_bit_gray(image)
        if png_raw_mode == "RGB;16B" and "transparency" in image.info:
            # Pillow reduces the pixels to 8 bits, but not the transparent colour.
            image.info["transparency"] = tuple(value >> 8 for value in image.info["transparency"])
        # Pillow opens 16-bit grey with alpha as RGBA, which a grey colour profile does not match.
        mode = "LA" if png_raw_mode == "LA;16B" else _get_8_bit_mode(image)
        return image if image.mode == mode else image.convert(mode)


def flatten_on_white(image: Image.Image) -> Image.Image:
    if image.mode not in {"LA", "RGBA"}:
        return image
    background = Image.new(image.mode.removesuffix("A"), image.size, "white")
    background.paste(image, mask=image)
    return background


def read_upright_transpose(image: Image.Image) -> Image.Transpose | None:
    """Return the operation that the EXIF orientation requires. Corrupt EXIF requires none."""
    try:
        return TRANSPOSES_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except DECODER_ERRORS:
        return None


def _get_8_bit_mode(image: Image.Image) -> str:
    if image.mode == "CMYK":
        return "CMYK"
    color_mode = "L" if image.mode in {"1", "L", "LA", "La"} else "RGB"
    return f"{color_mode}A" if image.has_transparency_data else color_mode


def _reduce_16_bit_gray(image: Image.Image) -> Image.Image:
    """Scale the levels, which `convert` would clip, and turn the transparent level white."""
    transparent_level = image.info.pop("transparency", None)
    levels = [255 if level == transparent_level else level >> 8 for level in range(0x10000)]
    return image.convert("I").point(levels, "L")


@contextmanager
def _translate_decoder_errors() -> Iterator[None]:
    try:
        yield
    except UnidentifiedImageError as error:
        raise ImageNotReadableError("image is not a valid JPEG, PNG or HEIC file") from error
    except DECODER_ERRORS as error:
        raise ImageNotReadableError(f"image could not be decoded: {error}") from error
