import asyncio
import socket

from sqlalchemy import text

from sketchtally.core.dependencies import DatabaseSession
from sketchtally.main import create_app
from sketchtally.users.locking import lock_user
from test.support.api.drawings import send_drawing
from test.support.api.responses import get_error, list_items
from test.support.clients import create_client
from test.support.locks import wait_until_blocked

GET_BACKEND_PID = text("SELECT pg_backend_pid()")


async def terminate_backend(session, backend_pid):
    """End one connection, and wait up to ten seconds for it to close."""
    assert await session.scalar(
        text("SELECT pg_terminate_backend(:pid, 10000)"), {"pid": backend_pid}
    )


async def get_pooled_backend_pid(app):
    async with app.state.engine.connect() as connection:
        return await connection.scalar(GET_BACKEND_PID)


async def test_dropped_idle_connection_is_replaced_without_an_error(app, member, session):
    await terminate_backend(session, await get_pooled_backend_pid(app))

    assert (await member.client.get("/me")).status_code == 200


async def test_connection_dropped_during_a_post_loses_and_duplicates_nothing(
    app, member, session, image_store
):
    backend_pid = await get_pooled_backend_pid(app)
    await lock_user(session, user_id=member.id)
    first_attempt = asyncio.create_task(send_drawing(member, clientUploadId="upload-1"))
    await wait_until_blocked(session)

    await terminate_backend(session, backend_pid)
    await session.rollback()

    assert (await first_attempt).status_code == 503
    assert (await send_drawing(member, clientUploadId="upload-1")).status_code == 201
    [drawing] = await list_items(member.client, "/feed")
    assert image_store.images.keys() == {drawing["imageKey"], drawing["thumbnailKey"]}


async def test_failed_commit_is_never_reported_as_a_success(app, client, session):
    @app.post("/test/write")
    async def drop_connection_before_commit(request_session: DatabaseSession):
        await terminate_backend(session, await request_session.scalar(GET_BACKEND_PID))

    response = await client.post("/test/write")

    assert get_error(response) == (503, "service_unavailable")


async def test_health_reports_an_unreachable_database(settings, clock, mailer, image_store):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        settings.database_url = f"postgresql://127.0.0.1:{refusing_socket.getsockname()[1]}/absent"
        client = create_client(create_app(settings, clock, mailer, image_store))

        response = await client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
