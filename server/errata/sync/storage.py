"""Queries on a user's files. Only `list_names` depends on the number of files."""

from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from errata.database import db
from errata.errors import ApiError, ErrorCode
from errata.sync.models import SyncFile, SyncState


def find_version(user_id: UUID) -> UUID | None:
    """Return a value that changes with the files of `user_id`, or None before any upload."""
    return db.session.scalar(select(SyncState.version).where(SyncState.user_id == user_id))


def list_names(user_id: UUID) -> list[str]:
    # One string decodes faster than a row or an array item for each name. Names have no spaces.
    query = select(func.aggregate_strings(SyncFile.name, " ")).where(SyncFile.user_id == user_id)
    return (db.session.scalar(query) or "").split()


def read_file(user_id: UUID, name: str) -> bytes | None:
    return db.session.scalar(select(SyncFile.content).filter_by(user_id=user_id, name=name))


def write_file(user_id: UUID, name: str, content: bytes, quota_bytes: int) -> None:
    """Create or replace a file, or raise ApiError if that would exceed `quota_bytes`."""
    added_bytes = _insert_row(user_id, name, content)
    if added_bytes is None:
        added_bytes = _replace_row(user_id, name, content)
    if _record_change(user_id, added_bytes) > quota_bytes:
        db.session.rollback()
        raise ApiError(
            ErrorCode.STORAGE_QUOTA_EXCEEDED, f"An account can store at most {quota_bytes} bytes"
        )
    db.session.commit()


def delete_file(user_id: UUID, name: str) -> None:
    deleted_bytes = _delete_row(user_id, name)
    if deleted_bytes is not None:
        _record_change(user_id, -deleted_bytes)
    db.session.commit()


def _delete_row(user_id: UUID, name: str) -> int | None:
    """Return the size of the deleted file, or None if it did not exist."""
    size: int | None = db.session.scalar(
        delete(SyncFile)
        .filter_by(user_id=user_id, name=name)
        .returning(func.octet_length(SyncFile.content))
    )
    return size


def _insert_row(user_id: UUID, name: str, content: bytes) -> int | None:
    """Return the size of the inserted file, or None if `name` already exists."""
    size: int | None = db.session.scalar(
        insert(SyncFile)
        .values(user_id=user_id, name=name, content=content)
        .on_conflict_do_nothing()
        .returning(func.octet_length(SyncFile.content))
    )
    return size


def _replace_row(user_id: UUID, name: str, content: bytes) -> int:
    """Return the change in size. Either step does nothing if a concurrent request did it first."""
    deleted_bytes = _delete_row(user_id, name) or 0
    inserted_bytes = _insert_row(user_id, name, content) or 0
    return inserted_bytes - deleted_bytes


def _record_change(user_id: UUID, added_bytes: int) -> int:
    """Return the new `used_bytes`. The row stays locked until commit, which serializes checks."""
    version = uuid4()
    return db.session.execute(
        insert(SyncState)
        .values(user_id=user_id, used_bytes=added_bytes, version=version)
        .on_conflict_do_update(
            index_elements=[SyncState.user_id],
            set_={"used_bytes": SyncState.used_bytes + added_bytes, "version": version},
        )
        .returning(SyncState.used_bytes)
    ).scalar_one()
