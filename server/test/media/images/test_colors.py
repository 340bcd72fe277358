import struct
from io import BytesIO

import pytest
from PIL import Image

from sketchtally.media.images.conversion import convert_image
from sketchtally.media.images.icc_profiles import Chromaticities, build_rgb_profile
from test.support.image_files import (
    ORANGE,
    build_jpeg,
    build_png,
    decode_image,
    encode_image,
    read_heic_file,
)

BLACK, WHITE = (0, 0, 0), (255, 255, 255)
DISPLAY_P3 = Chromaticities((0.3127, 0.329), (0.68, 0.32), (0.265, 0.69), (0.15, 0.06))
DISPLAY_P3_PROFILE = build_rgb_profile(DISPLAY_P3, lambda value: ((value + 0.055) / 1.055) ** 2.4)
DISPLAY_P3_ORANGE_IN_SRGB = (215, 93, 31)
GRAY, TRUECOLOR, INDEXED, GRAY_ALPHA, TRUECOLOR_ALPHA = 0, 2, 3, 4, 6


def assert_converted_color(content, expected_color, position=(0, 0)):
    image = decode_image(convert_image(BytesIO(content)).content)
    assert (image.format, image.mode) == ("JPEG", "RGB")
    assert image.getpixel(position) == pytest.approx(expected_color, abs=4)


def build_solid_png(bit_depth, color_type, pixel, *chunks):
    return build_png(
        size=(1, 1), bit_depth=bit_depth, color_type=color_type, row=pixel, chunks=chunks
    )


def pack_16_bit(*levels):
    return b"".join(bytes([level, 0x07]) for level in levels)


def test_black_line_on_transparency_becomes_black_line_on_white():
    image = Image.new("RGBA", (64, 64), (0, 0, 0, 0))
    image.paste((0, 0, 0, 255), (0, 24, 64, 40))
    for content in (encode_image(image, "PNG"), read_heic_file("transparent.heic")):
        assert_converted_color(content, WHITE, position=(32, 4))
        assert_converted_color(content, BLACK, position=(32, 32))


OPAQUE_PNG_FILES = {
    "1-bit grey": (build_solid_png(1, GRAY, b"\x80"), WHITE),
    "4-bit grey": (build_solid_png(4, GRAY, b"\x80"), (136, 136, 136)),
    "16-bit grey": (build_solid_png(16, GRAY, pack_16_bit(100)), (100, 100, 100)),
    "16-bit colour": (build_solid_png(16, TRUECOLOR, pack_16_bit(*ORANGE)), ORANGE),
    "palette": (build_solid_png(8, INDEXED, b"\0", (b"PLTE", bytes(ORANGE))), ORANGE),
}


@pytest.mark.parametrize("layout", OPAQUE_PNG_FILES)
def test_opaque_png_keeps_its_color(layout):
    assert_converted_color(*OPAQUE_PNG_FILES[layout])


HALF_TRANSPARENT_BLACK_PNG_FILES = {
    "grey": build_solid_png(8, GRAY_ALPHA, bytes([0, 128])),
    "16-bit grey": build_solid_png(16, GRAY_ALPHA, pack_16_bit(0, 128)),
    "colour": build_solid_png(8, TRUECOLOR_ALPHA, bytes([0, 0, 0, 128])),
    "16-bit colour": build_solid_png(16, TRUECOLOR_ALPHA, pack_16_bit(0, 0, 0, 128)),
    "palette": build_solid_png(8, INDEXED, b"\0", (b"PLTE", bytes(BLACK)), (b"tRNS", b"\x80")),
}


@pytest.mark.parametrize("layout", HALF_TRANSPARENT_BLACK_PNG_FILES)
def test_alpha_is_blended_with_white(layout):
    assert_converted_color(HALF_TRANSPARENT_BLACK_PNG_FILES[layout], (127, 127, 127))


TRANSPARENT_COLOR_PNG_FILES = {
    "1-bit grey": build_solid_png(1, GRAY, b"\0", (b"tRNS", b"\0\0")),
    "4-bit grey": build_solid_png(4, GRAY, b"\x30", (b"tRNS", b"\0\x03")),
    "grey": build_solid_png(8, GRAY, b"\x30", (b"tRNS", b"\0\x30")),
    "16-bit grey": build_solid_png(16, GRAY, pack_16_bit(48), (b"tRNS", pack_16_bit(48))),
    "colour": build_solid_png(8, TRUECOLOR, bytes(ORANGE), (b"tRNS", struct.pack(">3H", *ORANGE))),
    "16-bit colour": build_solid_png(
        16, TRUECOLOR, pack_16_bit(*ORANGE), (b"tRNS", pack_16_bit(*ORANGE))
    ),
    "palette": build_solid_png(8, INDEXED, b"\0", (b"PLTE", bytes(BLACK)), (b"tRNS", b"\0")),
}


@pytest.mark.parametrize("layout", TRANSPARENT_COLOR_PNG_FILES)
def test_transparent_color_becomes_white(layout):
    assert_converted_color(TRANSPARENT_COLOR_PNG_FILES[layout], WHITE)


@pytest.mark.parametrize(
    ("mode", "color", "expected_color"),
    [("L", 100, (100, 100, 100)), ("CMYK", (55, 155, 205, 0), ORANGE)],
)
def test_jpeg_color_mode_becomes_rgb(mode, color, expected_color):
    assert_converted_color(encode_image(Image.new(mode, (16, 16), color), "JPEG"), expected_color)


def test_multi_picture_jpeg_uses_first_picture():
    first, second = Image.new("RGB", (16, 16), ORANGE), Image.new("RGB", (16, 16), BLACK)
    content = encode_image(first, "MPO", save_all=True, append_images=[second])
    assert_converted_color(content, ORANGE)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_display_p3_profile_is_converted_to_srgb(image_format):
    image = Image.new("RGB", (16, 16), ORANGE)
    content = encode_image(image, image_format, icc_profile=DISPLAY_P3_PROFILE)
    assert_converted_color(content, DISPLAY_P3_ORANGE_IN_SRGB)


@pytest.mark.parametrize("profile", [b"not a profile", DISPLAY_P3_PROFILE[:200]], ids=len)
def test_corrupt_profile_is_ignored(profile):
    assert_converted_color(build_jpeg(icc_profile=profile), ORANGE)


def test_profile_of_another_color_mode_is_ignored():
    image = Image.new("CMYK", (16, 16), (55, 155, 205, 0))
    assert_converted_color(encode_image(image, "JPEG", icc_profile=DISPLAY_P3_PROFILE), ORANGE)


def test_png_chromaticities_are_converted_to_srgb():
    coordinates = [round(value * 100_000) for point in DISPLAY_P3 for value in point]
    chunk = (b"cHRM", struct.pack(">8I", *coordinates))
    content = build_solid_png(8, TRUECOLOR, bytes(ORANGE), chunk)
    assert_converted_color(content, DISPLAY_P3_ORANGE_IN_SRGB)


def test_degenerate_png_chromaticities_are_ignored():
    content = build_solid_png(8, TRUECOLOR, bytes(ORANGE), (b"cHRM", bytes(32)))
    assert_converted_color(content, ORANGE)


def test_linear_png_gamma_is_converted_to_srgb():
    content = build_solid_png(8, GRAY, b"\x80", (b"gAMA", (100_000).to_bytes(4)))
    assert_converted_color(content, (188, 188, 188))


@pytest.mark.parametrize(
    ("file_name", "expected_color"),
    [
        ("srgb.heic", ORANGE),
        ("10-bit.heic", ORANGE),
        ("display-p3-nclx.heic", DISPLAY_P3_ORANGE_IN_SRGB),
        ("pq-reference-white.heic", WHITE),
    ],
)
def test_heic_is_converted_to_srgb(file_name, expected_color):
    assert_converted_color(read_heic_file(file_name), expected_color)


def test_average_color_is_mean_of_all_pixels():
    image = Image.new("RGB", (64, 64), (200, 0, 0))
    image.paste((0, 0, 100), (0, 0, 32, 64))
    assert convert_image(BytesIO(encode_image(image, "PNG"))).average_color == "#640032"
