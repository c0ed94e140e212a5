from uuid import UUID

from jornada.signatures.models import Signature
from jornada.signatures.schemas import RequestSignature, SignatureChange, SignatureRecord, SignEntry
from jornada.signatures.service import apply_signature_change
from jornada.sync.definitions import EntityDefinition


def get_parent_ids(change: SignatureChange) -> list[UUID]:
    return [change.fields.entry_id] if isinstance(change, RequestSignature | SignEntry) else []


SIGNATURE_ENTITY = EntityDefinition(
    entity_type="signature",
    model=Signature,
    record_schema=SignatureRecord,
    filter_readable=lambda access: access.filter_logbooks(Signature.logbook_id),
    apply_change=apply_signature_change,
    get_parent_ids=get_parent_ids,
)
