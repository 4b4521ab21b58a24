"""The daily limit that analyses and summaries share."""

from datetime import UTC, datetime, time, timedelta

from limits import RateLimitItemPerDay

from errata.analysis.schemas import AiUsage
from errata.rate_limits import limiter
from errata.subscriptions.entitlements import get_current_subscription
from errata.subscriptions.models import Subscription

DAILY_LIMIT = RateLimitItemPerDay(50)
LIMIT_SCOPE = "ai"


def _build_counter_key(subscription: Subscription) -> str:
    # Keyed on the subscription, so that moving it to another account keeps the count. The date
    # makes the window a calendar day instead of 24 hours from the first request.
    return f"{subscription.original_transaction_id}:{datetime.now(UTC).date()}"


enforce_daily_limit = limiter.shared_limit(
    str(DAILY_LIMIT),
    scope=LIMIT_SCOPE,
    key_func=lambda: _build_counter_key(get_current_subscription()),
)


def get_ai_usage(subscription: Subscription | None) -> AiUsage:
    tomorrow = datetime.now(UTC).date() + timedelta(days=1)
    return AiUsage(
        used_count=0 if subscription is None else _count_requests(subscription),
        daily_limit=DAILY_LIMIT.amount,
        resets_at=datetime.combine(tomorrow, time.min, UTC),
    )


def _count_requests(subscription: Subscription) -> int:
    key = _build_counter_key(subscription)
    window = limiter.limiter.get_window_stats(DAILY_LIMIT, key, LIMIT_SCOPE)
    return DAILY_LIMIT.amount - window.remaining
