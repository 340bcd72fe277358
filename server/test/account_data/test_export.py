import json
import tracemalloc
from io import BytesIO
from zipfile import ZipFile

import pytest

from sketchtally.account_data.router import EXPORTS_PER_HOUR
from test.account_data.helpers import PERSONAL_TEXT
from test.support.api.drawings import post_drawing
from test.support.clients import create_client
from test.support.rows import build_drawing


async def download_archive(member):
    response = await member.client.get("/me/export")
    return ZipFile(BytesIO(response.raise_for_status().content))


async def stream_archive(app, member, handle_chunk):
    """Pass each chunk to `handle_chunk` as the application sends it, and keep none."""

    async def intercept_response(scope, receive, send):
        async def send_without_body(message):
            if chunk := message.pop("body", None):
                handle_chunk(chunk)
            await send(message)

        await app(scope, receive, send_without_body)

    (await create_client(intercept_response, auth=member.auth).get("/me/export")).raise_for_status()


def read_document(archive, path):
    return json.loads(archive.read(path))


async def test_export_is_a_download_of_known_size(referenced_member):
    response = await referenced_member.client.get("/me/export")

    assert response.headers["Content-Type"] == "application/zip"
    assert response.headers["Content-Length"] == str(len(response.content))
    assert response.headers["Content-Disposition"] == (
        f'attachment; filename="sketchtally-{PERSONAL_TEXT}-2027-01-13.zip"'
    )


async def test_export_holds_each_drawing_at_full_size(member, image_store):
    drawing = await post_drawing(member, title="Café / 毎日")

    archive = await download_archive(member)

    [record] = read_document(archive, "drawings.json")
    assert (record["title"], record["file"]) == (
        "Café / 毎日",
        "drawings/0001_2027-01-13_Café-毎日.jpg",
    )
    assert archive.read(record["file"]) == image_store.images[drawing["imageKey"]]


async def test_export_holds_the_profile(referenced_member):
    profile = read_document(await download_archive(referenced_member), "profile.json")

    assert (profile["email"], profile["bio"]) == (referenced_member.email, PERSONAL_TEXT)


async def test_export_holds_the_avatar(referenced_member, image_store):
    archive = await download_archive(referenced_member)

    avatar_key = read_document(archive, "profile.json")["avatarKey"]
    assert archive.read("avatar.jpg") == image_store.images[avatar_key]


@pytest.mark.parametrize(
    ("path", "expected_fields"),
    [
        ("drawings.json", {"caption": PERSONAL_TEXT, "isThemePost": True, "likeCount": 1}),
        ("comments.json", {"body": PERSONAL_TEXT}),
        ("likes.json", {"createdAt": "2027-01-13T12:00:00Z"}),
        ("challenges.json", {"name": PERSONAL_TEXT, "status": "active", "progress": 1}),
        ("achievements.json", {"code": "first_drawing"}),
        ("posted-days.json", {"localDate": "2027-01-13"}),
        ("prize-draw-wins.json", {"month": "2026-11"}),
        ("blocks.json", {"createdAt": "2027-01-13T12:00:00Z"}),
        ("reports.json", {"reason": PERSONAL_TEXT}),
    ],
)
async def test_document_holds_only_the_members_own_record(referenced_member, path, expected_fields):
    [record] = read_document(await download_archive(referenced_member), path)

    assert expected_fields.items() <= record.items()


async def test_new_member_gets_a_valid_archive(member):
    archive = await download_archive(member)

    assert archive.testzip() is None
    assert read_document(archive, "drawings.json") == []


async def test_suspended_member_can_export(suspended_member):
    assert (await suspended_member.client.get("/me/export")).status_code == 200


async def test_lost_image_does_not_block_the_others(member, image_store):
    lost_drawing = await post_drawing(member, "2027-01-12")
    await post_drawing(member, "2027-01-13")
    del image_store.images[lost_drawing["imageKey"]]

    paths = (await download_archive(member)).namelist()

    assert [path for path in paths if path.endswith(".jpg")] == ["drawings/0002_2027-01-13.jpg"]


async def test_image_deleted_during_the_download_aborts_it(app, member, image_store):
    await post_drawing(member)

    with pytest.raises(RuntimeError, match="deleted during the export"):
        await stream_archive(app, member, lambda _chunk: image_store.images.clear())


async def test_failing_image_store_is_reported_before_the_download_starts(member, image_store):
    await post_drawing(member)
    image_store.is_failing = True

    assert (await member.client.get("/me/export")).status_code == 503


async def test_exports_are_rate_limited(member):
    for _ in range(EXPORTS_PER_HOUR):
        await download_archive(member)

    assert (await member.client.get("/me/export")).status_code == 429


async def test_download_holds_no_database_connection(app, referenced_member):
    connection_counts = set()

    await stream_archive(
        app,
        referenced_member,
        lambda _chunk: connection_counts.add(app.state.engine.pool.checkedout()),
    )

    assert connection_counts == {0}


async def test_memory_is_bounded_for_2000_drawings(app, member, image_store, insert_rows):
    drawings = [build_drawing(member, "2027-01-13") for _ in range(2000)]
    await insert_rows(*drawings)
    image_store.images = dict.fromkeys((drawing.image_key for drawing in drawings), bytes(250_000))
    chunk_sizes = []

    tracemalloc.start()
    await stream_archive(app, member, lambda chunk: chunk_sizes.append(len(chunk)))
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert sum(chunk_sizes) > 500_000_000
    assert peak_byte_count < 20_000_000
