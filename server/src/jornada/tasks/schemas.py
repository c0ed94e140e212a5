from typing import Literal
from uuid import UUID

from jornada.schema_types import Instant
from jornada.sync.base_schemas import BaseChange, NoFields, SyncedRecord

TaskStatus = Literal["open", "in_progress", "done", "cancelled"]


class TaskRecord(SyncedRecord):
    logbook_id: UUID
    title: str
    assignee_id: UUID | None
    due_at: Instant
    status: TaskStatus
    last_progress_percent: int


class CancelTask(BaseChange):
    entity_type: Literal["task"]
    operation: Literal["cancel_task"]
    fields: NoFields


TaskChange = CancelTask
