"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

import click

from dev.mailer import FakeMailer
from dev.settings import create_development_settings, get_database_url
from sketchtally.core.clock import SystemClock
from sketchtally.main import create_app
from sketchtally.media.store_factory import create_image_store

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


@click.command()
@click.option("--check", is_flag=True, help="Fail if openapi.json is stale, and write nothing.")
def export_openapi(*, check: bool) -> None:
    settings = create_development_settings(database_url=get_database_url())
    app = create_app(settings, SystemClock(), FakeMailer(), create_image_store(settings))
    document = json.dumps(app.openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        raise click.ClickException("openapi.json is stale; run `python -m dev.export_openapi`")


if __name__ == "__main__":
    export_openapi()
