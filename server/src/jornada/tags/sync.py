from sqlalchemy import ColumnElement, true

from jornada.sync.definitions import EntityDefinition
from jornada.tags.changes import apply_tag_change
from jornada.tags.models import Tag
from jornada.tags.schemas import TagRecord
from jornada.workspaces.access import Access


def filter_readable_tags(access: Access) -> ColumnElement[bool]:
    return true() if access.logbook_ids is None else Tag.logbook_ids.overlap(access.logbook_ids)


TAG_ENTITY = EntityDefinition(
    entity_type="tag",
    model=Tag,
    record_schema=TagRecord,
    filter_readable=filter_readable_tags,
    apply_change=apply_tag_change,
)
