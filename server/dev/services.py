"""Start-up checks that exit with one line instead of a traceback."""

from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from dev.postgresql import create_database
from errata.redis_client import REDIS_TIMEOUT_OPTIONS


def require_database(database_url: str) -> None:
    try:
        create_database(database_url)
    except DBAPIError as error:
        raise SystemExit(_format_failure("PostgreSQL", "DATABASE_URL", str(error.orig))) from None


def require_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(_format_failure("Redis", "REDIS_URL", str(error))) from None


def _format_failure(service_name: str, variable_name: str, cause: str) -> str:
    return (
        f"{service_name} is unavailable: start it, or set {variable_name} in server/.env"
        f" ({cause.splitlines()[0]})"
    )
