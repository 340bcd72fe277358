"""Settings that let a fresh clone run without configuration."""

import os

from pydantic import HttpUrl, SecretStr

from sketchtally.core.settings import Settings

# A URL without a host or user means the local socket and the current user.
_DEFAULT_DATABASE_URL = "postgresql:///sketchtally_dev"
_DEFAULT_PREVIEW_ORIGIN = "http://localhost:8082"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or _DEFAULT_DATABASE_URL


def get_preview_origin() -> str:
    return os.environ.get("PREVIEW_ORIGIN") or _DEFAULT_PREVIEW_ORIGIN


def create_development_settings(
    *, database_url: str, public_url: str = "http://localhost:8000"
) -> Settings:
    """Fill in the required settings. The optional ones still come from the environment."""
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        public_url=HttpUrl(public_url),
        operator_name="Sketchtally Development",
        operator_email="operator@example.com",
        smtp_host="localhost",
        mail_sender="sign-in@example.com",
    )
