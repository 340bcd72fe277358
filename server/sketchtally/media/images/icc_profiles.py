"""Builds ICC profiles for images that declare their colour space by numbers instead."""

import struct
from collections.abc import Callable, Sequence
from typing import NamedTuple

Vector = Sequence[float]
ToneCurve = Callable[[float], float]

D50_WHITE = (0.9642, 1.0, 0.8249)
# Matrices are sequences of columns.
BRADFORD_MATRIX = ((0.8951, -0.7502, 0.0389), (0.2664, 1.7135, -0.0685), (-0.1614, 0.0367, 1.0296))
HEADER_SIZE = 128
TAG_ENTRY_SIZE = 12
PROFILE_VERSION = 0x02400000


class Chromaticities(NamedTuple):
    """The CIE (x, y) coordinates of a colour space's white point and primaries."""

    white: Vector
    red: Vector
    green: Vector
    blue: Vector


def build_rgb_profile(chromaticities: Chromaticities, tone_curve: ToneCurve) -> bytes:
    """Build a matrix profile. `tone_curve` maps an encoded value in [0, 1] to linear light."""
    red, green, blue = _compute_colorants(chromaticities)
    encoded_curve = _encode_curve(tone_curve)
    return _encode_profile(
        {
            b"wtpt": _encode_xyz(D50_WHITE),
            b"rXYZ": _encode_xyz(red),
            b"gXYZ": _encode_xyz(green),
            b"bXYZ": _encode_xyz(blue),
            b"rTRC": encoded_curve,
            b"gTRC": encoded_curve,
            b"bTRC": encoded_curve,
        }
    )


def _compute_colorants(chromaticities: Chromaticities) -> list[Vector]:
    """Return the XYZ values of the primaries, scaled so that their sum is D50 white."""
    white, *primaries = [(x / y, 1.0, (1 - x - y) / y) for x, y in chromaticities]
    luminances = _solve_linear_system(primaries, white)
    return [
        _adapt_to_d50([luminance * component for component in primary], white)
        for primary, luminance in zip(primaries, luminances, strict=True)
    ]


def _adapt_to_d50(color: Vector, white: Vector) -> Vector:
    responses = [_apply_matrix(BRADFORD_MATRIX, xyz) for xyz in (color, white, D50_WHITE)]
    adapted = [value * target / source for value, source, target in zip(*responses, strict=True)]
    return _solve_linear_system(BRADFORD_MATRIX, adapted)


def _apply_matrix(matrix: Sequence[Vector], vector: Vector) -> Vector:
    return [sum(matrix[column][row] * vector[column] for column in range(3)) for row in range(3)]


def _solve_linear_system(matrix: Sequence[Vector], vector: Vector) -> Vector:
    """Solve `matrix * result = vector` by Cramer's rule."""
    determinant = _compute_determinant(matrix)
    return [
        _compute_determinant([*matrix[:index], vector, *matrix[index + 1 :]]) / determinant
        for index in range(3)
    ]


def _compute_determinant(matrix: Sequence[Vector]) -> float:
    (a, b, c), (d, e, f), (g, h, i) = matrix
    return a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g)


def _encode_fixed_point(values: Vector) -> bytes:
    return b"".join(round(value * 0x10000).to_bytes(4, signed=True) for value in values)


def _encode_xyz(color: Vector) -> bytes:
    return struct.pack("4s4x12s", b"XYZ ", _encode_fixed_point(color))


def _encode_curve(tone_curve: ToneCurve) -> bytes:
    samples = [round(min(tone_curve(level / 255), 1.0) * 0xFFFF) for level in range(256)]
    return struct.pack(">4s4xI256H", b"curv", len(samples), *samples)


def _encode_profile(tags: dict[bytes, bytes]) -> bytes:
    tag_table = struct.pack(">I", len(tags))
    offset = HEADER_SIZE + len(tag_table) + TAG_ENTRY_SIZE * len(tags)
    for signature, content in tags.items():
        tag_table += struct.pack(">4sII", signature, offset, len(content))
        offset += len(content)
    header = struct.pack(
        ">I4xI12s12x4s28x12s48x",
        offset,
        PROFILE_VERSION,
        b"mntrRGB XYZ ",
        b"acsp",
        _encode_fixed_point(D50_WHITE),
    )
    return header + tag_table + b"".join(tags.values())
