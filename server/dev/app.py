"""The production app, with fake purchases, a test login and CORS for the browser preview."""

from flask import Flask
from flask_cors import CORS

from dev.environment import configure_environment, load_dev_settings
from dev.verifier import FakeTransactionVerifier
from errata.app import create_app
from errata.auth.sessions import create_session
from errata.settings import Settings, load_settings

TEST_LOGIN_EMAIL = "learner@example.com"


def create_dev_app() -> Flask:
    dev_settings = load_dev_settings()
    configure_environment(dev_settings)
    app = create_app(load_settings(Settings), FakeTransactionVerifier(), async_mode="gevent")
    app.add_url_rule("/dev/login", view_func=create_test_session, methods=["POST"])
    CORS(app, origins=[dev_settings.dev_cors_origin], expose_headers=["ETag"], max_age=600)
    return app


def create_test_session() -> dict[str, str]:
    return {"token": create_session(TEST_LOGIN_EMAIL)}
