"""Settings that several domains read. A domain's own settings are in its `settings.py`."""

import sys
from functools import cache
from typing import Annotated

from pydantic import (
    AnyUrl,
    EmailStr,
    Field,
    HttpUrl,
    PositiveInt,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

# With any other code, Uvicorn's process manager restarts a failed worker process forever.
STARTUP_FAILURE_EXIT_CODE = 3

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class EnvironmentSettings(BaseSettings):
    """Base class of settings that are read from environment variables."""

    model_config = SettingsConfigDict(env_ignore_empty=True)


class Settings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    public_base_url: HttpUrl
    media_url: str = Field(pattern=r"^(file:///|s3://).")
    smtp_url: SmtpUrl
    mail_sender: EmailStr
    support_email: EmailStr
    secret_key: SecretStr = Field(min_length=32)
    media_quota_bytes: PositiveInt = 20 * 1024**3


class InvalidSettingsExit(SystemExit):
    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.code = STARTUP_FAILURE_EXIT_CODE


def validate_settings() -> None:
    """Exits, naming each missing or invalid variable of every imported settings class."""
    problems = []
    for settings_class in EnvironmentSettings.__subclasses__():
        try:
            settings_class()
        except ValidationError as error:
            problems += [
                f"{'_'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
                for problem in error.errors()
            ]
    if problems:
        message = "Invalid settings. " + "; ".join(problems)
        print(message, file=sys.stderr)
        raise InvalidSettingsExit(message)


@cache
def get_settings() -> Settings:
    return Settings()


def build_public_url(path: str) -> str:
    """Returns the absolute URL of `path`, which starts with a slash."""
    return str(get_settings().public_base_url).rstrip("/") + path
