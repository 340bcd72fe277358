"""Builds the image files that tests upload."""

import struct
import zlib
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image

ORANGE = (200, 100, 50)
METADATA_MARKER = b"private-metadata"


def read_heic_file(file_name):
    return (Path(__file__).parent / "heic_files" / file_name).read_bytes()


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_jpeg(size=(64, 48), **options):
    return encode_image(Image.new("RGB", size, ORANGE), "JPEG", **options)


def build_jpeg_with_location():
    """Build a JPEG whose EXIF, XMP and comment each contain METADATA_MARKER."""
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0),
        ExifTags.GPS.GPSMapDatum: METADATA_MARKER.decode(),
    }
    xmp = b'<rdf:Description exif:GPSLatitude="52,31N" exif:GPSMapDatum="%s"/>' % METADATA_MARKER
    return build_jpeg(exif=exif, xmp=xmp, comment=METADATA_MARKER)


def build_png(*, size, bit_depth, color_type, row, chunks=()):
    """Build a PNG of identical rows, in the layouts that Pillow reads but cannot write."""
    all_chunks = [
        (b"IHDR", struct.pack(">IIBB3x", *size, bit_depth, color_type)),
        *chunks,
        (b"IDAT", zlib.compress((b"\0" + row) * size[1])),
        (b"IEND", b""),
    ]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        len(content).to_bytes(4) + name + content + zlib.crc32(name + content).to_bytes(4)
        for name, content in all_chunks
    )
