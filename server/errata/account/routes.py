from apiflask import APIBlueprint, EmptySchema
from sqlalchemy import delete

from errata.account.schemas import Account
from errata.analysis.usage import get_ai_usage
from errata.auth.models import User
from errata.auth.sessions import get_current_user_id, token_auth
from errata.database import db, release_connection
from errata.errors import ApiError, ErrorCode
from errata.subscriptions.entitlements import build_entitlement, find_subscription

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(Account)
@blueprint.doc(operation_id="getAccount")
def get_account() -> Account:
    """Get the caller's account, entitlement and AI usage."""
    user = db.session.get(User, get_current_user_id())
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted")
    subscription = find_subscription(user.id)
    release_connection()
    return Account(
        id=user.id,
        email=user.email,
        entitlement=build_entitlement(subscription),
        ai_usage=get_ai_usage(subscription),
    )


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteAccount")
def delete_account() -> str:
    """Delete the caller's account with its tokens and files."""
    db.session.execute(delete(User).where(User.id == get_current_user_id()))
    db.session.commit()
    return ""
