from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    business_timezone: ZoneInfo = ZoneInfo("Asia/Kolkata")
    phone_region: str = "IN"
    # Place search ranks localities by distance from these coordinates. The default is Mayapuri, Delhi.
    yard_latitude: float = Field(default=28.6289, ge=-90, le=90)
    yard_longitude: float = Field(default=77.1270, ge=-180, le=180)
