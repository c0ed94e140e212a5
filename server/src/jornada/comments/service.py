"""Comments on entries and tasks, and the notifications that they cause."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from jornada.activity.models import Notification
from jornada.activity.service import notify_users
from jornada.comments.models import Comment
from jornada.comments.schemas import CreateComment
from jornada.comments.targets import load_target
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.sync.definitions import add_tombstone
from jornada.tasks.access import select_readable_task_ids
from jornada.workspaces.access import Access, WriteContext, load_team_access


def filter_readable_comments(access: Access) -> ColumnElement[bool]:
    return access.filter_logbooks(Comment.logbook_id) & (
        (Comment.target_type == "entry") | Comment.target_id.in_(select_readable_task_ids(access))
    )


def create_comment(context: WriteContext, change: CreateComment) -> None:
    """Store the comment. Only those who may read its target are mentioned or notified."""
    session, access, fields = context.session, context.access, change.fields
    target = load_target(context, fields)
    if session.get(Comment, (access.workspace_id, change.entity_id)) is not None:
        raise ApiError(ErrorCode.PERMISSION_DENIED, f"Comment {change.entity_id} already exists.")

    reader_ids = {
        member.user_id
        for member in load_team_access(session, access.workspace_id)
        if target.is_readable_by(member)
    }
    mentioned_user_ids = reader_ids.intersection(fields.mentioned_user_ids)
    commenter_ids = session.scalars(
        select(Comment.author_id).where(
            Comment.workspace_id == access.workspace_id, Comment.target_id == fields.target_id
        )
    )
    follower_ids = reader_ids & target.participant_ids.union(commenter_ids)

    session.add(
        Comment(
            workspace_id=access.workspace_id,
            id=change.entity_id,
            changed_at=context.clock.next_timestamp(),
            author_id=access.user_id,
            # A fast device clock must not keep the comment after all later ones.
            created_at=min(change.client_created_at, get_current_time()),
            mentioned_user_ids=sorted(mentioned_user_ids),
            **fields.model_dump(exclude={"mentioned_user_ids"}),
        )
    )
    notify_users(context, "mentioned", target.topic, mentioned_user_ids, comment_id=change.entity_id)
    notify_users(
        context, "commented", target.topic, follower_ids - mentioned_user_ids, comment_id=change.entity_id
    )


def delete_comment(context: WriteContext, comment_id: UUID) -> None:
    """Delete the comment and its notifications. A comment that is already gone is no error."""
    session, access = context.session, context.access
    comment = session.get(Comment, (access.workspace_id, comment_id))
    if comment is None:
        return
    access.require_logbook(comment.logbook_id)
    if comment.author_id != access.user_id:
        access.require_permission("edit_any_entry")

    session.delete(comment)
    add_tombstone(context, "comment", comment_id, logbook_id=comment.logbook_id)
    notifications = session.execute(
        delete(Notification)
        .where(Notification.workspace_id == access.workspace_id, Notification.comment_id == comment_id)
        .returning(Notification.id, Notification.user_id)
    )
    for notification_id, user_id in notifications.all():
        add_tombstone(context, "notification", notification_id, user_id=user_id)
