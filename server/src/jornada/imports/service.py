"""Requests of an import: upload, preview, start and undo."""

from collections import Counter
from contextlib import closing
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import orjson
from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.errors import ApiError, ErrorCode
from jornada.imports.duplicates import NewRow, find_new_rows
from jornada.imports.layout import Destination
from jornada.imports.models import Import
from jornada.imports.parsing import ParsedSheet, parse_sheet
from jornada.imports.schemas import ImportOptions, ImportPreview, PreviewRow
from jornada.imports.sheets import Sheet, read_sheets
from jornada.logbooks.models import Logbook
from jornada.media.keys import get_workspace_prefix
from jornada.rate_limits import RateLimit, enforce_rate_limit
from jornada.runtime import Runtime
from jornada.text import normalize_text
from jornada.workspaces.access import Access, WriteContext, load_access
from jornada.workspaces.models import Member, Workspace

IMPORT_JOB_NAME = "continue_import"
PREVIEW_ROW_COUNT = 5
PREVIEW_ERROR_COUNT = 200
RECENT_IMPORT_COUNT = 20
UPLOAD_RATE_LIMIT = RateLimit("import", max_request_count=60, window=timedelta(hours=1))


def get_import_prefix(record: Import) -> str:
    return f"{get_workspace_prefix(record.workspace_id)}/imports/{record.id}"


def get_sheets_key(record: Import) -> str:
    return f"{get_import_prefix(record)}/sheets.json"


def require_logbook(session: Session, access: Access, logbook_id: UUID) -> None:
    access.require_permission("transfer_data")
    access.require_logbook(logbook_id)
    if session.get(Logbook, (access.workspace_id, logbook_id)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Logbook {logbook_id} does not exist.")


def create_import(
    runtime: Runtime, workspace_id: UUID, user_id: UUID, logbook_id: UUID, file_name: str, content: bytes
) -> Import:
    """Store the file's cells as JSON, which each preview reads much faster than a workbook."""
    with runtime.begin_snapshot() as session:
        require_logbook(session, load_access(session, workspace_id, user_id), logbook_id)
    enforce_rate_limit(runtime, UPLOAD_RATE_LIMIT, str(user_id))
    sheets = read_sheets(content)
    record = Import(
        workspace_id=workspace_id,
        id=uuid4(),
        logbook_id=logbook_id,
        requester_id=user_id,
        file_name=file_name,
    )
    with runtime.begin_transaction() as transaction:
        transaction.session.add(record)
    runtime.services.file_store.write_file(get_sheets_key(record), BytesIO(orjson.dumps(sheets)))
    return record


def list_imports(session: Session, access: Access, logbook_id: UUID) -> list[Import]:
    require_logbook(session, access, logbook_id)
    query = select(Import).where(
        Import.workspace_id == access.workspace_id, Import.logbook_id == logbook_id, Import.status != "draft"
    )
    return list(session.scalars(query.order_by(Import.created_at.desc()).limit(RECENT_IMPORT_COUNT)))


def load_import(session: Session, access: Access, import_id: UUID) -> Import:
    """Any admin of the logbook may follow and undo an import. A draft is its uploader's alone."""
    access.require_permission("transfer_data")
    record = session.get(Import, (access.workspace_id, import_id))
    if record is None or (record.status == "draft" and record.requester_id != access.user_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"Import {import_id} does not exist.")
    require_logbook(session, access, record.logbook_id)
    return record


def load_destination(session: Session, record: Import) -> Destination:
    """A name that two members share matches neither, and nor does one who cannot read the logbook."""
    workspace = session.get_one(Workspace, record.workspace_id)
    query = select(Member).where(Member.workspace_id == record.workspace_id, Member.status == "active")
    names = [
        (normalize_text(name), member.id)
        for member in session.scalars(query)
        if member.logbook_ids is None or record.logbook_id in member.logbook_ids
        for name in {member.display_name, member.email} - {""}
    ]
    name_counts = Counter(name for name, _ in names)
    member_ids = {name: member_id for name, member_id in names if name_counts[name] == 1}
    return Destination(workspace.id, workspace.currency, ZoneInfo(workspace.time_zone), member_ids)


def load_sheets(runtime: Runtime, record: Import) -> list[Sheet]:
    try:
        with closing(runtime.services.file_store.open_file(get_sheets_key(record))) as file:
            return [Sheet(**sheet) for sheet in orjson.loads(file.read())]
    except FileNotFoundError:
        raise ApiError(ErrorCode.NOT_FOUND, f"The file of import {record.id} has been deleted.") from None


def plan_import(
    runtime: Runtime, record: Import, sheets: list[Sheet], options: ImportOptions
) -> tuple[ParsedSheet, list[NewRow]]:
    with runtime.begin_snapshot() as session:
        destination = load_destination(session, record)
    parsed_sheet = parse_sheet(sheets, options, destination)
    with runtime.begin_snapshot() as session:
        return parsed_sheet, find_new_rows(session, record.workspace_id, record.logbook_id, parsed_sheet.rows)


def build_preview(runtime: Runtime, record: Import, options: ImportOptions) -> ImportPreview:
    sheets = load_sheets(runtime, record)
    parsed_sheet, new_rows = plan_import(runtime, record, sheets, options)
    return ImportPreview(
        sheet_names=[sheet.name for sheet in sheets],
        sheet_index=parsed_sheet.sheet_index,
        columns=parsed_sheet.columns,
        is_ready=parsed_sheet.is_ready,
        ambiguous_date=parsed_sheet.ambiguous_date,
        ambiguous_number=parsed_sheet.ambiguous_number,
        positive_amounts=parsed_sheet.positive_amounts,
        new_count=len(new_rows),
        duplicate_count=len(parsed_sheet.rows) - len(new_rows),
        error_count=len(parsed_sheet.errors),
        rows=[PreviewRow.model_validate(new_row.row) for new_row in new_rows[:PREVIEW_ROW_COUNT]],
        errors=parsed_sheet.errors[:PREVIEW_ERROR_COUNT],
    )


def enqueue_import_job(context: WriteContext, record: Import) -> None:
    context.transaction.enqueue_job(
        IMPORT_JOB_NAME,
        workspace_id=str(record.workspace_id),
        import_id=str(record.id),
        user_id=str(context.access.user_id),
    )


def start_import(context: WriteContext, import_id: UUID, options: ImportOptions) -> Import:
    """Queue a draft. A repeated request leaves the import as it is."""
    record = load_import(context.session, context.access, import_id)
    if record.status == "draft":
        record.status = "running"
        record.options = options.model_dump()
        enqueue_import_job(context, record)
    return record


def start_undo(context: WriteContext, import_id: UUID) -> Import:
    record = load_import(context.session, context.access, import_id)
    if record.status in ("draft", "running"):
        raise ApiError(ErrorCode.IMPORT_NOT_READY, f"Import {import_id} has status {record.status!r}.")
    if record.status in ("done", "failed"):
        record.status, record.progress_percent, record.error = "undoing", 0, None
        enqueue_import_job(context, record)
    return record
