from datetime import timedelta

import jwt
import pytest
import time_machine

from tests.support.constants import EMAIL, FILE_NAME
from tests.support.helpers import get_error


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("DELETE", "/auth/session"),
        ("GET", "/account"),
        ("DELETE", "/account"),
        ("PUT", "/subscription"),
        ("POST", "/analysis"),
        ("POST", "/summary"),
        ("GET", "/sync/files"),
        ("GET", f"/sync/files/{FILE_NAME}"),
        ("PUT", f"/sync/files/{FILE_NAME}"),
        ("DELETE", f"/sync/files/{FILE_NAME}"),
    ],
)
def test_requires_a_token(client, method, path):
    assert get_error(client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer a=b", "Basic YTpi"])
def test_rejects_a_malformed_authorization_header(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_rejects_a_token_that_the_secret_key_did_not_sign(user, create_client, key, algorithm):
    claims = jwt.decode(user.token, options={"verify_signature": False})

    response = create_client(jwt.encode(claims, key, algorithm)).get("/account")

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (180, 401)])
def test_expires_the_token_after_180_days(user, age_days, expected_status):
    with time_machine.travel(timedelta(days=age_days)):
        assert user.get("/account").status_code == expected_status


def test_revokes_the_token_on_sign_out(user):
    user.delete("/auth/session")

    assert get_error(user.get("/account")) == (401, "unauthorized")


def test_keeps_other_sessions_on_sign_out(user, sign_in):
    sign_in(EMAIL).delete("/auth/session")

    assert user.get("/account").status_code == 200
