from contextlib import suppress
from unittest.mock import Mock

import pytest

from jornada.database import get_current_time
from jornada.jobs.definitions import JobDefinition
from jornada.jobs.models import Job
from jornada.jobs.registry import JOB_DEFINITIONS
from jornada.jobs.runner import claim_job, list_due_job_ids, run_job
from tests.support.rows import count_rows, update_rows


@pytest.fixture
def definition(monkeypatch):
    definition = JobDefinition("example", Mock(), Mock(), max_attempt_count=2)
    monkeypatch.setitem(JOB_DEFINITIONS, "example", definition)
    return definition


@pytest.fixture
def job_id(server, definition):
    with server.runtime.begin_transaction() as transaction:
        transaction.enqueue_job("example", report_id="7")
    return transaction.job_ids[0]


def expire_leases(server):
    update_rows(server, Job, leased_until=get_current_time())


def test_job_that_is_delivered_twice_runs_once(server, definition, job_id):
    run_job(server.runtime, job_id)
    run_job(server.runtime, job_id)

    definition.run.assert_called_once_with(server.runtime, report_id="7")


def test_leased_job_is_not_started_again(server, definition, job_id):
    claim_job(server.runtime, job_id)

    run_job(server.runtime, job_id)

    definition.run.assert_not_called()


def test_failed_job_is_due_again_when_its_lease_expires(server, definition, job_id):
    definition.run.side_effect = OSError
    server.run_jobs()

    expire_leases(server)

    assert list_due_job_ids(server.runtime) == [job_id]


def test_failure_is_recorded_once_after_the_last_attempt(server, definition, job_id):
    definition.run.side_effect = OSError

    for _ in range(3):
        server.run_jobs()
        expire_leases(server)

    assert definition.run.call_count == 2
    definition.record_failure.assert_called_once_with(server.runtime, report_id="7")


def test_job_whose_worker_always_dies_is_recorded_as_failed(server, definition, job_id):
    for _ in range(2):
        claim_job(server.runtime, job_id)
        expire_leases(server)

    server.run_jobs()

    assert (definition.run.call_count, definition.record_failure.call_count) == (0, 1)


def test_job_of_a_rolled_back_savepoint_is_dropped(server):
    with server.runtime.begin_transaction() as transaction, suppress(OSError), transaction.begin_savepoint():
        transaction.enqueue_job("example")
        raise OSError

    assert (transaction.job_ids, count_rows(server, Job)) == ([], 0)
