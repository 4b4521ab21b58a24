from contextlib import ExitStack
from functools import lru_cache

import httpx
import pytest
import trustme

from dev.model_server import run_model_server
from dev.smtp_sink import run_smtp_sink
from errata.app import create_production_app
from errata.auth.sessions import create_session
from errata.database import Base, db
from harness.api_client import ApiClient
from harness.app_store import generate_app_store
from harness.environment import create_environment, delete_redis_keys
from harness.servers import run_api_server
from tests.support.constants import EMAIL, OTHER_EMAIL
from tests.support.mailbox import Mailbox
from tests.support.model_stub import ModelStub


@pytest.fixture(scope="session")
def app_store():
    return generate_app_store()


@pytest.fixture(scope="session")
def model():
    return ModelStub()


@pytest.fixture(scope="session")
def trusted_authority():
    return trustme.CA()


@pytest.fixture(scope="session")
def environment(app_store, model, trusted_authority):
    with (
        trusted_authority.cert_pem.tempfile() as authority_path,
        run_model_server(0, model.handle_request) as model_url,
        create_environment(app_store, model_url) as environment,
    ):
        # This also spares each app from loading the system's CA bundle.
        yield environment | {"SSL_CERT_FILE": authority_path}


@pytest.fixture(scope="session")
def api_server(environment):
    """A gunicorn process that shares PostgreSQL and Redis with the in-process `app`."""
    with run_api_server(environment) as server:
        yield server


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def environment_overrides():
    """Override or parametrize this fixture to change the settings of `app`."""
    return {}


@pytest.fixture
def process_environment(environment, environment_overrides, monkeypatch):
    for name, value in (environment | environment_overrides).items():
        monkeypatch.setenv(name, value)


# The limiter, Socket.IO and Celery are bound to the newest app, so only that one can be reused.
@lru_cache(maxsize=1)
def get_cached_app(**_environment_overrides):
    return create_production_app("threading")


@pytest.fixture
def app(environment, environment_overrides, process_environment, model):
    """The production app with no data. Tests share it, so change it only through `monkeypatch`."""
    app = get_cached_app(**environment_overrides)
    yield app
    model.reset()
    delete_redis_keys(environment["REDIS_URL"], environment["REDIS_KEY_PREFIX"])
    with app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def mailbox(app, environment, monkeypatch):
    """The mail that reaches the SMTP server. Tasks of `app` run inside the request."""
    monkeypatch.setitem(app.extensions["celery"].conf, "task_always_eager", True)
    mailbox = Mailbox()
    with run_smtp_sink(int(environment["MAIL_PORT"]), mailbox.messages.append):
        yield mailbox


@pytest.fixture
def create_client(app):
    return lambda token=None: ApiClient(
        "http://localhost", token, transport=httpx.WSGITransport(app)
    )


@pytest.fixture
def sign_in(app, create_client):
    def create_signed_in_client(email):
        with app.app_context():
            return create_client(create_session(email))

    return create_signed_in_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def user(sign_in):
    return sign_in(EMAIL)


@pytest.fixture
def other_user(sign_in):
    return sign_in(OTHER_EMAIL)


@pytest.fixture
def subscriber(user, app_store):
    user.put_subscription(app_store.sign_transaction()).raise_for_status()
    return user


@pytest.fixture
def other_subscriber(other_user, app_store):
    transaction = app_store.sign_transaction(originalTransactionId="2000")
    other_user.put_subscription(transaction).raise_for_status()
    return other_user
