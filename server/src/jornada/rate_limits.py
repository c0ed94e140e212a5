"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes and without Redis."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from jornada.auth.models import RateLimitWindow
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.runtime import Runtime


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


def enforce_rate_limit(runtime: Runtime, limit: RateLimit, subject: str) -> None:
    """Count one request of `subject`, in its own transaction, and raise if it exceeds `limit`."""
    now = get_current_time()
    has_ended = RateLimitWindow.ends_at <= now
    with runtime.begin_transaction() as transaction:
        request_count, ends_at = transaction.session.execute(
            insert(RateLimitWindow)
            .values(key=f"{limit.name}:{subject}", request_count=1, ends_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitWindow.key],
                set_={
                    "request_count": case((has_ended, 1), else_=RateLimitWindow.request_count + 1),
                    "ends_at": case((has_ended, now + limit.window), else_=RateLimitWindow.ends_at),
                },
            )
            .returning(RateLimitWindow.request_count, RateLimitWindow.ends_at)
        ).one()
    if request_count > limit.max_request_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Rate limit {limit.name!r} allows {limit.max_request_count} requests per {limit.window}.",
            retry_after_seconds=int((ends_at - now).total_seconds()) + 1,
        )
