"""Authorization and size limits of uploads."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import request
from werkzeug.datastructures import FileStorage

from errata.auth.sessions import get_current_user_id
from errata.database import release_connection
from errata.errors import ApiError, ErrorCode
from errata.subscriptions.entitlements import EntitlementRequiredError, find_subscription
from errata.sync.schemas import FileParameters
from errata.sync.storage import find_version

MAX_FILE_BYTES = 10 * 1024**2
QUOTA_BYTES = 5 * 1024**3
MULTIPART_OVERHEAD_BYTES = 16 * 1024
ERASURE_KIND = "erasure"

P = ParamSpec("P")
R = TypeVar("R")


def authorize_upload(view: Callable[P, R]) -> Callable[P, R]:
    """Decorate `view` to check the entitlement, then raise the size limit of the request body."""

    @wraps(view)
    def check_upload(*args: P.args, **kwargs: P.kwargs) -> R:
        kind = FileParameters.model_validate(request.view_args).kind
        if not _can_upload(get_current_user_id(), kind):
            raise EntitlementRequiredError
        release_connection()
        request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
        return view(*args, **kwargs)

    return check_upload


def read_upload(file: FileStorage) -> bytes:
    content = file.stream.read()
    if len(content) > MAX_FILE_BYTES:
        message = f"file must be at most {MAX_FILE_BYTES} bytes, got {len(content)}"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    return content


def get_quota_bytes(kind: str) -> int:
    # The app writes its erasure record before it deletes any file, so it may exceed the quota.
    return QUOTA_BYTES + MAX_FILE_BYTES if kind == ERASURE_KIND else QUOTA_BYTES


def _can_upload(user_id: UUID, kind: str) -> bool:
    subscription = find_subscription(user_id)
    if kind == ERASURE_KIND:
        # Erasing must work after the subscription has lapsed or moved to another account.
        return subscription is not None or find_version(user_id) is not None
    return subscription is not None and subscription.is_active
