from typing import Literal
from uuid import UUID

from jornada.entries.content import EntryContent
from jornada.media.schemas import MediaReference
from jornada.schema_types import Instant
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


class CancelSignatureRequest(BaseChange):
    entity_type: Literal["signature"]
    operation: Literal["cancel_signature_request"]
    fields: NoFields


SignatureChange = CancelSignatureRequest
