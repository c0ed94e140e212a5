"""The caller's open conflicts on a run's entries: one per entry, field and editor."""

from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import Uuid, any_, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from jornada.database import JsonObject
from jornada.entries.models import Conflict, EntryVersion
from jornada.entries.rows import EntryRow
from jornada.entries.schemas import EntryField
from jornada.sync.bulk import upsert_rows
from jornada.sync.definitions import add_tombstone
from jornada.workspaces.access import WriteContext

SELECT_OPEN_CONFLICTS = select(Conflict.id, Conflict.entry_id).where(
    Conflict.workspace_id == bindparam("workspace_id"),
    Conflict.editor_id == bindparam("editor_id"),
    Conflict.entry_id == any_(bindparam("entry_ids", type_=ARRAY(Uuid))),
)


class ConflictBatch:
    def __init__(self, context: WriteContext, entry_ids: list[UUID]) -> None:
        self.context = context
        self.entry_ids_by_open_id: dict[UUID, UUID] = {}
        self.opened_rows: dict[UUID, JsonObject] = {}
        self.closed_ids: set[UUID] = set()
        self.changed_entry_ids: set[UUID] = set()
        if entry_ids:
            access = context.access
            parameters = {
                "workspace_id": access.workspace_id,
                "editor_id": access.user_id,
                "entry_ids": entry_ids,
            }
            for conflict_id, entry_id in context.session.execute(SELECT_OPEN_CONFLICTS, parameters):
                self.entry_ids_by_open_id[conflict_id] = entry_id

    def get_conflict_id(self, entry: EntryRow, field: EntryField) -> UUID:
        return uuid5(entry.id, f"{self.context.access.user_id}:{field}")

    def open_conflict(
        self, entry: EntryRow, field: EntryField, content: JsonObject, client_created_at: datetime
    ) -> None:
        conflict_id = self.get_conflict_id(entry, field)
        other_editor_id, other_edited_at = self.find_last_edit(entry, field)
        self.opened_rows[conflict_id] = {
            "workspace_id": entry.workspace_id,
            "id": conflict_id,
            "changed_at": self.context.clock.next_timestamp(),
            "entry_id": entry.id,
            "logbook_id": entry.logbook_id,
            "editor_id": self.context.access.user_id,
            "field": field,
            "content": content,
            "client_created_at": client_created_at,
            "other_editor_id": other_editor_id,
            "other_edited_at": other_edited_at,
        }
        self.entry_ids_by_open_id[conflict_id] = entry.id
        self.closed_ids.discard(conflict_id)

    def close_conflict(self, conflict_id: UUID) -> None:
        """Ignore an ID that names no open conflict of the caller."""
        if conflict_id in self.entry_ids_by_open_id:
            self.changed_entry_ids.add(self.entry_ids_by_open_id.pop(conflict_id))
            self.opened_rows.pop(conflict_id, None)
            self.closed_ids.add(conflict_id)

    def find_last_edit(self, entry: EntryRow, field: EntryField) -> tuple[UUID, datetime]:
        """Return the editor and device time of the last stored version that changed `field`."""
        value = EntryVersion.content[field]
        is_changed = value.is_distinct_from(func.lag(value).over(order_by=EntryVersion.version))
        last_edit = self.context.session.execute(
            select(EntryVersion.editor_id, EntryVersion.client_created_at)
            .where(
                EntryVersion.workspace_id == entry.workspace_id,
                EntryVersion.entry_id == entry.id,
                EntryVersion.applied,
            )
            .order_by(is_changed.desc(), EntryVersion.version.desc())
            .limit(1)
        ).first()
        return (
            (last_edit.editor_id, last_edit.client_created_at)
            if last_edit
            else (entry.editor_id, entry.edited_at)
        )

    def write_rows(self) -> None:
        session, access = self.context.session, self.context.access
        upsert_rows(session, Conflict, list(self.opened_rows.values()))
        if self.closed_ids:
            session.execute(
                delete(Conflict).where(
                    Conflict.workspace_id == access.workspace_id, Conflict.id.in_(self.closed_ids)
                )
            )
        for conflict_id in self.closed_ids:
            add_tombstone(self.context, "conflict", conflict_id, user_id=access.user_id)
