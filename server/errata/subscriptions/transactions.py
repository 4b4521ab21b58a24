"""Decodes the App Store's signed transactions and notifications."""

from dataclasses import dataclass
from typing import Annotated, Any, Literal, Protocol, TypeVar

from flask import Flask, current_app
from pydantic import AwareDatetime, ConfigDict, Field, ValidationError

from errata.errors import ApiError, ErrorCode
from errata.schemas import CamelCaseModel
from errata.subscriptions.schemas import ProductId

BundleId = Literal["app.errata.notebook"]


class InvalidTransactionError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(ErrorCode.INVALID_TRANSACTION, f"Invalid signed data: {reason}")


class TransactionVerifier(Protocol):
    def verify_payload(self, signed_data: str) -> dict[str, Any]:
        """Return the payload of authentic `signed_data`, or raise InvalidTransactionError."""


class AppStorePayload(CamelCaseModel):
    model_config = ConfigDict(val_temporal_unit="milliseconds")


class Transaction(AppStorePayload):
    bundle_id: BundleId
    # App Review makes its purchases in Sandbox, with the production build.
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: Annotated[str, Field(pattern=r"^[[:graph:]]{1,128}$")]
    product_id: ProductId
    signed_date: AwareDatetime
    purchase_date: AwareDatetime | None = None
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class RenewalInfo(AppStorePayload):
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(AppStorePayload):
    bundle_id: BundleId
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(AppStorePayload):
    data: NotificationData | None = None


@dataclass(frozen=True)
class SubscriptionUpdate:
    transaction: Transaction
    renewal_info: RenewalInfo | None = None


PayloadT = TypeVar("PayloadT", bound=AppStorePayload)


def init_transaction_verifier(app: Flask, verifier: TransactionVerifier) -> None:
    app.extensions["transaction_verifier"] = verifier


def decode_transaction(signed_transaction: str) -> SubscriptionUpdate:
    return SubscriptionUpdate(_decode_payload(Transaction, signed_transaction))


def decode_notification(signed_payload: str) -> SubscriptionUpdate | None:
    """Return the update in `signed_payload`, or None for a type without one, such as TEST."""
    data = _decode_payload(Notification, signed_payload).data
    if data is None or data.signed_transaction_info is None:
        return None
    transaction = _decode_payload(Transaction, data.signed_transaction_info)
    if data.signed_renewal_info is None:
        return SubscriptionUpdate(transaction)
    return SubscriptionUpdate(transaction, _decode_payload(RenewalInfo, data.signed_renewal_info))


def _decode_payload(payload_class: type[PayloadT], signed_data: str) -> PayloadT:
    verifier: TransactionVerifier = current_app.extensions["transaction_verifier"]
    try:
        return payload_class.model_validate(verifier.verify_payload(signed_data))
    except ValidationError as error:
        first_error = error.errors()[0]
        field_path = ".".join(map(str, first_error["loc"]))
        raise InvalidTransactionError(f"{field_path}: {first_error['msg']}") from error
