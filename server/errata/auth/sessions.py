"""Bearer tokens: each is a JWT that names a revocable `UserSession` row."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import cast
from uuid import UUID

import jwt
from apiflask import HTTPTokenAuth
from flask import current_app
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from errata.auth.models import User, UserSession
from errata.database import db, release_connection

SESSION_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"


def create_session(email: str) -> str:
    """Return a new token for the user with `email`, creating that user on first sign-in."""
    user_id = db.session.execute(
        insert(User)
        .values(email=email)
        # DO NOTHING would return no row for an existing user.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    ).scalar_one()
    session = UserSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    claims = {"jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, _load_signing_key(), JWT_ALGORITHM)


def find_session(token: str) -> UserSession | None:
    """Return the session of `token`, or None when it is malformed, forged, expired or revoked."""
    try:
        claims = jwt.decode(token, _load_signing_key(), [JWT_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError):
        return None
    session = db.session.get(UserSession, UUID(claims["jti"]))
    release_connection()
    return session


def list_session_ids(user_id: UUID) -> Sequence[UUID]:
    """Return the ids of the unexpired sessions of `user_id`."""
    session_ids = db.session.scalars(
        select(UserSession.id).where(
            UserSession.user_id == user_id, UserSession.expires_at > datetime.now(UTC)
        )
    ).all()
    release_connection()
    return session_ids


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def _load_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(current_app.config["SECRET_KEY"], JWT_ALGORITHM)


token_auth = HTTPTokenAuth()
token_auth.verify_token(find_session)


def get_current_session() -> UserSession:
    """Return the caller's session, in a route that requires `token_auth`."""
    return cast(UserSession, token_auth.current_user)


def get_current_user_id() -> UUID:
    return get_current_session().user_id
