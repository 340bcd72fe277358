"""Image keys. Knowing a key grants access to its image, so a key is 128 random bits."""

import re
import secrets

_KEY_PATTERN = re.compile(r"[0-9a-f]{32}\.jpg")


def generate_image_key() -> str:
    return f"{secrets.token_hex(16)}.jpg"


def is_image_key(text: str) -> bool:
    return _KEY_PATTERN.fullmatch(text) is not None
