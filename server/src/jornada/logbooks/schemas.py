from typing import Literal

from jornada.schema_types import Instant, Name, Schema
from jornada.sync.base_schemas import BaseChange, FieldEdit, NoFields, SyncedRecord

LogbookType = Literal["general", "inventory", "people"]


class LogbookRecord(SyncedRecord):
    name: str
    icon: str
    type: LogbookType
    archived: bool
    created_at: Instant


class NewLogbook(Schema):
    name: Name
    icon: Name
    type: LogbookType


class LogbookEdits(Schema):
    name: FieldEdit[Name] | None = None
    icon: FieldEdit[Name] | None = None
    type: FieldEdit[LogbookType] | None = None
    archived: FieldEdit[bool] | None = None


class CreateLogbook(BaseChange):
    entity_type: Literal["logbook"]
    operation: Literal["create_logbook"]
    fields: NewLogbook


class UpdateLogbook(BaseChange):
    entity_type: Literal["logbook"]
    operation: Literal["update_logbook"]
    fields: LogbookEdits


class DeleteLogbook(BaseChange):
    entity_type: Literal["logbook"]
    operation: Literal["delete_logbook"]
    fields: NoFields


LogbookChange = CreateLogbook | UpdateLogbook | DeleteLogbook
