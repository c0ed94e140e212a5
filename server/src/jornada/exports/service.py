"""Requests for full exports, and who may download them."""

from datetime import timedelta
from typing import BinaryIO
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.exports.models import Export
from jornada.media.jobs import DELETE_FILES_JOB_NAME
from jornada.media.keys import get_workspace_prefix
from jornada.rate_limits import RateLimit
from jornada.reports.file_names import sanitize_file_name
from jornada.runtime import Runtime, Transaction
from jornada.workspaces.access import Access, WriteContext
from jornada.workspaces.models import Workspace

EXPORT_JOB_NAME = "generate_export"
EXPORT_RETENTION = timedelta(days=7)
EXPORT_RATE_LIMIT = RateLimit("export", max_request_count=10, window=timedelta(hours=1))


def get_export_prefix(export: Export) -> str:
    return f"{get_workspace_prefix(export.workspace_id)}/exports/{export.id}"


def get_export_key(export: Export) -> str:
    return f"{get_export_prefix(export)}/file"


def list_own_exports(session: Session, access: Access) -> list[Export]:
    """Return the caller's unexpired export, if there is one, while the caller's role may export."""
    access.require_permission("transfer_data")
    query = select(Export).where(
        Export.workspace_id == access.workspace_id,
        Export.requester_id == access.user_id,
        Export.expires_at > get_current_time(),
    )
    return list(session.scalars(query))


def create_export(context: WriteContext) -> Export:
    """Queue an export, unless the caller has a running one."""
    access = context.access
    for previous_export in list_own_exports(context.session, access):
        if previous_export.status == "running":
            return previous_export
        delete_export(context.transaction, previous_export)
    workspace = context.session.get_one(Workspace, access.workspace_id)
    local_date = get_current_time().astimezone(ZoneInfo(workspace.time_zone)).date()
    export = Export(
        workspace_id=access.workspace_id,
        id=uuid4(),
        requester_id=access.user_id,
        file_name=f"Jornada - {sanitize_file_name(workspace.name)} - {local_date}.zip",
        expires_at=get_current_time() + EXPORT_RETENTION,
    )
    context.session.add(export)
    context.session.flush()
    context.transaction.enqueue_job(
        EXPORT_JOB_NAME, workspace_id=str(export.workspace_id), export_id=str(export.id)
    )
    return export


def delete_export(transaction: Transaction, export: Export) -> None:
    transaction.session.delete(export)
    transaction.enqueue_job(DELETE_FILES_JOB_NAME, key_prefix=get_export_prefix(export))


def load_finished_export(session: Session, access: Access, export_id: UUID) -> Export:
    for export in list_own_exports(session, access):
        if export.id == export_id and export.status == "done":
            return export
    raise ApiError(ErrorCode.NOT_FOUND, f"The caller has no finished export {export_id}.")


def open_export_file(runtime: Runtime, export: Export) -> BinaryIO:
    try:
        return runtime.services.file_store.open_file(get_export_key(export))
    except FileNotFoundError:
        raise ApiError(ErrorCode.NOT_FOUND, f"The file of export {export.id} has been deleted.") from None
