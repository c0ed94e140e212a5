"""The Celery application: the worker that runs jobs, and the scheduler's timetable."""

from uuid import UUID

from celery import Celery

from jornada.jobs.registry import JOB_DEFINITIONS
from jornada.jobs.runner import list_due_job_ids, run_job
from jornada.runtime import RUN_JOB_TASK_NAME, Runtime
from jornada.services import Services
from jornada.settings import Settings


def create_worker(settings: Settings, services: Services) -> Celery:
    runtime = Runtime(settings, services)
    celery = runtime.celery

    @celery.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_stored_job(job_id: str) -> None:
        run_job(runtime, UUID(job_id))

    @celery.task(name="jornada.dispatch_due_jobs", shared=False)
    def dispatch_due_jobs() -> None:
        runtime.dispatch_jobs(list_due_job_ids(runtime))

    @celery.task(name="jornada.enqueue_scheduled_job", shared=False)
    def enqueue_scheduled_job(job_name: str) -> None:
        with runtime.begin_transaction() as transaction:
            transaction.enqueue_job(job_name)

    dispatch_seconds = settings.job_lease_seconds / 2
    celery.add_periodic_task(dispatch_seconds, dispatch_due_jobs.s(), expires=dispatch_seconds)
    for definition in JOB_DEFINITIONS.values():
        if definition.interval is not None:
            celery.add_periodic_task(
                definition.interval.total_seconds(),
                enqueue_scheduled_job.s(definition.name),
                name=definition.name,
            )
    return celery
