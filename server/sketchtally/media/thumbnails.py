"""Avatars and theme covers, which are never shown larger than a thumbnail."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.media.deletions import schedule_image_deletion
from sketchtally.media.schemas import ImageForm
from sketchtally.media.store import ImageStore
from sketchtally.media.uploads import store_image


@asynccontextmanager
async def store_thumbnail(
    session: AsyncSession, image_store: ImageStore, *, form: ImageForm, current_time: datetime
) -> AsyncIterator[str]:
    """Run `store_image`, keep only the thumbnail, and yield its key."""
    async with store_image(
        session,
        image_store,
        source=form.image.file,
        crop_rect=form.crop_rect,
        current_time=current_time,
    ) as image:
        await schedule_image_deletion(
            session, image_store, keys=[image.image_key], current_time=current_time
        )
        yield image.thumbnail_key
