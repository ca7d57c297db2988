import sys
from pathlib import Path
from typing import Literal, Self, TypeVar
from zoneinfo import ZoneInfo

import phonenumbers
from pydantic import EmailStr, Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError
from uvicorn.config import STARTUP_FAILURE

EXAMPLE_SECRET_KEY = "replace-with-the-output-of-openssl-rand-hex-32"
MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
ENV_FILE_PATH = Path(".env")
VERSION_PATTERN = r"([0-9]{1,9})\.([0-9]{1,9})\.([0-9]{1,9})"


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=ENV_FILE_PATH, env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        message = "must have the form postgresql://user:password@host:port/database"
        try:
            url = make_url(database_url)
        except (ArgumentError, ValueError) as error:
            raise ValueError(message) from error
        if url.get_backend_name() not in ("postgresql", "postgres") or not url.database:
            raise ValueError(message)
        return database_url


class Settings(DatabaseSettings):
    secret_key: SecretStr
    media_directory: Path
    # The default is shorter than the app's request timeout of 15 s, so that the app receives the error.
    database_timeout_seconds: float = Field(default=10, ge=1, le=3600)
    # The default is the oldest version of the app that works with this server.
    min_app_version: str = Field(default="1.0.0", pattern=f"^{VERSION_PATTERN}$")
    # The title of audit files and of the vehicle register.
    business_name: str = Field(default="Vehicle scrapping facility", max_length=100)
    business_timezone: ZoneInfo = ZoneInfo("Asia/Kolkata")
    phone_region: str = "IN"
    # The polling interval for due follow-ups, push retries and abandoned uploads.
    job_interval_seconds: float = Field(default=10, gt=0)
    # Place search ranks localities by distance from these coordinates. The default is Mayapuri, Delhi.
    yard_latitude: float = Field(default=28.6289, ge=-90, le=90)
    yard_longitude: float = Field(default=77.1270, ge=-180, le=180)
    # Authenticates the business's website. Without it, the route for website inquiries returns 404.
    intake_key: SecretStr | None = None

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: EmailStr | None = None

    @field_validator("secret_key", "intake_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr | None) -> SecretStr | None:
        if secret_key is None:
            return None
        value = secret_key.get_secret_value()
        if value == EXAMPLE_SECRET_KEY:
            raise ValueError("is the placeholder from .env.example; use `openssl rand -hex 32`")
        if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
            raise ValueError(f"needs {MIN_SECRET_KEY_LENGTH} random characters; use `openssl rand -hex 32`")
        return secret_key

    @field_validator("phone_region")
    @classmethod
    def validate_phone_region(cls, phone_region: str) -> str:
        if phone_region not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError("must be an uppercase ISO 3166 country code, such as IN")
        return phone_region

    @model_validator(mode="after")
    def validate_distinct_keys(self) -> Self:
        if self.intake_key == self.secret_key:
            raise ValueError("INTAKE_KEY must differ from SECRET_KEY, which signs access tokens")
        return self

    @model_validator(mode="after")
    def validate_mail_settings(self) -> Self:
        if self.smtp_host and not self.mail_from:
            raise ValueError("SMTP_HOST requires MAIL_FROM")
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def describe_issue(issue: ErrorDetails) -> str:
    message = issue["msg"].removeprefix("Value error, ")
    return f"{str(issue['loc'][0]).upper()}: {message}" if issue["loc"] else message


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment and `.env`, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        print(f"Configuration error: {'. '.join(map(describe_issue, error.errors()))}", file=sys.stderr)
        # uvicorn's parent process restarts a worker unless it exits with STARTUP_FAILURE.
        sys.exit(STARTUP_FAILURE)
