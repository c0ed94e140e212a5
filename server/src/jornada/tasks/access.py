"""Admins read every task, members their own, and viewers none."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, select, true
from sqlalchemy.orm import Session

from jornada.tasks.models import Task
from jornada.workspaces.access import SELECT_ACTIVE_ACCESS, Access
from jornada.workspaces.models import Member


def filter_readable_tasks(access: Access) -> ColumnElement[bool]:
    if access.has_permission("manage_tasks"):
        return true()
    if access.has_permission("work_on_tasks"):
        return (Task.assignee_id == access.user_id) & access.filter_logbooks(Task.logbook_id)
    return false()


def select_readable_task_ids(access: Access) -> Select[UUID]:
    """Return a subquery for the records that follow their task, such as its comments."""
    return select(Task.id).where(Task.workspace_id == access.workspace_id, filter_readable_tasks(access))


def can_be_assigned(access: Access, logbook_id: UUID) -> bool:
    return access.has_permission("work_on_tasks") and access.can_read_logbook(logbook_id)


def can_read_task(access: Access, task: Task) -> bool:
    """Whoever reads a task may also check its items and report its progress."""
    is_assignee = task.assignee_id == access.user_id and can_be_assigned(access, task.logbook_id)
    return is_assignee or access.has_permission("manage_tasks")


def find_access(session: Session, workspace_id: UUID, user_id: UUID | None) -> Access | None:
    """Return None unless `user_id` is an active member."""
    if user_id is None:
        return None
    row = session.execute(
        SELECT_ACTIVE_ACCESS.where(Member.workspace_id == workspace_id, Member.id == user_id)
    ).first()
    return None if row is None else Access(*row)
