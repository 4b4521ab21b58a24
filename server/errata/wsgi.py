"""Entry point of the API: `gunicorn errata.wsgi:app`."""

from errata.app import create_production_app

app = create_production_app("gevent")
