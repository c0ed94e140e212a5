from uuid import UUID

from jornada.comments import service
from jornada.comments.models import Comment
from jornada.comments.schemas import CommentChange, CommentRecord, CreateComment
from jornada.sync.definitions import EntityDefinition
from jornada.workspaces.access import WriteContext


def apply_comment_change(context: WriteContext, change: CommentChange) -> None:
    context.access.require_permission("comment")
    if isinstance(change, CreateComment):
        service.create_comment(context, change)
    else:
        service.delete_comment(context, change.entity_id)


def get_parent_ids(change: CommentChange) -> list[UUID]:
    return [change.fields.target_id] if isinstance(change, CreateComment) else []


COMMENT_ENTITY = EntityDefinition(
    entity_type="comment",
    model=Comment,
    record_schema=CommentRecord,
    filter_readable=service.filter_readable_comments,
    apply_change=apply_comment_change,
    get_parent_ids=get_parent_ids,
)
