from datetime import datetime
from uuid import UUID

import pytest

from jornada.schema_types import format_instant
from jornada.tasks.checklist import merge_checklist
from jornada.tasks.models import Task
from jornada.tasks.recurrence import get_due_at, get_next_schedule, get_successor_id
from jornada.tasks.schemas import TaskRepeat, TaskSchedule
from jornada.tasks.status import update_status
from tests.support.contracts import load_contract

RECURRENCE = load_contract("recurrence")


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])


@parametrize_cases(RECURRENCE["due_times"])
def test_due_time(case):
    assert format_instant(get_due_at(TaskSchedule(**case["schedule"]))) == case["expected"]


@parametrize_cases(RECURRENCE["successors"])
def test_next_schedule(case):
    schedule = get_next_schedule(
        TaskSchedule(**case["schedule"]),
        TaskRepeat(**case["repeat"]),
        datetime.fromisoformat(case["closed_at"]),
    )

    assert (schedule and schedule.model_dump(mode="json")) == case["expected_schedule"]
    assert (schedule and format_instant(get_due_at(schedule))) == case["expected_due_at"]


@parametrize_cases(RECURRENCE["successor_ids"])
def test_successor_id(case):
    assert str(get_successor_id(UUID(case["task_id"]))) == case["expected"]


@parametrize_cases(load_contract("task_progress"))
def test_status(case):
    task = Task(**case["task"])
    task.undone_entry_ids = [UUID(entry_id) for entry_id in task.undone_entry_ids]

    update_status(task)

    assert {"status": task.status, "last_progress_percent": task.last_progress_percent} == case["expected"]


@parametrize_cases(load_contract("checklist"))
def test_checklist_merge(case):
    assert merge_checklist(case["items"], case["base_lines"], case["new_lines"]) == case["expected"]
