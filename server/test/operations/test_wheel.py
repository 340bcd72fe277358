"""The built wheel, installed outside the checkout and run with production settings."""

import asyncio
import subprocess
import sys
import sysconfig
import venv
import zipfile
from pathlib import Path

import pytest

from dev.database import create_temporary_database
from test.support.api.auth import build_auth_headers, sign_in
from test.support.api.drawings import build_request_options
from test.support.api.responses import get_json
from test.support.server_process import build_script_command, run_server_process

PROJECT_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    subprocess.run(
        ["poetry", "build", "--format=wheel", f"--output={output_directory}"],
        cwd=PROJECT_DIRECTORY,
        check=True,
    )
    [wheel_path] = output_directory.iterdir()
    return wheel_path


@pytest.fixture
def python_path(wheel_path, tmp_path):
    """Install the wheel in a new virtual environment that reuses this one's dependencies."""
    environment_directory = tmp_path / "venv"
    venv.create(environment_directory, symlinks=True)
    pip_command = [sys.executable, "-m", "pip", f"--python={environment_directory}"]
    subprocess.run([*pip_command, "install", "--no-deps", "--no-index", wheel_path], check=True)
    # Python does not read the .pth files of a directory added this way, so the editable install
    # of the checkout stays unreachable.
    [site_packages] = environment_directory.glob("lib/*/site-packages")
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return environment_directory / "bin" / "python"


@pytest.fixture
async def installed_server(python_path, environment, tmp_path):
    async with create_temporary_database(is_migrated=False) as database_url:
        environment["DATABASE_URL"] = database_url
        await asyncio.to_thread(
            subprocess.run,
            [*build_script_command("sketchtally", python_path), "migrate"],
            env=environment,
            cwd=tmp_path,
            check=True,
        )
        async with run_server_process(
            environment, working_directory=tmp_path, python_path=python_path
        ) as server:
            yield server


def test_wheel_contains_only_the_package(wheel_path):
    with zipfile.ZipFile(wheel_path) as wheel:
        directories = {name.split("/")[0] for name in wheel.namelist() if ".dist-info/" not in name}

    assert directories == {"sketchtally"}


async def test_installed_wheel_serves_a_sign_in_and_a_post(installed_server, inbox):
    client = installed_server.client
    client.headers.update(build_auth_headers(await sign_in(client, inbox)))
    await client.post("/me/handle", json={"handle": "ink", "timeZone": "UTC"})
    local_date = (await get_json(client, "/me/today"))["localDate"]

    drawing = (await client.post(**build_request_options(local_date))).json()

    assert drawing["currentStreak"] == 1
    for path in (f"/media/{drawing['imageKey']}", f"/d/{drawing['id']}", "/static/base.css"):
        assert (await client.get(path)).status_code == 200
