"""The error codes of the API and the body that carries them."""

from enum import StrEnum, auto

from errata.schemas import CamelCaseModel


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHORIZED = auto()
    INVALID_CODE = auto()
    ENTITLEMENT_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    STORAGE_QUOTA_EXCEEDED = auto()
    VALIDATION_FAILED = auto()
    INVALID_TRANSACTION = auto()
    RATE_LIMITED = auto()
    DAILY_LIMIT_REACHED = auto()
    INTERNAL_ERROR = auto()
    MODEL_FAILED = auto()
    SERVICE_UNAVAILABLE = auto()
    MODEL_TIMEOUT = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.ENTITLEMENT_REQUIRED: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.STORAGE_QUOTA_EXCEEDED: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_TRANSACTION: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.DAILY_LIMIT_REACHED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MODEL_FAILED: 502,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.MODEL_TIMEOUT: 504,
}


class ErrorResponse(CamelCaseModel):
    code: ErrorCode
    message: str
    """The cause, in technical English. Clients branch on `code`."""


class ApiError(Exception):
    """Ends the request with an `ErrorResponse` and the HTTP status of `code`."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
