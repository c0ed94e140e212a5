from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from jornada.sync.edits import apply_edits
from jornada.sync.missing_records import build_missing_record_error
from jornada.tags.models import Tag
from jornada.tags.schemas import TagChange
from jornada.workspaces.access import WriteContext


def apply_tag_change(context: WriteContext, change: TagChange) -> None:
    context.access.require_permission("manage_tags")
    tag = context.session.get(Tag, (context.access.workspace_id, change.entity_id))
    if tag is None:
        raise build_missing_record_error(context, change.entity_id)
    apply_edits(context, tag, change.fields)


def register_tags(context: WriteContext, labels: Mapping[tuple[UUID, UUID], str]) -> None:
    """Create the tags that entries use, and list each using logbook on its tag.

    `labels` is keyed by tag ID and logbook ID.
    """
    if not labels:
        return
    workspace_id = context.access.workspace_id
    query = select(Tag).where(Tag.workspace_id == workspace_id, Tag.id.in_({tag_id for tag_id, _ in labels}))
    tags = {tag.id: tag for tag in context.session.scalars(query)}
    for (tag_id, logbook_id), label in labels.items():
        if tag_id not in tags:
            tags[tag_id] = Tag(workspace_id=workspace_id, id=tag_id, label=label, logbook_ids=[])
            context.session.add(tags[tag_id])
        tag = tags[tag_id]
        if logbook_id not in tag.logbook_ids:
            tag.logbook_ids = [*tag.logbook_ids, logbook_id]
            tag.changed_at = context.clock.next_timestamp()
