from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from errata.auth.models import User
from errata.database import Base


class SyncFile(Base):
    __tablename__ = "sync_files"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # Names are ASCII, so the index can compare bytes instead of applying a locale.
    name: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    content: Mapped[bytes]


class SyncState(Base):
    """Aggregates of one user's files, updated in the transaction of each change."""

    __tablename__ = "sync_states"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    used_bytes: Mapped[int] = mapped_column(BigInteger)
    # Random rather than a counter, which would repeat values after a backup is restored.
    version: Mapped[UUID]
