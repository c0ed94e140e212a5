"""Reads server copies as JSON text that PostgreSQL builds, with no ORM objects."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Any, Self, cast
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Float,
    Label,
    Numeric,
    Select,
    Subquery,
    Text,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import Session

from jornada.database import SyncedRow
from jornada.schema_types import Schema
from jornada.sync.bulk import filter_by_ids
from jornada.sync.definitions import EntityDefinition
from jornada.sync.registry import ENTITY_DEFINITIONS
from jornada.sync.schemas import EntityType
from jornada.workspaces.access import Access
from jornada.workspaces.permissions import Role

# Building a statement costs more than running it, so the statements of each `ReadScope` are cached.
STATEMENT_CACHE_SIZE = 512
UTC_ZONE = literal_column("'UTC'", Text)
INSTANT_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)


@dataclass(frozen=True)
class ReadScope:
    """What decides the shape of a member's statements. Members with equal scopes share them."""

    role: Role
    logbook_ids: tuple[UUID, ...] | None

    @classmethod
    def from_access(cls, access: Access) -> Self:
        return cls(access.role, None if access.logbook_ids is None else tuple(access.logbook_ids))

    def create_parameterized_access(self) -> Access:
        """Return an `Access` whose IDs are the SQL parameters `workspace_id` and `user_id`."""
        return Access(
            workspace_id=cast(UUID, bindparam("workspace_id", type_=Uuid)),
            user_id=cast(UUID, bindparam("user_id", type_=Uuid)),
            role=self.role,
            logbook_ids=None if self.logbook_ids is None else list(self.logbook_ids),
            access_version=0,
        )


def get_parameters(access: Access) -> dict[str, UUID]:
    return {"workspace_id": access.workspace_id, "user_id": access.user_id}


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Return `column` in the spelling of the wire schemas."""
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(UTC_ZONE, column), INSTANT_FORMAT)
    if isinstance(column.type, Numeric) and not isinstance(column.type, Float):
        return column.cast(Text)
    return column


@cache
def list_fields(model: type[SyncedRow], schema: type[Schema]) -> list[Label[Any]]:
    return [format_column(getattr(model, name)).label(name) for name in schema.model_fields]


def select_readable_records(access: Access, definition: EntityDefinition) -> Select[Any]:
    overrides = definition.get_column_overrides(access)
    fields = [
        overrides[field.name].label(field.name) if field.name in overrides else field
        for field in list_fields(definition.model, definition.record_schema)
    ]
    return select(*fields).where(definition.filter_readable(access))


def format_record(fields: Subquery) -> ColumnElement[str]:
    return func.row_to_json(fields.table_valued()).cast(Text)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_records_query(scope: ReadScope, entity_type: EntityType) -> Executable:
    access = scope.create_parameterized_access()
    definition = ENTITY_DEFINITIONS[entity_type]
    fields = filter_by_ids(select_readable_records(access, definition), definition.model).subquery()
    return select(fields.c.id, format_record(fields))


def load_records(
    session: Session, access: Access, entity_type: EntityType, record_ids: Collection[UUID]
) -> dict[UUID, str]:
    """Return the JSON of each of `record_ids` that exists and that the caller may read."""
    rows = session.execute(
        build_records_query(ReadScope.from_access(access), entity_type),
        {**get_parameters(access), "ids": list(record_ids)},
    )
    return dict(rows.all())
