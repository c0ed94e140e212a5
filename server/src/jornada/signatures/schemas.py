from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from jornada.entries.content import EntryContent
from jornada.limits import MEGABYTE
from jornada.media.schemas import MediaReference
from jornada.schema_types import Instant, Name, Schema
from jornada.sync.base_schemas import BaseChange, NoFields, SyncedRecord

SignatureState = Literal["requested", "signed", "declined", "cancelled"]


class SignatureRecord(SyncedRecord):
    entry_id: UUID
    logbook_id: UUID
    state: SignatureState
    # For a guest, the member on whose device the guest signed.
    signer_id: UUID
    is_guest: bool
    requester_id: UUID | None
    created_at: Instant
    typed_name: str | None
    signed_at: Instant | None
    image: MediaReference | None
    version_id: UUID | None
    entry_version: int | None
    snapshot: EntryContent | None
    snapshot_sha256: str | None
    decline_reason: str | None


class EntryReference(Schema):
    entry_id: UUID
    # Lets the device predict the record. The server stores the entry's own logbook.
    logbook_id: UUID


class NewSignatureRequest(EntryReference):
    signer_id: UUID


class SignatureImage(MediaReference):
    """Dark ink on a transparent background."""

    mime: Literal["image/png"]
    # The image is exempt from the plan's storage limit, so it has a small limit of its own.
    bytes: Annotated[int, Field(ge=1, le=MEGABYTE)]


class NewSignature(EntryReference):
    is_guest: bool
    typed_name: Name
    image: SignatureImage
    # The version that the signer saw, as that device knew it.
    version_id: UUID
    entry_version: Annotated[int, Field(ge=1, lt=2**31)]
    snapshot: EntryContent


class SignatureRefusal(Schema):
    reason: Name


class RequestSignature(BaseChange):
    entity_type: Literal["signature"]
    operation: Literal["request_signature"]
    fields: NewSignatureRequest


class SignEntry(BaseChange):
    """`entity_id` is the request that the signature answers, or a new ID."""

    entity_type: Literal["signature"]
    operation: Literal["sign_entry"]
    fields: NewSignature


class DeclineSignatureRequest(BaseChange):
    entity_type: Literal["signature"]
    operation: Literal["decline_signature_request"]
    fields: SignatureRefusal


class CancelSignatureRequest(BaseChange):
    entity_type: Literal["signature"]
    operation: Literal["cancel_signature_request"]
    fields: NoFields


SignatureChange = RequestSignature | SignEntry | DeclineSignatureRequest | CancelSignatureRequest
