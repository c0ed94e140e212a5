"""Bases of the record and change schemas that each feature declares."""

from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import Field

from jornada.schema_types import Instant, Schema

Value = TypeVar("Value")


class SyncedRecord(Schema):
    """A server copy. Each field has the name of the table column that it is read from."""

    id: UUID
    changed_at: int


class BaseChange(Schema):
    """One user action. Subclasses add `entity_type`, `operation` and `fields`."""

    change_id: UUID
    entity_id: UUID
    base_version: Annotated[int, Field(ge=0, lt=2**31)]
    client_created_at: Instant


class FieldEdit(Schema, Generic[Value]):
    # What the editor showed when it opened.
    base_value: Value
    new_value: Value


class NoFields(Schema):
    pass
