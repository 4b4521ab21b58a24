"""An SMTP server on loopback that delivers nothing."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email.message import Message
from typing import Any

from aiosmtpd import handlers
from aiosmtpd.controller import Controller


class CallbackHandler(handlers.Message):
    def __init__(self, on_message: Callable[[Message], None]) -> None:
        super().__init__()
        self._on_message = on_message

    def handle_message(self, message: Message) -> None:
        self._on_message(message)


@contextmanager
def run_smtp_sink(
    port: int, on_message: Callable[[Message], None], **smtp_options: Any
) -> Iterator[None]:
    controller = Controller(
        CallbackHandler(on_message),
        hostname="127.0.0.1",
        port=port,
        server_hostname="localhost",
        ready_timeout=30,
        **smtp_options,
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
