import os
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from scrapline.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
APP_DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"

# Without a host, asyncpg connects to the local server's socket as the current operating system user.
DEFAULT_DATABASE_URL = "postgresql:///scrapline_dev"


def build_dev_settings(database_suffix: str = "") -> Settings:
    """Return settings for the database at DATABASE_URL, or for its sibling with `database_suffix`."""
    base_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    database_name = f"{base_url.database}{database_suffix}"
    return Settings(
        database_url=base_url.set(database=database_name).render_as_string(hide_password=False),
        secret_key=SecretStr("development-only-signing-key-0123456789"),
        intake_key=SecretStr("development-only-intake-key-0123456789"),
        media_directory=SERVER_DIRECTORY / "var" / database_name,
        business_name="Mayapuri Auto Recyclers",
    )
