from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from errata.schemas import CamelCaseModel

SignedData = Annotated[str, Field(min_length=1, max_length=100_000)]


class ProductId(StrEnum):
    MONTHLY = "errata.plus.monthly"
    YEARLY = "errata.plus.yearly"


class SubscriptionRequest(CamelCaseModel):
    signed_transaction: SignedData
    """The JWS representation of a StoreKit 2 transaction."""


class AppStoreNotificationRequest(CamelCaseModel):
    signed_payload: SignedData


class Entitlement(CamelCaseModel):
    is_active: bool
    expires_at: datetime | None
    """When access ends or ended, grace period included. Null without a subscription."""
    product_id: ProductId | None
