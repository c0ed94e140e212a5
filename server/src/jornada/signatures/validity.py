"""Whether a signature approves an entry, shared with the app through `contracts/signatures.json`."""

import hashlib
from typing import Protocol
from uuid import UUID

import orjson

from jornada.database import JsonObject


class SignedVersion(Protocol):
    """A `Signature`, or a result row with these columns."""

    @property
    def version_id(self) -> UUID | None: ...

    @property
    def snapshot(self) -> JsonObject | None: ...


class CurrentVersion(Protocol):
    """An `Entry`, or a result row with these columns."""

    @property
    def version_id(self) -> UUID: ...

    @property
    def content(self) -> JsonObject: ...


def is_signature_current(signature: SignedVersion, entry: CurrentVersion) -> bool:
    """Return whether the signer saw exactly the current version of `entry`.

    Equal version IDs are not enough: the server can merge another edit into the signer's own version.
    """
    return (
        signature.snapshot is not None
        and signature.version_id == entry.version_id
        and get_comparable_content(signature.snapshot) == get_comparable_content(entry.content)
    )


def get_comparable_content(content: JsonObject) -> JsonObject:
    """Reduce tags to their IDs: two devices can spell one tag with different case or accents."""
    return {**content, "tags": sorted(tag["id"] for tag in content["tags"])}


def compute_snapshot_sha256(snapshot: JsonObject) -> str:
    """Hash `snapshot` as compact UTF-8 JSON with sorted keys. It includes each attachment's checksum."""
    return hashlib.sha256(orjson.dumps(snapshot, option=orjson.OPT_SORT_KEYS)).hexdigest()
