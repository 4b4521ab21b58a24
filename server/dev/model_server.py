"""A fake chat-completions server on loopback."""

import json
import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from threading import Thread

from werkzeug import Request, Response
from werkzeug.serving import make_server

from dev.sample_replies import build_sample_analysis, build_sample_summary

SAMPLE_MODEL_NAME = "Sample reply (no model)"


def build_completion(content: str, finish_reason: str = "stop") -> Response:
    choice = {
        "index": 0,
        "message": {"role": "assistant", "content": content},
        "finish_reason": finish_reason,
    }
    completion = {"object": "chat.completion", "model": SAMPLE_MODEL_NAME, "choices": [choice]}
    return Response(json.dumps(completion), mimetype="application/json")


def respond_with_sample(request: Request) -> Response:
    user_data = json.loads(request.get_json()["messages"][-1]["content"])
    if "weakPoints" in user_data:
        reply = build_sample_summary([point["name"] for point in user_data["weakPoints"]])
    else:
        reply = build_sample_analysis(user_data["subject"])
    return build_completion(json.dumps(reply))


@contextmanager
def run_model_server(
    port: int, handle_request: Callable[[Request], Response] = respond_with_sample
) -> Iterator[str]:
    """Serve `handle_request` on `port`, or on a free port if it is 0, and yield the base URL."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server("127.0.0.1", port, Request.application(handle_request), threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}/v1"
    finally:
        server.shutdown()
