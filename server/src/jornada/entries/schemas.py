from typing import Literal
from uuid import UUID

from pydantic import Field

from jornada.entries.content import (
    Attachment,
    AttachmentList,
    EntryContent,
    EntryDetails,
    Money,
    Occurrence,
    Progress,
    TagList,
)
from jornada.schema_types import Instant, LongText, Schema, ShortText
from jornada.sync.base_schemas import BaseChange, FieldEdit, NoFields, SyncedRecord

EntryField = Literal[
    "occurred",
    "title",
    "text",
    "details",
    "money",
    "supplier",
    "responsible_id",
    "progress",
    "tags",
    "attachments",
]
VersionAction = Literal["create", "edit", "restore", "resolve", "delete", "undelete"]
UnappliedReason = Literal["conflict", "deleted", "locked"]


class EntryRecord(SyncedRecord):
    logbook_id: UUID
    author_id: UUID
    # None only on a device, before the entry's first sync.
    entry_number: int | None
    version: int
    # The `change_id` that made the current version.
    version_id: UUID
    editor_id: UUID
    # The editor's device time of the current version.
    edited_at: Instant
    deleted_at: Instant | None
    # True from the first signature on.
    is_locked: bool
    content: EntryContent


class EntryVersionView(Schema):
    id: UUID
    entry_id: UUID
    # For an unapplied version, the number of the version that was current when it arrived.
    version: int
    action: VersionAction
    applied: bool
    unapplied_reason: UnappliedReason | None
    editor_id: UUID
    client_created_at: Instant
    created_at: Instant
    content: EntryContent


class ConflictRecord(SyncedRecord):
    """One field that the caller and someone else both edited. Only its editor receives it."""

    entry_id: UUID
    logbook_id: UUID
    field: EntryField
    # The editor's copy of the entry; `content[field]` is the value that was not applied.
    content: EntryContent
    client_created_at: Instant
    other_editor_id: UUID
    other_edited_at: Instant


class EntryEdits(Schema):
    occurred: FieldEdit[Occurrence] | None = None
    title: FieldEdit[ShortText] | None = None
    text: FieldEdit[LongText] | None = None
    details: FieldEdit[EntryDetails] | None = None
    money: FieldEdit[Money | None] | None = None
    supplier: FieldEdit[ShortText] | None = None
    responsible_id: FieldEdit[UUID | None] | None = None
    progress: FieldEdit[Progress | None] | None = None
    tags: FieldEdit[TagList] | None = None
    attachments: FieldEdit[AttachmentList] | None = None

    def list_attachments(self) -> list[Attachment]:
        return self.attachments.new_value if self.attachments else []


class NewEntry(Schema):
    logbook_id: UUID
    content: EntryContent


class ConflictResolution(Schema):
    conflict_ids: list[UUID] = Field(min_length=1, max_length=100)
    # Empty when every server value is kept.
    edits: EntryEdits


class BaseEntryChange(BaseChange):
    entity_type: Literal["entry"]

    def list_attachments(self) -> list[Attachment]:
        """Return the attachments that the change saves."""
        return []


class CreateEntry(BaseEntryChange):
    operation: Literal["create_entry"]
    fields: NewEntry

    def list_attachments(self) -> list[Attachment]:
        return self.fields.content.attachments


class UpdateEntry(BaseEntryChange):
    operation: Literal["update_entry"]
    fields: EntryEdits

    def list_attachments(self) -> list[Attachment]:
        return self.fields.list_attachments()


class RestoreEntry(BaseEntryChange):
    """Brings back an earlier version's values, and the entry itself if it is deleted."""

    operation: Literal["restore_entry"]
    fields: EntryEdits

    def list_attachments(self) -> list[Attachment]:
        return self.fields.list_attachments()


class ResolveConflicts(BaseEntryChange):
    operation: Literal["resolve_conflicts"]
    fields: ConflictResolution

    def list_attachments(self) -> list[Attachment]:
        return self.fields.edits.list_attachments()


class DeleteEntry(BaseEntryChange):
    operation: Literal["delete_entry"]
    fields: NoFields


class UndeleteEntry(BaseEntryChange):
    """An admin's restore of a deleted entry, or the deleter's immediate undo."""

    operation: Literal["undelete_entry"]
    fields: NoFields


EntryChange = CreateEntry | UpdateEntry | RestoreEntry | ResolveConflicts | DeleteEntry | UndeleteEntry
