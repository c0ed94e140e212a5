from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.exports import service
from jornada.exports.schemas import ExportView
from jornada.media.downloads import build_attachment_response
from jornada.rate_limits import enforce_rate_limit
from jornada.workspaces.access import begin_write, load_access

router = APIRouter(tags=["exports"], prefix="/workspaces/{workspace_id}/exports")


@router.post("", status_code=202)
def create_export(workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> ExportView:
    enforce_rate_limit(runtime, service.EXPORT_RATE_LIMIT, str(caller.user_id))
    with runtime.begin_transaction() as transaction:
        context = begin_write(transaction, workspace_id, caller.user_id)
        return ExportView.model_validate(service.create_export(context))


@router.get("")
def list_exports(workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> list[ExportView]:
    """The list holds the caller's latest export, or nothing."""
    with runtime.begin_snapshot() as session:
        exports = service.list_own_exports(session, load_access(session, workspace_id, caller.user_id))
        return [ExportView.model_validate(export) for export in exports]


@router.get("/{export_id}/file", response_class=StreamingResponse)
def download_export(
    workspace_id: UUID, export_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> StreamingResponse:
    with runtime.begin_snapshot() as session:
        access = load_access(session, workspace_id, caller.user_id)
        export = service.load_finished_export(session, access, export_id)
    file = service.open_export_file(runtime, export)
    return build_attachment_response(file, export.file_name, "application/zip", export.file_bytes)
