"""Addresses of stored images."""


def build_media_url(image_key: str | None) -> str | None:
    """Return the path that serves `image_key`, or None when there is no image."""
    return None if image_key is None else f"/media/{image_key}"
