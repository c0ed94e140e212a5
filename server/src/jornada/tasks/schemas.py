from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from jornada.limits import MAX_CHECKLIST_ITEM_COUNT
from jornada.schema_types import CommentText, Instant, Name, Percent, Schema, TimeZoneName
from jornada.sync.base_schemas import BaseChange, FieldEdit, NoFields, SyncedRecord

EARLIEST_TASK_DATE = date(2000, 1, 1)
LATEST_TASK_DATE = date(2099, 12, 31)

TaskStatus = Literal["open", "in_progress", "done", "cancelled"]
OPEN_STATUSES: tuple[TaskStatus, ...] = ("open", "in_progress")
TaskDate = Annotated[date, Field(ge=EARLIEST_TASK_DATE, le=LATEST_TASK_DATE)]
WallClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
# Monday is 1.
IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class TaskSchedule(Schema):
    """Dates and a time on the wall clock of `time_zone`."""

    start_date: TaskDate | None
    due_date: TaskDate
    # None is the end of the day.
    due_time: WallClockTime | None
    time_zone: TimeZoneName

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.start_date is not None and self.start_date > self.due_date:
            raise ValueError(f"start_date {self.start_date} is after due_date {self.due_date}")
        return self


class TaskRepeat(Schema):
    frequency: Literal["daily", "weekly"]
    # A weekly series stores its weekday, so rescheduling one occurrence does not move the rest.
    weekdays: Annotated[list[IsoWeekday], Field(min_length=1, max_length=7)]
    end_date: TaskDate | None


class ChecklistLine(Schema):
    id: UUID
    text: Name


class ChecklistItem(ChecklistLine):
    checked_by_id: UUID | None
    checked_at: Instant | None


def validate_unique_ids(lines: list[ChecklistLine]) -> list[ChecklistLine]:
    if len({line.id for line in lines}) < len(lines):
        raise ValueError("checklist item IDs are not unique")
    return lines


ChecklistLines = Annotated[
    list[ChecklistLine], Field(max_length=MAX_CHECKLIST_ITEM_COUNT), AfterValidator(validate_unique_ids)
]


class ProgressPoint(Schema):
    """A progress entry that the task accepted."""

    entry_id: UUID
    at: Instant
    percent: Percent


class TaskRecord(SyncedRecord):
    logbook_id: UUID
    title: str
    instructions: str
    assignee_id: UUID | None
    creator_id: UUID
    created_at: Instant
    schedule: TaskSchedule
    # Derived from `schedule`.
    due_at: Instant
    repeat: TaskRepeat | None
    checklist: list[ChecklistItem]
    status: TaskStatus
    # A skipped occurrence is cancelled, and its series goes on.
    is_skipped: bool
    closed_at: Instant | None
    successor_id: UUID | None
    last_progress_percent: int
    progress_points: list[ProgressPoint]
    # The entries of 100 percent whose completion a reopen undid.
    undone_entry_ids: list[UUID]


class NewTask(Schema):
    logbook_id: UUID
    title: Name
    instructions: CommentText
    assignee_id: UUID | None
    schedule: TaskSchedule
    repeat: TaskRepeat | None
    checklist: ChecklistLines


class TaskEdits(Schema):
    title: FieldEdit[Name] | None = None
    instructions: FieldEdit[CommentText] | None = None
    assignee_id: FieldEdit[UUID | None] | None = None
    schedule: FieldEdit[TaskSchedule] | None = None
    repeat: FieldEdit[TaskRepeat | None] | None = None
    checklist: FieldEdit[ChecklistLines] | None = None


class ChecklistMark(Schema):
    item_id: UUID
    is_checked: bool


class TaskReopening(Schema):
    # The entries of 100 percent that the admin saw, which can be pending on that device.
    undone_entry_ids: Annotated[list[UUID], Field(max_length=1000)]


class BaseTaskChange(BaseChange):
    entity_type: Literal["task"]


class CreateTask(BaseTaskChange):
    operation: Literal["create_task"]
    fields: NewTask


class UpdateTask(BaseTaskChange):
    operation: Literal["update_task"]
    fields: TaskEdits


class CheckTaskItem(BaseTaskChange):
    operation: Literal["check_task_item"]
    fields: ChecklistMark


class SkipTask(BaseTaskChange):
    operation: Literal["skip_task"]
    fields: NoFields


class EndTaskSeries(BaseTaskChange):
    operation: Literal["end_task_series"]
    fields: NoFields


class CancelTask(BaseTaskChange):
    operation: Literal["cancel_task"]
    fields: NoFields


class ReopenTask(BaseTaskChange):
    operation: Literal["reopen_task"]
    fields: TaskReopening


TaskChange = CreateTask | UpdateTask | CheckTaskItem | SkipTask | EndTaskSeries | CancelTask | ReopenTask
