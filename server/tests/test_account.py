from unittest.mock import ANY

import time_machine

from errata.sync import routes
from errata.sync.models import SyncFile
from tests.support.constants import EMAIL, FILE_NAME, OTHER_FILE_NAME
from tests.support.helpers import get_error, select_values


def test_describes_a_new_account(sign_in):
    with time_machine.travel("2026-03-10T15:00:00+00:00"):
        account = sign_in(EMAIL).get("/account").json()

    assert account == {
        "id": ANY,
        "email": "learner@example.com",
        "entitlement": {"isActive": False, "expiresAt": None, "productId": None},
        "aiUsage": {"usedCount": 0, "dailyLimit": 50, "resetsAt": "2026-03-11T00:00:00Z"},
    }


def test_revokes_every_token_on_deletion(user, sign_in):
    sign_in(EMAIL).delete("/account")

    assert get_error(user.get("/account")) == (401, "unauthorized")


def test_deletes_the_files_of_that_account_only(app, subscriber, other_subscriber):
    subscriber.upload_file(FILE_NAME)
    other_subscriber.upload_file(OTHER_FILE_NAME)

    subscriber.delete("/account")

    assert select_values(app, SyncFile.name) == [OTHER_FILE_NAME]


def test_assigns_a_new_id_when_a_deleted_email_signs_in_again(user, sign_in):
    deleted_id = user.get("/account").json()["id"]

    user.delete("/account")

    assert sign_in(EMAIL).get("/account").json()["id"] != deleted_id


def test_responds_401_when_the_account_is_deleted_during_an_upload(subscriber, monkeypatch):
    def delete_account_and_read(file):
        subscriber.delete("/account")
        return file.read()

    monkeypatch.setattr(routes, "read_upload", delete_account_and_read)

    assert get_error(subscriber.upload_file(FILE_NAME)) == (401, "unauthorized")
