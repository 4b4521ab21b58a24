import pytest

from harness.app_store import generate_app_store
from tests.support.constants import EARLIER_DATE, LATER_DATE
from tests.support.helpers import count_concurrent_statuses, get_entitlement, get_error


def test_grants_the_entitlement_for_a_valid_transaction(user, app_store):
    assert user.put_subscription(app_store.sign_transaction()).json() == {
        "isActive": True,
        "expiresAt": "2099-01-01T00:00:00Z",
        "productId": "errata.plus.monthly",
    }


@pytest.mark.parametrize(
    "fields", [{"environment": "Sandbox"}, {"productId": "errata.plus.yearly"}]
)
def test_accepts_each_environment_and_product(user, app_store, fields):
    assert user.put_subscription(app_store.sign_transaction(**fields)).json()["isActive"] is True


def test_rejects_a_forged_transaction(user):
    response = user.put_subscription(generate_app_store().sign_transaction())

    assert get_error(response) == (422, "invalid_transaction")


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "errata.other"},
        {"environment": "Xcode"},
        {"expiresDate": None},
    ],
)
def test_rejects_an_authentic_transaction_with_an_invalid_field(user, app_store, fields):
    response = user.put_subscription(app_store.sign_transaction(**fields))

    assert get_error(response) == (422, "invalid_transaction")


@pytest.mark.parametrize("field_name", ["expiresDate", "revocationDate"])
def test_stores_an_expired_or_refunded_transaction_as_inactive(user, app_store, field_name):
    transaction = app_store.sign_transaction(**{field_name: LATER_DATE})

    assert user.put_subscription(transaction).json() == {
        "isActive": False,
        "expiresAt": "2025-07-01T00:00:00Z",
        "productId": "errata.plus.monthly",
    }


def test_ignores_a_transaction_with_an_older_signed_date(subscriber, app_store):
    transaction = app_store.sign_transaction(signedDate=EARLIER_DATE, expiresDate=LATER_DATE)

    assert subscriber.put_subscription(transaction).json()["expiresAt"] == "2099-01-01T00:00:00Z"


def test_prefers_the_active_one_of_two_subscriptions(subscriber, app_store):
    transaction = app_store.sign_transaction(originalTransactionId="2", expiresDate=LATER_DATE)

    assert subscriber.put_subscription(transaction).json()["isActive"] is True


def test_moves_the_subscription_to_the_last_account_to_present_it(
    subscriber, other_user, app_store
):
    other_user.put_subscription(app_store.sign_transaction(signedDate=EARLIER_DATE))

    assert get_entitlement(other_user)["isActive"] is True
    assert get_entitlement(subscriber)["isActive"] is False


def test_entitles_one_of_the_accounts_that_present_it_concurrently(sign_in, app_store):
    users = [sign_in(f"user{index}@example.com") for index in range(8)]
    transaction = app_store.sign_transaction()

    statuses = count_concurrent_statuses(
        8, lambda index: users[index].put_subscription(transaction)
    )

    assert statuses == {200: 8}
    assert sum(get_entitlement(user)["isActive"] for user in users) == 1


def test_remembers_a_refund_after_the_account_is_deleted(subscriber, other_user, app_store):
    refund = app_store.sign_transaction(signedDate=LATER_DATE, revocationDate=LATER_DATE)
    subscriber.put_subscription(refund)
    subscriber.delete("/account")

    assert other_user.put_subscription(app_store.sign_transaction()).json()["isActive"] is False
