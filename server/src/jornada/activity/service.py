"""Writes to the workspace's activity feed and to members' inboxes."""

from collections.abc import Iterable
from dataclasses import asdict, dataclass
from uuid import UUID, uuid4

from jornada.activity.models import Activity, Notification
from jornada.activity.schemas import ActivityKind, NotificationKind
from jornada.workspaces.access import WriteContext


@dataclass(frozen=True)
class Topic:
    """What a feed item or notification is about."""

    subject: str
    logbook_id: UUID | None = None
    entry_id: UUID | None = None
    task_id: UUID | None = None


def record_activity(
    context: WriteContext, kind: ActivityKind, topic: Topic, target_user_id: UUID | None = None
) -> None:
    context.session.add(Activity(kind=kind, target_user_id=target_user_id, **build_columns(context, topic)))


def notify_users(
    context: WriteContext,
    kind: NotificationKind,
    topic: Topic,
    user_ids: Iterable[UUID],
    *,
    comment_id: UUID | None = None,
) -> None:
    """Add an inbox item for each of `user_ids` but the caller."""
    for user_id in set(user_ids) - {context.access.user_id}:
        context.session.add(
            Notification(kind=kind, user_id=user_id, comment_id=comment_id, **build_columns(context, topic))
        )


def build_columns(context: WriteContext, topic: Topic) -> dict[str, object]:
    return {
        "workspace_id": context.access.workspace_id,
        "id": uuid4(),
        "changed_at": context.clock.next_timestamp(),
        "actor_id": context.access.user_id,
        **asdict(topic),
    }
