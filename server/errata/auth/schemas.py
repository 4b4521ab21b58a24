import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from errata.schemas import CamelCaseModel


def _normalize_email(email: str) -> str:
    # NFKC converts the full-width characters of CJK keyboards. smtplib needs an ASCII address.
    address = validate_email(
        unicodedata.normalize("NFKC", email), allow_smtputf8=False, check_deliverability=False
    )
    return f"{address.local_part}@{address.ascii_domain}".lower()


def _normalize_code(code: object) -> object:
    return "".join(unicodedata.normalize("NFKC", code).split()) if isinstance(code, str) else code


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(_normalize_email),
]


class SendCodeRequest(CamelCaseModel):
    email: Email


class VerifyCodeRequest(CamelCaseModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_normalize_code)]


class SentCode(CamelCaseModel):
    expires_in_seconds: int


class SessionToken(CamelCaseModel):
    token: str
