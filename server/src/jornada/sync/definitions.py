"""What a feature declares to take part in push and pull."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement

from jornada.database import SyncedRow
from jornada.sync.base_schemas import SyncedRecord
from jornada.sync.clock import WorkspaceClock
from jornada.sync.models import Tombstone
from jornada.sync.schemas import EntityType
from jornada.workspaces.access import Access, WriteContext


@dataclass(frozen=True)
class EntityDefinition:
    entity_type: EntityType
    model: type[SyncedRow]
    # Pull sends the columns of `model` that this schema names.
    record_schema: type[SyncedRecord]
    # The rows of the workspace that a member may read. The statement is cached by role and logbooks, so
    # `access.workspace_id` and `access.user_id` are SQL parameters here, usable only in SQL expressions.
    filter_readable: Callable[[Access], ColumnElement[bool]]
    # Applies one change inside a savepoint, or raises `ApiError`. None for read-only records.
    apply_change: Callable[[WriteContext, Any], None] | None = None
    # The records that a change needs. While one of them is held in the batch, the change is held.
    get_parent_ids: Callable[[Any], list[UUID]] = lambda change: []
    # SQL expressions that a member receives in place of the columns that they are keyed by.
    get_column_overrides: Callable[[Access], dict[str, ColumnElement[Any]]] = lambda access: {}


def add_tombstone(
    context: WriteContext,
    entity_type: EntityType,
    entity_id: UUID,
    *,
    logbook_id: UUID | None = None,
    user_id: UUID | None = None,
) -> None:
    """Remove a record from the devices of `user_id`, or of all who may read `logbook_id`."""
    context.session.add(
        build_tombstone(context.clock, entity_type, entity_id, logbook_id=logbook_id, user_id=user_id)
    )


def build_tombstone(
    clock: WorkspaceClock,
    entity_type: EntityType,
    entity_id: UUID,
    *,
    logbook_id: UUID | None = None,
    user_id: UUID | None = None,
) -> Tombstone:
    return Tombstone(
        workspace_id=clock.workspace_id,
        id=uuid4(),
        changed_at=clock.next_timestamp(),
        entity_type=entity_type,
        entity_id=entity_id,
        logbook_id=logbook_id,
        user_id=user_id,
    )
