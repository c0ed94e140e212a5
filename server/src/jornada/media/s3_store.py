"""A `FileStore` on an S3-compatible bucket. boto3 reads the credentials from its usual sources."""

import shutil
import tempfile
from contextlib import closing
from typing import TYPE_CHECKING, BinaryIO, cast

import boto3
from botocore.config import Config

from jornada.limits import MEGABYTE

if TYPE_CHECKING:
    from mypy_boto3_s3.type_defs import ObjectIdentifierTypeDef

MAX_IN_MEMORY_BYTES = 4 * MEGABYTE
CLIENT_CONFIG = Config(
    connect_timeout=5, read_timeout=30, retries={"mode": "standard"}, max_pool_connections=40
)


class S3FileStore:
    def __init__(self, bucket: str, endpoint_url: str | None = None) -> None:
        self.bucket = bucket
        self.client = boto3.Session().client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)

    def write_file(self, key: str, source: BinaryIO) -> None:
        # boto3 closes the stream that it uploads, and `source` belongs to the caller.
        with copy_to_temporary_file(source) as copy:
            self.client.upload_fileobj(copy, self.bucket, key)

    def open_file(self, key: str) -> BinaryIO:
        """Return a seekable copy, as Pillow, PyAV and `zipfile` need."""
        try:
            body = self.client.get_object(Bucket=self.bucket, Key=key)["Body"]
        except self.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(f"Bucket {self.bucket!r} has no key {key!r}.") from error
        with closing(body):
            return copy_to_temporary_file(cast(BinaryIO, body))

    def delete_files(self, key_prefix: str) -> None:
        paginator = self.client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self.bucket, Prefix=f"{key_prefix}/"):
            objects: list[ObjectIdentifierTypeDef] = [
                {"Key": item["Key"]} for item in page.get("Contents", [])
            ]
            if objects:
                response = self.client.delete_objects(Bucket=self.bucket, Delete={"Objects": objects})
                # S3 answers 200 even when it could not delete some of the keys.
                if errors := response.get("Errors"):
                    raise OSError(f"Deleting under {key_prefix!r} failed for {len(errors)} keys: {errors[0]}")


def copy_to_temporary_file(source: BinaryIO) -> BinaryIO:
    """Return the copy at offset 0. Closing it deletes it."""
    copy = tempfile.SpooledTemporaryFile(max_size=MAX_IN_MEMORY_BYTES)  # noqa: SIM115
    shutil.copyfileobj(source, copy)
    copy.seek(0)
    return cast(BinaryIO, copy)
