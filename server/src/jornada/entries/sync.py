from jornada.entries.models import Conflict, Entry
from jornada.entries.schemas import ConflictRecord, EntryRecord
from jornada.sync.definitions import EntityDefinition

ENTRY_ENTITY = EntityDefinition(
    entity_type="entry",
    model=Entry,
    record_schema=EntryRecord,
    filter_readable=lambda access: access.filter_logbooks(Entry.logbook_id),
)

CONFLICT_ENTITY = EntityDefinition(
    entity_type="conflict",
    model=Conflict,
    record_schema=ConflictRecord,
    filter_readable=lambda access: (
        (Conflict.editor_id == access.user_id) & access.filter_logbooks(Conflict.logbook_id)
    ),
)
