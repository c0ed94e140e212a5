"""Assignment and succession, which task changes, progress entries and member removal share."""

from uuid import UUID

from sqlalchemy import exists, select

from jornada.activity.service import Topic, notify_users, record_activity
from jornada.comments.models import Comment
from jornada.realtime.publishing import publish_to_users
from jornada.sync.definitions import add_tombstone
from jornada.tasks.access import can_be_assigned, find_access
from jornada.tasks.checklist import UNCHECKED
from jornada.tasks.jobs import EMAIL_ASSIGNMENTS_JOB_NAME
from jornada.tasks.models import Task
from jornada.tasks.recurrence import get_due_at, get_next_schedule, get_successor_id
from jornada.tasks.schemas import OPEN_STATUSES, TaskRepeat, TaskSchedule
from jornada.workspaces.access import WriteContext


def find_task(context: WriteContext, task_id: UUID) -> Task | None:
    return context.session.get(Task, (context.access.workspace_id, task_id))


def build_topic(task: Task) -> Topic:
    return Topic(subject=task.title, logbook_id=task.logbook_id, task_id=task.id)


def set_schedule(task: Task, schedule: TaskSchedule) -> None:
    task.schedule = schedule.model_dump(mode="json")
    task.due_at = get_due_at(schedule)


def is_assignable(context: WriteContext, user_id: UUID | None, logbook_id: UUID) -> bool:
    access = find_access(context.session, context.access.workspace_id, user_id)
    return access is not None and can_be_assigned(access, logbook_id)


def assign_task(context: WriteContext, task: Task, assignee_id: UUID | None) -> None:
    """Move `task` and its comments from the previous assignee's devices to those of `assignee_id`."""
    if assignee_id == task.assignee_id:
        return
    comments = context.session.scalars(
        select(Comment).where(Comment.workspace_id == task.workspace_id, Comment.target_id == task.id)
    ).all()
    previous_access = find_access(context.session, task.workspace_id, task.assignee_id)
    if previous_access is not None and not previous_access.has_permission("manage_tasks"):
        add_tombstone(context, "task", task.id, user_id=previous_access.user_id)
        for comment in comments:
            add_tombstone(context, "comment", comment.id, user_id=previous_access.user_id)
    # Stamped after the tombstones, so the records win if the previous assignee regains access.
    for row in (task, *comments):
        row.changed_at = context.clock.next_timestamp()
    task.assignee_id = assignee_id
    task.awaits_email = False
    if assignee_id is not None and task.is_open:
        announce_assignment(context, task, assignee_id)


def announce_assignment(context: WriteContext, task: Task, assignee_id: UUID) -> None:
    record_activity(context, "task_assigned", build_topic(task), target_user_id=assignee_id)
    if assignee_id == context.access.user_id:
        return
    notify_users(context, "task_assigned", build_topic(task), [assignee_id])
    publish_to_users(
        context.transaction,
        "task.assigned",
        [assignee_id],
        workspace_id=task.workspace_id,
        record_ids=[task.id],
    )
    enqueue_assignment_email(context, task, assignee_id)


def enqueue_assignment_email(context: WriteContext, task: Task, assignee_id: UUID) -> None:
    """While another task awaits its email, that task's job is still to run, and covers this one too."""
    has_pending_job = exists().where(
        Task.workspace_id == task.workspace_id, Task.assignee_id == assignee_id, Task.awaits_email
    )
    if not context.session.scalar(select(has_pending_job)):
        context.transaction.enqueue_job(
            EMAIL_ASSIGNMENTS_JOB_NAME,
            workspace_id=str(task.workspace_id),
            assignee_id=str(assignee_id),
            assigner_id=str(context.access.user_id),
        )
    task.awaits_email = True


def list_open_tasks(context: WriteContext, assignee_id: UUID) -> list[Task]:
    statement = select(Task).where(
        Task.workspace_id == context.access.workspace_id,
        Task.assignee_id == assignee_id,
        Task.status.in_(OPEN_STATUSES),
    )
    return list(context.session.scalars(statement))


def reassign_open_tasks(context: WriteContext, from_user_id: UUID, to_user_id: UUID | None) -> None:
    """Hand over the open tasks of `from_user_id`. One that `to_user_id` may not work on is unassigned."""
    access = find_access(context.session, context.access.workspace_id, to_user_id)
    for task in list_open_tasks(context, from_user_id):
        is_allowed = access is not None and can_be_assigned(access, task.logbook_id)
        assign_task(context, task, to_user_id if is_allowed else None)


def unassign_inaccessible_tasks(context: WriteContext, user_id: UUID) -> None:
    """Unassign the open tasks that `user_id` cannot work on after a change of role or logbooks."""
    access = find_access(context.session, context.access.workspace_id, user_id)
    for task in list_open_tasks(context, user_id):
        if access is None or not can_be_assigned(access, task.logbook_id):
            assign_task(context, task, None)


def spawn_successor(context: WriteContext, task: Task) -> None:
    """Create the next occurrence of a completed or skipped `task`, unless it has one."""
    if task.repeat is None or task.closed_at is None or task.successor_id is not None:
        return
    schedule = get_next_schedule(
        TaskSchedule.model_validate(task.schedule), TaskRepeat.model_validate(task.repeat), task.closed_at
    )
    if schedule is None:
        return
    task.successor_id = get_successor_id(task.id)
    if find_task(context, task.successor_id) is not None:
        return
    successor = Task(
        workspace_id=task.workspace_id,
        id=task.successor_id,
        changed_at=context.clock.next_timestamp(),
        logbook_id=task.logbook_id,
        title=task.title,
        instructions=task.instructions,
        assignee_id=task.assignee_id if is_assignable(context, task.assignee_id, task.logbook_id) else None,
        creator_id=task.creator_id,
        created_at=task.closed_at,
        repeat=task.repeat,
        checklist=[item | UNCHECKED for item in task.checklist],
    )
    set_schedule(successor, schedule)
    context.session.add(successor)
    context.session.flush()
