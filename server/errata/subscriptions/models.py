from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from errata.auth.models import User
from errata.database import Base


class Subscription(Base):
    """The latest known state of one App Store subscription.

    The row outlives its user, so that a new account cannot replay a refunded transaction.
    """

    __tablename__ = "subscriptions"

    original_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    product_id: Mapped[str]
    signed_at: Mapped[datetime]
    purchased_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    grace_period_expires_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    @property
    def entitlement_expires_at(self) -> datetime:
        if self.revoked_at is not None:
            return self.revoked_at
        return max(self.expires_at, self.grace_period_expires_at or self.expires_at)

    @property
    def is_active(self) -> bool:
        return self.revoked_at is None and self.entitlement_expires_at > datetime.now(UTC)
