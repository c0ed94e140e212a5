"""The rows that a run of entry changes needs: loaded once, changed in memory, written in sets."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import fields
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import Executable, Result, bindparam, select, update

from jornada.database import JsonObject, get_current_time
from jornada.entries.conflicts import ConflictBatch
from jornada.entries.models import Entry, EntryVersion
from jornada.entries.rows import EntryRow
from jornada.entries.schemas import CreateEntry, EntryChange, UnappliedReason, VersionAction
from jornada.logbooks.models import Logbook
from jornada.media.registration import MediaBatch
from jornada.realtime.publishing import publish_to_readers
from jornada.signatures.corrections import report_locked_edit
from jornada.sync.bulk import filter_by_ids, insert_rows, upsert_rows
from jornada.sync.missing_records import build_missing_record_error
from jornada.tags.changes import register_tags
from jornada.tasks.progress import apply_progress
from jornada.workspaces.access import WriteContext

ACTIONS_BY_OPERATION: dict[str, VersionAction] = {
    "create_entry": "create",
    "update_entry": "edit",
    "restore_entry": "restore",
    "resolve_conflicts": "resolve",
    "delete_entry": "delete",
    "undelete_entry": "undelete",
}

ENTRY_ROW_COLUMNS = [
    Entry.task_id if field.name == "previous_task_id" else getattr(Entry, field.name)
    for field in fields(EntryRow)
    if field.init
]
SELECT_ENTRIES = filter_by_ids(select(*ENTRY_ROW_COLUMNS), Entry)
SELECT_ENTRY_NUMBERS = filter_by_ids(select(Logbook.id, Logbook.last_entry_number), Logbook)
UPDATE_ENTRY_NUMBER = (
    update(Logbook)
    .where(Logbook.workspace_id == bindparam("logbook_workspace_id"), Logbook.id == bindparam("logbook_id"))
    .values(last_entry_number=bindparam("entry_number"))
)


class EntryBatch:
    def __init__(self, context: WriteContext, changes: Sequence[EntryChange]) -> None:
        self.context = context
        entry_rows = self.load_rows(SELECT_ENTRIES, {change.entity_id for change in changes})
        self.entries = {row.id: EntryRow(*row) for row in entry_rows}
        logbook_ids = {change.fields.logbook_id for change in changes if isinstance(change, CreateEntry)}
        self.last_entry_numbers: dict[UUID, int] = {
            row.id: row.last_entry_number for row in self.load_rows(SELECT_ENTRY_NUMBERS, logbook_ids)
        }
        attachment_ids = {attachment.id for change in changes for attachment in change.list_attachments()}
        self.media = MediaBatch(context, attachment_ids)
        self.conflicts = ConflictBatch(context, list(self.entries))
        self.changed_entries: dict[UUID, EntryRow] = {}
        self.versions: list[JsonObject] = []
        # Keyed by tag ID and logbook ID.
        self.tag_labels: dict[tuple[UUID, UUID], str] = {}
        # The entries whose author's edit the signature lock refused.
        self.refused_entries: dict[UUID, EntryRow] = {}

    def load_rows(self, query: Executable, ids: set[UUID]) -> Result[Any] | list[Any]:
        if not ids:
            return []
        return self.context.session.execute(
            query, {"workspace_id": self.context.access.workspace_id, "ids": list(ids)}
        )

    def require_logbook(self, logbook_id: UUID) -> None:
        self.context.access.require_logbook(logbook_id)
        if logbook_id not in self.last_entry_numbers:
            raise build_missing_record_error(self.context, logbook_id)

    def allocate_entry_number(self, logbook_id: UUID) -> int:
        self.last_entry_numbers[logbook_id] += 1
        return self.last_entry_numbers[logbook_id]

    def add_version(self, entry: EntryRow, change: EntryChange) -> None:
        """Record the entry's present state as its next version."""
        entry.version += 1
        entry.version_id = change.change_id
        entry.editor_id = self.context.access.user_id
        entry.edited_at = change.client_created_at
        entry.changed_at = self.context.clock.next_timestamp()
        self.entries[entry.id] = self.changed_entries[entry.id] = entry
        self.append_version_row(change.change_id, entry, change, entry.content, None)
        for tag in entry.content["tags"]:
            self.tag_labels.setdefault((UUID(tag["id"]), entry.logbook_id), tag["label"])

    def add_unapplied_version(
        self, entry: EntryRow, change: EntryChange, content: JsonObject, reason: UnappliedReason
    ) -> None:
        self.append_version_row(uuid5(change.change_id, "unapplied"), entry, change, content, reason)
        if reason == "locked":
            self.refused_entries[entry.id] = entry

    def append_version_row(
        self,
        version_id: UUID,
        entry: EntryRow,
        change: EntryChange,
        content: JsonObject,
        unapplied_reason: UnappliedReason | None,
    ) -> None:
        self.versions.append(
            {
                "workspace_id": entry.workspace_id,
                "id": version_id,
                "entry_id": entry.id,
                "version": entry.version,
                "action": ACTIONS_BY_OPERATION[change.operation],
                "applied": unapplied_reason is None,
                "unapplied_reason": unapplied_reason,
                "editor_id": self.context.access.user_id,
                "client_created_at": change.client_created_at,
                "created_at": get_current_time(),
                "content": content,
            }
        )

    def write_rows(self) -> None:
        context, session = self.context, self.context.session
        entries = list(self.changed_entries.values())
        upsert_rows(session, Entry, entries)
        insert_rows(session, EntryVersion, self.versions)
        self.write_entry_numbers()
        self.media.write_rows()
        # These statements bypassed the ORM, so the objects that it holds may be stale.
        session.expire_all()
        self.conflicts.write_rows()
        register_tags(context, self.tag_labels)
        if progress_entries := [entry for entry in entries if entry.task_id or entry.previous_task_id]:
            apply_progress(context, progress_entries)
        for entry in self.refused_entries.values():
            report_locked_edit(context, entry.id, entry.logbook_id, entry.content["title"])
        self.publish_events()

    def write_entry_numbers(self) -> None:
        workspace_id = self.context.access.workspace_id
        for logbook_id, entry_number in self.last_entry_numbers.items():
            self.context.session.connection().execute(
                UPDATE_ENTRY_NUMBER,
                {
                    "logbook_workspace_id": workspace_id,
                    "logbook_id": logbook_id,
                    "entry_number": entry_number,
                },
            )

    def publish_events(self) -> None:
        entry_ids = {version["entry_id"] for version in self.versions} | self.conflicts.changed_entry_ids
        ids_by_logbook: dict[UUID, list[UUID]] = defaultdict(list)
        for entry_id in entry_ids:
            ids_by_logbook[self.entries[entry_id].logbook_id].append(entry_id)
        for logbook_id, record_ids in ids_by_logbook.items():
            publish_to_readers(
                self.context.transaction,
                "entry.changed",
                workspace_id=self.context.access.workspace_id,
                logbook_id=logbook_id,
                record_ids=record_ids,
            )
