"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import EmailStr, Field, HttpUrl, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that maintenance commands need."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    """Every server setting. sample.env describes each one."""

    # Removing a drawing uses two connections at once.
    database_pool_size: Annotated[int, Field(ge=2)] = 10

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: HttpUrl
    operator_name: str
    operator_email: EmailStr

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: Annotated[float, Field(gt=0)] = 10
    mail_sender: EmailStr

    media_directory: Path = Path(".media")
    s3_endpoint: str | None = None
    s3_bucket: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    trusted_proxies: str = ""
    sign_in_requests_per_ip_per_hour: PositiveInt = 60
    member_writes_per_hour: PositiveInt = 1000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @property
    def public_origin(self) -> str:
        """`public_url` without its trailing slash, so that a path can follow it."""
        return str(self.public_url).rstrip("/")

    @model_validator(mode="after")
    def validate_s3_settings(self) -> Self:
        names = ["s3_endpoint", "s3_bucket", "s3_access_key_id", "s3_secret_access_key"]
        missing_names = [name.upper() for name in names if getattr(self, name) is None]
        if 0 < len(missing_names) < len(names):
            raise ValueError(f"S3 storage also requires {', '.join(missing_names)}")
        return self
