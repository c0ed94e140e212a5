"""The contract of `FileStore`, run on every implementation."""

import random
from io import BytesIO
from uuid import uuid4

import pytest
from moto.server import ThreadedMotoServer

from jornada.limits import MEGABYTE
from jornada.media.disk_store import DiskFileStore
from jornada.media.s3_store import S3FileStore


@pytest.fixture(scope="module")
def s3_endpoint_url():
    s3_server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    s3_server.start()
    host, port = s3_server.get_host_and_port()
    yield f"http://{host}:{port}"
    s3_server.stop()


@pytest.fixture
def s3_store(s3_endpoint_url, monkeypatch):
    # With explicit credentials, boto3 looks nowhere else for them.
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.delenv("AWS_PROFILE", raising=False)
    store = S3FileStore(f"bucket-{uuid4()}", s3_endpoint_url)
    store.client.create_bucket(Bucket=store.bucket)
    return store


@pytest.fixture
def disk_store(tmp_path):
    return DiskFileStore(tmp_path)


@pytest.fixture(params=["disk_store", "s3_store"])
def store(request):
    return request.getfixturevalue(request.param)


def read_file(store, key):
    with store.open_file(key) as file:
        return file.read()


class FailingSource(BytesIO):
    def read(self, size=-1):
        raise OSError("The source failed.")


@pytest.mark.parametrize("size", [0, 1, 9 * MEGABYTE])
def test_written_file_reads_back(store, size):
    content = random.Random(size).randbytes(size)

    store.write_file("a/b/file", BytesIO(content))

    assert read_file(store, "a/b/file") == content


def test_second_write_replaces_the_file(store):
    store.write_file("a/file", BytesIO(b"first and longer"))

    store.write_file("a/file", BytesIO(b"second"))

    assert read_file(store, "a/file") == b"second"


def test_failed_write_keeps_the_previous_file(store):
    store.write_file("a/file", BytesIO(b"first"))

    with pytest.raises(OSError, match="The source failed"):
        store.write_file("a/file", FailingSource(b"second"))

    assert read_file(store, "a/file") == b"first"


def test_write_leaves_the_source_open(store):
    source = BytesIO(b"content")

    store.write_file("a/file", source)

    assert not source.closed


def test_opened_file_is_seekable(store):
    store.write_file("a/file", BytesIO(b"0123456789"))

    with store.open_file("a/file") as file:
        file.seek(7)
        assert file.read() == b"789"


def test_unknown_key_raises_file_not_found(store):
    with pytest.raises(FileNotFoundError):
        store.open_file("a/missing")


def test_deletion_removes_nested_files(store):
    store.write_file("a/b/file", BytesIO(b"content"))

    store.delete_files("a")

    with pytest.raises(FileNotFoundError):
        store.open_file("a/b/file")


def test_deletion_spares_a_longer_prefix(store):
    store.write_file("ab/file", BytesIO(b"content"))

    store.delete_files("a")

    assert read_file(store, "ab/file") == b"content"
