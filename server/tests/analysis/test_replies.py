import json
import logging
from threading import Event

import pytest
from werkzeug import Response

from harness.api_client import ApiClient
from harness.servers import run_api_server
from tests.support.helpers import get_error

REPLY = {
    "cause": "You added 3.",
    "solutionSteps": ["$2x = 8$", "$x = 4$"],
    "knowledgePoints": ["linear equations"],
    "suggestion": "Substitute your result.",
}


def build_content(**overrides):
    return json.dumps(REPLY | overrides)


@pytest.fixture
def teardown_event():
    event = Event()
    yield event
    event.set()


def test_returns_the_analysis_with_the_model_name(subscriber, model):
    model.set_content(build_content())

    assert subscriber.post_analysis().json() == REPLY | {"model": "Sample reply (no model)"}


def test_returns_the_summary_with_the_model_name(subscriber, model):
    model.set_content('{"text": "Practice."}')

    assert subscriber.post_summary().json() == {
        "text": "Practice.",
        "model": "Sample reply (no model)",
    }


def test_uses_the_fenced_object_after_reasoning(subscriber, model):
    model.set_content(f"<think>try {{2,5}}</think>\n```json\n{build_content()}\n```")

    assert subscriber.post_analysis().json()["cause"] == "You added 3."


def test_repairs_unescaped_tex(subscriber, model):
    model.set_content(build_content(cause="TEX").replace("TEX", r"\frac{1}{2} \times 4"))

    assert subscriber.post_analysis().json()["cause"] == r"\frac{1}{2} \times 4"


def test_normalizes_tabs_and_carriage_returns(subscriber, model):
    model.set_content(build_content(cause="A\tB\r\nC"))

    assert subscriber.post_analysis().json()["cause"] == "A B\nC"


def test_keeps_the_first_4_distinct_knowledge_points(subscriber, model):
    model.set_content(build_content(knowledgePoints=["a", " A ", "b", "c", "d", "e"]))

    assert subscriber.post_analysis().json()["knowledgePoints"] == ["a", "b", "c", "d"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(None, id="null content"),
        pytest.param("I cannot help with that.", id="no JSON"),
        pytest.param(build_content()[:60], id="truncated"),
        pytest.param('{"cause": "x"}', id="missing fields"),
        pytest.param(build_content(cause=" "), id="blank text"),
        pytest.param(build_content(cause="a\x00b"), id="control character"),
        pytest.param(build_content(cause="\ud800"), id="lone surrogate"),
        pytest.param(build_content(knowledgePoints=[]), id="no knowledge point"),
        pytest.param(build_content(knowledgePoints=["x" * 81]), id="long knowledge point"),
    ],
)
def test_responds_502_to_invalid_content(subscriber, model, content):
    model.set_content(content)

    assert get_error(subscriber.post_analysis()) == (502, "model_failed")


def test_responds_502_when_finish_reason_is_length(subscriber, model):
    model.set_content(build_content(), finish_reason="length")

    assert get_error(subscriber.post_analysis()) == (502, "model_failed")


@pytest.mark.parametrize("body", ["<html>", '{"choices": []}'])
def test_responds_502_to_a_body_that_is_not_a_completion(subscriber, model, body):
    model.set_response(Response(body))

    assert get_error(subscriber.post_analysis()) == (502, "model_failed")


@pytest.mark.parametrize("status", [401, 429, 500])
def test_does_not_forward_the_status_of_the_model_server(subscriber, model, status):
    model.set_response(Response(status=status))

    assert get_error(subscriber.post_analysis()) == (502, "model_failed")


@pytest.mark.parametrize("environment_overrides", [{"LLM_TIMEOUT_SECONDS": "0.5"}])
def test_responds_504_when_the_reply_is_late(subscriber, model, teardown_event):
    def generate_late_body():
        teardown_event.wait()
        yield b""

    model.set_response(Response(generate_late_body()))

    assert get_error(subscriber.post_analysis()) == (504, "model_timeout")


def test_responds_504_when_the_reply_streams_past_the_timeout(
    environment, subscriber, model, teardown_event
):
    def generate_endless_body():
        while not teardown_event.wait(0.05):
            yield b" "

    model.set_response(Response(generate_endless_body()))

    with (
        run_api_server(environment | {"LLM_TIMEOUT_SECONDS": "0.5"}) as server,
        ApiClient(server.url, subscriber.token) as client,
    ):
        assert get_error(client.post_analysis()) == (504, "model_timeout")


def test_logs_the_cause_of_a_failure(subscriber, model, caplog):
    model.set_content("{}")

    subscriber.post_analysis()

    assert "The model's reply is not a valid AnalysisReply" in caplog.messages


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_content(cause="private text"), id="valid reply"),
        pytest.param('{"cause": "private text"}', id="invalid reply"),
    ],
)
def test_does_not_log_the_problem_text(subscriber, model, caplog, content):
    caplog.set_level(logging.DEBUG)
    model.set_content(content)

    subscriber.post_analysis(problemText="private text")

    assert "private text" not in caplog.text
