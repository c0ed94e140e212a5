"""Derives a task's progress from its progress entries."""

from collections.abc import Sequence

from sqlalchemy import select

from jornada.entries.models import Entry
from jornada.entries.rows import EntryRow
from jornada.tasks.models import Task
from jornada.workspaces.access import WriteContext


def apply_progress(context: WriteContext, entry_rows: Sequence[EntryRow]) -> None:
    """Update the tasks that `entry_rows` report on, or reported on before they changed."""
    workspace_id = context.access.workspace_id
    task_ids = {task_id for row in entry_rows for task_id in (row.task_id, row.previous_task_id) if task_id}
    for task in context.session.scalars(
        select(Task).where(Task.workspace_id == workspace_id, Task.id.in_(task_ids))
    ):
        latest_percent = context.session.scalar(
            select(Entry.content["progress"]["percent"].as_integer())
            .where(Entry.workspace_id == workspace_id, Entry.task_id == task.id, Entry.deleted_at.is_(None))
            .order_by(Entry.occurred_at.desc())
            .limit(1)
        )
        task.last_progress_percent = latest_percent or 0
        task.changed_at = context.clock.next_timestamp()
