"""Socket.IO events from the server to a user's devices."""

from enum import StrEnum
from typing import Literal
from uuid import UUID

import socketio
from flask import Flask
from flask_socketio import SocketIO, join_room

from errata.auth.sessions import find_session, list_session_ids
from errata.error_handlers import POSTGRESQL_ERRORS
from errata.errors import ErrorCode
from errata.redis_client import REDIS_TIMEOUT_OPTIONS
from errata.settings import Settings

AsyncMode = Literal["gevent", "threading"]

socket_server = SocketIO()


class Event(StrEnum):
    SYNC_CHANGED = "sync:changed"
    ENTITLEMENT_CHANGED = "entitlement:changed"


def init_events(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    socket_server.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=async_mode,
        # Long polling would need sticky routing between processes.
        transports=["websocket"],
        # Disables the Origin check, which protects cookies; a connection here needs a token.
        cors_allowed_origins=[],
        client_manager=socketio.RedisManager(
            str(settings.redis_url),
            channel=f"{settings.redis_key_prefix}:events",
            redis_options=REDIS_TIMEOUT_OPTIONS,
        ),
    )


def emit_event(event: Event, user_id: UUID) -> None:
    """Send `event` to the connections of each valid session of `user_id`.

    Each session has its own room, so a revoked or expired token receives nothing further,
    whichever process holds its connection.
    """
    for session_id in list_session_ids(user_id):
        socket_server.emit(event, to=str(session_id))


@socket_server.on("connect")
def authenticate_connection(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = find_session(token) if isinstance(token, str) else None
    except POSTGRESQL_ERRORS as error:
        raise socketio.exceptions.ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    if session is None:
        raise socketio.exceptions.ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
    join_room(str(session.id))
