from jornada.signatures.models import Signature
from jornada.signatures.schemas import SignatureRecord
from jornada.sync.definitions import EntityDefinition

SIGNATURE_ENTITY = EntityDefinition(
    entity_type="signature",
    model=Signature,
    record_schema=SignatureRecord,
    filter_readable=lambda access: access.filter_logbooks(Signature.logbook_id),
)
