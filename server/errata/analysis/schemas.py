import re
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from errata.schemas import CamelCaseModel

MAX_KNOWLEDGE_POINT_COUNT = 4
MAX_NAME_LENGTH = 80
LANGUAGE_TAG_PATTERN = r"^[A-Za-z]{2,8}(-[A-Za-z0-9]{1,8}){0,12}$"
CONTROL_CHARACTER_EXCEPT_NEWLINE = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain NUL characters")
    return text


def _validate_reply_text(text: str) -> str:
    text = text.replace("\r\n", "\n").replace("\t", " ")
    if CONTROL_CHARACTER_EXCEPT_NEWLINE.search(text):
        raise ValueError("text must not contain control characters")
    return text


def _select_distinct_names(names: list[str]) -> list[str]:
    names_by_key: dict[str, str] = {}
    for name in names:
        names_by_key.setdefault(name.casefold(), name)
    return list(names_by_key.values())[:MAX_KNOWLEDGE_POINT_COUNT]


NulValidator = AfterValidator(_reject_nul)
ReplyTextValidator = AfterValidator(_validate_reply_text)

Answer = Annotated[str, Field(max_length=2000), NulValidator]
ReplyText = Annotated[str, Field(min_length=1), ReplyTextValidator]
KnowledgePoint = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), ReplyTextValidator]


class ErrorType(StrEnum):
    CONCEPT = auto()
    CALCULATION = auto()
    CARELESS = auto()
    MISREAD = auto()
    OTHER = auto()


class AnalysisRequest(CamelCaseModel):
    problem_text: Annotated[str, Field(min_length=1, max_length=5000), NulValidator]
    wrong_answer: Answer | None = None
    correct_answer: Answer | None = None
    subject: Annotated[str, Field(max_length=40), NulValidator]
    error_type: ErrorType


class AnalysisReply(CamelCaseModel):
    cause: ReplyText
    solution_steps: Annotated[list[ReplyText], Field(min_length=1)]
    knowledge_points: Annotated[
        list[KnowledgePoint],
        Field(min_length=1, json_schema_extra={"maxItems": MAX_KNOWLEDGE_POINT_COUNT}),
        AfterValidator(_select_distinct_names),
    ]
    suggestion: ReplyText


class Analysis(AnalysisReply):
    model: str


class WeakPoint(CamelCaseModel):
    name: Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), NulValidator]
    kind: Literal["knowledgePoint", "tag"]
    weakness: Annotated[float, Field(ge=0, le=1, strict=True)]
    mistake_count: Annotated[int, Field(ge=0, le=1_000_000, strict=True)]


class SummaryRequest(CamelCaseModel):
    weak_points: Annotated[list[WeakPoint], Field(min_length=1, max_length=10)]
    language: Annotated[str, Field(pattern=LANGUAGE_TAG_PATTERN)] | None = None
    """A BCP 47 tag. By default the summary uses the language of the names."""


class SummaryReply(CamelCaseModel):
    text: ReplyText


class Summary(SummaryReply):
    model: str


class AiUsage(CamelCaseModel):
    used_count: int
    daily_limit: int
    resets_at: datetime
    """The next midnight in UTC."""
