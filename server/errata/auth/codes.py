"""Single-use sign-in codes, stored as an HMAC."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from flask import current_app
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from errata.auth.models import SignInCode
from errata.database import db

CODE_LIFETIME_SECONDS = 600
MAX_ATTEMPT_COUNT = 5


def create_code(email: str) -> str:
    """Return a new six-digit code for `email`, which replaces any previous one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_digest": _compute_digest(email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(seconds=CODE_LIFETIME_SECONDS),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()
    return code


def consume_code(email: str, code: str) -> bool:
    """Count one attempt and return whether `code` is valid. A valid code is deleted."""
    # The UPDATE locks the row, so concurrent attempts can neither exceed the limit nor both pass.
    stored_digest = db.session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            SignInCode.expires_at > datetime.now(UTC),
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_digest)
    )
    is_valid = stored_digest is not None and hmac.compare_digest(
        stored_digest, _compute_digest(email, code)
    )
    if is_valid:
        db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    db.session.commit()
    return is_valid


def _compute_digest(email: str, code: str) -> bytes:
    secret_key: str = current_app.config["SECRET_KEY"]
    return hmac.digest(secret_key.encode(), f"{email}:{code}".encode(), "sha256")
