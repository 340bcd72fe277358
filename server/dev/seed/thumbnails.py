from io import BytesIO

from dev.seed.context import SeedContext, read_sample_image
from sketchtally.media.images.conversion import convert_image
from sketchtally.media.keys import generate_image_key


async def store_sample_thumbnail(context: SeedContext, sample_name: str) -> str:
    """Store a sample image at the size of an avatar or a cover, and return its key."""
    key = generate_image_key()
    image = convert_image(BytesIO(read_sample_image(sample_name)))
    await context.image_store.write_image(key, image.thumbnail_content)
    return key
