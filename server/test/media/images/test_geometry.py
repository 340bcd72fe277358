from io import BytesIO

import pytest
from PIL import ExifTags, Image

from sketchtally.core.errors import ErrorCode, InvalidInputError
from sketchtally.media.images.conversion import convert_image
from sketchtally.media.schemas import CropRect
from test.support.image_files import build_jpeg, decode_image, encode_image, read_heic_file


def build_marked_image(size, orientation, image_format="JPEG"):
    """Build a white image whose stored top-left quarter is black."""
    image = Image.new("RGB", size, "white")
    image.paste("black", (0, 0, size[0] // 2, size[1] // 2))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return BytesIO(encode_image(image, image_format, exif=exif))


def find_black_quarters(converted):
    quarters = decode_image(converted.content).convert("L").resize((2, 2), Image.Resampling.BOX)
    names = ["top-left", "top-right", "bottom-left", "bottom-right"]
    return [name for name, level in zip(names, quarters.tobytes(), strict=True) if level < 32]


def test_photo_with_orientation_6_becomes_upright_1536_by_2048():
    converted = convert_image(build_marked_image((4032, 3024), orientation=6))
    assert (converted.width, converted.height) == (1536, 2048)
    assert decode_image(converted.content).size == (1536, 2048)
    assert find_black_quarters(converted) == ["top-right"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(
    ("orientation", "expected_quarter"),
    [
        (0, "top-left"),
        (1, "top-left"),
        (2, "top-right"),
        (3, "bottom-right"),
        (4, "bottom-left"),
        (5, "top-left"),
        (6, "top-right"),
        (7, "bottom-right"),
        (8, "bottom-left"),
    ],
)
def test_exif_orientation_is_applied(image_format, orientation, expected_quarter):
    converted = convert_image(build_marked_image((64, 32), orientation, image_format))
    assert find_black_quarters(converted) == [expected_quarter]


def test_heic_rotation_is_applied_once():
    converted = convert_image(BytesIO(read_heic_file("rotated.heic")))
    assert (converted.width, converted.height) == (64, 128)
    assert find_black_quarters(converted) == ["top-right"]


def test_corrupt_exif_is_ignored():
    converted = convert_image(BytesIO(build_jpeg((64, 48), exif=b"Exif\0\0not a TIFF header")))
    assert (converted.width, converted.height) == (64, 48)


def test_small_image_is_not_upscaled():
    converted = convert_image(BytesIO(build_jpeg((300, 200))))
    assert decode_image(converted.content).size == (300, 200)
    assert decode_image(converted.thumbnail_content).size == (300, 200)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((9000, 1), (2048, 1)), ((8400, 2100), (2048, 512))]
)
def test_long_edge_is_scaled_to_2048(size, expected_size):
    assert decode_image(convert_image(BytesIO(build_jpeg(size))).content).size == expected_size


def test_thumbnail_keeps_aspect_ratio():
    converted = convert_image(BytesIO(build_jpeg((1536, 2048))))
    assert decode_image(converted.thumbnail_content).size == (510, 680)


def test_crop_of_3000_by_1500_becomes_2048_by_1024():
    crop_rect = CropRect(x=12, y=800, width=3000, height=1500)
    converted = convert_image(BytesIO(build_jpeg((3024, 4032))), crop_rect)
    assert (converted.width, converted.height) == (2048, 1024)


def test_crop_is_measured_on_upright_image():
    crop_rect = CropRect(x=32, y=0, width=32, height=64)
    converted = convert_image(build_marked_image((128, 64), orientation=6), crop_rect)
    assert converted.average_color == "#000000"


def test_crop_outside_image_is_refused():
    with pytest.raises(InvalidInputError, match="outside the 64x48 image") as error:
        convert_image(BytesIO(build_jpeg((64, 48))), CropRect(x=1, y=0, width=64, height=48))
    assert error.value.code == ErrorCode.INVALID_CROP
