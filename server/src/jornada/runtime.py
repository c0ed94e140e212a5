"""The process-wide connections, and the transaction that every request and job works in."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

import orjson
import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from pydantic import JsonValue
from redis import Redis, RedisError
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session

from jornada.jobs.models import Job
from jornada.operations.throttling import RequestThrottle
from jornada.realtime.events import Event, get_channel_name
from jornada.services import Services
from jornada.settings import Settings
from jornada.sync.clock import WorkspaceClock

RUN_JOB_TASK_NAME = "jornada.run_job"
REDIS_TIMEOUT_SECONDS = 1
DATABASE_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=10,
        max_overflow=10,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": DATABASE_TIMEOUT_SECONDS},
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=orjson.dumps,
        json_deserializer=orjson.loads,
    )


def create_celery(settings: Settings) -> Celery:
    celery = Celery("jornada", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
    )
    return celery


class Transaction:
    """One database transaction. Its events and jobs are dispatched after the commit."""

    def __init__(self, runtime: "Runtime", session: Session) -> None:
        self.session = session
        self.settings = runtime.settings
        self.services = runtime.services
        self.events: list[Event] = []
        self.job_ids: list[UUID] = []
        self.clocks: dict[UUID, WorkspaceClock] = {}

    def lock_workspace(self, workspace_id: UUID) -> WorkspaceClock:
        """Serialise with every other writer of `workspace_id`. Call it before checking permissions."""
        if workspace_id not in self.clocks:
            self.clocks[workspace_id] = WorkspaceClock(self.session, workspace_id)
        return self.clocks[workspace_id]

    @contextmanager
    def begin_savepoint(self) -> Iterator[None]:
        """Undo the block's writes, events and jobs when it raises."""
        event_count, job_count = len(self.events), len(self.job_ids)
        try:
            with self.session.begin_nested():
                yield
        except Exception:
            del self.events[event_count:], self.job_ids[job_count:]
            raise

    def publish_event(self, event: Event) -> None:
        self.events.append(event)

    def enqueue_job(self, name: str, **arguments: JsonValue) -> None:
        """Store a job with this transaction, so that it runs even if the broker is down now."""
        job = Job(id=uuid4(), name=name, arguments=arguments)
        self.session.add(job)
        self.job_ids.append(job.id)


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_database_engine(settings.database_url)
        self.snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
        # For single statements. It avoids a ROLLBACK, which makes psycopg drop its prepared statements.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.celery = create_celery(settings)
        self.throttle = RequestThrottle(settings.requests_per_user)

    @contextmanager
    def begin_transaction(self) -> Iterator[Transaction]:
        """Commit when the block ends, or roll back when it raises."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            transaction = Transaction(self, session)
            yield transaction
            for clock in transaction.clocks.values():
                clock.save_timestamp()
        self.dispatch_events(transaction.events)
        self.dispatch_jobs(transaction.job_ids)

    @contextmanager
    def begin_snapshot(self) -> Iterator[Session]:
        """Read from one consistent snapshot."""
        with Session(self.snapshot_engine, expire_on_commit=False) as session, session.begin():
            yield session

    def dispatch_events(self, events: list[Event]) -> None:
        """Publish `events` to every API process. A lost event only delays a device's next pull."""
        try:
            for event in events:
                self.redis.publish(get_channel_name(self.settings), event.model_dump_json())
        except RedisError as error:
            logger.warning("event_dispatch_failed", error=str(error))

    def dispatch_jobs(self, job_ids: list[UUID]) -> None:
        """Send `job_ids` to the broker. The scheduler sends again those that do not arrive."""
        try:
            for job_id in job_ids:
                self.celery.send_task(RUN_JOB_TASK_NAME, args=[str(job_id)])
        except OperationalError as error:
            logger.warning("job_dispatch_failed", error=str(error))

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()
        self.celery.close()
