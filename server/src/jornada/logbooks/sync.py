from jornada.logbooks.changes import apply_logbook_change
from jornada.logbooks.models import Logbook
from jornada.logbooks.schemas import LogbookRecord
from jornada.sync.definitions import EntityDefinition

LOGBOOK_ENTITY = EntityDefinition(
    entity_type="logbook",
    model=Logbook,
    record_schema=LogbookRecord,
    filter_readable=lambda access: access.filter_logbooks(Logbook.id),
    apply_change=apply_logbook_change,
)
