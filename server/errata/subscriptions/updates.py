"""Stores verified transactions, which can arrive repeatedly and in any order."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from errata.database import db
from errata.events import Event, emit_event
from errata.subscriptions.entitlements import build_entitlement
from errata.subscriptions.models import Subscription
from errata.subscriptions.transactions import SubscriptionUpdate, Transaction


def save_subscription(update: SubscriptionUpdate, new_owner_id: UUID | None = None) -> None:
    """Store `update`, move the subscription to `new_owner_id` if given, and emit any change."""
    subscription = _lock_subscription(update.transaction)
    previous_owner_id = subscription.user_id
    previous_entitlement = build_entitlement(subscription)

    if not _is_stale(update.transaction, subscription):
        _apply_update(update, subscription)
    owner_id = new_owner_id or previous_owner_id
    subscription.user_id = owner_id
    db.session.commit()

    if owner_id != previous_owner_id or build_entitlement(subscription) != previous_entitlement:
        for user_id in {previous_owner_id, owner_id}:
            if user_id is not None:
                emit_event(Event.ENTITLEMENT_CHANGED, user_id)


def _lock_subscription(transaction: Transaction) -> Subscription:
    """Lock and return the row of `transaction`, inserting it if it is missing."""
    db.session.execute(
        insert(Subscription)
        .values(
            original_transaction_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            signed_at=transaction.signed_date,
            expires_at=transaction.expires_date,
        )
        .on_conflict_do_nothing()
    )
    return db.session.get_one(
        Subscription, transaction.original_transaction_id, with_for_update=True
    )


def _is_stale(transaction: Transaction, subscription: Subscription) -> bool:
    """Order by billing period, then by signedDate within one period."""
    # The refund of a past period can be signed after the renewal, and must not override it.
    purchase_date, stored_purchase_date = transaction.purchase_date, subscription.purchased_at
    if purchase_date and stored_purchase_date and purchase_date != stored_purchase_date:
        return purchase_date < stored_purchase_date
    return transaction.signed_date < subscription.signed_at


def _apply_update(update: SubscriptionUpdate, subscription: Subscription) -> None:
    transaction = update.transaction
    subscription.product_id = transaction.product_id
    subscription.signed_at = transaction.signed_date
    subscription.purchased_at = transaction.purchase_date
    subscription.expires_at = transaction.expires_date
    subscription.revoked_at = transaction.revocation_date
    if update.renewal_info is not None:
        subscription.grace_period_expires_at = update.renewal_info.grace_period_expires_date
