from typing import Literal

from jornada.schema_types import HexColor, Schema
from jornada.sync.base_schemas import BaseChange, FieldEdit, SyncedRecord


class TagRecord(SyncedRecord):
    """`id` is the UUIDv5 of the normalised label, with the workspace ID as the namespace."""

    label: str
    # None until an admin chooses one; the app then derives a colour from `id`.
    color: str | None
    archived: bool


class TagEdits(Schema):
    color: FieldEdit[HexColor | None] | None = None
    archived: FieldEdit[bool] | None = None


class UpdateTag(BaseChange):
    entity_type: Literal["tag"]
    operation: Literal["update_tag"]
    fields: TagEdits


TagChange = UpdateTag
