import asyncio
from datetime import timedelta
from io import BytesIO

import pytest
from sqlalchemy import select

from sketchtally.core.database import open_transaction
from sketchtally.media.deletions import (
    add_pending_deletions,
    delete_pending_images,
    retry_image_deletions,
    schedule_image_deletion,
)
from sketchtally.media.uploads import UNCOMMITTED_IMAGE_LIFETIME, rotate_image_key, store_image
from sketchtally.models.pending_image_deletion import PendingImageDeletion
from test.support.image_files import build_jpeg
from test.support.rows import count_rows


@pytest.fixture
def current_time(clock):
    return clock.get_current_time()


@pytest.fixture
def store_jpeg(session, image_store, current_time):
    return lambda: store_image(
        session, image_store, source=BytesIO(build_jpeg()), current_time=current_time
    )


@pytest.fixture
def run_deletion_job(session_factory, image_store, current_time):
    async def run_deletion_job(delay=UNCOMMITTED_IMAGE_LIFETIME):
        async with open_transaction(session_factory) as session:
            await retry_image_deletions(session, image_store, current_time=current_time + delay)

    return run_deletion_job


@pytest.fixture
def delete_images(session_factory, image_store, current_time):
    async def delete_images(keys):
        async with open_transaction(session_factory) as session:
            await schedule_image_deletion(
                session, image_store, keys=keys, current_time=current_time
            )

    return delete_images


async def test_job_keeps_images_of_committed_upload(
    session, image_store, store_jpeg, run_deletion_job
):
    async with store_jpeg() as stored_image:
        pass
    await session.commit()
    await run_deletion_job()
    assert set(image_store.images) == {stored_image.image_key, stored_image.thumbnail_key}


async def test_job_deletes_images_of_upload_that_never_committed(
    session, image_store, store_jpeg, run_deletion_job
):
    async with store_jpeg():
        await session.rollback()
    await run_deletion_job()
    assert image_store.images == {}


async def test_job_keeps_images_of_upload_in_progress(image_store, store_jpeg, run_deletion_job):
    async with store_jpeg():
        await run_deletion_job(delay=timedelta(minutes=5))
    assert len(image_store.images) == 2


async def test_error_in_block_deletes_images_at_once(image_store, store_jpeg):
    with pytest.raises(LookupError):
        async with store_jpeg():
            raise LookupError
    assert image_store.images == {}


async def test_deletion_leaves_no_file_and_no_pending_row(session, image_store, delete_images):
    image_store.images = {f"{index}.jpg": b"content" for index in range(40_000)}
    await delete_images([*image_store.images, None])
    assert image_store.images == {}
    assert await count_rows(session, PendingImageDeletion) == 0


async def test_deletion_waits_for_commit(session, image_store, current_time, run_deletion_job):
    image_store.images = {"a.jpg": b"content"}
    await schedule_image_deletion(session, image_store, keys=["a.jpg"], current_time=current_time)
    await session.rollback()
    await run_deletion_job()
    assert "a.jpg" in image_store.images


async def test_job_retries_failed_deletion(image_store, delete_images, run_deletion_job):
    image_store.images = {"a.jpg": b"content"}
    image_store.is_failing = True
    await delete_images(["a.jpg"])
    await run_deletion_job()
    image_store.is_failing = False
    await run_deletion_job()
    assert image_store.images == {}


async def test_deletion_returns_when_store_does_not_answer(session, image_store, current_time):
    image_store.delete_image = lambda key: asyncio.Event().wait()
    await add_pending_deletions(session, keys=["a.jpg"], delete_after=current_time)
    await delete_pending_images(session, image_store, keys=["a.jpg"], timeout_seconds=0)
    assert await session.scalar(select(PendingImageDeletion.image_key)) == "a.jpg"


async def test_rotation_moves_image_to_new_key(
    session_factory, image_store, current_time, run_deletion_job
):
    image_store.images = {"a.jpg": b"content"}
    async with open_transaction(session_factory) as session:
        key = await rotate_image_key(session, image_store, key="a.jpg", current_time=current_time)
    await run_deletion_job()
    assert image_store.images == {key: b"content"}


async def test_rolled_back_rotation_leaves_only_old_key(
    session, image_store, current_time, run_deletion_job
):
    image_store.images = {"a.jpg": b"content"}
    await rotate_image_key(session, image_store, key="a.jpg", current_time=current_time)
    await session.rollback()
    await run_deletion_job()
    assert image_store.images == {"a.jpg": b"content"}
