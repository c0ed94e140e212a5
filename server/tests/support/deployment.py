"""The production entry points as real processes, with a Redis server of their own."""

import json
import os
import sys
from contextlib import ExitStack, closing, contextmanager

import httpx2
from sqlalchemy import text
from websockets.sync.client import connect

from jornada.production.environment import create_services
from jornada.runtime import Runtime
from jornada.settings import Settings
from tests.support.processes import TIMEOUT_SECONDS, Process, create_redis_process, find_free_port, wait_until
from tests.support.server import Server


def build_variables(directory, database_url, redis_url):
    """Return the least that production needs, by setting name."""
    return {
        "database_url": database_url,
        "redis_url": redis_url,
        "secret_key": "a-key-of-more-than-thirty-two-characters",
        "web_url": "https://jornada.example.com",
        "smtp_host": "127.0.0.1",
        "smtp_port": find_free_port(),
        "mail_from": "Jornada <jornada@example.com>",
        "support_email": "support@example.com",
        "media_directory": directory / "files",
    }


def build_environment(variables):
    # PostgreSQL's client library reads its defaults from the PG variables.
    inherited = {name: value for name, value in os.environ.items() if name.startswith(("PG", "PATH", "HOME"))}
    return inherited | {name.upper(): str(value) for name, value in variables.items()}


class Deployment(ExitStack):
    """Kills every process that it started when its `with` block ends."""

    def __init__(self, directory, database_url):
        super().__init__()
        self.directory = directory
        self.redis = self.start_process(create_redis_process(directory))
        self.variables = build_variables(directory, database_url, f"redis://127.0.0.1:{self.redis.port}")
        self.variables["job_lease_seconds"] = 2
        self.settings = Settings(_env_file=None, **self.variables)
        self.runtime = self.enter_context(closing(Runtime(self.settings, create_services(self.settings))))

    def start_process(self, process):
        self.callback(process.kill)
        process.start()
        return process

    def start_module(self, *arguments, port=None):
        command = [sys.executable, "-m", *arguments]
        return self.start_process(Process(command, self.directory, build_environment(self.variables), port))

    def start_api(self):
        port = find_free_port()
        process = self.start_module("uvicorn", "jornada.production.api:app", "--port", port, port=port)
        client = httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False)
        return ApiProcess(process, self.enter_context(client), self.runtime)

    def start_worker(self):
        """Start a worker with the scheduler in it."""
        options = ["--beat", "--concurrency=1", "--without-mingle", "--without-gossip"]
        return self.start_module("celery", "--app=jornada.production.worker", "worker", *options)

    @contextmanager
    def block_writes(self, table_name):
        """Pause each process at its next write to `table_name`. Yield a function that waits for one."""
        waiter_count = text(
            "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        with self.runtime.engine.connect() as connection:
            connection.execute(text(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE"))
            yield lambda: wait_until(lambda: connection.scalar(waiter_count))


class ApiProcess(Server):
    def __init__(self, process, client, runtime):
        super().__init__(client, runtime)
        self.process = process

    @contextmanager
    def open_websocket(self, user):
        """Yield a function that returns the next message."""
        with connect(
            f"ws://127.0.0.1:{self.process.port}/ws", proxy=None, open_timeout=TIMEOUT_SECONDS
        ) as websocket:
            websocket.send(json.dumps({"access_token": user.access_token}))
            assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"name": "ready"}
            yield lambda: json.loads(websocket.recv(TIMEOUT_SECONDS))
