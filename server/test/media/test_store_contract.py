"""The behaviour that every ImageStore shares. The S3 store runs only with TEST_S3_ENDPOINT."""

import asyncio
import os
import secrets

import pytest

from sketchtally.media.disk_store import DiskImageStore
from sketchtally.media.s3_store import S3ImageStore
from sketchtally.media.store import ImageStoreError
from test.support.fake_image_store import FakeImageStore

STORE_TYPES = ["fake", "disk", "s3"] if "TEST_S3_ENDPOINT" in os.environ else ["fake", "disk"]


def create_s3_store(secret_access_key):
    return S3ImageStore(
        endpoint=os.environ["TEST_S3_ENDPOINT"],
        bucket=os.environ["TEST_S3_BUCKET"],
        region="us-east-1",
        access_key_id=os.environ["TEST_S3_ACCESS_KEY_ID"],
        secret_access_key=secret_access_key,
    )


@pytest.fixture(params=STORE_TYPES)
def store(request, tmp_path):
    if request.param == "s3":
        return create_s3_store(os.environ["TEST_S3_SECRET_ACCESS_KEY"])
    return DiskImageStore(tmp_path / "media") if request.param == "disk" else FakeImageStore()


@pytest.fixture(params=STORE_TYPES)
def failing_store(request, tmp_path):
    if request.param == "s3":
        return create_s3_store("incorrect-secret-access-key")
    if request.param == "disk":
        regular_file = tmp_path / "media"
        regular_file.touch()
        return DiskImageStore(regular_file)
    store = FakeImageStore()
    store.is_failing = True
    return store


@pytest.fixture
def key():
    return f"{secrets.token_hex(16)}.jpg"


async def test_read_returns_written_content(store, key):
    content = secrets.token_bytes(6_000_000)
    await store.write_image(key, content)
    assert await store.read_image(key) == content


async def test_read_of_absent_key_returns_none(store, key):
    assert await store.read_image(key) is None


async def test_byte_count_is_size_of_written_content(store, key):
    await store.write_image(key, b"12345")
    assert await store.get_byte_count(key) == 5


async def test_byte_count_of_absent_key_is_none(store, key):
    assert await store.get_byte_count(key) is None


async def test_deleted_key_is_absent(store, key):
    await store.write_image(key, b"content")
    await store.delete_image(key)
    assert await store.read_image(key) is None


async def test_deletion_of_absent_key_keeps_other_keys(store, key):
    await store.write_image(key, b"content")
    await store.delete_image(f"{key[:8]}.jpg")
    assert await store.read_image(key) == b"content"


async def test_concurrent_reader_never_sees_partial_content(store, key):
    content = secrets.token_bytes(4_000_000)
    write_task = asyncio.create_task(store.write_image(key, content))
    observed_contents = set()
    while not write_task.done():
        observed_contents.add(await store.read_image(key))
        await asyncio.sleep(0)
    await write_task
    assert observed_contents <= {None, content}


async def test_failed_write_raises_image_store_error(failing_store, key):
    with pytest.raises(ImageStoreError):
        await failing_store.write_image(key, b"content")


@pytest.mark.parametrize("method_name", ["read_image", "get_byte_count", "delete_image"])
async def test_failure_is_not_reported_as_absent_key(failing_store, key, method_name):
    with pytest.raises(ImageStoreError):
        await getattr(failing_store, method_name)(key)
