"""The `sketchtally` command."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar
from uuid import UUID

import click
import uvicorn
from asyncpg import PostgresError
from fastapi import FastAPI
from pydantic import ValidationError
from sqlalchemy import update
from sqlalchemy.exc import DBAPIError

from sketchtally.auth.email_addresses import normalize_email
from sketchtally.core.clock import SystemClock
from sketchtally.core.database import open_standalone_transaction
from sketchtally.core.logs import configure_logging
from sketchtally.core.mailer import SmtpMailer
from sketchtally.core.server_options import build_server_options
from sketchtally.core.settings import DatabaseSettings, Settings
from sketchtally.main import create_app
from sketchtally.media.store_factory import create_image_store
from sketchtally.migrations.runner import upgrade_database
from sketchtally.models.user import Role, User

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


@click.group()
def cli() -> None:
    """Run and maintain the Sketchtally server. Settings come from the environment or .env."""


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    with report_connection_errors():
        upgrade_database(_load_settings(DatabaseSettings).database_url)
    click.echo("The database schema is up to date.")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True, help="Address to bind.")
@click.option("--port", type=click.IntRange(1, 65535), default=8000, show_default=True)
@click.option("--workers", type=click.IntRange(1), default=1, show_default=True)
def run_server(host: str, port: int, workers: int) -> None:
    """Serve the API and the public pages."""
    settings = _load_settings(Settings)
    click.echo(f"Serving on http://{host}:{port}")
    uvicorn.run(
        f"{__name__}:{create_production_app.__name__}",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **build_server_options(settings),
    )


@cli.command("grant-admin")
@click.argument("email", type=normalize_email)
def grant_admin(email: str) -> None:
    """Make the account with the address EMAIL an admin."""
    _set_role(email, Role.ADMIN)


@cli.command("revoke-admin")
@click.argument("email", type=normalize_email)
def revoke_admin(email: str) -> None:
    """Make the admin with the address EMAIL an ordinary member."""
    _set_role(email, Role.MEMBER)


def create_production_app() -> FastAPI:
    """Build the application in a worker process."""
    settings = _load_settings(Settings)
    configure_logging(settings.log_level)
    clock = SystemClock()
    return create_app(settings, clock, SmtpMailer(settings, clock), create_image_store(settings))


@contextmanager
def report_connection_errors() -> Iterator[None]:
    """Report a failed database connection in one line instead of a traceback."""
    try:
        yield
    except (OSError, PostgresError, DBAPIError) as error:
        reason = error.orig if isinstance(error, DBAPIError) else error
        raise click.ClickException(
            f"Cannot use PostgreSQL ({reason}). "
            "Set DATABASE_URL, for example to postgresql://user:password@localhost:5432/sketchtally"
        ) from error


def _load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class(_env_file=".env")
    except ValidationError as error:
        problems = [
            f"  {'.'.join(map(str, details['loc'])).upper() or 'Settings'}: {details['msg']}"
            for details in error.errors()
        ]
        raise click.ClickException("\n".join(["Invalid settings:", *problems])) from error


def _set_role(email: str, role: Role) -> None:
    database_url = _load_settings(DatabaseSettings).database_url
    with report_connection_errors():
        user_id = asyncio.run(_update_role(database_url, email, role))
    if user_id is None:
        raise click.ClickException(f"No account has the address {email}. Sign in with it first.")
    click.echo(f"{email} now has the role {role}.")


async def _update_role(database_url: str, email: str, role: Role) -> UUID | None:
    async with open_standalone_transaction(database_url) as session:
        return await session.scalar(
            update(User).where(User.email == email).values(role=role).returning(User.id)
        )
