"""A `FileStore` on a directory that every API and worker process can reach."""

import os
import shutil
import tempfile
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO


class DiskFileStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def write_file(self, key: str, source: BinaryIO) -> None:
        path = self.root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        descriptor, temporary_name = tempfile.mkstemp(dir=path.parent)
        temporary_path = Path(temporary_name)
        try:
            with os.fdopen(descriptor, "wb") as temporary_file:
                shutil.copyfileobj(source, temporary_file)
                temporary_file.flush()
                os.fsync(descriptor)
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        sync_directory(path.parent)

    def open_file(self, key: str) -> BinaryIO:
        return (self.root_directory / key).open("rb")

    def delete_files(self, key_prefix: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.root_directory / key_prefix)


def sync_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
