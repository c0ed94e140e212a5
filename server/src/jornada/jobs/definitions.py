from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class JobDefinition:
    """Background work. It may run more than once, so `run` must be idempotent.

    `run` and `record_failure` receive the `Runtime`, then the arguments of `enqueue_job` by keyword.
    """

    name: str
    run: Callable[..., None]
    # Called once, after the last attempt has raised or its worker has died.
    record_failure: Callable[..., None] | None = None
    max_attempt_count: int = 3
    # Where set, the scheduler enqueues the job, without arguments, at this interval.
    interval: timedelta | None = None
