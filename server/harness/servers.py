"""Starts servers on loopback and waits for them."""

import socket
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TypeVar

import httpx

from dev.processes import run_module

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05

T = TypeVar("T")


@dataclass(frozen=True)
class ApiServer:
    url: str
    master_pid: int


@contextmanager
def run_api_server(environment: Mapping[str, str]) -> Iterator[ApiServer]:
    """Run `errata.wsgi:app` under gunicorn with one worker."""
    address = f"127.0.0.1:{find_free_port()}"
    options = [f"--bind={address}", "--workers=1", "--graceful-timeout=0", "--log-level=warning"]
    with run_module(["gunicorn", *options, "errata.wsgi:app"], environment) as process:
        server = ApiServer(f"http://{address}", process.pid)
        wait_until_healthy(server.url)
        yield server


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(get_value: Callable[[], T]) -> T:
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"get_value still returns {value!r} after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def wait_until_healthy(api_url: str) -> None:
    with httpx.Client(base_url=api_url) as client:
        wait_until(lambda: _is_healthy(client))


def _is_healthy(client: httpx.Client) -> bool:
    try:
        return client.get("/health").is_success
    except httpx.TransportError:
        return False
