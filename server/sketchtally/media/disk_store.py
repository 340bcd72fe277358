"""An image store in a local directory."""

import asyncio
import os
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from sketchtally.media.store import ImageStoreError

SHARD_PREFIX_LENGTH = 2

Result = TypeVar("Result")


class DiskImageStore:
    """Keeps each image in a subdirectory named after the first characters of its key."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write_image(self, key: str, content: bytes) -> None:
        await _run_file_operation(lambda: _write_file(self._get_path(key), content))

    async def read_image(self, key: str) -> bytes | None:
        return await _run_file_operation(lambda: _read_file(self._get_path(key)))

    async def get_byte_count(self, key: str) -> int | None:
        return await _run_file_operation(lambda: _get_file_size(self._get_path(key)))

    async def delete_image(self, key: str) -> None:
        await _run_file_operation(lambda: _delete_file(self._get_path(key)))

    def _get_path(self, key: str) -> Path:
        return self._directory / key[:SHARD_PREFIX_LENGTH] / key


async def _run_file_operation(operation: Callable[[], Result]) -> Result:
    try:
        return await asyncio.to_thread(operation)
    except OSError as error:
        raise ImageStoreError(f"Disk image store failed: {error.strerror}") from error


def _get_partial_path(path: Path) -> Path:
    """Derive the name from the key, so that deleting the key also deletes an interrupted write."""
    return path.with_name(f"{path.name}.partial")


def _write_file(path: Path, content: bytes) -> None:
    if not path.parent.is_dir():
        path.parent.mkdir(parents=True, exist_ok=True)
        _sync_directory(path.parent.parent)
    partial_path = _get_partial_path(path)
    with partial_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    partial_path.replace(path)
    _sync_directory(path.parent)


def _sync_directory(directory: Path) -> None:
    """Flush the directory's entries, so that a rename survives a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _read_file(path: Path) -> bytes | None:
    try:
        return path.read_bytes()
    except FileNotFoundError:
        return None


def _get_file_size(path: Path) -> int | None:
    try:
        return path.stat().st_size
    except FileNotFoundError:
        return None


def _delete_file(path: Path) -> None:
    path.unlink(missing_ok=True)
    _get_partial_path(path).unlink(missing_ok=True)
