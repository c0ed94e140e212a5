"""Applies the task changes of a push. Each field takes the last arrival."""

from uuid import UUID

from jornada.errors import ApiError, ErrorCode
from jornada.limits import MAX_CHECKLIST_ITEM_COUNT
from jornada.logbooks.models import Logbook
from jornada.schema_types import format_instant
from jornada.sync.missing_records import build_missing_record_error
from jornada.tasks.access import can_read_task
from jornada.tasks.checklist import UNCHECKED, merge_checklist
from jornada.tasks.models import Task
from jornada.tasks.schemas import (
    CancelTask,
    CheckTaskItem,
    CreateTask,
    EndTaskSeries,
    ReopenTask,
    SkipTask,
    TaskChange,
    TaskEdits,
    TaskReopening,
    UpdateTask,
)
from jornada.tasks.service import (
    announce_assignment,
    assign_task,
    find_task,
    is_assignable,
    set_schedule,
    spawn_successor,
)
from jornada.tasks.status import COMPLETE_PERCENT, list_counted_points, update_status
from jornada.workspaces.access import WriteContext
from jornada.workspaces.models import Member


def apply_task_change(context: WriteContext, change: TaskChange) -> None:
    context.access.require_permission(
        "work_on_tasks" if isinstance(change, CheckTaskItem) else "manage_tasks"
    )
    task = find_task(context, change.entity_id)
    if isinstance(change, CreateTask):
        if task is None:
            create_task(context, change)
        return
    if task is None:
        raise ApiError(ErrorCode.TASK_NOT_FOUND, f"Task {change.entity_id} does not exist.")
    if not can_read_task(context.access, task):
        raise ApiError(ErrorCode.TASK_NOT_ASSIGNED, f"Task {task.id} is not assigned to the caller.")
    match change:
        case UpdateTask():
            update_task(context, task, change.fields)
        case CheckTaskItem():
            check_item(context, task, change)
        case SkipTask() | CancelTask():
            close_task(context, task, change)
        case EndTaskSeries():
            end_series(context, task)
        case ReopenTask():
            reopen_task(task, change.fields)
    task.changed_at = context.clock.next_timestamp()


def resolve_assignee(context: WriteContext, assignee_id: UUID | None, logbook_id: UUID) -> UUID | None:
    """A task for someone who was removed while the admin was offline is kept, unassigned."""
    if assignee_id is None or is_assignable(context, assignee_id, logbook_id):
        return assignee_id
    member = context.session.get(Member, (context.access.workspace_id, assignee_id))
    if member is not None and member.status == "removed":
        return None
    raise ApiError(ErrorCode.ASSIGNEE_UNAVAILABLE, f"User {assignee_id} cannot work in logbook {logbook_id}.")


def create_task(context: WriteContext, change: CreateTask) -> None:
    fields = change.fields
    if context.session.get(Logbook, (context.access.workspace_id, fields.logbook_id)) is None:
        raise build_missing_record_error(context, fields.logbook_id)
    assignee_id = resolve_assignee(context, fields.assignee_id, fields.logbook_id)
    task = Task(
        workspace_id=context.access.workspace_id,
        id=change.entity_id,
        changed_at=context.clock.next_timestamp(),
        logbook_id=fields.logbook_id,
        title=fields.title,
        instructions=fields.instructions,
        assignee_id=assignee_id,
        creator_id=context.access.user_id,
        created_at=change.client_created_at,
        status="open",
        repeat=fields.repeat.model_dump(mode="json") if fields.repeat else None,
        checklist=[line.model_dump(mode="json") | UNCHECKED for line in fields.checklist],
    )
    set_schedule(task, fields.schedule)
    if assignee_id is not None:
        announce_assignment(context, task, assignee_id)
    context.session.add(task)


def update_task(context: WriteContext, task: Task, edits: TaskEdits) -> None:
    if edits.title:
        task.title = edits.title.new_value
    if edits.instructions:
        task.instructions = edits.instructions.new_value
    if edits.schedule:
        set_schedule(task, edits.schedule.new_value)
    if edits.repeat:
        task.repeat = edits.repeat.model_dump(mode="json")["new_value"]
    if edits.checklist:
        lines = edits.checklist.model_dump(mode="json")
        task.checklist = merge_checklist(task.checklist, lines["base_value"], lines["new_value"])
        if len(task.checklist) > MAX_CHECKLIST_ITEM_COUNT:
            raise ApiError(
                ErrorCode.CHECKLIST_TOO_LONG,
                f"The merged checklist has {len(task.checklist)} items.",
                limit=MAX_CHECKLIST_ITEM_COUNT,
            )
    if edits.assignee_id:
        assign_task(context, task, resolve_assignee(context, edits.assignee_id.new_value, task.logbook_id))


def check_item(context: WriteContext, task: Task, change: CheckTaskItem) -> None:
    """The first person to check an item keeps the credit. A removed item is ignored."""
    mark = UNCHECKED
    if change.fields.is_checked:
        mark = {
            "checked_by_id": str(context.access.user_id),
            "checked_at": format_instant(change.client_created_at),
        }
    task.checklist = [
        item | mark
        if item["id"] == str(change.fields.item_id) and bool(item["checked_at"]) != change.fields.is_checked
        else item
        for item in task.checklist
    ]


def close_task(context: WriteContext, task: Task, change: SkipTask | CancelTask) -> None:
    """A task that was completed in the meantime stays done."""
    if not task.is_open:
        return
    task.status = "cancelled"
    task.closed_at = change.client_created_at
    task.is_skipped = isinstance(change, SkipTask)
    if task.is_skipped:
        spawn_successor(context, task)


def end_series(context: WriteContext, task: Task) -> None:
    """Also stops the occurrences that were spawned while the admin was offline."""
    occurrence: Task | None = task
    while occurrence is not None:
        occurrence.repeat = None
        occurrence.changed_at = context.clock.next_timestamp()
        occurrence = find_task(context, occurrence.successor_id) if occurrence.successor_id else None


def reopen_task(task: Task, reopening: TaskReopening) -> None:
    completing_ids = [
        point.entry_id for point in list_counted_points(task) if point.percent == COMPLETE_PERCENT
    ]
    task.undone_entry_ids = sorted({*task.undone_entry_ids, *reopening.undone_entry_ids, *completing_ids})
    task.status = "open"
    task.is_skipped = False
    task.closed_at = None
    update_status(task)
