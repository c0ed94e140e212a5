from jornada.activity.models import Activity, Notification
from jornada.activity.schemas import ActivityRecord, NotificationRecord
from jornada.sync.definitions import EntityDefinition

ACTIVITY_ENTITY = EntityDefinition(
    entity_type="activity",
    model=Activity,
    record_schema=ActivityRecord,
    filter_readable=lambda access: access.filter_logbooks(Activity.logbook_id),
)

NOTIFICATION_ENTITY = EntityDefinition(
    entity_type="notification",
    model=Notification,
    record_schema=NotificationRecord,
    filter_readable=lambda access: Notification.user_id == access.user_id,
)
