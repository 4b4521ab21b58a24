"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from collections import defaultdict
from typing import Any

from apiflask import APIFlask

from errata.errors import STATUS_BY_ERROR_CODE, ErrorCode, ErrorResponse

SCHEMA_PREFIX = "#/components/schemas/"


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_complete_document)


def describe_errors(*codes: ErrorCode) -> dict[Any, Any]:
    """Return the OpenAPI responses for `codes`, keyed by HTTP status."""
    codes_by_status = defaultdict(list)
    for code in codes:
        codes_by_status[str(STATUS_BY_ERROR_CODE[code])].append(code)
    return {
        status: {
            "description": ", ".join(status_codes),
            "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
        }
        for status, status_codes in codes_by_status.items()
    }


def _complete_document(document: Any) -> Any:
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_PREFIX + "{model}")
    document["components"]["schemas"].update(error_schema.pop("$defs"), ErrorResponse=error_schema)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            _add_common_errors(operation)
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return _flatten_schema_names(document)


def _add_common_errors(operation: dict[str, Any]) -> None:
    codes = [ErrorCode.SERVICE_UNAVAILABLE]
    if "security" in operation:
        codes.append(ErrorCode.UNAUTHORIZED)
    if "requestBody" in operation:
        codes += [ErrorCode.BAD_REQUEST, ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.VALIDATION_FAILED]
    responses = operation["responses"]
    for status, response in describe_errors(*codes).items():
        if status in responses:
            response["description"] += f", {responses[status]['description']}"
        responses[status] = response


def _flatten_schema_names(document: dict[str, Any]) -> Any:
    """Rename each nested schema from APIFlask's `Parent.Child` to `Child`."""
    components = document["components"]
    components["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in components["schemas"].items()
    }
    return json.loads(re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(document)))
