from datetime import UTC, datetime
from typing import Any

from celery import shared_task
from sqlalchemy import delete

from errata.auth.codes import CODE_LIFETIME_SECONDS
from errata.auth.mail import send_mail
from errata.auth.models import SignInCode, UserSession
from errata.database import db

# Celery shows `argsrepr` instead of a task's arguments in its logs and monitoring events.
REDACTION_OPTIONS: dict[str, Any] = {"argsrepr": "(redacted)"}

CODE_MAIL_BODY = """\
Enter this code in Errata to sign in:

{code}

It works once, for the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


def enqueue_code_mail(email: str, code: str) -> None:
    send_code_mail.apply_async((email, code), expires=CODE_LIFETIME_SECONDS, **REDACTION_OPTIONS)


# OSError is the base class of socket, TLS and SMTP errors.
@shared_task(
    autoretry_for=(OSError,),
    retry_backoff=True,
    retry_kwargs={"max_retries": 8, **REDACTION_OPTIONS},
)
def send_code_mail(email: str, code: str) -> None:
    body = CODE_MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_SECONDS // 60)
    send_mail(email, f"{code} is your Errata sign-in code", body)


@shared_task
def delete_expired_credentials() -> None:
    now = datetime.now(UTC)
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    db.session.commit()
