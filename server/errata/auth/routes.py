from apiflask import APIBlueprint, EmptySchema
from flask import request

from errata.auth.codes import CODE_LIFETIME_SECONDS, consume_code, create_code
from errata.auth.schemas import SendCodeRequest, SentCode, SessionToken, VerifyCodeRequest
from errata.auth.sessions import create_session, get_current_session, revoke_session, token_auth
from errata.auth.tasks import enqueue_code_mail
from errata.errors import ApiError, ErrorCode
from errata.openapi import describe_errors
from errata.rate_limits import limiter

CODE_LIMIT_PER_EMAIL = "5 per hour; 15 per day"
# A whole school can share one IP address.
CODE_LIMIT_PER_IP_ADDRESS = "300 per hour"

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def _get_request_email() -> str:
    return SendCodeRequest.model_validate(request.get_json(force=True)).email


@blueprint.post("/code")
@blueprint.input(SendCodeRequest, arg_name="body")
@limiter.limit(CODE_LIMIT_PER_IP_ADDRESS)
@limiter.limit(CODE_LIMIT_PER_EMAIL, key_func=_get_request_email)
@blueprint.output(SentCode, status_code=202)
@blueprint.doc(operation_id="sendCode", responses=describe_errors(ErrorCode.RATE_LIMITED))
def send_code(body: SendCodeRequest) -> SentCode:
    """Email a six-digit sign-in code."""
    enqueue_code_mail(body.email, create_code(body.email))
    return SentCode(expires_in_seconds=CODE_LIFETIME_SECONDS)


@blueprint.post("/verify")
@blueprint.input(VerifyCodeRequest, arg_name="body")
@blueprint.output(SessionToken)
@blueprint.doc(operation_id="verifyCode", responses=describe_errors(ErrorCode.INVALID_CODE))
def verify_code(body: VerifyCodeRequest) -> SessionToken:
    """Exchange a sign-in code for a token."""
    if not consume_code(body.email, body.code):
        raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired or out of attempts")
    return SessionToken(token=create_session(body.email))


@blueprint.delete("/session")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteSession")
def delete_session() -> str:
    """Revoke the caller's token."""
    revoke_session(get_current_session().id)
    return ""
