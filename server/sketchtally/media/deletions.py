"""Deletes image files. A row in pending_image_deletions lasts until its file is gone."""

import logging
from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import datetime

import anyio
from sqlalchemy import ARRAY, Text, any_, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.database import run_after_commit
from sketchtally.media.store import ImageStore, ImageStoreError
from sketchtally.models.pending_image_deletion import PendingImageDeletion

logger = logging.getLogger(__name__)

RETRY_BATCH_SIZE = 5000
# A response waits for its deletions, so those that take longer than this are left to the job.
REQUEST_TIMEOUT_SECONDS = 5
JOB_TIMEOUT_SECONDS = 300

# One array parameter, because a statement takes at most 32,767 parameters.
_KEYS = bindparam("keys", type_=ARRAY(Text))
_DELETE_AFTER = bindparam("delete_after", type_=PendingImageDeletion.delete_after.type)
_INSERT_PENDING_DELETIONS = (
    insert(PendingImageDeletion)
    .from_select(["image_key", "delete_after"], select(func.unnest(_KEYS), _DELETE_AFTER))
    .on_conflict_do_nothing()
    # The ORM would otherwise take the parameters for a row to insert.
    .execution_options(dml_strategy="raw")
)
_DELETE_PENDING_DELETIONS = delete(PendingImageDeletion).where(
    PendingImageDeletion.image_key == any_(_KEYS)
)


async def schedule_image_deletion(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    keys: Iterable[str | None],
    current_time: datetime,
) -> None:
    """Delete the files once the transaction has committed. A None in `keys` is skipped."""
    image_keys = [key for key in keys if key is not None]
    await add_pending_deletions(session, keys=image_keys, delete_after=current_time)

    async def delete_files() -> None:
        async with AsyncSession(session.bind) as cleanup_session:
            await delete_pending_images(cleanup_session, image_store, keys=image_keys)
            await cleanup_session.commit()

    run_after_commit(session, delete_files)


async def retry_image_deletions(
    session: AsyncSession, image_store: ImageStore, *, current_time: datetime
) -> None:
    """Delete the files of failed deletions and of uploads that never committed."""
    keys = await session.scalars(
        select(PendingImageDeletion.image_key)
        .where(PendingImageDeletion.delete_after <= current_time)
        # Newest first, so that files that can never be deleted do not block the rest.
        .order_by(PendingImageDeletion.delete_after.desc())
        .limit(RETRY_BATCH_SIZE)
    )
    await delete_pending_images(
        session, image_store, keys=keys.all(), timeout_seconds=JOB_TIMEOUT_SECONDS
    )


async def delete_pending_images(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    keys: Sequence[str],
    timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
) -> None:
    """Delete the files now. A key stays pending if its deletion fails or times out."""
    deleted_keys = []
    with anyio.move_on_after(timeout_seconds):
        for key in keys:
            with suppress(ImageStoreError):
                await image_store.delete_image(key)
                deleted_keys.append(key)
    if pending_count := len(keys) - len(deleted_keys):
        logger.warning("%d of %d image deletions stay pending", pending_count, len(keys))
    await remove_pending_deletions(session, keys=deleted_keys)


async def add_pending_deletions(
    session: AsyncSession, *, keys: Sequence[str], delete_after: datetime
) -> None:
    await session.execute(_INSERT_PENDING_DELETIONS, {"keys": keys, "delete_after": delete_after})


async def remove_pending_deletions(session: AsyncSession, *, keys: Sequence[str]) -> None:
    await session.execute(_DELETE_PENDING_DELETIONS, {"keys": keys})
