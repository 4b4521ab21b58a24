import pytest

from tests.support.constants import ERASURE_FILE_NAME, FILE_NAME, FILE_PATH, LATER_DATE
from tests.support.helpers import get_error, list_names


@pytest.fixture
def owner(subscriber):
    subscriber.upload_file(FILE_NAME, b"private")
    return subscriber


@pytest.fixture
def lapsed_owner(owner, app_store):
    owner.put_subscription(
        app_store.sign_transaction(signedDate=LATER_DATE, expiresDate=LATER_DATE)
    )
    return owner


def test_does_not_list_the_files_of_another_user(owner, other_user):
    assert list_names(other_user) == []


def test_does_not_serve_the_file_of_another_user(owner, other_user):
    assert get_error(other_user.get(FILE_PATH)) == (404, "not_found")


def test_does_not_overwrite_the_file_of_another_user(owner, other_subscriber):
    other_subscriber.upload_file(FILE_NAME, b"other")

    assert owner.get(FILE_PATH).content == b"private"


def test_does_not_delete_the_file_of_another_user(owner, other_user):
    other_user.delete(FILE_PATH)

    assert owner.get(FILE_PATH).content == b"private"


@pytest.mark.parametrize("name", [FILE_NAME, ERASURE_FILE_NAME])
def test_rejects_any_upload_from_a_user_who_never_subscribed(user, name):
    assert get_error(user.upload_file(name)) == (402, "entitlement_required")


def test_rejects_a_record_from_a_lapsed_subscriber(lapsed_owner):
    assert get_error(lapsed_owner.upload_file(FILE_NAME)) == (402, "entitlement_required")


def test_accepts_an_erasure_from_a_lapsed_subscriber(lapsed_owner):
    assert lapsed_owner.upload_file(ERASURE_FILE_NAME).status_code == 204


def test_accepts_an_erasure_after_the_subscription_moves(owner, other_user, app_store):
    other_user.put_subscription(app_store.sign_transaction())

    assert owner.upload_file(ERASURE_FILE_NAME).status_code == 204


def test_serves_a_file_to_a_lapsed_subscriber(lapsed_owner):
    assert lapsed_owner.get(FILE_PATH).content == b"private"


def test_deletes_a_file_for_a_lapsed_subscriber(lapsed_owner):
    lapsed_owner.delete(FILE_PATH)

    assert list_names(lapsed_owner) == []
