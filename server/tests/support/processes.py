"""Processes that a test starts on free loopback ports, and may kill."""

import os
import shutil
import signal
import socket
import subprocess
import tempfile
import time
from contextlib import suppress
from pathlib import Path

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value} stayed falsy for {TIMEOUT_SECONDS} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


class Process:
    """A command in its own process group, so that a signal also reaches its children."""

    def __init__(self, command, directory, environment=None, port=None):
        self.command = [str(argument) for argument in command]
        self.directory = directory
        self.environment = environment
        self.port = port
        self.log_path = directory / f"{Path(self.command[0]).name}-{port}.log"
        self.child = None

    def start(self):
        with self.log_path.open("a") as log:
            self.child = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        if self.port is not None:
            wait_until(self.is_listening)

    def is_listening(self):
        assert self.child.poll() is None, self.log_path.read_text()
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self.port)) == 0

    def kill(self):
        if self.child is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.child.pid, signal.SIGKILL)
            self.child.wait()
            self.child = None

    def restart(self):
        self.kill()
        self.start()


def create_redis_process(directory):
    port = find_free_port()
    return Process(
        ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""], directory, port=port
    )


def find_postgres_program(name):
    """Debian keeps the server's programs off the PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    return shutil.which(name) or debian_paths[-1]


class PostgresInstance:
    def __init__(self):
        self.directory = Path(tempfile.mkdtemp(prefix="jornada-postgres-"))
        self.port = find_free_port()
        self.url = f"postgresql+psycopg://jornada@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.user = "postgres" if os.geteuid() == 0 else None
        if self.user:
            shutil.chown(self.directory, self.user)
        self.run_program(
            "initdb", "--username=jornada", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"
        )

    def run_program(self, name, *arguments, check=True):
        command = [find_postgres_program(name), "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self.directory, user=self.user, check=check, stdout=subprocess.DEVNULL)

    def start(self):
        options = f"-c port={self.port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''"
        self.run_program(
            "pg_ctl", "start", "--log=server.log", f"--options={options}", f"--timeout={TIMEOUT_SECONDS}"
        )

    def crash(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self.run_program("pg_ctl", "stop", "--mode=immediate", check=False)

    def remove(self):
        self.crash()
        shutil.rmtree(self.directory)
