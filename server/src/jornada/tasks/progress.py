"""Carries progress entries over to their tasks. An entry that a task ignores is still kept."""

from collections.abc import Sequence

from jornada.activity.service import notify_users, record_activity
from jornada.entries.rows import EntryRow
from jornada.tasks.access import can_read_task
from jornada.tasks.models import Task
from jornada.tasks.schemas import ProgressPoint
from jornada.tasks.service import build_topic, find_task, spawn_successor
from jornada.tasks.status import update_status
from jornada.workspaces.access import WriteContext


def apply_progress(context: WriteContext, entry_rows: Sequence[EntryRow]) -> None:
    """Apply the written `entry_rows` in order, because one can spawn the task of the next."""
    for entry in entry_rows:
        for task_id in {entry.previous_task_id, entry.task_id}:
            task = find_task(context, task_id) if task_id else None
            if task is not None:
                apply_entry(context, task, entry)


def has_point(task: Task, entry: EntryRow) -> bool:
    return any(point["entry_id"] == str(entry.id) for point in task.progress_points)


def accepts_new_entry(context: WriteContext, task: Task, entry: EntryRow) -> bool:
    if task.status == "cancelled" or task.logbook_id != entry.logbook_id:
        return False
    is_own_entry = entry.author_id == context.access.user_id
    return entry.author_id == task.assignee_id or (is_own_entry and can_read_task(context.access, task))


def apply_entry(context: WriteContext, task: Task, entry: EntryRow) -> None:
    """Add, replace or remove the point of `entry`."""
    if not has_point(task, entry) and not accepts_new_entry(context, task, entry):
        return
    points = [point for point in task.progress_points if point["entry_id"] != str(entry.id)]
    if entry.task_id == task.id and entry.deleted_at is None:
        point = ProgressPoint(
            entry_id=entry.id, at=entry.occurred_at, percent=entry.content["progress"]["percent"]
        )
        points.append(point.model_dump(mode="json"))
    if points == task.progress_points:
        return
    was_open = task.is_open
    task.progress_points = points
    update_status(task)
    if was_open and not task.is_open:
        spawn_successor(context, task)
        record_activity(context, "task_completed", build_topic(task))
        notify_users(context, "task_completed", build_topic(task), [task.creator_id])
    # Stamped last: a device that has the completion then also has the successor.
    task.changed_at = context.clock.next_timestamp()
