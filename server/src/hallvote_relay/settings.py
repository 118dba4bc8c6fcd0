"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal, Self

from pydantic import (
    EmailStr,
    Field,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from hallvote_relay.limits import MAX_EVENTS_PER_BATCH, MIB

# RFC 7518 requires an HS256 key of at least 256 bits.
MIN_JWT_SECRET_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: PositiveInt = 10
    cors_origins: Annotated[list[str], NoDecode] = []
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    group_quota_bytes: PositiveInt = 1024 * MIB
    group_rate_limit_per_second: int = Field(default=20_000, ge=MAX_EVENTS_PER_BATCH)
    retention_days: PositiveInt = 180
    quota_warning_percent: int = Field(default=80, ge=1, le=100)

    operator_jwt_secret: SecretStr | None = Field(default=None, min_length=MIN_JWT_SECRET_LENGTH)

    smtp_host: str = ""
    smtp_port: int = Field(default=587, ge=1, le=65_535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")
        return url

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, str):
            return [origin.strip() for origin in origins.split(",")]
        return origins

    @model_validator(mode="after")
    def check_smtp_sender(self) -> Self:
        if self.smtp_host and self.smtp_sender is None:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self
