from uuid import UUID

from sqlalchemy import update

from jornada.auth.models import User
from jornada.jobs.definitions import JobDefinition
from jornada.mail.messages import enqueue_email
from jornada.runtime import Runtime
from jornada.tasks.emails import build_assignment_email
from jornada.tasks.models import Task
from jornada.workspaces.models import Member, Workspace

EMAIL_ASSIGNMENTS_JOB_NAME = "email_assignments"


def email_assignments(runtime: Runtime, workspace_id: str, assignee_id: str, assigner_id: str) -> None:
    """Send one email for all the tasks of `assignee_id` that await one."""
    with runtime.begin_transaction() as transaction:
        session = transaction.session
        workspace = session.get(Workspace, UUID(workspace_id))
        assignee = session.get(User, UUID(assignee_id))
        if workspace is None or assignee is None:
            return
        transaction.lock_workspace(workspace.id)
        claimed_tasks = session.scalars(
            update(Task)
            .where(Task.workspace_id == workspace.id, Task.assignee_id == assignee.id, Task.awaits_email)
            .values(awaits_email=False)
            .returning(Task)
        )
        tasks = sorted((task for task in claimed_tasks if task.is_open), key=lambda task: task.due_at)
        if tasks and assignee.receives_email_notifications:
            content = build_assignment_email(
                assignee,
                tasks,
                assigner_name=session.get_one(Member, (workspace.id, UUID(assigner_id))).display_name,
                workspace_name=workspace.name,
                web_url=runtime.settings.web_url,
            )
            enqueue_email(transaction, content)


JOBS = [JobDefinition(EMAIL_ASSIGNMENTS_JOB_NAME, email_assignments, max_attempt_count=100)]
