"""Writes and undoes imports in batches. A batch commits with its progress, so a retry continues."""

from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import select

from jornada.database import JsonObject, get_current_time
from jornada.entries.models import Entry
from jornada.errors import ApiError, ErrorCode
from jornada.imports import service
from jornada.imports.duplicates import NewRow, get_undo_change_id
from jornada.imports.models import Import
from jornada.imports.schemas import ImportOptions
from jornada.jobs.definitions import JobDefinition
from jornada.limits import MAX_PUSH_CHANGE_COUNT
from jornada.media.jobs import DELETE_FILES_JOB_NAME
from jornada.runtime import Runtime, Transaction
from jornada.sync.bulk import filter_by_ids
from jornada.sync.parsing import parse_change
from jornada.sync.push import apply_changes
from jornada.workspaces.access import WriteContext, begin_write

# Bounds the time for which an import holds the workspace lock, and so delays other members' pushes.
BATCH_SIZE = MAX_PUSH_CHANGE_COUNT
DRAFT_RETENTION = timedelta(days=1)
SELECT_UNSIGNED_ENTRIES = filter_by_ids(
    select(Entry.id, Entry.version, Entry.version_id).where(~Entry.is_locked), Entry
)


def build_change(operation: str, change_id: UUID, entry_id: UUID, fields: JsonObject) -> JsonObject:
    return {
        "change_id": change_id,
        "entity_type": "entry",
        "entity_id": entry_id,
        "operation": operation,
        "base_version": 0,
        "client_created_at": get_current_time(),
        "fields": fields,
    }


def get_import_change_id(record: Import, entry_id: UUID) -> UUID:
    """An entry whose current version has this ID is as the import left it."""
    return uuid5(record.id, str(entry_id))


def build_import_change(record: Import, new_row: NewRow) -> JsonObject:
    change_id = get_import_change_id(record, new_row.entry_id)
    if new_row.is_undone:
        return build_change("undelete_entry", change_id, new_row.entry_id, {})
    fields = {"logbook_id": record.logbook_id, "content": new_row.row.content}
    return build_change("create_entry", change_id, new_row.entry_id, fields)


def apply_batch(context: WriteContext, changes: list[JsonObject]) -> None:
    """Raise the first refusal, which rolls the batch back."""
    for outcome in apply_changes(context, [parse_change(change) for change in changes]):
        if outcome.error is not None:
            raise ApiError(outcome.error.code, outcome.error.message)


def run_import(runtime: Runtime, record: Import, user_id: UUID) -> None:
    sheets = service.load_sheets(runtime, record)
    options = ImportOptions.model_validate(record.options)
    parsed_sheet, new_rows = service.plan_import(runtime, record, sheets, options)
    if not parsed_sheet.is_ready:
        raise ApiError(ErrorCode.IMPORT_NOT_READY, "The options lack a date column or an ambiguity's answer.")
    # Entry numbers then follow the dates, whatever the order of the file.
    new_rows.sort(key=lambda new_row: new_row.row.content["occurred"]["at"])
    total_count = record.imported_count + len(new_rows)
    for start_index in range(0, len(new_rows), BATCH_SIZE):
        batch = new_rows[start_index : start_index + BATCH_SIZE]
        with runtime.begin_transaction() as transaction:
            context = begin_write(transaction, record.workspace_id, user_id)
            apply_batch(context, [build_import_change(record, new_row) for new_row in batch])
            record = service.load_import(context.session, context.access, record.id)
            record.imported_count += len(batch)
            record.progress_percent = 100 * record.imported_count // total_count
    with runtime.begin_transaction() as transaction:
        record = transaction.session.get_one(Import, (record.workspace_id, record.id))
        record.status, record.progress_percent = "done", 100
        record.duplicate_count = len(parsed_sheet.rows) - total_count
        record.error_count = len(parsed_sheet.errors)
        delete_sheets(transaction, record)


def undo_import(runtime: Runtime, record: Import, user_id: UUID) -> None:
    """Delete the import's entries, except those that someone has edited or signed since."""
    with runtime.begin_snapshot() as session:
        query = select(Entry.id, Entry.version_id).where(
            Entry.workspace_id == record.workspace_id, Entry.logbook_id == record.logbook_id
        )
        version_ids = {
            entry_id: version_id
            for entry_id, version_id in session.execute(query)
            if version_id == get_import_change_id(record, entry_id)
        }
    entry_ids = list(version_ids)
    for start_index in range(0, len(entry_ids), BATCH_SIZE):
        with runtime.begin_transaction() as transaction:
            context = begin_write(transaction, record.workspace_id, user_id)
            # Read again under the lock, so that no edit can come between the check and the deletion.
            entries = context.session.execute(
                SELECT_UNSIGNED_ENTRIES,
                {
                    "workspace_id": record.workspace_id,
                    "ids": entry_ids[start_index : start_index + BATCH_SIZE],
                },
            )
            changes = [
                build_change("delete_entry", get_undo_change_id(entry.id, entry.version), entry.id, {})
                for entry in entries
                if entry.version_id == version_ids[entry.id]
            ]
            apply_batch(context, changes)
            record = service.load_import(context.session, context.access, record.id)
            record.undone_count += len(changes)
            record.progress_percent = 100 * record.undone_count // record.imported_count
    with runtime.begin_transaction() as transaction:
        record = transaction.session.get_one(Import, (record.workspace_id, record.id))
        record.status, record.progress_percent = "undone", 100


def delete_sheets(transaction: Transaction, record: Import) -> None:
    transaction.enqueue_job(DELETE_FILES_JOB_NAME, key_prefix=service.get_import_prefix(record))


def record_failure(
    runtime: Runtime,
    workspace_id: str,
    import_id: str,
    user_id: str,
    error_code: ErrorCode = ErrorCode.INTERNAL_ERROR,
) -> None:
    with runtime.begin_transaction() as transaction:
        record = transaction.session.get(Import, (UUID(workspace_id), UUID(import_id)))
        if record is not None and record.status in ("running", "undoing"):
            record.status, record.error = "failed", error_code.value
            delete_sheets(transaction, record)


def continue_import(runtime: Runtime, workspace_id: str, import_id: str, user_id: str) -> None:
    """Do what the import's status asks for. A refusal fails it at once; any other error is retried."""
    with runtime.begin_snapshot() as session:
        record = session.get(Import, (UUID(workspace_id), UUID(import_id)))
    try:
        if record is not None and record.status == "running":
            run_import(runtime, record, UUID(user_id))
        elif record is not None and record.status == "undoing":
            undo_import(runtime, record, UUID(user_id))
    except ApiError as error:
        record_failure(runtime, workspace_id, import_id, user_id, error.code)


def delete_abandoned_imports(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        is_abandoned = (Import.status == "draft") & (Import.created_at < get_current_time() - DRAFT_RETENTION)
        for record in transaction.session.scalars(select(Import).where(is_abandoned).with_for_update()).all():
            transaction.session.delete(record)
            delete_sheets(transaction, record)


JOBS = [
    JobDefinition(service.IMPORT_JOB_NAME, continue_import, record_failure),
    JobDefinition("delete_abandoned_imports", delete_abandoned_imports, interval=timedelta(hours=1)),
]
