"""Derives a user's entitlement from the stored subscriptions."""

from collections.abc import Callable
from datetime import UTC
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import g
from sqlalchemy import select

from errata.auth.sessions import get_current_user_id
from errata.database import db, release_connection
from errata.errors import ApiError, ErrorCode
from errata.subscriptions.models import Subscription
from errata.subscriptions.schemas import Entitlement, ProductId

P = ParamSpec("P")
R = TypeVar("R")


class EntitlementRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ENTITLEMENT_REQUIRED, "The account has no active entitlement")


def find_subscription(user_id: UUID) -> Subscription | None:
    """Return the subscription of `user_id` that grants access the longest, active or not."""
    subscriptions = db.session.scalars(select(Subscription).where(Subscription.user_id == user_id))
    return max(
        subscriptions,
        key=lambda subscription: (subscription.is_active, subscription.entitlement_expires_at),
        default=None,
    )


def build_entitlement(subscription: Subscription | None) -> Entitlement:
    if subscription is None:
        return Entitlement(is_active=False, expires_at=None, product_id=None)
    return Entitlement(
        is_active=subscription.is_active,
        expires_at=subscription.entitlement_expires_at.astimezone(UTC),
        product_id=ProductId(subscription.product_id),
    )


def require_entitlement(view: Callable[P, R]) -> Callable[P, R]:
    """Decorate `view` to respond with 402 unless the caller has an active subscription."""

    @wraps(view)
    def check_entitlement(*args: P.args, **kwargs: P.kwargs) -> R:
        subscription = find_subscription(get_current_user_id())
        release_connection()
        if subscription is None or not subscription.is_active:
            raise EntitlementRequiredError
        g.subscription = subscription
        return view(*args, **kwargs)

    return check_entitlement


def get_current_subscription() -> Subscription:
    """Return the caller's subscription, in a route decorated with `require_entitlement`."""
    subscription: Subscription = g.subscription
    return subscription
