"""Two server processes on one database behave as one server."""

import asyncio
import json
import re
import sys
from pathlib import Path

import pytest
from websockets.asyncio.client import connect

from test.support.api.auth import build_auth_headers, receive_code, sign_in, sign_out, verify_code
from test.support.api.drawings import post_drawing
from test.support.server_process import run_server_process


@pytest.fixture
async def clients(environment, tmp_path):
    async with (
        run_server_process(environment, working_directory=tmp_path) as first_server,
        run_server_process(environment, working_directory=tmp_path) as second_server,
    ):
        yield first_server.client, second_server.client


async def test_codes_are_shared(clients, inbox):
    first_client, second_client = clients
    code = await receive_code(first_client, inbox)

    assert (await verify_code(second_client, code)).status_code == 200


async def test_sessions_are_shared(clients, inbox):
    first_client, second_client = clients
    tokens = await sign_in(second_client, inbox)
    headers = build_auth_headers(tokens)
    assert (await first_client.get("/me", headers=headers)).status_code == 200

    await sign_out(second_client, tokens)

    assert (await first_client.get("/me", headers=headers)).status_code == 401


async def test_rate_limits_are_shared(clients):
    statuses = [(await verify_code(client, "0")).status_code for client in clients * 3]

    assert statuses == [400] * 5 + [429]


async def test_live_updates_are_shared(clients, member, clock):
    first_client, second_client = clients
    drawing = await post_drawing(member)
    clock.restore_real_time()
    socket_url = f"ws://127.0.0.1:{first_client.base_url.port}/live"

    async with asyncio.timeout(30), connect(socket_url, proxy=None) as socket:
        await socket.send(json.dumps({"accessToken": None}))
        assert json.loads(await socket.recv()) == {"type": "ready"}
        await second_client.post(f"/drawings/{drawing['id']}/like", auth=member.auth)
        event = json.loads(await socket.recv())

    assert (event["drawingId"], event["likeCount"]) == (drawing["id"], 1)


async def test_each_job_runs_once(environment, tmp_path):
    async def run_job_process():
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            Path(__file__).with_name("job_process.py"),
            env=environment,
            cwd=tmp_path,
            stderr=asyncio.subprocess.PIPE,
        )
        _, log = await process.communicate()
        assert process.returncode == 0, log.decode()
        return log.decode()

    logs = await asyncio.gather(run_job_process(), run_job_process())

    assert sorted(re.findall(r"Job (\w+) finished", "".join(logs))) == [
        "delete_expired_auth_rows",
        "reset_expired_streaks",
        "retry_image_deletions",
    ]
