"""Builders of task changes, as JSON."""

from uuid import UUID

from jornada.tasks.recurrence import get_successor_id
from tests.support.changes import build_change, build_create_entry, create_id

DAILY = {"frequency": "daily", "weekdays": [1, 2, 3, 4, 5, 6, 7], "end_date": None}


def build_schedule(due_date="2027-01-11", **overrides):
    return {
        "start_date": None,
        "due_date": due_date,
        "due_time": None,
        "time_zone": "Europe/Madrid",
        **overrides,
    }


def build_checklist(*texts):
    return [{"id": create_id(), "text": text} for text in texts]


def build_create_task(logbook_id, assignee, **overrides):
    fields = {
        "logbook_id": logbook_id,
        "title": "Grade the haul road",
        "instructions": "",
        "assignee_id": assignee and assignee.id,
        "schedule": build_schedule(),
        "repeat": None,
        "checklist": [],
        **overrides,
    }
    return build_change("task", "create_task", fields=fields)


def build_task_change(task, operation, **fields):
    return build_change("task", operation, task["id"], fields, client_created_at="2027-01-11T09:00:00.000Z")


def build_update_task(task, **new_values):
    edits = {name: {"base_value": task[name], "new_value": value} for name, value in new_values.items()}
    return build_task_change(task, "update_task", **edits)


def build_check_item(task, index, is_checked=True):
    return build_task_change(
        task, "check_task_item", item_id=task["checklist"][index]["id"], is_checked=is_checked
    )


def build_reopen_task(task):
    return build_task_change(task, "reopen_task", undone_entry_ids=[])


def build_progress(task, percent, at="2027-01-11T10:00:00.000Z"):
    return build_create_entry(
        task["logbook_id"],
        occurred={"at": at, "utc_offset_minutes": 60},
        progress={"task_id": task["id"], "percent": percent},
    )


def predict_successor(task):
    """Return what a device knows of the next occurrence before the server has created it."""
    return task | {"id": str(get_successor_id(UUID(task["id"])))}


def pull_task(user, task):
    return next(record for record in user.pull_records("task") if record["id"] == task["id"])
