"""The sample images, converted as an upload is."""

from functools import cache
from pathlib import Path

from dev.seed.context import SeedContext
from sketchtally.media.images.conversion import ConvertedImage, convert_image
from sketchtally.media.keys import generate_image_key

SAMPLE_IMAGE_DIRECTORY = Path(__file__).parent / "images"


@cache
def convert_sample_image(sample_name: str) -> ConvertedImage:
    with (SAMPLE_IMAGE_DIRECTORY / f"{sample_name}.jpg").open("rb") as file:
        return convert_image(file)


async def store_sample_thumbnail(context: SeedContext, sample_name: str) -> str:
    """Store a sample image at the size of an avatar or a cover, and return its key."""
    key = generate_image_key()
    await context.image_store.write_image(key, convert_sample_image(sample_name).thumbnail_content)
    return key
