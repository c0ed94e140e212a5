from uuid import UUID

from jornada.entries.models import Conflict, Entry
from jornada.entries.schemas import ConflictRecord, CreateEntry, EntryChange, EntryRecord
from jornada.sync.definitions import EntityDefinition


def get_task_ids(change: EntryChange) -> list[UUID]:
    """The logbook is not listed: an entry waits only while its logbook does not exist."""
    progress = change.fields.content.progress if isinstance(change, CreateEntry) else None
    return [progress.task_id] if progress else []


# `jornada.entries.changes` applies the changes of entries, in sets.
ENTRY_ENTITY = EntityDefinition(
    entity_type="entry",
    model=Entry,
    record_schema=EntryRecord,
    filter_readable=lambda access: access.filter_logbooks(Entry.logbook_id),
    get_parent_ids=get_task_ids,
)

CONFLICT_ENTITY = EntityDefinition(
    entity_type="conflict",
    model=Conflict,
    record_schema=ConflictRecord,
    filter_readable=lambda access: (
        (Conflict.editor_id == access.user_id) & access.filter_logbooks(Conflict.logbook_id)
    ),
)
