"""An entry's row as plain data, for set-based writes without ORM objects."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from uuid import UUID

from jornada.database import JsonObject


@dataclass(slots=True)
class EntryRow:
    """The columns of `Entry`."""

    workspace_id: UUID
    id: UUID
    changed_at: int
    logbook_id: UUID
    author_id: UUID
    entry_number: int
    version: int
    version_id: UUID
    editor_id: UUID
    edited_at: datetime
    deleted_at: datetime | None
    is_locked: bool
    content: JsonObject
    occurred_at: datetime = field(init=False)
    local_date: date = field(init=False)
    task_id: UUID | None = field(init=False)
    # Not a column: the task that the entry reported on before this batch. None for a new entry.
    previous_task_id: UUID | None = None

    def __post_init__(self) -> None:
        self.set_content(self.content)

    def set_content(self, content: JsonObject) -> None:
        """Replace the content, and the columns that are derived from it."""
        self.content = content
        self.occurred_at = datetime.fromisoformat(content["occurred"]["at"])
        utc_offset = timedelta(minutes=content["occurred"]["utc_offset_minutes"])
        self.local_date = (self.occurred_at + utc_offset).date()
        self.task_id = UUID(content["progress"]["task_id"]) if content["progress"] else None
