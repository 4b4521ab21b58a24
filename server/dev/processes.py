"""Runs Python modules as child processes."""

import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import IO

from dev.environment import SERVER_DIRECTORY

SHUTDOWN_TIMEOUT_SECONDS = 15


@contextmanager
def run_module(
    arguments: Sequence[str],
    environment: Mapping[str, str] | None = None,
    log_file: IO[bytes] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `arguments` until the context exits."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=log_file,
        stderr=log_file,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        finally:
            process.kill()
