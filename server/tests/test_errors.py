from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest

from tests.support.helpers import get_error


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b'{"email": "\xff"}', id="invalid UTF-8"),
        pytest.param(rb'{"email": "\ud83d@example.com"}', id="lone surrogate"),
        pytest.param(b'{"email": NaN}', id="NaN"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
def test_responds_400_to_malformed_json(client, body):
    assert get_error(client.post("/auth/code", content=body)) == (400, "bad_request")


def test_responds_400_to_a_malformed_chunked_body(api_server):
    with closing(HTTPConnection(urlsplit(api_server.url).netloc)) as connection:
        connection.request("POST", "/auth/code", b"{}\r\n", {"Transfer-Encoding": "chunked"})

        assert connection.getresponse().status == 400


@pytest.mark.parametrize("body", [b"null", b"[]", b"1"])
def test_responds_422_to_json_that_is_not_an_object(client, body):
    assert get_error(client.post("/auth/code", content=body)) == (422, "validation_failed")


def test_names_the_field_and_limit_in_a_validation_error(subscriber):
    assert subscriber.post_analysis(subject="x" * 41).json() == {
        "code": "validation_failed",
        "message": "subject: String should have at most 40 characters",
    }


def test_names_the_limit_for_an_oversized_json_body(client):
    assert client.send_code("x" * 300_000).json() == {
        "code": "payload_too_large",
        "message": "The request body must be at most 262144 bytes",
    }


def test_responds_404_to_an_unknown_path(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_responds_405_to_an_unsupported_method(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


def test_hides_the_cause_of_an_unexpected_exception(app, client, monkeypatch):
    monkeypatch.setitem(app.view_functions, "health.get_health", lambda: 1 / 0)

    assert client.get("/health").json() == {
        "code": "internal_error",
        "message": "Internal Server Error",
    }
