"""Applies the migrations without an alembic.ini, which an installed package does not have."""

from alembic import command
from alembic.config import Config


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "sketchtally:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    """Apply every pending migration. Runs its own event loop, so async callers use a thread."""
    command.upgrade(create_alembic_config(database_url), "head")
