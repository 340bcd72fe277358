"""Posting under faults loses and duplicates nothing."""

import asyncio
import pickle
import signal
import sys
from collections import Counter
from pathlib import Path

import pytest

from sketchtally.media import uploads
from sketchtally.media.deletions import retry_image_deletions
from sketchtally.media.disk_store import DiskImageStore
from sketchtally.media.images.workers import convert_image_in_worker
from sketchtally.models.drawing import Drawing
from sketchtally.models.theme_post import ThemePost
from test.support.api.drawings import build_request_options, post_drawing, send_drawing
from test.support.api.responses import get_error
from test.support.rows import count_rows


async def test_20_simultaneous_theme_posts_store_one(member, image_store, session):
    responses = await asyncio.gather(
        *(send_drawing(member, clientUploadId=f"upload-{index}") for index in range(20))
    )
    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert (await count_rows(session, Drawing), await count_rows(session, ThemePost)) == (1, 1)
    assert len(image_store.images) == 2


async def test_post_can_be_repeated_after_store_failure(member, image_store):
    image_store.is_failing = True
    response = await send_drawing(member, clientUploadId="upload-1")
    assert get_error(response) == (503, "service_unavailable")
    image_store.is_failing = False
    assert (await send_drawing(member, clientUploadId="upload-1")).status_code == 201


async def test_store_that_fills_between_two_writes_keeps_nothing(member, image_store, session):
    image_store.max_image_count = 1
    assert get_error(await send_drawing(member)) == (503, "service_unavailable")
    assert (await count_rows(session, Drawing), image_store.images) == (0, {})


async def test_deletion_succeeds_while_store_fails(member, image_store):
    drawing = await post_drawing(member)
    image_store.is_failing = True
    assert (await member.client.delete(f"/drawings/{drawing['id']}")).status_code == 204


async def test_no_connection_is_held_during_conversion(member, app, monkeypatch):
    connection_counts = []

    async def record_connection_count(*arguments):
        connection_counts.append(app.state.engine.pool.checkedout())
        return await convert_image_in_worker(*arguments)

    monkeypatch.setattr(uploads, "convert_image_in_worker", record_connection_count)
    await post_drawing(member)
    assert connection_counts == [0]


@pytest.fixture
async def killed_upload(member, settings, clock, tmp_path):
    """Kill a server process after it has written both files of an upload, before it commits."""
    headers = {"Authorization": f"Bearer {member.auth.create_access_token()}"}
    request_options = build_request_options(clientUploadId="upload-1") | {"headers": headers}
    process = await asyncio.create_subprocess_exec(
        sys.executable, Path(__file__).with_name("killed_upload.py"), stdin=asyncio.subprocess.PIPE
    )
    await process.communicate(
        pickle.dumps((settings, clock, DiskImageStore(tmp_path), request_options))
    )
    assert process.returncode == -signal.SIGKILL


async def test_post_can_be_repeated_after_server_is_killed(killed_upload, member, session):
    assert (await send_drawing(member, clientUploadId="upload-1")).status_code == 201
    assert await count_rows(session, Drawing) == 1


async def test_job_deletes_files_of_killed_server(killed_upload, session, clock, tmp_path):
    assert len(list(tmp_path.glob("*/*"))) == 2
    job_time = clock.get_current_time() + uploads.UNCOMMITTED_IMAGE_LIFETIME
    await retry_image_deletions(session, DiskImageStore(tmp_path), current_time=job_time)
    assert list(tmp_path.glob("*/*")) == []
