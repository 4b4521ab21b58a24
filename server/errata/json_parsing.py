"""Strict parsing of JSON request bodies."""

from typing import Any, NoReturn

from flask import Request
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json

from errata.errors import ApiError, ErrorCode


class StrictJsonProvider(DefaultJSONProvider):
    """Unlike `json.loads`, raises ValueError for NaN, lone surrogates and very deep nesting."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


class ApiRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        raise ApiError(ErrorCode.BAD_REQUEST, f"The request body is not valid Unicode JSON: {e}")
