from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from jornada.limits import MAX_FILE_BYTES
from jornada.schema_types import Schema, Sha256
from jornada.sync.base_schemas import SyncedRecord

MediaType = Literal["photo", "file", "audio", "signature", "logo"]
MediaVariant = Literal["original", "thumbnail"]
TranscriptState = Literal["none", "queued", "done", "failed"]


class MediaReference(Schema):
    """Names an immutable file, which is uploaded after the record that references it."""

    id: UUID
    mime: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9.+_-]{1,100}/[A-Za-z0-9.+_-]{1,150}$")]
    bytes: Annotated[int, Field(ge=1, le=MAX_FILE_BYTES)]
    sha256: Sha256


class MediaRecord(SyncedRecord):
    """What the server knows about a file beyond its reference."""

    type: MediaType
    logbook_id: UUID | None
    entry_id: UUID | None
    is_uploaded: bool
    transcript_state: TranscriptState
    # The automatic transcript. A corrected one is entry content.
    transcript: str | None
    transcript_error: str | None


class UploadState(Schema):
    # The number of bytes that the server has stored.
    offset: int
    is_uploaded: bool
