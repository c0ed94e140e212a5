"""Requests for reports, and who may see them."""

from datetime import timedelta
from uuid import UUID, uuid4

from fastapi.responses import StreamingResponse
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from jornada.auth.models import User
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.media.downloads import build_attachment_response
from jornada.rate_limits import RateLimit, enforce_rate_limit
from jornada.reports.file_names import MIME_TYPES, get_report_key
from jornada.reports.labels import LABELS
from jornada.reports.models import Report, ReportTemplate
from jornada.reports.schemas import NewReport, ReportDesign, ReportView
from jornada.reports.scope import Scope, measure_scope, validate_scope
from jornada.runtime import Runtime, Transaction
from jornada.search.service import begin_search
from jornada.services import FileStore
from jornada.workspaces.access import Access, load_access
from jornada.workspaces.models import Workspace

GENERATE_REPORT_JOB = "generate_report"
REPORT_RETENTION = timedelta(days=7)
RECENT_REPORT_COUNT = 20
STANDARD_HEADER_COLOR = "#2463EB"
REPORT_RATE_LIMIT = RateLimit("report", max_request_count=120, window=timedelta(hours=1))


def create_report(runtime: Runtime, user_id: UUID, request: NewReport) -> ReportView:
    with begin_search(runtime, request.workspace_id, user_id) as (session, access):
        access.require_permission("export_reports")
        design = resolve_design(session, access, request)
        scope = measure_scope(session, access, request.filter, request.format)
    validate_scope(scope, request.format)
    enforce_rate_limit(runtime, REPORT_RATE_LIMIT, str(user_id))
    report = Report(
        workspace_id=request.workspace_id,
        id=uuid4(),
        requester_id=user_id,
        format=request.format,
        filter=request.filter.model_dump(mode="json", exclude_none=True),
        design=design.model_dump(mode="json"),
    )
    record_scope(report, scope)
    with runtime.begin_transaction() as transaction:
        queue_report(transaction, report)
    return build_view(report)


def retry_report(transaction: Transaction, workspace_id: UUID, user_id: UUID, report_id: UUID) -> ReportView:
    """Queue a failed report again. Any other status is left as it is."""
    access = load_access(transaction.session, workspace_id, user_id)
    report = load_report(transaction.session, access, report_id)
    transaction.session.refresh(report, with_for_update=True)
    if report.status == "failed":
        queue_report(transaction, report)
    return build_view(report)


def queue_report(transaction: Transaction, report: Report) -> None:
    report.status = "queued"
    report.progress_percent = 0
    report.error = None
    report.expires_at = get_current_time() + REPORT_RETENTION
    transaction.session.add(report)
    transaction.enqueue_job(
        GENERATE_REPORT_JOB, workspace_id=str(report.workspace_id), report_id=str(report.id)
    )


def record_scope(report: Report, scope: Scope) -> None:
    report.entry_count = scope.entry_count
    report.photo_count = scope.photo_count
    report.missing_photo_count = scope.missing_photo_count
    report.logbook_ids = list(scope.logbook_names)
    report.logbook_name = scope.logbook_name


def resolve_design(session: Session, access: Access, request: NewReport) -> ReportDesign:
    template = None
    if request.template_id is not None:
        template = session.get(ReportTemplate, (access.workspace_id, request.template_id))
        if template is None:
            raise ApiError(
                ErrorCode.REPORT_TEMPLATE_MISSING, f"Template {request.template_id} does not exist."
            )
    language = request.language or session.get_one(User, access.user_id).language
    logos = [template.logo if template else None, session.get_one(Workspace, access.workspace_id).logo]
    return ReportDesign.model_validate(
        {
            "title": (template and template.title.strip()) or LABELS[language]["standard_title"],
            "logo_ids": [logo["id"] for logo in logos if logo],
            "columns": template.columns if template else None,
            "header_color": template.header_color if template else STANDARD_HEADER_COLOR,
            "orientation": request.orientation,
            "includes_comments": request.includes_comments,
            "language": language,
        }
    )


def select_readable_reports(access: Access) -> Select[Report]:
    """Select the caller's own unexpired reports, while the caller may read all of their logbooks."""
    query = select(Report).where(
        Report.workspace_id == access.workspace_id,
        Report.requester_id == access.user_id,
        Report.expires_at > get_current_time(),
    )
    if access.logbook_ids is not None:
        query = query.where(Report.logbook_ids.contained_by(access.logbook_ids))
    return query


def list_recent_reports(session: Session, access: Access) -> list[ReportView]:
    query = select_readable_reports(access).order_by(Report.created_at.desc()).limit(RECENT_REPORT_COUNT)
    return [build_view(report) for report in session.scalars(query)]


def load_report(session: Session, access: Access, report_id: UUID) -> Report:
    report = session.scalar(select_readable_reports(access).where(Report.id == report_id))
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The caller has no readable report {report_id}.")
    return report


def build_file_response(file_store: FileStore, report: Report) -> StreamingResponse:
    if report.file_name is None or report.file_bytes is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Report {report.id} has status {report.status!r} and no file.")
    try:
        stream = file_store.open_file(get_report_key(report.workspace_id, report.id))
    except FileNotFoundError:
        raise ApiError(ErrorCode.NOT_FOUND, f"The file of report {report.id} has been deleted.") from None
    return build_attachment_response(stream, report.file_name, MIME_TYPES[report.format], report.file_bytes)


def build_view(report: Report) -> ReportView:
    file_url = f"/reports/{report.id}/file?workspace_id={report.workspace_id}"
    return ReportView(
        id=report.id,
        format=report.format,
        title=report.design["title"],
        logbook_name=report.logbook_name,
        status=report.status,
        progress_percent=report.progress_percent,
        entry_count=report.entry_count,
        photo_count=report.photo_count,
        missing_photo_count=report.missing_photo_count,
        error=report.error,
        file_url=file_url if report.status == "done" else None,
        file_name=report.file_name,
        file_bytes=report.file_bytes,
        mime=MIME_TYPES[report.format],
        created_at=report.created_at,
        expires_at=report.expires_at,
    )
