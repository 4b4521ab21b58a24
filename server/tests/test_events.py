"""Sockets connect to gunicorn and requests go to the in-process app, so events cross Redis."""

from contextlib import closing

import pytest

from harness.servers import wait_until
from tests.support.constants import EMAIL, FILE_NAME, LATER_DATE
from tests.support.socket_client import SocketClient


@pytest.fixture
def connect_socket(app, api_server, environment, exit_stack):
    channel = f"{environment['REDIS_KEY_PREFIX']}:events"

    def open_connection(auth):
        connection = exit_stack.enter_context(closing(SocketClient(api_server.url, auth)))
        # A process subscribes in the background, after its first connection.
        wait_until(lambda: app.extensions["redis"].pubsub_channels(channel))
        return connection

    return open_connection


def test_sends_sync_changed_to_another_device_on_upload(subscriber, sign_in, connect_socket):
    connection = connect_socket({"token": sign_in(EMAIL).token})

    subscriber.upload_file(FILE_NAME)

    assert connection.receive_events() == ["sync:changed"]


def test_sends_nothing_to_another_user(subscriber, other_user, connect_socket):
    connection = connect_socket({"token": other_user.token})

    subscriber.upload_file(FILE_NAME)

    assert connection.receive_events() == []


def test_sends_nothing_to_a_revoked_session(subscriber, sign_in, connect_socket):
    other_device = sign_in(EMAIL)
    connection = connect_socket({"token": other_device.token})
    other_device.delete("/auth/session")

    subscriber.upload_file(FILE_NAME)

    assert connection.receive_events() == []


def test_sends_nothing_to_a_deleted_account(subscriber, sign_in, app_store, connect_socket):
    connection = connect_socket({"token": subscriber.token})
    subscriber.delete("/account")

    sign_in(EMAIL).put_subscription(app_store.sign_transaction())

    assert connection.receive_events() == []


def test_sends_entitlement_changed_on_purchase(user, app_store, connect_socket):
    connection = connect_socket({"token": user.token})

    user.put_subscription(app_store.sign_transaction())

    assert connection.receive_events() == ["entitlement:changed"]


def test_sends_entitlement_changed_on_refund(subscriber, client, app_store, connect_socket):
    connection = connect_socket({"token": subscriber.token})
    refund = app_store.sign_transaction(signedDate=LATER_DATE, revocationDate=LATER_DATE)

    client.post_notification(app_store.sign_notification(refund))

    assert connection.receive_events() == ["entitlement:changed"]


def test_sends_entitlement_changed_to_the_previous_owner(
    subscriber, other_user, app_store, connect_socket
):
    connection = connect_socket({"token": subscriber.token})

    other_user.put_subscription(app_store.sign_transaction())

    assert connection.receive_events() == ["entitlement:changed"]


def test_sends_nothing_for_a_repeated_transaction(subscriber, app_store, connect_socket):
    connection = connect_socket({"token": subscriber.token})

    subscriber.put_subscription(app_store.sign_transaction())

    assert connection.receive_events() == []


@pytest.mark.parametrize("auth", [{}, {"token": "a.b.c"}, {"token": 1}, {"token": "\ud800"}])
def test_refuses_a_connection_without_a_valid_token(connect_socket, auth):
    assert connect_socket(auth).connect_response == {"message": "unauthorized"}
