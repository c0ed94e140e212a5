from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2
import pytest
from sqlalchemy.exc import OperationalError

from jornada.migration import migrate_database
from tests.support.changes import build_create_entry
from tests.support.deployment import Deployment
from tests.support.processes import PostgresInstance


@pytest.fixture
def postgres():
    instance = PostgresInstance()
    try:
        instance.start()
        migrate_database(instance.url)
        yield instance
    finally:
        instance.remove()


def test_postgres_crash_during_a_push_loses_and_duplicates_nothing(postgres, tmp_path):
    with Deployment(tmp_path, postgres.url) as deployment, ThreadPoolExecutor() as executor:
        api = deployment.start_api()
        owner = api.create_owner()
        logbook_id = owner.create_logbook()
        acknowledged_entry = owner.create_entry(logbook_id)
        change = build_create_entry(logbook_id)
        # The crash also ends the connection that holds the lock.
        with suppress(OperationalError), deployment.block_writes("entry_versions") as wait_for_writer:
            interrupted_push = executor.submit(owner.push, change)
            wait_for_writer()
            postgres.crash()
        with pytest.raises(httpx2.HTTPStatusError, match="503"):
            interrupted_push.result()
        assert api.client.get("/ready").json()["code"] == "service_unavailable"

        postgres.start()

        repeated_entry = owner.apply_change(change)
        assert owner.pull_records("entry") == [acknowledged_entry, repeated_entry]


def test_devices_sync_without_redis(deployment, api, owner, logbook_id):
    deployment.redis.kill()

    entry = owner.create_entry(logbook_id)

    assert owner.pull_records("entry") == [entry]
    assert api.client.get("/ready").json() == {"status": "degraded"}


def test_open_websocket_is_told_to_pull_when_redis_returns(deployment, api, owner, logbook_id):
    with api.open_websocket(owner) as receive_message:
        deployment.redis.restart()
        assert receive_message() == {"name": "workspace.changed", "workspace_id": None, "record_ids": []}

        entry = owner.create_entry(logbook_id)

        assert receive_message()["record_ids"] == [entry["id"]]
