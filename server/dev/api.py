"""`python -m dev.api`: prepares the database, then runs the API with its fake services."""

import signal
import sys
import time
from contextlib import ExitStack
from email.message import Message
from functools import partial
from pathlib import Path

from flask_migrate import upgrade

from dev.app import create_dev_app
from dev.environment import DevSettings, configure_environment, load_dev_settings
from dev.model_server import run_model_server
from dev.processes import run_module
from dev.services import require_database, require_redis
from dev.smtp_sink import run_smtp_sink
from errata.settings import Settings, load_settings


def main() -> None:
    dev_settings = load_dev_settings()
    configure_environment(dev_settings)
    settings = load_settings(Settings)
    require_database(settings.database_url)
    require_redis(str(settings.redis_url))
    with create_dev_app().app_context():
        upgrade()

    with ExitStack() as stack:
        on_message = partial(record_message, dev_settings.dev_mail_directory)
        stack.enter_context(run_smtp_sink(dev_settings.dev_smtp_port, on_message))
        if dev_settings.llm_base_url is None:
            stack.enter_context(run_model_server(dev_settings.dev_model_port))
        sys.exit(run_gunicorn(dev_settings))


def record_message(mail_directory: Path, message: Message) -> None:
    """Print the subject, which holds the sign-in code, and save the message as an .eml file."""
    print(f"Mail to {message['To']}: {message['Subject']}", flush=True)
    mail_directory.mkdir(parents=True, exist_ok=True)
    temporary_path = mail_directory / f"{time.time_ns()}.tmp"
    temporary_path.write_bytes(message.as_bytes())
    temporary_path.rename(temporary_path.with_suffix(".eml"))


def run_gunicorn(settings: DevSettings) -> int:
    """Serve the API until this process receives a termination signal, and return the exit code."""
    arguments = [
        "gunicorn",
        f"--bind={settings.dev_api_host}:{settings.dev_api_port}",
        "--reload",
        "--graceful-timeout=0",
        "dev.app:create_dev_app()",
    ]
    with run_module(arguments) as process:
        for signal_number in (signal.SIGHUP, signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: process.terminate())
        return process.wait()


if __name__ == "__main__":
    main()
