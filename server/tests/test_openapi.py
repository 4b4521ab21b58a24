import json

import schemathesis
from hypothesis import HealthCheck, settings
from openapi_spec_validator import validate
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.environment import SERVER_DIRECTORY
from dev.sample_replies import DEFAULT_ANALYSIS
from errata.app import create_base_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


def test_openapi_file_is_valid():
    validate(json.loads(OPENAPI_PATH.read_text()))


def test_openapi_file_matches_the_routes():
    assert json.loads(OPENAPI_PATH.read_text()) == create_base_app().spec


@schema.parametrize()
@settings(max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_get_a_documented_response(case, api_server, subscriber, model):
    # The sample summary repeats its input, and a reply with a control character is a 502.
    model.set_content(json.dumps({**DEFAULT_ANALYSIS, "text": "Practice."}))

    case.call_and_validate(
        base_url=api_server.url,
        headers={"Authorization": f"Bearer {subscriber.token}"},
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
