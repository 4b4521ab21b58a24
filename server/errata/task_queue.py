"""The Celery application."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from errata.auth.tasks import delete_expired_credentials
from errata.redis_client import REDIS_TIMEOUT_OPTIONS
from errata.settings import Settings


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    # A result backend or publish retries would delay the 503 response when Redis is down.
    celery.conf.update(
        broker_url=str(settings.redis_url),
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        beat_schedule={
            "delete-expired-credentials": {
                "task": delete_expired_credentials.name,
                "schedule": timedelta(hours=1),
            }
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
