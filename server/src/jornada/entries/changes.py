"""Decides one entry change in memory.

A refusal raises `ApiError`. What the batch holds by then is still written: that is how a conflicting,
locked or too late edit stays in History.
"""

from typing import cast

from jornada.database import get_current_time
from jornada.entries.batch import EntryBatch
from jornada.entries.merge import MAX_ELEMENT_COUNTS, Edits, MergeResult, find_invalid_fields, merge_edits
from jornada.entries.rows import EntryRow
from jornada.entries.schemas import (
    CreateEntry,
    DeleteEntry,
    EntryChange,
    EntryEdits,
    ResolveConflicts,
    RestoreEntry,
    UndeleteEntry,
    UpdateEntry,
)
from jornada.errors import ApiError, ErrorCode
from jornada.sync.missing_records import build_missing_record_error
from jornada.workspaces.access import Access
from jornada.workspaces.permissions import can_edit_entry


def apply_entry_change(batch: EntryBatch, change: EntryChange) -> None:
    match change:
        case CreateEntry():
            create_entry(batch, change)
        case UpdateEntry() | RestoreEntry():
            edit_entry(batch, change, change.fields)
        case ResolveConflicts():
            resolve_conflicts(batch, change)
        case DeleteEntry():
            delete_entry(batch, change)
        case UndeleteEntry():
            undelete_entry(batch, change)


def create_entry(batch: EntryBatch, change: CreateEntry) -> None:
    access, logbook_id = batch.context.access, change.fields.logbook_id
    access.require_permission("create_entries")
    batch.require_logbook(logbook_id)
    content = change.fields.content.model_dump(mode="json")
    if stored_entry := batch.entries.get(change.entity_id):
        if (stored_entry.author_id, stored_entry.content) == (access.user_id, content):
            return
        raise ApiError(
            ErrorCode.PERMISSION_DENIED, f"Entry {change.entity_id} already exists.", role=access.role
        )
    if find_invalid_fields(content):
        message = "title must not be empty unless text or attachments exist"
        raise ApiError(ErrorCode.INVALID_INPUT, f"Invalid fields: {message}.", fields={"title": message})
    batch.media.register_attachments(change.list_attachments(), change.entity_id, logbook_id)
    entry = EntryRow(
        workspace_id=access.workspace_id,
        id=change.entity_id,
        changed_at=0,
        logbook_id=logbook_id,
        author_id=access.user_id,
        entry_number=batch.allocate_entry_number(logbook_id),
        version=0,
        version_id=change.change_id,
        editor_id=access.user_id,
        edited_at=change.client_created_at,
        deleted_at=None,
        is_locked=False,
        content=content,
    )
    batch.add_version(entry, change)


def edit_entry(batch: EntryBatch, change: EntryChange, entry_edits: EntryEdits) -> None:
    access = batch.context.access
    entry = get_own_entry(batch, change)
    batch.media.register_attachments(change.list_attachments(), entry.id, entry.logbook_id)
    edits = cast(Edits, {field: edit for field, edit in entry_edits.model_dump(mode="json").items() if edit})
    result = merge_edits(entry.content, edits)
    is_restore = isinstance(change, RestoreEntry)

    if entry.deleted_at is not None and not (is_restore and access.has_permission("edit_any_entry")):
        batch.add_unapplied_version(entry, change, result.proposed, "deleted")
        raise ApiError(
            ErrorCode.ENTRY_DELETED, f"Entry {entry.id} is deleted.", deleted_by_id=str(entry.editor_id)
        )
    if is_locked_for(access, entry) and (is_restore or result.proposed != entry.content):
        batch.add_unapplied_version(entry, change, result.proposed, "locked")
        raise build_locked_error(entry)

    if is_restore or result.merged != entry.content:
        entry.set_content(result.merged)
        entry.deleted_at = None
        batch.add_version(entry, change)
    update_conflicts(batch, change, entry, edits, result)


def update_conflicts(
    batch: EntryBatch, change: EntryChange, entry: EntryRow, edits: Edits, result: MergeResult
) -> None:
    conflicting_fields = result.conflicting_fields
    # The editor's newer value replaces the one in an open conflict. A list's edit may concern other elements.
    for field in edits.keys() - MAX_ELEMENT_COUNTS.keys() - set(conflicting_fields):
        batch.conflicts.close_conflict(batch.conflicts.get_conflict_id(entry, field))
    if not conflicting_fields:
        return
    for field in conflicting_fields:
        batch.conflicts.open_conflict(entry, field, result.proposed, change.client_created_at)
    batch.add_unapplied_version(entry, change, result.proposed, "conflict")
    raise ApiError(
        ErrorCode.EDIT_CONFLICT,
        f"Both sides edited {', '.join(conflicting_fields)} of entry {entry.id}.",
        fields=conflicting_fields,
    )


def resolve_conflicts(batch: EntryBatch, change: ResolveConflicts) -> None:
    """Keeping the server's values edits nothing, so it needs no right to edit."""
    for conflict_id in change.fields.conflict_ids:
        batch.conflicts.close_conflict(conflict_id)
    if change.fields.edits != EntryEdits():
        edit_entry(batch, change, change.fields.edits)


def delete_entry(batch: EntryBatch, change: DeleteEntry) -> None:
    entry = get_own_entry(batch, change)
    if entry.deleted_at is not None:
        return
    if is_locked_for(batch.context.access, entry):
        raise build_locked_error(entry)
    entry.deleted_at = get_current_time()
    batch.add_version(entry, change)


def undelete_entry(batch: EntryBatch, change: UndeleteEntry) -> None:
    access = batch.context.access
    entry = get_own_entry(batch, change)
    if entry.deleted_at is None:
        return
    # The current version of a deleted entry is its deletion, so its editor is the deleter.
    if entry.editor_id != access.user_id or entry.is_locked:
        access.require_permission("edit_any_entry")
    entry.deleted_at = None
    batch.add_version(entry, change)


def get_own_entry(batch: EntryBatch, change: EntryChange) -> EntryRow:
    """Return the change's entry, if the caller may edit it apart from the signature lock."""
    access = batch.context.access
    access.require_permission("create_entries")
    entry = batch.entries.get(change.entity_id)
    if entry is None:
        raise build_missing_record_error(batch.context, change.entity_id)
    access.require_logbook(entry.logbook_id)
    if entry.author_id != access.user_id:
        access.require_permission("edit_any_entry")
    return entry


def is_locked_for(access: Access, entry: EntryRow) -> bool:
    return not can_edit_entry(
        access.role, is_author=entry.author_id == access.user_id, is_locked=entry.is_locked
    )


def build_locked_error(entry: EntryRow) -> ApiError:
    return ApiError(ErrorCode.ENTRY_LOCKED, f"Entry {entry.id} is signed, so only an admin may change it.")
