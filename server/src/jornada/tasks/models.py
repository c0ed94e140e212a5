from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import JsonObject, SyncedRow
from jornada.tasks.schemas import OPEN_STATUSES, TaskStatus


class Task(SyncedRow):
    """One occurrence. Each JSON column holds the schema that `TaskRecord` names for it."""

    __tablename__ = "tasks"
    __table_args__ = (Index(None, "workspace_id", "assignee_id"),)

    logbook_id: Mapped[UUID]
    title: Mapped[str]
    instructions: Mapped[str]
    assignee_id: Mapped[UUID | None]
    creator_id: Mapped[UUID]
    created_at: Mapped[datetime]
    schedule: Mapped[JsonObject]
    due_at: Mapped[datetime]
    repeat: Mapped[JsonObject | None]
    checklist: Mapped[list[JsonObject]]
    status: Mapped[TaskStatus] = mapped_column(Text, default="open")
    is_skipped: Mapped[bool] = mapped_column(default=False)
    closed_at: Mapped[datetime | None]
    successor_id: Mapped[UUID | None]
    last_progress_percent: Mapped[int] = mapped_column(default=0)
    progress_points: Mapped[list[JsonObject]] = mapped_column(default=list)
    undone_entry_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # True from an assignment until the worker has emailed the assignee.
    awaits_email: Mapped[bool] = mapped_column(default=False)

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES
