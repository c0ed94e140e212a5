from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.reports import service
from jornada.reports.schemas import NewReport, ReportScope, ReportView, ScopeSummary
from jornada.reports.scope import measure_scope
from jornada.search.service import begin_search
from jornada.workspaces.access import load_access

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=202)
def create_report(body: NewReport, caller: CurrentCaller, runtime: CurrentRuntime) -> ReportView:
    return service.create_report(runtime, caller.user_id, body)


@router.post("/report-scopes")
def measure_report_scope(body: ReportScope, caller: CurrentCaller, runtime: CurrentRuntime) -> ScopeSummary:
    """Count what a report would hold. Nothing is stored."""
    with begin_search(runtime, body.workspace_id, caller.user_id) as (session, access):
        return ScopeSummary.model_validate(measure_scope(session, access, body.filter, body.format))


@router.get("/reports")
def list_reports(workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> list[ReportView]:
    with runtime.begin_snapshot() as session:
        return service.list_recent_reports(session, load_access(session, workspace_id, caller.user_id))


@router.get("/reports/{report_id}")
def get_report(
    report_id: UUID, workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> ReportView:
    with runtime.begin_snapshot() as session:
        access = load_access(session, workspace_id, caller.user_id)
        return service.build_view(service.load_report(session, access, report_id))


@router.post("/reports/{report_id}/retry", status_code=202)
def retry_report(
    report_id: UUID, workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> ReportView:
    with runtime.begin_transaction() as transaction:
        return service.retry_report(transaction, workspace_id, caller.user_id, report_id)


@router.get("/reports/{report_id}/file", response_class=StreamingResponse)
def download_report(
    report_id: UUID, workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> StreamingResponse:
    with runtime.begin_snapshot() as session:
        report = service.load_report(session, load_access(session, workspace_id, caller.user_id), report_id)
    return service.build_file_response(runtime.services.file_store, report)
