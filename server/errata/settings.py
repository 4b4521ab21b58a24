"""Configuration, read from environment variables."""

from typing import Annotated, TypeVar

from pydantic import Field, FilePath, HttpUrl, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    # PostgresDsn rejects a URL without a host, which is how a Unix socket is addressed.
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://")]
    redis_url: RedisDsn
    redis_key_prefix: str = "errata"
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0

    mail_server: str
    mail_port: int
    mail_use_tls: bool
    mail_default_sender: str
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")

    llm_base_url: HttpUrl
    llm_model: str
    llm_api_key: SecretStr = SecretStr("")
    llm_timeout_seconds: Annotated[float, Field(gt=0)] = 25


class ProductionSettings(Settings):
    app_store_root_certificate_path: FilePath


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
