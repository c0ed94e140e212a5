"""Prepares and removes what a development or test server needs."""

import shutil
from pathlib import Path

import typer
from fastapi.testclient import TestClient
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from jornada_dev.api import app
from jornada_dev.databases import drop_database, prepare_database, restore_database
from jornada_dev.demo.workspace import create_demo_workspace
from jornada_dev.environment import create_settings, get_data_directory

cli = typer.Typer()


@cli.command("prepare")
def prepare_environment() -> None:
    """Check that Redis and PostgreSQL answer, then create and migrate the database."""
    settings = create_settings()
    try:
        Redis.from_url(settings.redis_url).ping()
        prepare_database(settings.database_url)
    except RedisError as error:
        raise SystemExit(f"Redis does not answer ({error}). Start it, or set REDIS_URL.") from error
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL does not answer at {make_url(settings.database_url)} ({cause}). "
            "Start it, or set DATABASE_URL."
        ) from error


@cli.command("restore")
def restore_dump(dump_path: Path) -> None:
    """Create the database from a stored dump, without migrating it."""
    restore_database(create_settings().database_url, dump_path.read_text())


@cli.command("seed")
def seed_demo() -> None:
    """Create the demo workspace, unless its people exist."""
    with TestClient(app) as client:
        create_demo_workspace(client, app.state.runtime)


@cli.command("remove")
def remove_environment() -> None:
    """Drop the database, and delete its files and Redis keys."""
    settings = create_settings()
    drop_database(settings.database_url)
    shutil.rmtree(get_data_directory(), ignore_errors=True)
    redis = Redis.from_url(settings.redis_url)
    for key in redis.scan_iter(f"{settings.redis_namespace}:*"):
        redis.delete(key)


cli()
