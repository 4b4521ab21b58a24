"""Converts every exception into an `ErrorResponse`."""

import kombu.exceptions
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from gunicorn.http.errors import ParseException
from psycopg.errors import ForeignKeyViolation
from redis import RedisError
from werkzeug.exceptions import RequestEntityTooLarge

from errata.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, ErrorResponse

POSTGRESQL_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)
REDIS_ERRORS = (RedisError, kombu.exceptions.OperationalError)

FRAMEWORK_ERROR_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    422: ErrorCode.VALIDATION_FAILED,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_framework_error)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(ParseException, _handle_malformed_chunk)
    app.register_error_handler(sqlalchemy.exc.IntegrityError, _handle_integrity_error)
    for error_class in (*POSTGRESQL_ERRORS, *REDIS_ERRORS):
        app.register_error_handler(error_class, _handle_outage)


def build_error_response(code: ErrorCode, message: str) -> Response:
    response = jsonify(ErrorResponse(code=code, message=message).model_dump())
    response.status_code = STATUS_BY_ERROR_CODE[code]
    return response


def _handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.code, str(error))


def _handle_framework_error(error: HTTPError) -> Response:
    code = FRAMEWORK_ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    field_errors = [
        f"{field}: {messages[0]}"
        for messages_by_field in error.detail.values()
        for field, messages in messages_by_field.items()
    ]
    response = build_error_response(code, "; ".join(field_errors) or str(error.message))
    response.headers.update(error.headers)
    return response


def _handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body must be at most {request.max_content_length} bytes"
    return build_error_response(ErrorCode.PAYLOAD_TOO_LARGE, message)


def _handle_malformed_chunk(_error: ParseException) -> Response:
    # The exception's message quotes the request body, so it must not reach the log.
    return build_error_response(ErrorCode.BAD_REQUEST, "The chunked request body is malformed")


def _handle_integrity_error(error: sqlalchemy.exc.IntegrityError) -> Response:
    if not isinstance(error.orig, ForeignKeyViolation):
        raise error
    # Every foreign key references users.id.
    return build_error_response(ErrorCode.UNAUTHORIZED, "The account was deleted")


def _handle_outage(error: Exception) -> Response:
    service_name = "PostgreSQL" if isinstance(error, POSTGRESQL_ERRORS) else "Redis"
    current_app.logger.error("%s is unavailable: %s", service_name, error)
    return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, f"{service_name} is unavailable")
