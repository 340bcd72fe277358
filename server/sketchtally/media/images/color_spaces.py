"""Finds the colour space that an image file declares, and converts from it to sRGB."""

import math
from io import BytesIO

from PIL import Image, ImageCms

from sketchtally.media.images.icc_profiles import Chromaticities, ToneCurve, build_rgb_profile

D65_WHITE = (0.3127, 0.3290)
SRGB_CHROMATICITIES = Chromaticities(D65_WHITE, (0.64, 0.33), (0.30, 0.60), (0.15, 0.06))
# Encoders write this gAMA value for sRGB content, although the sRGB curve is not a pure power.
PNG_SRGB_GAMMA = 1 / 2.2
# HDR reference white (ITU-R BT.2408) as a fraction of each curve's peak. It becomes sRGB white.
PQ_REFERENCE_WHITE = 203 / 10_000
HLG_REFERENCE_WHITE = 0.265


def _linearize_srgb(value: float) -> float:
    return value / 12.92 if value <= 0.04045 else math.pow((value + 0.055) / 1.055, 2.4)


def _linearize_pq(value: float) -> float:
    power = math.pow(value, 1 / 78.84375)
    ratio = max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)
    return math.pow(ratio, 1 / 0.1593017578125) / PQ_REFERENCE_WHITE


def _linearize_hlg(value: float) -> float:
    if value <= 0.5:
        return value * value / 3 / HLG_REFERENCE_WHITE
    return (math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12 / HLG_REFERENCE_WHITE


# The keys are ITU-T H.273 code points. Any other code point is read as sRGB.
NCLX_CHROMATICITIES = {
    5: Chromaticities(D65_WHITE, (0.64, 0.33), (0.29, 0.60), (0.15, 0.06)),  # BT.601, 625 lines
    6: Chromaticities(D65_WHITE, (0.63, 0.34), (0.31, 0.595), (0.155, 0.07)),  # BT.601, 525 lines
    9: Chromaticities(D65_WHITE, (0.708, 0.292), (0.17, 0.797), (0.131, 0.046)),  # BT.2020
    11: Chromaticities((0.314, 0.351), (0.68, 0.32), (0.265, 0.69), (0.15, 0.06)),  # DCI-P3
    12: Chromaticities(D65_WHITE, (0.68, 0.32), (0.265, 0.69), (0.15, 0.06)),  # Display P3
}
NCLX_TONE_CURVES: dict[int, ToneCurve] = {
    4: lambda value: math.pow(value, 2.2),
    5: lambda value: math.pow(value, 2.8),
    8: lambda value: value,
    16: _linearize_pq,
    18: _linearize_hlg,
}


def read_color_profile(image: Image.Image) -> bytes | None:
    """Return the ICC profile that describes `image`, or None if its pixels are sRGB."""
    embedded_profile: bytes | None = image.info.get("icc_profile")
    if embedded_profile:
        return embedded_profile
    color_space = _read_nclx(image) if "nclx_profile" in image.info else _read_png_chunks(image)
    if color_space == (SRGB_CHROMATICITIES, _linearize_srgb):
        return None
    try:
        return build_rgb_profile(*color_space)
    except ArithmeticError:  # A cHRM chunk with degenerate primaries.
        return None


def convert_to_srgb(image: Image.Image, color_profile: bytes | None) -> Image.Image:
    """Convert an L, RGB or CMYK image. A corrupt or mismatched profile is ignored."""
    if color_profile is not None:
        try:
            return _apply_profile(image, ImageCms.ImageCmsProfile(BytesIO(color_profile)))
        except (OSError, ValueError, ImageCms.PyCMSError):
            pass
    return image if image.mode == "RGB" else image.convert("RGB")


def _apply_profile(image: Image.Image, source_profile: ImageCms.ImageCmsProfile) -> Image.Image:
    if image.mode == "L" and source_profile.profile.xcolor_space == "RGB ":
        image = image.convert("RGB")
    srgb_profile = ImageCms.createProfile("sRGB")
    return ImageCms.buildTransform(source_profile, srgb_profile, image.mode, "RGB").apply(image)


def _read_nclx(image: Image.Image) -> tuple[Chromaticities, ToneCurve]:
    nclx = image.info["nclx_profile"]
    return (
        NCLX_CHROMATICITIES.get(nclx["color_primaries"], SRGB_CHROMATICITIES),
        NCLX_TONE_CURVES.get(nclx["transfer_characteristics"], _linearize_srgb),
    )


def _read_png_chunks(image: Image.Image) -> tuple[Chromaticities, ToneCurve]:
    """Read cHRM and gAMA, which an sRGB chunk overrides. Absent chunks default to sRGB."""
    if "srgb" in image.info:
        return SRGB_CHROMATICITIES, _linearize_srgb
    chromaticities = SRGB_CHROMATICITIES
    coordinates = image.info.get("chromaticity", ())
    if len(coordinates) == 8:
        chromaticities = Chromaticities(*zip(coordinates[::2], coordinates[1::2], strict=True))
    gamma = image.info.get("gamma") or PNG_SRGB_GAMMA
    if math.isclose(gamma, PNG_SRGB_GAMMA, abs_tol=0.01):
        return chromaticities, _linearize_srgb
    return chromaticities, lambda value: math.pow(value, 1 / gamma)
