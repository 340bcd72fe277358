import errno
import os

import pytest

from sketchtally.media.disk_store import DiskImageStore
from sketchtally.media.store import ImageStoreError

KEY = "ab12.jpg"


@pytest.fixture
async def store_after_interrupted_write(tmp_path, monkeypatch):
    def raise_disk_full(descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    (tmp_path / "ab").mkdir()
    monkeypatch.setattr(os, "fsync", raise_disk_full)
    store = DiskImageStore(tmp_path)
    with pytest.raises(ImageStoreError, match="No space left"):
        await store.write_image(KEY, b"content")
    return store


async def test_interrupted_write_is_not_readable(store_after_interrupted_write):
    assert await store_after_interrupted_write.read_image(KEY) is None


async def test_deletion_removes_file_of_interrupted_write(store_after_interrupted_write, tmp_path):
    await store_after_interrupted_write.delete_image(KEY)
    assert list((tmp_path / "ab").iterdir()) == []
