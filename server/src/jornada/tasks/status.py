"""How progress sets a task's status, shared with the app through `contracts/task_progress.json`."""

from jornada.tasks.models import Task
from jornada.tasks.schemas import ProgressPoint

COMPLETE_PERCENT = 100


def list_counted_points(task: Task) -> list[ProgressPoint]:
    """Return the points that no reopen undid, oldest first."""
    points = [ProgressPoint.model_validate(point) for point in task.progress_points]
    counted_points = [
        point
        for point in points
        if point.percent < COMPLETE_PERCENT or point.entry_id not in task.undone_entry_ids
    ]
    return sorted(counted_points, key=lambda point: (point.at, point.entry_id))


def update_status(task: Task) -> None:
    """Derive the percentage from the points, and the status too unless the task is closed."""
    points = list_counted_points(task)
    task.last_progress_percent = points[-1].percent if points else 0
    if not task.is_open:
        return
    completion = next((point for point in points if point.percent == COMPLETE_PERCENT), None)
    if completion is not None:
        task.status = "done"
        task.closed_at = completion.at
    else:
        task.status = "in_progress" if task.last_progress_percent > 0 else "open"
