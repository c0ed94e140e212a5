from jornada.media.models import Media
from jornada.media.schemas import MediaRecord
from jornada.sync.definitions import EntityDefinition

MEDIA_ENTITY = EntityDefinition(
    entity_type="media",
    model=Media,
    record_schema=MediaRecord,
    filter_readable=lambda access: Media.logbook_id.is_(None) | access.filter_logbooks(Media.logbook_id),
)
