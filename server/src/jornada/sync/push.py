"""Applies an ordered batch of one member's changes."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import groupby
from typing import cast
from uuid import UUID

import orjson
import structlog
from sqlalchemy.exc import DBAPIError

from jornada.database import JsonObject
from jornada.entries.batch import EntryBatch
from jornada.entries.changes import apply_entry_change
from jornada.entries.schemas import EntryChange
from jornada.errors import ApiError, ErrorCode
from jornada.realtime.publishing import publish_to_readers, publish_to_users
from jornada.runtime import Runtime
from jornada.sync.outcomes import APPLIED, Outcome, OutcomeLog, load_outcomes, store_final_outcomes
from jornada.sync.parsing import InvalidChange, parse_change
from jornada.sync.records import load_records
from jornada.sync.registry import ENTITY_DEFINITIONS
from jornada.sync.schemas import Change, EntityType, PushRequest
from jornada.workspaces.access import WriteContext, begin_write

logger = structlog.get_logger()


def push_changes(runtime: Runtime, user_id: UUID, request: PushRequest) -> JsonObject:
    """Return a `PushResponse` for `orjson` to encode."""
    changes = [parse_change(change) for change in request.changes]
    with runtime.begin_transaction() as transaction:
        context = begin_write(transaction, request.workspace_id, user_id)
        outcomes = apply_changes(context, changes)
        records = load_changed_records(context, changes)
    return {
        "results": [
            {
                "change_id": change.change_id,
                "status": outcome.status,
                "error": outcome.error.model_dump(mode="json") if outcome.error else None,
                "record": None if record is None else orjson.Fragment(record),
            }
            for change, outcome, record in zip(changes, outcomes, records, strict=True)
        ]
    }


def apply_changes(context: WriteContext, changes: Sequence[Change | InvalidChange]) -> list[Outcome]:
    """Apply `changes` in order as the member of `context`, and return one outcome for each.

    A change whose `change_id` has a stored outcome is not applied again.
    """
    stored_outcomes = load_outcomes(context, changes)
    new_changes: dict[UUID, Change | InvalidChange] = {}
    for change in changes:
        if change.change_id not in stored_outcomes:
            new_changes.setdefault(change.change_id, change)

    log = OutcomeLog({}, set())
    for run in split_into_runs(list(new_changes.values())):
        log = apply_run(context, run, log)
    store_final_outcomes(context, log.outcomes)

    outcomes = stored_outcomes | log.outcomes
    return [outcomes[change.change_id] for change in changes]


def split_into_runs(changes: list[Change | InvalidChange]) -> Iterator[list[Change | InvalidChange]]:
    """Consecutive entry changes form one run. Every other change is a run of its own."""
    for is_entry_run, run in groupby(changes, key=lambda change: isinstance(change, EntryChange)):
        if is_entry_run:
            yield list(run)
        else:
            yield from ([change] for change in run)


def apply_run(context: WriteContext, run: list[Change | InvalidChange], log: OutcomeLog) -> OutcomeLog:
    """Apply `run` in one savepoint. If it fails, apply its changes one by one to isolate the cause."""
    first_change = run[0]
    try:
        with context.transaction.begin_savepoint():
            if isinstance(first_change, InvalidChange):
                raise first_change.error
            if isinstance(first_change, EntryChange):
                return apply_entry_run(context, cast(list[EntryChange], run), log.copy())
            log.require_no_held_dependency(first_change)
            apply_single_change(context, first_change)
        log.record_outcome(first_change, APPLIED)
    except Exception as error:
        if isinstance(error, DBAPIError) and error.connection_invalidated:
            raise
        if len(run) == 1:
            log.record_outcome(first_change, convert_to_outcome(first_change.change_id, error))
        else:
            for change in run:
                log = apply_run(context, [change], log)
    return log


def convert_to_outcome(change_id: UUID, error: Exception) -> Outcome:
    if isinstance(error, ApiError):
        return Outcome.from_error(error)
    logger.error("change_failed", change_id=str(change_id), exc_info=error)
    return Outcome.from_error(ApiError(ErrorCode.INTERNAL_ERROR, f"Change {change_id} failed unexpectedly."))


def apply_entry_run(context: WriteContext, changes: list[EntryChange], log: OutcomeLog) -> OutcomeLog:
    batch = EntryBatch(context, changes)
    for change in changes:
        try:
            log.require_no_held_dependency(change)
            apply_entry_change(batch, change)
        except ApiError as error:
            log.record_outcome(change, Outcome.from_error(error))
        else:
            log.record_outcome(change, APPLIED)
    batch.write_rows()
    return log


def apply_single_change(context: WriteContext, change: Change) -> None:
    apply_change = ENTITY_DEFINITIONS[change.entity_type].apply_change
    if apply_change is None:
        raise ApiError(ErrorCode.INVALID_INPUT, f"Entity type {change.entity_type!r} is read-only.")
    # A deleted record names its logbook only before the change, and a new one only after it.
    logbook_id = find_logbook_id(context, change)
    apply_change(context, change)
    workspace_id = context.access.workspace_id
    if change.entity_type == "notification":
        publish_to_users(
            context.transaction, "workspace.changed", [context.access.user_id], workspace_id=workspace_id
        )
    else:
        publish_to_readers(
            context.transaction,
            "workspace.changed",
            workspace_id=workspace_id,
            logbook_id=logbook_id or find_logbook_id(context, change),
        )


def find_logbook_id(context: WriteContext, change: Change) -> UUID | None:
    if change.entity_type == "logbook":
        return change.entity_id
    model = ENTITY_DEFINITIONS[change.entity_type].model
    row = context.session.get(model, (context.access.workspace_id, change.entity_id))
    return getattr(row, "logbook_id", None)


def load_changed_records(context: WriteContext, changes: list[Change | InvalidChange]) -> list[str | None]:
    """Return the JSON of each change's server copy, where there is one that the caller may read."""
    ids_by_type: dict[EntityType, set[UUID]] = defaultdict(set)
    for change in changes:
        if not isinstance(change, InvalidChange):
            ids_by_type[change.entity_type].add(change.entity_id)
    records_by_type = {
        entity_type: load_records(context.session, context.access, entity_type, record_ids)
        for entity_type, record_ids in ids_by_type.items()
    }
    return [
        None
        if isinstance(change, InvalidChange)
        else records_by_type[change.entity_type].get(change.entity_id)
        for change in changes
    ]
