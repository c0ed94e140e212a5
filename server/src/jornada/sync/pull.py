"""Reads one page of the records that changed after a cursor."""

from collections import defaultdict
from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    Text,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
    update,
)
from sqlalchemy.orm import Session

from jornada.database import JsonObject, SyncedRow, get_current_time
from jornada.entries.models import Entry
from jornada.errors import build_membership_error
from jornada.limits import MEGABYTE
from jornada.runtime import Runtime
from jornada.sync.models import ClockRow, Tombstone
from jornada.sync.records import (
    STATEMENT_CACHE_SIZE,
    ReadScope,
    format_record,
    get_parameters,
    list_fields,
    load_records,
    select_readable_records,
)
from jornada.sync.registry import ENTITY_DEFINITIONS
from jornada.sync.schemas import EntityType, TombstoneRecord
from jornada.workspaces.access import SELECT_MEMBER_ACCESS, Access
from jornada.workspaces.models import Member, Workspace
from jornada.workspaces.service import build_workspace_view

MAX_PAGE_ROW_COUNT = 2500
# A page ends with the record that reaches this size.
MAX_PAGE_BYTES = 4 * MEGABYTE
LAST_SYNC_RESOLUTION = timedelta(minutes=1)

SELECT_SYNC_STATE = (
    SELECT_MEMBER_ACCESS.add_columns(Workspace, ClockRow.timestamp, Member.last_synced_at)
    .join(Workspace, Workspace.id == Member.workspace_id)
    .join(ClockRow, ClockRow.workspace_id == Member.workspace_id)
)


def pull_changes(runtime: Runtime, workspace_id: UUID, user_id: UUID, since: int) -> JsonObject:
    """Return a `PullResponse` for `orjson` to encode."""
    with runtime.begin_snapshot() as session:
        state = session.execute(SELECT_SYNC_STATE, {"workspace_id": workspace_id, "user_id": user_id}).first()
        if state is None:
            raise build_membership_error(workspace_id)
        *access_columns, workspace, clock_timestamp, last_synced_at = state
        access = Access(*access_columns)
        page = load_page(session, access, since, clock_timestamp)
        page["workspace"] = build_workspace_view(session, access, workspace).model_dump(mode="json")
    if last_synced_at is None or last_synced_at <= get_current_time() - LAST_SYNC_RESOLUTION:
        record_sync_time(runtime, access)
    return page


def load_page(session: Session, access: Access, since: int, clock_timestamp: int) -> JsonObject:
    query = build_page_query(ReadScope.from_access(access))
    parameters = {**get_parameters(access), "since": since}
    rows = session.execute(query, parameters).all() if since < clock_timestamp else []
    has_more = bool(rows) and (len(rows) == MAX_PAGE_ROW_COUNT or rows[-1].page_bytes >= MAX_PAGE_BYTES)
    records: dict[str, list[str]] = defaultdict(list)
    for record_type, record, _, _ in rows:
        records[record_type].append(record)
    return {
        "records": {name: orjson.Fragment(f"[{','.join(records[name])}]") for name in ENTITY_DEFINITIONS},
        "tombstones": list_effective_tombstones(session, access, records["tombstone"]),
        "next_since": str(rows[-1].changed_at if has_more else clock_timestamp),
        "has_more": has_more,
        "total_entry_count": count_entries(session, access) if since == 0 else None,
    }


@lru_cache(STATEMENT_CACHE_SIZE)
def build_page_query(scope: ReadScope) -> Executable:
    access = scope.create_parameterized_access()
    tombstones = select(*list_fields(Tombstone, TombstoneRecord)).where(
        Tombstone.user_id.is_(None) | (Tombstone.user_id == access.user_id),
        Tombstone.logbook_id.is_(None) | access.filter_logbooks(Tombstone.logbook_id),
    )
    changes = union_all(
        select_changes(access, "tombstone", Tombstone, tombstones),
        *(
            select_changes(access, name, definition.model, select_readable_records(access, definition))
            for name, definition in ENTITY_DEFINITIONS.items()
        ),
    ).subquery()
    page_bytes = func.sum(func.octet_length(changes.c.record)).over(
        order_by=changes.c.changed_at, rows=(None, 0)
    )
    page = limit_to_page(select(changes, page_bytes.label("page_bytes")), changes.c.changed_at).subquery()
    return (
        select(page)
        .where(page.c.page_bytes - func.octet_length(page.c.record) < MAX_PAGE_BYTES)
        .order_by(page.c.changed_at)
    )


def select_changes(
    access: Access, record_type: str, model: type[SyncedRow], readable_records: Select[Any]
) -> Select[str, str, int]:
    changed_rows = readable_records.where(
        model.workspace_id == access.workspace_id, model.changed_at > bindparam("since")
    )
    fields = limit_to_page(changed_rows, model.changed_at.expression).subquery()
    return select(
        literal_column(f"'{record_type}'", Text).label("record_type"),
        format_record(fields).label("record"),
        fields.c.changed_at,
    )


def limit_to_page(query: Select[Any], changed_at: ColumnElement[int]) -> Select[Any]:
    # A literal limit lets PostgreSQL reuse one plan for the prepared statement.
    return query.order_by(changed_at).limit(literal_column(str(MAX_PAGE_ROW_COUNT)))


def list_effective_tombstones(session: Session, access: Access, records: list[str]) -> list[JsonObject]:
    """Omit the tombstones of records that have come back into the caller's view."""
    tombstones_by_type: dict[EntityType, dict[UUID, JsonObject]] = defaultdict(dict)
    for tombstone in map(orjson.loads, records):
        tombstones_by_type[tombstone["entity_type"]][UUID(tombstone["entity_id"])] = tombstone
    effective_tombstones = []
    for entity_type, tombstones in tombstones_by_type.items():
        readable_records = load_records(session, access, entity_type, tombstones)
        effective_tombstones += [
            tombstone for entity_id, tombstone in tombstones.items() if entity_id not in readable_records
        ]
    return effective_tombstones


def count_entries(session: Session, access: Access) -> int:
    query = select(func.count()).where(
        Entry.workspace_id == access.workspace_id, access.filter_logbooks(Entry.logbook_id)
    )
    return session.execute(query).scalar_one()


def record_sync_time(runtime: Runtime, access: Access) -> None:
    """Devices do not pull `last_synced_at`, so this write needs neither the clock nor its lock."""
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(Member)
            .where(Member.workspace_id == access.workspace_id, Member.id == access.user_id)
            .values(last_synced_at=get_current_time())
        )
