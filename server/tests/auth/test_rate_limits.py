from collections import Counter

import pytest
from flask_limiter.util import get_remote_address

from tests.support.constants import EMAIL, OTHER_EMAIL
from tests.support.helpers import get_error


def test_rejects_the_sixth_code_for_one_email_within_an_hour(client):
    for _ in range(5):
        client.send_code(EMAIL).raise_for_status()

    assert get_error(client.send_code(EMAIL.upper())) == (429, "rate_limited")


def test_counts_each_email_separately(client):
    for _ in range(6):
        client.send_code(EMAIL)

    assert client.send_code(OTHER_EMAIL).status_code == 202


def test_allows_300_codes_from_one_ip_address_within_an_hour(client):
    responses = [client.send_code(f"student{index}@example.com") for index in range(301)]

    assert Counter(response.status_code for response in responses) == {202: 300, 429: 1}


@pytest.mark.parametrize(
    ("environment_overrides", "expected_address"),
    [({}, "127.0.0.1"), ({"TRUSTED_PROXY_COUNT": "1"}, "192.0.2.2")],
)
def test_reads_x_forwarded_for_from_trusted_proxies_only(
    app, client, monkeypatch, expected_address
):
    monkeypatch.setitem(app.view_functions, "health.get_health", get_remote_address)

    response = client.get("/health", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert response.text == expected_address
