import random
from io import BytesIO

import pytest
from PIL import Image

from sketchtally.core.body_limits import MAX_IMAGE_BYTES
from sketchtally.core.errors import ApiError, ContentTooLargeError, ErrorCode, InvalidInputError
from sketchtally.media.images.conversion import convert_image
from sketchtally.media.images.workers import convert_image_in_worker
from test.support.image_files import (
    METADATA_MARKER,
    build_jpeg,
    build_jpeg_with_location,
    build_png,
    decode_image,
    encode_image,
    read_heic_file,
)

NOISE_IMAGE = Image.frombytes("RGB", (32, 32), random.Random(1).randbytes(32 * 32 * 3))
VALID_FILES = {
    "JPEG": encode_image(NOISE_IMAGE, "JPEG"),
    "JPEG with metadata": build_jpeg_with_location(),
    "progressive JPEG": encode_image(NOISE_IMAGE, "JPEG", progressive=True),
    "PNG": encode_image(NOISE_IMAGE, "PNG"),
    "HEIC": read_heic_file("rotated.heic"),
}
UNSUPPORTED_FILES = {
    "empty": b"",
    "SVG": b"<svg xmlns='http://www.w3.org/2000/svg'/>",
    "GIF": encode_image(NOISE_IMAGE, "GIF"),
    "TIFF": encode_image(NOISE_IMAGE, "TIFF"),
}


def test_no_metadata_is_stored():
    upload = build_jpeg_with_location()
    assert upload.count(METADATA_MARKER) == 3
    converted = convert_image(BytesIO(upload))
    for content in (converted.content, converted.thumbnail_content):
        assert METADATA_MARKER not in content
        assert [name for name, _ in decode_image(content).applist] == ["APP0"]


def test_file_of_exactly_8_megabytes_is_accepted():
    assert convert_image(BytesIO(build_jpeg((64, 48)).ljust(MAX_IMAGE_BYTES, b"\0"))).width == 64


def test_file_over_8_megabytes_is_too_large():
    with pytest.raises(ContentTooLargeError, match="Image too large"):
        convert_image(BytesIO(build_jpeg().ljust(MAX_IMAGE_BYTES + 1, b"\0")))


@pytest.mark.parametrize("size", [(10_000, 5_001), (60_000, 60_000)])
def test_image_over_50_megapixels_is_refused_before_decoding(size):
    header_without_pixels = build_png(size=size, bit_depth=8, color_type=6, row=b"")
    with pytest.raises(ContentTooLargeError, match="Image too large"):
        convert_image(BytesIO(header_without_pixels))


@pytest.mark.parametrize("file_type", UNSUPPORTED_FILES)
def test_other_file_type_is_refused(file_type):
    with pytest.raises(InvalidInputError, match="not a valid JPEG, PNG or HEIC"):
        convert_image(BytesIO(UNSUPPORTED_FILES[file_type]))


@pytest.mark.parametrize("file_type", VALID_FILES)
def test_truncated_file_is_refused(file_type):
    with pytest.raises(InvalidInputError) as error:
        convert_image(BytesIO(VALID_FILES[file_type][:-60]))
    assert error.value.code == ErrorCode.IMAGE_NOT_READABLE


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("file_type", VALID_FILES)
async def test_corrupt_file_is_converted_or_refused_with_api_error(file_type):
    generator = random.Random(file_type)
    error_codes = set()
    for _ in range(200):
        content = bytearray(VALID_FILES[file_type])
        content[generator.randrange(len(content))] = generator.randrange(256)
        try:
            await convert_image_in_worker(BytesIO(content), crop_rect=None)
        except ApiError as error:
            error_codes.add(error.code)
    assert error_codes <= {ErrorCode.IMAGE_NOT_READABLE, ErrorCode.IMAGE_TOO_LARGE}
