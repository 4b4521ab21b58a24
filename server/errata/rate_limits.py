"""Rate limit counters, shared between processes through Redis."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from redis import Redis

limiter = Limiter(get_remote_address)


def init_rate_limits(app: Flask, redis: Redis, key_prefix: str) -> None:
    # The URI only selects the backend; connection_pool holds the address.
    app.config["RATELIMIT_STORAGE_URI"] = "redis://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "connection_pool": redis.connection_pool,
        "key_prefix": f"{key_prefix}:limits",
    }
    limiter.init_app(app)
