from functools import cached_property
from pathlib import Path
from typing import Annotated, Literal

import jwt
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

JWT_ALGORITHM = "HS256"


def remove_trailing_slash(url: str) -> str:
    return url.rstrip("/")


class DatabaseSettings(BaseSettings):
    """The subset of the environment that migrations and commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern="^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    media_directory: Path
    public_url: Annotated[str, Field(pattern="^https?://"), AfterValidator(remove_trailing_slash)]
    contact_email: str

    @cached_property
    def jwt_key(self) -> jwt.Key:
        return jwt.Key.load(self.jwt_secret.get_secret_value(), JWT_ALGORITHM)


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", hide_input_in_errors=True, env_ignore_empty=True
    )

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str
