import pytest

from harness.app_store import BUNDLE_ID, generate_app_store, to_milliseconds
from tests.support.constants import EARLIER_DATE, LATER_DATE
from tests.support.helpers import get_entitlement, get_error

GRACE_PERIOD = {"gracePeriodExpiresDate": to_milliseconds("2098-01-01")}


@pytest.fixture
def send_notification(client, app_store):
    def post_signed_notification(renewal_fields=None, **transaction_fields):
        transaction = app_store.sign_transaction(**{"signedDate": LATER_DATE} | transaction_fields)
        payload = app_store.sign_notification(transaction, **renewal_fields or {})
        client.post_notification(payload).raise_for_status()

    return post_signed_notification


def test_extends_the_entitlement_on_renewal(subscriber, send_notification):
    send_notification(purchaseDate=LATER_DATE, expiresDate=to_milliseconds("2099-02-01"))

    assert get_entitlement(subscriber)["expiresAt"] == "2099-02-01T00:00:00Z"


def test_ends_the_entitlement_on_expiry(subscriber, send_notification):
    send_notification(expiresDate=LATER_DATE)

    assert get_entitlement(subscriber)["isActive"] is False


def test_ends_the_entitlement_on_refund(subscriber, send_notification):
    send_notification(revocationDate=LATER_DATE)

    assert get_entitlement(subscriber)["isActive"] is False


def test_restores_the_entitlement_when_a_refund_is_reversed(subscriber, send_notification):
    send_notification(revocationDate=LATER_DATE)

    send_notification(signedDate=LATER_DATE + 1)

    assert get_entitlement(subscriber)["isActive"] is True


def test_keeps_the_entitlement_when_a_past_period_is_refunded(subscriber, send_notification):
    send_notification(purchaseDate=EARLIER_DATE, revocationDate=LATER_DATE)

    assert get_entitlement(subscriber)["isActive"] is True


def test_applies_a_renewal_that_arrives_after_the_refund_of_a_past_period(
    subscriber, send_notification
):
    send_notification(signedDate=LATER_DATE + 1, revocationDate=LATER_DATE + 1)

    send_notification(signedDate=LATER_DATE, purchaseDate=LATER_DATE)

    assert get_entitlement(subscriber)["isActive"] is True


def test_keeps_the_entitlement_during_a_grace_period(subscriber, send_notification):
    send_notification(GRACE_PERIOD, expiresDate=LATER_DATE)

    assert get_entitlement(subscriber) == {
        "isActive": True,
        "expiresAt": "2098-01-01T00:00:00Z",
        "productId": "errata.plus.monthly",
    }


def test_keeps_the_grace_period_when_the_app_resends_the_transaction(
    subscriber, send_notification, app_store
):
    send_notification(GRACE_PERIOD, expiresDate=LATER_DATE)
    transaction = app_store.sign_transaction(signedDate=LATER_DATE + 1, expiresDate=LATER_DATE)

    assert subscriber.put_subscription(transaction).json()["isActive"] is True


def test_ignores_a_notification_with_an_older_signed_date(subscriber, send_notification):
    send_notification(signedDate=EARLIER_DATE, expiresDate=EARLIER_DATE)

    assert get_entitlement(subscriber)["isActive"] is True


def test_stores_a_refund_that_precedes_any_account(user, send_notification, app_store):
    send_notification(revocationDate=LATER_DATE)

    assert user.put_subscription(app_store.sign_transaction()).json()["isActive"] is False


@pytest.mark.parametrize("fields", [{"data": {"bundleId": BUNDLE_ID}}, {"summary": {}}])
def test_acknowledges_a_notification_without_a_transaction(client, app_store, fields):
    assert client.post_notification(app_store.sign_payload(**fields)).status_code == 204


def test_rejects_a_forged_notification(client, app_store):
    payload = generate_app_store().sign_notification(app_store.sign_transaction())

    assert get_error(client.post_notification(payload)) == (422, "invalid_transaction")


def test_rejects_a_forged_transaction_in_an_authentic_notification(client, app_store):
    payload = app_store.sign_notification(generate_app_store().sign_transaction())

    assert get_error(client.post_notification(payload)) == (422, "invalid_transaction")
