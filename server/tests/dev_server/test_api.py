import json
import os
from base64 import urlsafe_b64encode
from email import message_from_string
from unittest.mock import patch

import httpx
import pytest

from dev import api
from dev.postgresql import drop_database, replace_database_name
from dev.processes import run_module
from harness.api_client import ApiClient
from harness.servers import find_free_port, wait_until, wait_until_healthy
from tests.support.helpers import get_error

PREVIEW_ORIGIN = "http://localhost:9999"


@pytest.fixture(scope="module")
def mail_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("mail")


@pytest.fixture(scope="module")
def dev_environment(environment, mail_directory):
    name = f"{environment['REDIS_KEY_PREFIX']}_dev"
    yield environment | {
        "DEV_DATABASE_NAME": name,
        "DEV_REDIS_DATABASE": "",
        "DEV_API_HOST": "127.0.0.1",
        "DEV_API_PORT": str(find_free_port()),
        "DEV_SMTP_PORT": str(find_free_port()),
        "DEV_MODEL_PORT": str(find_free_port()),
        "DEV_CORS_ORIGIN": PREVIEW_ORIGIN,
        "DEV_MAIL_DIRECTORY": str(mail_directory),
        "LLM_BASE_URL": "",
    }
    drop_database(replace_database_name(environment["DATABASE_URL"], name))


@pytest.fixture(scope="module")
def dev_client(dev_environment):
    """A client of `dev.api` and `dev.worker`, signed in through the test login."""
    url = f"http://127.0.0.1:{dev_environment['DEV_API_PORT']}"
    with run_module(["dev.api"], dev_environment), run_module(["dev.worker"], dev_environment):
        wait_until_healthy(url)
        with ApiClient(url, httpx.post(f"{url}/dev/login", timeout=60).json()["token"]) as client:
            yield client


@pytest.fixture
def fake_transaction():
    payload = {
        "originalTransactionId": "dev-1",
        "productId": "errata.plus.yearly",
        "expiresDate": 4070908800000,
        "signedDate": 1748736000000,
    }
    return "dev." + urlsafe_b64encode(json.dumps(payload).encode()).decode().rstrip("=")


def test_signs_in_through_the_test_login(dev_client):
    assert dev_client.get("/account").json()["email"] == "learner@example.com"


def test_production_has_no_test_login(client):
    assert get_error(client.post("/dev/login")) == (404, "not_found")


def test_accepts_a_fake_transaction(dev_client, fake_transaction):
    assert dev_client.put_subscription(fake_transaction).json()["isActive"] is True


def test_production_rejects_a_fake_transaction(user, fake_transaction):
    assert get_error(user.put_subscription(fake_transaction)) == (422, "invalid_transaction")


@pytest.mark.parametrize(
    ("subject", "expected_name"),
    [("Math", "linear equations"), ("Chemistry", "mole ratio"), ("Law", "reading the question")],
)
def test_varies_the_sample_analysis_by_subject(
    dev_client, fake_transaction, subject, expected_name
):
    dev_client.put_subscription(fake_transaction)

    assert dev_client.post_analysis(subject=subject).json()["knowledgePoints"][0] == expected_name


def test_saves_sign_in_mail_in_the_mail_directory(dev_client, mail_directory):
    dev_client.send_code("new@example.com")

    [path] = wait_until(lambda: list(mail_directory.glob("*.eml")))
    assert "To: new@example.com" in path.read_text().splitlines()


def test_prints_the_sign_in_code(tmp_path, capsys):
    message = message_from_string("To: new@example.com\nSubject: 123456 is your code\n\n")

    api.record_message(tmp_path, message)

    assert capsys.readouterr().out == "Mail to new@example.com: 123456 is your code\n"


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [(PREVIEW_ORIGIN, "authorization, if-none-match"), ("http://localhost:1", None)],
)
def test_allows_cors_for_the_preview_origin_only(dev_client, origin, expected_header):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "GET",
        "Access-Control-Request-Headers": "authorization,if-none-match",
    }

    response = dev_client.options("/sync/files", headers=headers)

    assert response.headers.get("Access-Control-Allow-Headers") == expected_header


def test_exposes_the_etag_to_the_preview(dev_client):
    response = dev_client.get("/sync/files", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "ETag"


@pytest.mark.parametrize(
    ("variable", "scheme", "service_name"),
    [("DATABASE_URL", "postgresql", "PostgreSQL"), ("REDIS_URL", "redis", "Redis")],
)
def test_exits_with_one_line_for_an_unreachable_service(
    dev_environment, variable, scheme, service_name
):
    environment = dev_environment | {variable: f"{scheme}://127.0.0.1:{find_free_port()}/0"}

    with patch.dict(os.environ, environment), pytest.raises(SystemExit) as exit_info:
        api.main()

    [line] = str(exit_info.value).splitlines()
    assert line.startswith(f"{service_name} is unavailable: start it, or set {variable} in")
