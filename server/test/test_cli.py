import asyncio
from pathlib import Path

import pytest
from click.testing import CliRunner

from dev.database import replace_database_name
from sketchtally.cli import cli
from sketchtally.core.settings import Settings
from test.support.api.members import get_profile
from test.support.server_process import build_production_environment

SAMPLE_ENV = (Path(__file__).parent.parent / "sample.env").read_text()


@pytest.fixture
def run_command(database_url, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    async def run_command(*arguments, **environment):
        environment = {"DATABASE_URL": database_url} | environment
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run_command


async def test_grant_admin_applies_to_existing_sessions(run_command, member):
    await run_command("grant-admin", f" {member.email.upper()}")

    assert (await get_profile(member))["role"] == "admin"


async def test_revoke_admin_applies_to_existing_sessions(run_command, admin):
    await run_command("revoke-admin", admin.email)

    assert (await get_profile(admin))["role"] == "member"


async def test_grant_admin_reports_an_unknown_address(run_command):
    result = await run_command("grant-admin", "unknown@example.com")

    assert result.exit_code == 1
    assert "No account has the address unknown@example.com" in result.output


async def test_unusable_database_gives_one_line_that_names_the_setting(run_command, database_url):
    result = await run_command(
        "migrate", DATABASE_URL=replace_database_name(database_url, "sketchtally_test_absent")
    )

    [line] = result.output.splitlines()
    assert "Set DATABASE_URL" in line


async def test_serve_refuses_the_unedited_sample_settings(run_command, tmp_path):
    (tmp_path / ".env").write_text(SAMPLE_ENV)

    result = await run_command("serve")

    assert result.exit_code == 1
    for name in ("SECRET_KEY", "PUBLIC_URL", "SMTP_HOST"):
        assert f"{name}: Field required" in result.output


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"SECRET_KEY": "short-secret"}, "SECRET_KEY: Value should have at least 32"),
        ({"DATABASE_POOL_SIZE": 1}, "DATABASE_POOL_SIZE: Input should be greater than or equal"),
        ({"S3_BUCKET": "drawings"}, "S3 storage also requires S3_ENDPOINT"),
    ],
)
async def test_serve_names_an_invalid_setting(run_command, settings, overrides, expected_message):
    result = await run_command("serve", **build_production_environment(settings, **overrides))

    assert expected_message in result.output


def test_sample_env_lists_every_setting():
    assert [name for name in Settings.model_fields if f"{name.upper()}=" not in SAMPLE_ENV] == []
