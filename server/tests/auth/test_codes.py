from datetime import timedelta

import pytest
import time_machine

from errata.auth.models import SignInCode
from tests.support.constants import EMAIL, OTHER_EMAIL
from tests.support.helpers import count_concurrent_statuses, get_error, select_values


@pytest.fixture
def code(client, mailbox):
    client.send_code(EMAIL)
    return mailbox.get_last_code()


def test_accepts_a_code_request_with_202(client):
    response = client.send_code(EMAIL)

    assert (response.status_code, response.json()) == (202, {"expiresInSeconds": 600})


def test_mails_the_code_to_the_requested_address(mailbox, code):
    assert [(message["To"], message["Subject"]) for message in mailbox.messages] == [
        ("learner@example.com", f"{code} is your Errata sign-in code")
    ]


def test_exchanges_the_code_for_a_valid_token(client, create_client, code):
    token = client.verify_code(EMAIL, code).json()["token"]

    assert create_client(token).get("/account").json()["email"] == "learner@example.com"


def test_accepts_a_code_with_whitespace(client, code):
    assert client.verify_code(EMAIL, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "Learner@Example.COM",
        "  learner@example.com\n",
        "learner\N{FULLWIDTH COMMERCIAL AT}example.com",
    ],
)
def test_signs_in_to_the_same_account_however_the_email_is_typed(
    user, client, create_client, mailbox, email
):
    client.send_code(email)

    token = client.verify_code(email, mailbox.get_last_code()).json()["token"]

    assert create_client(token).get("/account").json()["id"] == user.get("/account").json()["id"]


def test_mails_an_internationalized_domain_as_punycode(client, mailbox):
    client.send_code("learner@bücher.example.com")

    assert mailbox.messages[0]["To"] == "learner@xn--bcher-kva.example.com"


@pytest.mark.parametrize(
    "email", ["", "learner", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com", 7, None]
)
def test_rejects_an_invalid_email(client, email):
    assert get_error(client.send_code(email)) == (422, "validation_failed")


def test_rejects_a_wrong_code(client, mailbox, code):
    assert get_error(client.verify_code(EMAIL, mailbox.get_wrong_code())) == (401, "invalid_code")


def test_rejects_the_code_of_another_email(client, code):
    assert get_error(client.verify_code(OTHER_EMAIL, code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_expires_the_code_after_10_minutes(client, code, age_minutes, expected_status):
    with time_machine.travel(timedelta(minutes=age_minutes)):
        assert client.verify_code(EMAIL, code).status_code == expected_status


def test_accepts_a_code_once_among_concurrent_attempts(client, code):
    statuses = count_concurrent_statuses(5, lambda _: client.verify_code(EMAIL, code))

    assert statuses == {200: 1, 401: 4}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_allows_5_attempts(client, mailbox, code, failure_count, expected_status):
    for _ in range(failure_count):
        client.verify_code(EMAIL, mailbox.get_wrong_code())

    assert client.verify_code(EMAIL, code).status_code == expected_status


def test_evaluates_5_of_40_concurrent_attempts(app, client, mailbox, code):
    count_concurrent_statuses(40, lambda _: client.verify_code(EMAIL, mailbox.get_wrong_code()))

    assert select_values(app, SignInCode.attempt_count) == [5]


def test_resets_the_attempts_for_a_new_code(client, mailbox, code):
    for _ in range(5):
        client.verify_code(EMAIL, mailbox.get_wrong_code())

    client.send_code(EMAIL)

    assert client.verify_code(EMAIL, mailbox.get_last_code()).status_code == 200


def test_does_not_store_the_code_in_plain_text(app, code):
    [digest] = select_values(app, SignInCode.code_digest)

    assert code.encode() not in digest
