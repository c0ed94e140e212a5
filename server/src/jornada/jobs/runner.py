"""Runs stored jobs under a lease, so that a job whose worker dies runs again."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.exc import OperationalError

from jornada.database import get_current_time
from jornada.jobs.models import Job
from jornada.jobs.registry import JOB_DEFINITIONS
from jornada.runtime import Runtime

RENEWALS_PER_LEASE = 3

logger = structlog.get_logger()


def run_job(runtime: Runtime, job_id: UUID) -> None:
    """Run `job_id` unless it has ended or is leased. A failed attempt is retried when its lease expires."""
    job = claim_job(runtime, job_id)
    if job is None:
        return
    definition = JOB_DEFINITIONS[job.name]
    if job.attempt_count <= definition.max_attempt_count:
        try:
            with keep_lease(runtime, job_id):
                definition.run(runtime, **job.arguments)
        except Exception:
            logger.exception("job_failed", job_name=job.name, attempt_count=job.attempt_count)
            if job.attempt_count < definition.max_attempt_count:
                return
        else:
            delete_job(runtime, job_id)
            return
    if definition.record_failure is not None:
        definition.record_failure(runtime, **job.arguments)
    delete_job(runtime, job_id)


def list_due_job_ids(runtime: Runtime) -> list[UUID]:
    with runtime.begin_snapshot() as session:
        query = select(Job.id).where(Job.leased_until <= get_current_time()).order_by(Job.created_at)
        return list(session.scalars(query))


def get_lease_end(runtime: Runtime) -> datetime:
    return get_current_time() + timedelta(seconds=runtime.settings.job_lease_seconds)


def claim_job(runtime: Runtime, job_id: UUID) -> Job | None:
    with runtime.begin_transaction() as transaction:
        return transaction.session.scalar(
            update(Job)
            .where(Job.id == job_id, Job.leased_until <= get_current_time())
            .values(leased_until=get_lease_end(runtime), attempt_count=Job.attempt_count + 1)
            .returning(Job)
        )


def delete_job(runtime: Runtime, job_id: UUID) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(delete(Job).where(Job.id == job_id))


@contextmanager
def keep_lease(runtime: Runtime, job_id: UUID) -> Iterator[None]:
    has_ended = threading.Event()

    def renew_lease() -> None:
        while not has_ended.wait(runtime.settings.job_lease_seconds / RENEWALS_PER_LEASE):
            try:
                with runtime.begin_transaction() as transaction:
                    transaction.session.execute(
                        update(Job).where(Job.id == job_id).values(leased_until=get_lease_end(runtime))
                    )
            except OperationalError:
                logger.warning("job_lease_renewal_failed", job_id=str(job_id))

    renewal_thread = threading.Thread(target=renew_lease, daemon=True)
    renewal_thread.start()
    try:
        yield
    finally:
        has_ended.set()
        renewal_thread.join()
