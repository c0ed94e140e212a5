from sqlalchemy import ColumnElement, or_

from jornada.activity.models import Activity, Notification
from jornada.activity.schemas import ActivityRecord, NotificationRecord, ReadNotification
from jornada.sync.definitions import EntityDefinition
from jornada.workspaces.access import Access, WriteContext


def filter_readable_activities(access: Access) -> ColumnElement[bool]:
    """A collaborator receives no item without a logbook, which covers all changes to the team."""
    is_in_logbook = access.filter_logbooks(Activity.logbook_id)
    if access.has_permission("manage_tasks"):
        return is_in_logbook
    return is_in_logbook & or_(
        Activity.task_id.is_(None),
        Activity.actor_id == access.user_id,
        Activity.target_user_id == access.user_id,
    )


def filter_readable_notifications(access: Access) -> ColumnElement[bool]:
    return (Notification.user_id == access.user_id) & (
        Notification.logbook_id.is_(None) | access.filter_logbooks(Notification.logbook_id)
    )


def mark_notification_read(context: WriteContext, change: ReadNotification) -> None:
    """Ignore a notification that is gone or another user's, so that the change never needs attention."""
    notification = context.session.get(Notification, (context.access.workspace_id, change.entity_id))
    if notification is not None and notification.user_id == context.access.user_id:
        notification.is_read = True
        notification.changed_at = context.clock.next_timestamp()


ACTIVITY_ENTITY = EntityDefinition(
    entity_type="activity",
    model=Activity,
    record_schema=ActivityRecord,
    filter_readable=filter_readable_activities,
)

NOTIFICATION_ENTITY = EntityDefinition(
    entity_type="notification",
    model=Notification,
    record_schema=NotificationRecord,
    filter_readable=filter_readable_notifications,
    apply_change=mark_notification_read,
)
