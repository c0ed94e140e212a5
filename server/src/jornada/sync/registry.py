"""Every entity type that devices sync."""

from jornada.activity.sync import ACTIVITY_ENTITY, NOTIFICATION_ENTITY
from jornada.comments.sync import COMMENT_ENTITY
from jornada.entries.sync import CONFLICT_ENTITY, ENTRY_ENTITY
from jornada.logbooks.sync import LOGBOOK_ENTITY
from jornada.media.sync import MEDIA_ENTITY
from jornada.reports.sync import REPORT_TEMPLATE_ENTITY
from jornada.signatures.sync import SIGNATURE_ENTITY
from jornada.tags.sync import TAG_ENTITY
from jornada.tasks.sync import TASK_ENTITY
from jornada.team.sync import MEMBER_ENTITY

ENTITY_DEFINITIONS = {
    definition.entity_type: definition
    for definition in (
        MEMBER_ENTITY,
        LOGBOOK_ENTITY,
        TAG_ENTITY,
        ENTRY_ENTITY,
        CONFLICT_ENTITY,
        MEDIA_ENTITY,
        COMMENT_ENTITY,
        SIGNATURE_ENTITY,
        TASK_ENTITY,
        REPORT_TEMPLATE_ENTITY,
        ACTIVITY_ENTITY,
        NOTIFICATION_ENTITY,
    )
}
