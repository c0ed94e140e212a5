"""The worker's side of a report: from the queued row to the stored file."""

import tempfile
import time
from collections.abc import Callable
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select, update

from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.realtime.publishing import publish_to_users
from jornada.reports.excel import write_excel
from jornada.reports.file_names import FILE_EXTENSIONS, get_report_key, get_report_prefix, sanitize_file_name
from jornada.reports.images_zip import write_images_zip
from jornada.reports.models import Report
from jornada.reports.pdf.writer import write_pdf
from jornada.reports.schemas import ReportFormat
from jornada.reports.service import record_scope
from jornada.reports.source import ReportSource
from jornada.runtime import Runtime
from jornada.search.service import begin_search

PROGRESS_INTERVAL_SECONDS = 0.5

WRITERS: dict[ReportFormat, Callable[[ReportSource, Path], None]] = {
    "xlsx": write_excel,
    "pdf": write_pdf,
    "pdf_photos": write_pdf,
    "images_zip": write_images_zip,
}


class ProgressRecorder:
    """Stores a running report's progress, at most once per `PROGRESS_INTERVAL_SECONDS`."""

    def __init__(self, runtime: Runtime, report: Report) -> None:
        self.runtime = runtime
        self.report = report
        self.next_write_time = 0.0

    def record_progress(self, fraction: float) -> None:
        if time.monotonic() < self.next_write_time:
            return
        self.next_write_time = time.monotonic() + PROGRESS_INTERVAL_SECONDS
        with self.runtime.begin_transaction() as transaction:
            transaction.session.execute(
                update(Report)
                .where(Report.workspace_id == self.report.workspace_id, Report.id == self.report.id)
                .where(Report.status.in_(["queued", "running"]))
                .values(status="running", progress_percent=min(int(fraction * 100), 99))
            )


def generate_report(runtime: Runtime, workspace_id: str, report_id: str) -> None:
    report_key = (UUID(workspace_id), UUID(report_id))
    with runtime.begin_snapshot() as session:
        report = session.get(Report, report_key)
    if report is None or report.status in ("done", "failed"):
        return
    progress = ProgressRecorder(runtime, report)
    progress.record_progress(0)
    with tempfile.TemporaryDirectory(prefix="jornada-report-") as temporary_directory:
        output_path = Path(temporary_directory) / "report"
        try:
            # Access and scope are evaluated again: both can change while the report is queued.
            with begin_search(runtime, report.workspace_id, report.requester_id) as (session, access):
                source = ReportSource(
                    session, access, report, runtime.services.file_store, progress.record_progress
                )
                WRITERS[report.format](source, output_path)
        except ApiError as error:
            record_report_failure(runtime, workspace_id, report_id, error.code)
            return
        with output_path.open("rb") as output_file:
            runtime.services.file_store.write_file(get_report_key(*report_key), output_file)
        record_report_success(runtime, report_key, source, output_path.stat().st_size)


def record_report_success(
    runtime: Runtime, report_key: tuple[UUID, UUID], source: ReportSource, file_bytes: int
) -> None:
    with runtime.begin_transaction() as transaction:
        report = transaction.session.get(Report, report_key)
        if report is None:
            runtime.services.file_store.delete_files(get_report_prefix(*report_key))
            return
        record_scope(report, source.scope)
        report.status = "done"
        report.progress_percent = 100
        report.file_name = build_file_name(source)
        report.file_bytes = file_bytes
        publish_to_users(
            transaction,
            "report.done",
            [report.requester_id],
            workspace_id=report.workspace_id,
            record_ids=[report.id],
        )


def record_report_failure(
    runtime: Runtime, workspace_id: str, report_id: str, error_code: ErrorCode = ErrorCode.INTERNAL_ERROR
) -> None:
    with runtime.begin_transaction() as transaction:
        report = transaction.session.get(Report, (UUID(workspace_id), UUID(report_id)))
        if report is not None and report.status != "done":
            report.status = "failed"
            report.error = error_code.value


def build_file_name(source: ReportSource) -> str:
    parts = [
        sanitize_file_name(source.design.title, max_bytes=90),
        sanitize_file_name(source.scope.logbook_name or source.workspace.name, max_bytes=90),
        source.generated_at.date().isoformat(),
    ]
    return f"{' - '.join(filter(None, parts))}.{FILE_EXTENSIONS[source.format]}"


def delete_expired_reports(runtime: Runtime) -> None:
    with runtime.begin_snapshot() as session:
        query = select(Report.workspace_id, Report.id).where(Report.expires_at <= get_current_time())
        report_keys = session.execute(query).all()
    for workspace_id, report_id in report_keys:
        runtime.services.file_store.delete_files(get_report_prefix(workspace_id, report_id))
        with runtime.begin_transaction() as transaction:
            transaction.session.execute(
                delete(Report).where(Report.workspace_id == workspace_id, Report.id == report_id)
            )
