import json

import pytest

from errata.analysis.prompts import ANALYSIS_PROMPT
from harness.api_client import ANALYSIS_REQUEST, WEAK_POINT
from tests.support.constants import LATER_DATE
from tests.support.helpers import get_error


def get_user_data(model):
    return json.loads(model.requests[0].json["messages"][1]["content"])


def get_json_schema(model):
    return model.requests[0].json["response_format"]["json_schema"]


@pytest.mark.parametrize("path", ["/analysis", "/summary"])
def test_requires_an_entitlement(user, path):
    assert get_error(user.post(path, json={})) == (402, "entitlement_required")


def test_rejects_a_lapsed_subscriber(user, app_store):
    user.put_subscription(app_store.sign_transaction(expiresDate=LATER_DATE))

    assert get_error(user.post_analysis()) == (402, "entitlement_required")


def test_sends_the_mistake_as_json_in_the_user_message(subscriber, model):
    subscriber.post_analysis(problemText='解方程 "}\n{x²}', correctAnswer=None)

    assert get_user_data(model) == {
        "problemText": '解方程 "}\n{x²}',
        "wrongAnswer": "x = 7",
        "subject": "Math",
        "errorType": "calculation",
    }


def test_keeps_the_mistake_out_of_the_system_prompt(subscriber, model):
    subscriber.post_analysis()

    assert model.requests[0].json["messages"][0] == {"role": "system", "content": ANALYSIS_PROMPT}


def test_sends_the_weak_points_and_language_for_a_summary(subscriber, model):
    subscriber.post_summary(language="zh-Hans-CN")

    assert get_user_data(model) == {"weakPoints": [WEAK_POINT], "language": "zh-Hans-CN"}


def test_calls_chat_completions_with_the_configured_model(subscriber, model):
    subscriber.post_analysis()

    [request] = model.requests
    assert (request.path, request.json["model"]) == ("/v1/chat/completions", "test-model")


def test_requests_a_strict_json_schema(subscriber, model):
    subscriber.post_analysis()

    json_schema = get_json_schema(model)
    assert (json_schema["strict"], json_schema["schema"]["additionalProperties"]) == (True, False)


def test_requires_every_reply_field_in_the_json_schema(subscriber, model):
    subscriber.post_analysis()

    required_fields = get_json_schema(model)["schema"]["required"]
    assert required_fields == ["cause", "solutionSteps", "knowledgePoints", "suggestion"]


@pytest.mark.parametrize(
    ("environment_overrides", "expected_header"),
    [({}, None), ({"LLM_API_KEY": "key"}, "Bearer key")],
)
def test_sends_the_api_key_if_configured(subscriber, model, expected_header):
    subscriber.post_analysis()

    assert model.requests[0].headers.get("Authorization") == expected_header


def test_counts_length_limits_in_code_points(subscriber):
    fields = {"problemText": "🧮" * 5000, "wrongAnswer": "🧮" * 2000, "subject": "🧮" * 40}

    response = subscriber.post("/analysis", content=json.dumps(ANALYSIS_REQUEST | fields))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"problemText": " \n"},
        {"problemText": "x" * 5001},
        {"problemText": "a\x00b"},
        {"problemText": 12},
        {"wrongAnswer": "x" * 2001},
        {"correctAnswer": ["4"]},
        {"subject": "x" * 41},
        {"errorType": "typo"},
    ],
)
def test_rejects_an_invalid_analysis_field(subscriber, fields):
    assert get_error(subscriber.post_analysis(**fields)) == (422, "validation_failed")


@pytest.mark.parametrize(
    "fields",
    [
        {"weakPoints": []},
        {"weakPoints": [WEAK_POINT] * 11},
        {"weakPoints": [WEAK_POINT | {"name": "x" * 81}]},
        {"weakPoints": [WEAK_POINT | {"weakness": 1.1}]},
        {"weakPoints": [WEAK_POINT | {"mistakeCount": "4"}]},
        {"language": "in rhyming French"},
    ],
)
def test_rejects_an_invalid_summary_field(subscriber, fields):
    assert get_error(subscriber.post_summary(**fields)) == (422, "validation_failed")
