from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import JsonObject, SyncedRow, WorkspaceRow
from jornada.entries.schemas import EntryField, UnappliedReason, VersionAction


class Entry(SyncedRow):
    __tablename__ = "entries"
    __table_args__ = (
        Index(None, "workspace_id", "logbook_id", "local_date"),
        Index(None, "workspace_id", "task_id", postgresql_where=text("task_id IS NOT NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    logbook_id: Mapped[UUID]
    author_id: Mapped[UUID]
    entry_number: Mapped[int]
    version: Mapped[int]
    version_id: Mapped[UUID]
    editor_id: Mapped[UUID]
    edited_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    is_locked: Mapped[bool] = mapped_column(default=False)
    # An `EntryContent`. The columns below are derived from it.
    content: Mapped[JsonObject]
    occurred_at: Mapped[datetime]
    local_date: Mapped[date]
    task_id: Mapped[UUID | None]


class EntryVersion(WorkspaceRow):
    __tablename__ = "entry_versions"

    entry_id: Mapped[UUID] = mapped_column(index=True)
    version: Mapped[int]
    action: Mapped[VersionAction] = mapped_column(Text)
    applied: Mapped[bool]
    unapplied_reason: Mapped[UnappliedReason | None] = mapped_column(Text)
    editor_id: Mapped[UUID]
    client_created_at: Mapped[datetime]
    created_at: Mapped[datetime]
    content: Mapped[JsonObject]


class Conflict(SyncedRow):
    __tablename__ = "conflicts"

    entry_id: Mapped[UUID] = mapped_column(index=True)
    logbook_id: Mapped[UUID]
    editor_id: Mapped[UUID]
    field: Mapped[EntryField] = mapped_column(Text)
    content: Mapped[JsonObject]
    client_created_at: Mapped[datetime]
    other_editor_id: Mapped[UUID]
    other_edited_at: Mapped[datetime]
