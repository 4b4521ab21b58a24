"""The Redis connection pool."""

from flask import Flask, current_app
from redis import BlockingConnectionPool, Redis

REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 3, "socket_timeout": 3}


def init_redis(app: Flask, redis_url: str) -> Redis:
    # The default pool raises when a burst of requests exhausts it; this one queues them.
    pool = BlockingConnectionPool.from_url(redis_url, timeout=5, **REDIS_TIMEOUT_OPTIONS)
    client = Redis(connection_pool=pool)
    app.extensions["redis"] = client
    return client


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client
