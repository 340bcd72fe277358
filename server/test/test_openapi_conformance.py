"""Sends requests that Schemathesis generates from openapi.json to a real server process."""

import asyncio
import os

from dev.export_openapi import OPENAPI_PATH
from sketchtally.models.user import Role
from test.support.path_parameters import create_path_parameters
from test.support.server_process import (
    build_production_environment,
    build_script_command,
    run_server_process,
)
from test.support.smtp_server import run_smtp_server

# Raise this for a longer search than the quick default.
EXAMPLES_PER_ROUTE = os.environ.get("SCHEMATHESIS_EXAMPLES", "5")


async def test_generated_requests_get_documented_responses_and_no_5xx(
    create_member, admin, settings, clock, tmp_path
):
    # An admin who owns the resources in every path gets past all access checks.
    caller = await create_member(role=Role.ADMIN)
    path_parameters = await create_path_parameters(owner=caller, admin=admin)
    overrides = [f'"path.{name}" = "{value}"' for name, value in path_parameters.items()]
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *overrides]))
    clock.restore_real_time()

    async with run_smtp_server() as inbox:
        environment = build_production_environment(
            settings,
            SMTP_PORT=inbox.port,
            MEMBER_WRITES_PER_HOUR=10**6,
            SIGN_IN_REQUESTS_PER_IP_PER_HOUR=10**6,
        )
        async with run_server_process(environment, working_directory=tmp_path) as server:
            process = await asyncio.create_subprocess_exec(
                *build_script_command("schemathesis"),
                "run",
                OPENAPI_PATH,
                f"--url={server.client.base_url}",
                f"--header=Authorization: Bearer {caller.auth.create_access_token()}",
                "--checks=not_a_server_error,response_schema_conformance",
                "--phases=coverage,fuzzing",
                f"--max-examples={EXAMPLES_PER_ROUTE}",
                "--seed=1",
                cwd=tmp_path,
                stdout=asyncio.subprocess.PIPE,
            )
            output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
