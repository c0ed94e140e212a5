from jornada.comments.models import Comment
from jornada.comments.schemas import CommentRecord
from jornada.sync.definitions import EntityDefinition

COMMENT_ENTITY = EntityDefinition(
    entity_type="comment",
    model=Comment,
    record_schema=CommentRecord,
    filter_readable=lambda access: access.filter_logbooks(Comment.logbook_id),
)
