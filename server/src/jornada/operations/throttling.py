"""Stops one runaway client from exhausting a process. `rate_limits.py` has the limits that must be exact."""

import threading
import time
from collections import Counter
from uuid import UUID

from jornada.errors import ApiError, ErrorCode

WINDOW_SECONDS = 60


class RequestThrottle:
    """Counts each user's requests in this process's memory, so it adds no query to a request."""

    def __init__(self, max_request_count: int) -> None:
        self.max_request_count = max_request_count
        self.lock = threading.Lock()
        self.request_counts: Counter[UUID] = Counter()
        self.window_end_time = 0.0

    def count_request(self, user_id: UUID) -> None:
        now = time.monotonic()
        with self.lock:
            if now >= self.window_end_time:
                self.request_counts.clear()
                self.window_end_time = now + WINDOW_SECONDS
            self.request_counts[user_id] += 1
            if self.request_counts[user_id] > self.max_request_count:
                raise ApiError(
                    ErrorCode.RATE_LIMITED,
                    f"A user may send {self.max_request_count} requests in {WINDOW_SECONDS} seconds.",
                    retry_after_seconds=int(self.window_end_time - now) + 1,
                )
