from apiflask import APIBlueprint, EmptySchema

from errata.auth.sessions import get_current_user_id, token_auth
from errata.errors import ErrorCode
from errata.openapi import describe_errors
from errata.subscriptions.entitlements import build_entitlement, find_subscription
from errata.subscriptions.schemas import (
    AppStoreNotificationRequest,
    Entitlement,
    SubscriptionRequest,
)
from errata.subscriptions.transactions import decode_notification, decode_transaction
from errata.subscriptions.updates import save_subscription

ERROR_RESPONSES = describe_errors(ErrorCode.INVALID_TRANSACTION)

blueprint = APIBlueprint("subscriptions", __name__)


@blueprint.put("/subscription")
@blueprint.auth_required(token_auth)
@blueprint.input(SubscriptionRequest, arg_name="body")
@blueprint.output(Entitlement)
@blueprint.doc(operation_id="updateSubscription", responses=ERROR_RESPONSES)
def update_subscription(body: SubscriptionRequest) -> Entitlement:
    """Verify a transaction and attach its subscription to the caller's account."""
    user_id = get_current_user_id()
    save_subscription(decode_transaction(body.signed_transaction), new_owner_id=user_id)
    return build_entitlement(find_subscription(user_id))


@blueprint.post("/app-store/notifications")
@blueprint.input(AppStoreNotificationRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="receiveAppStoreNotification", responses=ERROR_RESPONSES)
def receive_notification(body: AppStoreNotificationRequest) -> str:
    """Receive an App Store Server Notification, version 2."""
    update = decode_notification(body.signed_payload)
    if update is not None:
        save_subscription(update)
    return ""
