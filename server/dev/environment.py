"""Fills in the environment variables that production requires, so that no .env is needed."""

import os
import secrets
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile
from urllib.parse import urlsplit

from dotenv import load_dotenv
from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.postgresql import replace_database_name
from errata.settings import load_settings

SERVER_DIRECTORY = Path(__file__).parent.parent
STATE_DIRECTORY = SERVER_DIRECTORY / ".dev"


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    # Without a host, libpq uses the Unix socket, where Homebrew and Debian ask for no password.
    database_url: str = "postgresql:///errata_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    llm_base_url: str | None = None

    dev_database_name: str | None = None
    dev_redis_database: int | None = None
    dev_api_host: str = "127.0.0.1"
    dev_api_port: int = 8000
    dev_smtp_port: int = 8025
    dev_model_port: int = 8026
    dev_cors_origin: str = "http://localhost:8081"
    dev_mail_directory: Path = STATE_DIRECTORY / "mail"


def load_dev_settings() -> DevSettings:
    load_dotenv(SERVER_DIRECTORY / ".env")
    return load_settings(DevSettings)


def configure_environment(settings: DevSettings) -> None:
    """Set the variables of `errata.settings.Settings` for this process and its children."""
    os.environ.update(
        DATABASE_URL=_resolve_database_url(settings),
        REDIS_URL=_resolve_redis_url(settings),
        SECRET_KEY=_load_secret_key(),
        MAIL_SERVER="127.0.0.1",
        MAIL_PORT=str(settings.dev_smtp_port),
        MAIL_USE_TLS="false",
        MAIL_USERNAME="",
        MAIL_DEFAULT_SENDER="Errata <errata@example.com>",
    )
    if settings.llm_base_url is None:
        os.environ.update(
            LLM_BASE_URL=f"http://127.0.0.1:{settings.dev_model_port}/v1", LLM_MODEL="sample"
        )


def _resolve_database_url(settings: DevSettings) -> str:
    if settings.dev_database_name is None:
        return settings.database_url
    return replace_database_name(settings.database_url, settings.dev_database_name)


def _resolve_redis_url(settings: DevSettings) -> str:
    if settings.dev_redis_database is None:
        return settings.redis_url
    return urlsplit(settings.redis_url)._replace(path=f"/{settings.dev_redis_database}").geturl()


def _load_secret_key() -> str:
    """Return the stored key, generating it on first use."""
    key_path = STATE_DIRECTORY / "secret_key"
    STATE_DIRECTORY.mkdir(exist_ok=True)
    # The API and the worker start together; a hard link publishes one complete file atomically.
    with NamedTemporaryFile("w", dir=STATE_DIRECTORY) as new_key_file, suppress(FileExistsError):
        new_key_file.write(secrets.token_hex(32))
        new_key_file.flush()
        key_path.hardlink_to(new_key_file.name)
    return key_path.read_text()
