"""Entry point of the background tasks: `celery --app errata.worker worker`."""

from celery import Celery

from errata.app import create_production_app

celery: Celery = create_production_app("threading").extensions["celery"]
