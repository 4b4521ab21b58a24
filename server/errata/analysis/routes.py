from apiflask import APIBlueprint
from flask import Response, current_app
from flask_limiter import RateLimitExceeded

from errata.analysis.model_client import ModelError, get_model_client
from errata.analysis.prompts import ANALYSIS_PROMPT, SUMMARY_PROMPT
from errata.analysis.schemas import (
    Analysis,
    AnalysisReply,
    AnalysisRequest,
    Summary,
    SummaryReply,
    SummaryRequest,
)
from errata.analysis.usage import enforce_daily_limit
from errata.auth.sessions import token_auth
from errata.error_handlers import build_error_response
from errata.errors import ErrorCode
from errata.openapi import describe_errors
from errata.subscriptions.entitlements import require_entitlement

ERROR_RESPONSES = describe_errors(
    ErrorCode.ENTITLEMENT_REQUIRED,
    ErrorCode.DAILY_LIMIT_REACHED,
    ErrorCode.MODEL_FAILED,
    ErrorCode.MODEL_TIMEOUT,
)

blueprint = APIBlueprint("analysis", __name__)


# Decorators run from the top, so a 401, 402 or 422 does not count against the daily limit.
@blueprint.post("/analysis")
@blueprint.auth_required(token_auth)
@require_entitlement
@blueprint.input(AnalysisRequest, arg_name="body")
@enforce_daily_limit
@blueprint.output(Analysis)
@blueprint.doc(operation_id="createAnalysis", responses=ERROR_RESPONSES)
def create_analysis(body: AnalysisRequest) -> Analysis:
    """Diagnose a wrong answer."""
    result = get_model_client().generate_reply(ANALYSIS_PROMPT, body, AnalysisReply)
    return Analysis(**dict(result.reply), model=result.model_name)


@blueprint.post("/summary")
@blueprint.auth_required(token_auth)
@require_entitlement
@blueprint.input(SummaryRequest, arg_name="body")
@enforce_daily_limit
@blueprint.output(Summary)
@blueprint.doc(operation_id="createSummary", responses=ERROR_RESPONSES)
def create_summary(body: SummaryRequest) -> Summary:
    """Summarize weak points in one paragraph."""
    result = get_model_client().generate_reply(SUMMARY_PROMPT, body, SummaryReply)
    return Summary(text=result.reply.text, model=result.model_name)


@blueprint.errorhandler(RateLimitExceeded)
def handle_daily_limit(error: RateLimitExceeded) -> Response:
    message = f"AI requests are limited to {error.description}"
    return build_error_response(ErrorCode.DAILY_LIMIT_REACHED, message)


@blueprint.errorhandler(ModelError)
def handle_model_error(error: ModelError) -> Response:
    current_app.logger.warning("%s", error)
    return build_error_response(error.code, str(error))
