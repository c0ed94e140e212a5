"""The entry or task that a comment belongs to, whose visibility the comment follows."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from jornada.activity.service import Topic
from jornada.comments.schemas import NewComment
from jornada.entries.models import Entry
from jornada.errors import ApiError, ErrorCode
from jornada.sync.missing_records import build_missing_record_error
from jornada.tasks.access import can_read_task
from jornada.tasks.models import Task
from jornada.tasks.service import build_topic
from jornada.workspaces.access import Access, WriteContext


@dataclass(frozen=True)
class CommentTarget:
    topic: Topic
    # An entry's author and responsible person, or a task's creator and assignee.
    participant_ids: set[UUID | None]
    is_readable_by: Callable[[Access], bool]


def describe_entry(entry: Entry) -> CommentTarget:
    responsible_id = entry.content["responsible_id"]
    return CommentTarget(
        topic=Topic(entry.content["title"], logbook_id=entry.logbook_id, entry_id=entry.id),
        participant_ids={entry.author_id, UUID(responsible_id) if responsible_id else None},
        is_readable_by=lambda access: access.can_read_logbook(entry.logbook_id),
    )


def describe_task(task: Task) -> CommentTarget:
    return CommentTarget(
        topic=build_topic(task),
        participant_ids={task.creator_id, task.assignee_id},
        is_readable_by=lambda access: can_read_task(access, task),
    )


def load_target(context: WriteContext, comment: NewComment) -> CommentTarget:
    """Return the target of `comment`, or raise if it is gone or the caller may not read it."""
    context.access.require_logbook(comment.logbook_id)
    primary_key = (context.access.workspace_id, comment.target_id)
    row = (
        context.session.get(Task, primary_key)
        if comment.target_type == "task"
        else context.session.get(Entry, primary_key)
    )
    if row is None:
        raise build_missing_record_error(context, comment.target_id)
    context.access.require_logbook(row.logbook_id)
    if row.logbook_id != comment.logbook_id:
        raise ApiError(ErrorCode.INVALID_INPUT, f"Record {row.id} is not in logbook {comment.logbook_id}.")
    if isinstance(row, Entry) and row.deleted_at is not None:
        raise ApiError(ErrorCode.PARENT_DELETED, f"Entry {row.id} is deleted.")
    target = describe_entry(row) if isinstance(row, Entry) else describe_task(row)
    if not target.is_readable_by(context.access):
        raise ApiError(ErrorCode.TASK_NOT_ASSIGNED, f"Task {comment.target_id} has another assignee.")
    return target
