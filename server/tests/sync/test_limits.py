import pytest
from sqlalchemy import update

from errata.database import db
from errata.sync.models import SyncState
from tests.support.constants import ERASURE_FILE_NAME, FILE_NAME, FILE_PATH, OTHER_FILE_NAME
from tests.support.helpers import count_concurrent_statuses, get_error, select_values

MEBIBYTE = 1024**2
GIBIBYTE = 1024**3


@pytest.fixture
def set_free_bytes(app, subscriber):
    """Uploads 10 bytes as FILE_NAME, and returns a function that fills the rest of the quota."""
    subscriber.upload_file(FILE_NAME, b"0123456789")

    def update_used_bytes(free_bytes):
        with app.app_context():
            db.session.execute(update(SyncState).values(used_bytes=5 * GIBIBYTE - free_bytes))
            db.session.commit()

    return update_used_bytes


def test_accepts_a_file_of_10_mebibytes(subscriber):
    assert subscriber.upload_file(FILE_NAME, bytes(10 * MEBIBYTE)).status_code == 204


@pytest.mark.parametrize("size", [10 * MEBIBYTE + 1, 11 * MEBIBYTE])
def test_rejects_a_file_over_10_mebibytes(subscriber, size):
    assert get_error(subscriber.upload_file(FILE_NAME, bytes(size))) == (413, "payload_too_large")


def test_accepts_a_file_that_fills_the_quota(subscriber, set_free_bytes):
    set_free_bytes(10)

    assert subscriber.upload_file(OTHER_FILE_NAME, bytes(10)).status_code == 204


def test_rejects_a_file_that_exceeds_the_quota(subscriber, set_free_bytes):
    set_free_bytes(10)

    response = subscriber.upload_file(OTHER_FILE_NAME, bytes(11))

    assert get_error(response) == (413, "storage_quota_exceeded")


def test_accepts_an_erasure_when_the_quota_is_full(subscriber, set_free_bytes):
    set_free_bytes(0)

    assert subscriber.upload_file(ERASURE_FILE_NAME).status_code == 204


def test_limits_erasures_to_10_mebibytes_over_the_quota(subscriber, set_free_bytes):
    set_free_bytes(-10 * MEBIBYTE)

    assert get_error(subscriber.upload_file(ERASURE_FILE_NAME)) == (413, "storage_quota_exceeded")


def test_keeps_the_previous_content_when_a_replacement_is_rejected(subscriber, set_free_bytes):
    set_free_bytes(0)

    subscriber.upload_file(FILE_NAME, bytes(11))

    assert subscriber.get(FILE_PATH).content == b"0123456789"


def test_frees_quota_on_deletion(subscriber, set_free_bytes):
    set_free_bytes(0)

    subscriber.delete(FILE_PATH)

    assert subscriber.upload_file(OTHER_FILE_NAME, bytes(10)).status_code == 204


def test_enforces_the_quota_across_concurrent_uploads(subscriber, set_free_bytes):
    set_free_bytes(50)

    statuses = count_concurrent_statuses(
        20, lambda index: subscriber.upload_file(f"v1.note.{index}.1.w.0", bytes(10))
    )

    assert statuses == {204: 5, 413: 15}


def test_counts_concurrent_uploads_of_one_name_once(app, subscriber):
    statuses = count_concurrent_statuses(20, lambda _: subscriber.upload_file(FILE_NAME, bytes(10)))

    assert statuses == {204: 20}
    assert select_values(app, SyncState.used_bytes) == [10]
