"""The development server: `python -m dev`."""

import asyncio
import os
from datetime import datetime

import click
import email_validator
import uvicorn

from dev.app import create_development_app
from dev.clock import AdjustableClock
from dev.database import create_database_if_absent
from dev.router import LOGINS
from dev.seed.runner import seed_database_if_empty
from dev.settings import create_development_settings, get_database_url, get_preview_origin
from sketchtally.cli import report_connection_errors
from sketchtally.core.logs import configure_logging
from sketchtally.core.server_options import build_server_options
from sketchtally.media.store_factory import create_image_store
from sketchtally.migrations.runner import upgrade_database


def parse_instant(text: str) -> datetime:
    """Parse ISO text. Without an offset, it is this machine's local time."""
    return datetime.fromisoformat(text).astimezone()


@click.command()
@click.option("--host", default="127.0.0.1", help="Address to bind. A phone needs a LAN address.")
@click.option("--port", type=click.IntRange(1, 65535), default=8000, show_default=True)
@click.option("--seed/--no-seed", default=True, help="Add sample data to an empty database.")
@click.option("--start-time", type=parse_instant, metavar="ISO", help="Start the clock here.")
def run_development_server(
    *, host: str, port: int, seed: bool, start_time: datetime | None
) -> None:
    """Create, migrate and seed the database of DATABASE_URL, then serve the API."""
    host_name = "localhost" if host == "127.0.0.1" else host
    public_url = os.environ.get("PUBLIC_URL") or f"http://{host_name}:{port}"
    settings = create_development_settings(database_url=get_database_url(), public_url=public_url)
    # One line per request would scroll the sign-in codes out of the terminal.
    configure_logging(settings.log_level if "log_level" in settings.model_fields_set else "WARNING")
    # Accepts addresses under the reserved domain .test, since no mail is delivered.
    email_validator.TEST_ENVIRONMENT = True
    image_store = create_image_store(settings)
    clock = AdjustableClock()
    if start_time:
        clock.set_time(start_time, is_frozen=False)

    with report_connection_errors():
        asyncio.run(create_database_if_absent(settings.database_url))
    upgrade_database(settings.database_url)
    if seed:
        asyncio.run(
            seed_database_if_empty(
                settings.database_url,
                image_store=image_store,
                current_time=clock.get_current_time(),
            )
        )
        click.echo("Test logins (each sign-in code is printed here):")
        for login in LOGINS:
            click.echo(f"  {login.email:20} {login.description}")

    click.echo(f"Browser preview: {get_preview_origin()}")
    click.echo(f"API and public pages: {public_url}")
    uvicorn.run(
        create_development_app(settings, clock, image_store),
        host=host,
        port=port,
        **build_server_options(settings),
    )


if __name__ == "__main__":
    run_development_server()
