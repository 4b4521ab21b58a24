import pytest

from tests.support.constants import FILE_NAME, FILE_PATH, OTHER_FILE_NAME
from tests.support.helpers import get_error, list_names


def get_etag(client):
    return client.get("/sync/files").headers["ETag"]


def get_listing_status(client, etag):
    return client.get("/sync/files", headers={"If-None-Match": etag}).status_code


@pytest.mark.parametrize("content", [b"", b"{}\r\n", bytes(range(256))], ids=len)
def test_downloads_the_uploaded_bytes(subscriber, content):
    subscriber.upload_file(FILE_NAME, content)

    assert subscriber.get(FILE_PATH).content == content


def test_replaces_a_file_of_the_same_name(subscriber):
    subscriber.upload_file(FILE_NAME, b"first")

    subscriber.upload_file(FILE_NAME, b"second")

    assert subscriber.get(FILE_PATH).content == b"second"


def test_responds_404_for_a_missing_file(user):
    assert get_error(user.get(FILE_PATH)) == (404, "not_found")


def test_lists_the_uploaded_names(subscriber):
    subscriber.upload_file(FILE_NAME)
    subscriber.upload_file(OTHER_FILE_NAME)

    assert list_names(subscriber) == [FILE_NAME, OTHER_FILE_NAME]


def test_deletes_the_named_file_only(subscriber):
    subscriber.upload_file(FILE_NAME)
    subscriber.upload_file(OTHER_FILE_NAME)

    subscriber.delete(FILE_PATH)

    assert list_names(subscriber) == [OTHER_FILE_NAME]


def test_accepts_the_deletion_of_a_missing_file(user):
    assert user.delete(FILE_PATH).status_code == 204


@pytest.mark.parametrize("etag_prefix", ["", "W/"])
def test_responds_304_to_the_current_etag(subscriber, etag_prefix):
    subscriber.upload_file(FILE_NAME)

    assert get_listing_status(subscriber, etag_prefix + get_etag(subscriber)) == 304


def test_changes_the_etag_on_upload(subscriber):
    subscriber.upload_file(FILE_NAME)
    etag = get_etag(subscriber)

    subscriber.upload_file(OTHER_FILE_NAME)

    assert get_listing_status(subscriber, etag) == 200


def test_changes_the_etag_on_deletion(subscriber):
    subscriber.upload_file(FILE_NAME, b"")
    etag = get_etag(subscriber)

    subscriber.delete(FILE_PATH)

    assert get_listing_status(subscriber, etag) == 200


def test_accepts_the_name_of_a_future_format(subscriber):
    name = f"v27.voiceMemo.{'a' * 64}.1700000000000.{'_' * 64}.1800000000000"

    assert subscriber.upload_file(name).status_code == 204


@pytest.mark.parametrize(
    "name",
    [
        "notes.json",
        f"..%2F{FILE_NAME}",
        f"images/{FILE_NAME}",
        f"..%5C{FILE_NAME}",
        f"{FILE_NAME}%00",
        f"{FILE_NAME}%20",
        f"v1.note.{'a' * 65}.1.w.0",
        "v1.note.é.1.w.0",
    ],
)
def test_rejects_a_malformed_name(subscriber, name):
    assert get_error(subscriber.upload_file(name)) == (422, "validation_failed")


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"json": {"file": "text"}},
        {"files": {"other": b"{}"}},
        {"content": b"--a\r\n", "headers": {"Content-Type": "multipart/form-data; boundary=a"}},
    ],
)
def test_rejects_an_upload_without_a_file_part(subscriber, body):
    assert get_error(subscriber.put(FILE_PATH, **body)) == (422, "validation_failed")
