from typing import Literal
from uuid import UUID

from pydantic import Field

from jornada.schema_types import CommentText, Instant, Schema
from jornada.sync.base_schemas import BaseChange, NoFields, SyncedRecord

CommentTargetType = Literal["entry", "task"]


class CommentRecord(SyncedRecord):
    logbook_id: UUID
    target_type: CommentTargetType
    target_id: UUID
    author_id: UUID
    text: str
    mentioned_user_ids: list[UUID]
    created_at: Instant


class NewComment(Schema):
    logbook_id: UUID
    target_type: CommentTargetType
    target_id: UUID
    text: CommentText = Field(min_length=1)
    mentioned_user_ids: list[UUID] = Field(max_length=1000)


class CreateComment(BaseChange):
    entity_type: Literal["comment"]
    operation: Literal["create_comment"]
    fields: NewComment


class DeleteComment(BaseChange):
    entity_type: Literal["comment"]
    operation: Literal["delete_comment"]
    fields: NoFields


CommentChange = CreateComment | DeleteComment
