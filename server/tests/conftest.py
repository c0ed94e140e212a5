from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from jornada.app import create_app
from jornada.metadata import metadata
from jornada.operations.logs import configure_logging
from jornada_dev.databases import drop_database, prepare_database
from jornada_dev.environment import create_services, create_settings
from tests.support.deployment import Deployment
from tests.support.server import Server


@pytest.fixture(scope="session")
def settings():
    """Each test process has its own database and Redis namespace."""
    defaults = create_settings()
    name = f"jornada_test_{uuid4().hex}"
    database_url = make_url(defaults.database_url).set(database=name).render_as_string(hide_password=False)
    prepare_database(database_url)
    yield defaults.model_copy(update={"database_url": database_url, "redis_namespace": name})
    drop_database(database_url)


@pytest.fixture(scope="session")
def client(settings, tmp_path_factory):
    configure_logging(settings)
    app = create_app(settings, create_services(settings, tmp_path_factory.mktemp("data")))
    with TestClient(app) as test_client:
        yield test_client
        for key in app.state.runtime.redis.scan_iter(f"{settings.redis_namespace}:*"):
            app.state.runtime.redis.delete(key)


@pytest.fixture
def server(client, settings, tmp_path):
    """The API with empty tables, files and mailbox."""
    runtime = client.app.state.runtime
    runtime.services = create_services(settings, tmp_path)
    with runtime.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    return Server(client, runtime)


@pytest.fixture
def owner(server):
    """The owner of a new PRO workspace."""
    return server.create_owner()


@pytest.fixture
def logbook_id(owner):
    return owner.create_logbook()


@pytest.fixture
def deployment(server, settings, tmp_path):
    """Starts production processes on the empty database of `server`."""
    with Deployment(tmp_path, settings.database_url) as started_deployment:
        yield started_deployment
