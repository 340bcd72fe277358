"""Writes image files so that none outlives a transaction that fails to reference it.

A new key is committed to pending_image_deletions before its file is written, and the transaction
that references the key removes that row. If the process dies in between, the row remains and
`retry_image_deletions` deletes the file.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import BinaryIO

from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.media.deletions import (
    add_pending_deletions,
    delete_pending_images,
    remove_pending_deletions,
    schedule_image_deletion,
)
from sketchtally.media.images.workers import convert_image_in_worker
from sketchtally.media.keys import generate_image_key
from sketchtally.media.schemas import CropRect
from sketchtally.media.store import ImageStore

# Longer than any request, so that the job never deletes the file of an upload in progress.
UNCOMMITTED_IMAGE_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class StoredImage:
    image_key: str
    thumbnail_key: str
    width: int
    height: int
    average_color: str


@asynccontextmanager
async def store_image(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    source: BinaryIO,
    current_time: datetime,
    crop_rect: CropRect | None = None,
) -> AsyncIterator[StoredImage]:
    """Convert and store an upload, for the block to reference. If it raises, delete the files.

    Entering commits `session`, so that no connection is held while the image is converted or
    written. Take locks and write rows inside the block, and do not commit there.
    """
    await session.commit()
    image = await convert_image_in_worker(source, crop_rect)
    keys = image_key, thumbnail_key = generate_image_key(), generate_image_key()
    await add_pending_deletions(
        session, keys=keys, delete_after=current_time + UNCOMMITTED_IMAGE_LIFETIME
    )
    await session.commit()
    try:
        await image_store.write_image(image_key, image.content)
        await image_store.write_image(thumbnail_key, image.thumbnail_content)
        await remove_pending_deletions(session, keys=keys)
        yield StoredImage(image_key, thumbnail_key, image.width, image.height, image.average_color)
    except Exception:
        await session.rollback()
        await delete_pending_images(session, image_store, keys=keys)
        await session.commit()
        raise


async def rotate_image_key(
    session: AsyncSession, image_store: ImageStore, *, key: str, current_time: datetime
) -> str:
    """Copy an image to a new key, which is returned, and delete the old key after commit."""
    new_key = generate_image_key()
    # The caller holds locks in `session`, so the pending row commits on a second connection.
    async with AsyncSession(session.bind) as second_session, second_session.begin():
        await add_pending_deletions(
            second_session, keys=[new_key], delete_after=current_time + UNCOMMITTED_IMAGE_LIFETIME
        )
    content = await image_store.read_image(key)
    if content is not None:
        await image_store.write_image(new_key, content)
    await remove_pending_deletions(session, keys=[new_key])
    await schedule_image_deletion(session, image_store, keys=[key], current_time=current_time)
    return new_key
