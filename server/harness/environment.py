"""A complete production configuration, with a temporary database and Redis key prefix."""

import os
import secrets
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from redis import Redis

from dev.environment import load_dev_settings
from dev.postgresql import drop_database, replace_database_name
from dev.processes import run_module
from dev.services import require_database, require_redis
from harness.app_store import FakeAppStore
from harness.servers import find_free_port


@contextmanager
def create_environment(app_store: FakeAppStore, model_url: str) -> Iterator[dict[str, str]]:
    """Yield the environment variables of a migrated deployment, and delete its data afterwards."""
    dev_settings = load_dev_settings()
    name = f"errata_test_{secrets.token_hex(4)}"
    database_url = replace_database_name(dev_settings.database_url, name)
    with ExitStack() as stack:
        require_redis(dev_settings.redis_url)
        stack.callback(delete_redis_keys, dev_settings.redis_url, name)
        require_database(database_url)
        stack.callback(drop_database, database_url)
        certificate_path = Path(stack.enter_context(TemporaryDirectory())) / "root.der"
        certificate_path.write_bytes(app_store.root.certificate_der)
        environment = {
            **os.environ,
            "DATABASE_URL": database_url,
            "REDIS_URL": dev_settings.redis_url,
            "REDIS_KEY_PREFIX": name,
            "SECRET_KEY": secrets.token_hex(32),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(find_free_port()),
            "MAIL_USE_TLS": "false",
            "MAIL_USERNAME": "",
            "MAIL_DEFAULT_SENDER": "errata@example.com",
            "LLM_BASE_URL": model_url,
            "LLM_MODEL": "test-model",
            "LLM_API_KEY": "",
            "APP_STORE_ROOT_CERTIFICATE_PATH": str(certificate_path),
        }
        _migrate_database(environment)
        yield environment


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}:*", count=1000):
            redis.delete(key)


def _migrate_database(environment: dict[str, str]) -> None:
    with run_module(["flask", "--app=errata.wsgi", "db", "upgrade"], environment) as process:
        if process.wait() != 0:
            raise RuntimeError(f"flask db upgrade exited with code {process.returncode}")
