from jornada.sync.definitions import EntityDefinition
from jornada.tags.models import Tag
from jornada.tags.schemas import TagRecord

TAG_ENTITY = EntityDefinition(
    entity_type="tag",
    model=Tag,
    record_schema=TagRecord,
    filter_readable=lambda access: Tag.workspace_id == access.workspace_id,
)
