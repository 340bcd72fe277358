"""Runs `sketchtally serve` as a separate process with production settings."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

STARTUP_TIMEOUT_SECONDS = 90


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    log_path: Path


def build_script_command(script_name, python_path=sys.executable):
    """Name the interpreter, because `poetry -C server install` writes relative shebangs."""
    return [python_path, Path(python_path).with_name(script_name)]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_production_environment(settings, **overrides):
    """Use the database and key of `settings`, so that the `member` fixture's tokens work."""
    libpq_variables = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    return {
        **libpq_variables,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": "https://sketchtally.example.com",
        "OPERATOR_NAME": "Example Ltd",
        "OPERATOR_EMAIL": "operator@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": "sign-in@example.com",
        **{name: str(value) for name, value in overrides.items()},
    }


@asynccontextmanager
async def run_server_process(environment, *, working_directory, python_path=sys.executable):
    """Yield a server that answers requests. It stores images under `working_directory`."""
    port = find_free_port()
    log_path = working_directory / f"server-{port}.log"
    with log_path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *build_script_command("sketchtally", python_path),
            "serve",
            f"--port={port}",
            env=environment,
            cwd=working_directory,
            stdout=log_file,
            stderr=log_file,
        )
    try:
        async with httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False
        ) as client:
            server = ServerProcess(process, client, log_path)
            await wait_until_listening(server)
            yield server
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


async def wait_until_listening(server):
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while server.process.returncode is None:
            with suppress(httpx.ConnectError):
                await server.client.get("/health")
                return
            await asyncio.sleep(0.1)
    raise RuntimeError(f"Server exited during start-up:\n{server.log_path.read_text()}")
