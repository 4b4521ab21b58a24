"""Client for an OpenAI-compatible chat-completions server."""

from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

import gevent
import httpx
from flask import Flask, current_app
from pydantic import BaseModel, Field

from errata.analysis.reply_parsing import extract_json_object
from errata.errors import ApiError, ErrorCode
from errata.settings import Settings

MAX_REPLY_LENGTH = 100_000

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class ModelError(ApiError):
    """A failed model call. Its message is logged, so it never quotes the request or the reply."""

    def __init__(self, message: str, code: ErrorCode = ErrorCode.MODEL_FAILED) -> None:
        super().__init__(code, message)


class ChatMessage(BaseModel):
    content: Annotated[str, Field(max_length=MAX_REPLY_LENGTH)]


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    model: str | None = None
    choices: Annotated[list[ChatChoice], Field(min_length=1)]


@dataclass(frozen=True)
class ModelResult(Generic[ReplyT]):
    reply: ReplyT
    model_name: str


class ModelClient:
    def __init__(self, settings: Settings) -> None:
        api_key = settings.llm_api_key.get_secret_value()
        self._model_name = settings.llm_model
        self._timeout_seconds = settings.llm_timeout_seconds
        self._http_client = httpx.Client(
            base_url=str(settings.llm_base_url),
            headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
            timeout=settings.llm_timeout_seconds,
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        )

    def generate_reply(
        self, system_prompt: str, user_data: BaseModel, reply_class: type[ReplyT]
    ) -> ModelResult[ReplyT]:
        """Return the model's reply, validated as `reply_class`, or raise ModelError."""
        response = self._post_request(
            {
                "model": self._model_name,
                "messages": [
                    {"role": "system", "content": system_prompt},
                    {"role": "user", "content": user_data.model_dump_json(exclude_none=True)},
                ],
                "response_format": _build_response_format(reply_class),
            }
        )
        try:
            completion = ChatCompletion.model_validate_json(response.content)
            choice = completion.choices[0]
            if choice.finish_reason == "length":
                raise ModelError("The model's reply was truncated at its token limit")
            reply = reply_class.model_validate(extract_json_object(choice.message.content))
        except (ValueError, RecursionError):
            raise ModelError(f"The model's reply is not a valid {reply_class.__name__}") from None
        return ModelResult(reply, completion.model or self._model_name)

    def _post_request(self, body: dict[str, Any]) -> httpx.Response:
        timeout_message = f"The model server did not reply within {self._timeout_seconds:g} s"
        try:
            # httpx applies its timeout to each read; gevent's bounds the whole request.
            with gevent.Timeout(self._timeout_seconds, httpx.TimeoutException(timeout_message)):
                response = self._http_client.post("chat/completions", json=body)
        except httpx.TimeoutException as error:
            raise ModelError(timeout_message, ErrorCode.MODEL_TIMEOUT) from error
        except httpx.HTTPError as error:
            raise ModelError(f"The model request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise ModelError(f"The model server responded with status {response.status_code}")
        return response


def init_model_client(app: Flask, settings: Settings) -> None:
    app.extensions["model_client"] = ModelClient(settings)


def get_model_client() -> ModelClient:
    client: ModelClient = current_app.extensions["model_client"]
    return client


def _build_response_format(reply_class: type[BaseModel]) -> dict[str, Any]:
    schema = {**reply_class.model_json_schema(), "additionalProperties": False}
    return {
        "type": "json_schema",
        "json_schema": {"name": reply_class.__name__, "strict": True, "schema": schema},
    }
