"""Configuration, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated

import limits
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "replace", "placeholder", "example", "secret", "password")


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """The subset that commands such as `yaylov migrate` need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class StorageSettings(DatabaseSettings):
    """Every location of stored data."""

    photo_directory: Path
    deletion_journal_directory: Path


class Settings(StorageSettings):
    jwt_secret: SecretStr
    max_photos_per_account: int = Field(default=20_000, ge=1)
    google_client_ids: CommaSeparatedList = []
    refresh_token_lifetime_days: int = Field(default=180, ge=1)

    cors_origins: CommaSeparatedList = []
    cors_origin_regex: str | None = None

    rate_limit_per_account: RateLimit = "1200/minute"
    rate_limit_per_address: RateLimit = "30000/minute"
    rate_limit_sign_ins_per_account: RateLimit = "60/minute"
    rate_limit_sign_ins_per_address: RateLimit = "3000/minute"
    rate_limit_uploads: RateLimit = "300/minute"
    rate_limit_chat_messages: RateLimit = "120/minute"
    rate_limit_reports: RateLimit = "30/hour"
    rate_limit_bids: RateLimit = "120/minute"

    is_scheduler_enabled: bool = True

    mail_server: str | None = None
    mail_port: int = 587
    mail_from: str | None = None
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_starttls: bool = True
    mail_ssl_tls: bool = False

    @field_validator("jwt_secret")
    @classmethod
    def refuse_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters, not a placeholder; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret
