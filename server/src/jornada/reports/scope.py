"""Measures what a report would hold, and refuses an empty or oversized scope."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, select
from sqlalchemy.orm import Session

from jornada.errors import ApiError, ErrorCode
from jornada.logbooks.models import Logbook
from jornada.media.models import Media
from jornada.reports.schemas import ReportFormat
from jornada.search.filtering import filter_documents
from jornada.search.models import SearchDocument
from jornada.search.schemas import EntryFilter
from jornada.workspaces.access import Access

MAX_EXCEL_ENTRY_COUNT = 500_000
MAX_PDF_ENTRY_COUNT = 20_000
MAX_REPORT_PHOTO_COUNT = 5_000

MAX_ENTRY_COUNTS: dict[ReportFormat, int] = {
    "xlsx": MAX_EXCEL_ENTRY_COUNT,
    "pdf": MAX_PDF_ENTRY_COUNT,
    "pdf_photos": MAX_PDF_ENTRY_COUNT,
    "images_zip": MAX_EXCEL_ENTRY_COUNT,
}
IMAGE_ID_COLUMNS: dict[ReportFormat, ColumnElement[list[UUID]]] = {
    "pdf_photos": SearchDocument.photo_ids.expression,
    "images_zip": SearchDocument.photo_ids.concat(SearchDocument.image_file_ids),
}


@dataclass(frozen=True)
class Scope:
    entry_count: int
    photo_count: int
    missing_photo_count: int
    # The logbooks that have matching entries, by ID.
    logbook_names: dict[UUID, str]
    # None for an empty scope.
    first_date: date | None
    last_date: date | None

    @property
    def logbook_name(self) -> str | None:
        """The name of the only logbook, or None where there are several."""
        return next(iter(self.logbook_names.values())) if len(self.logbook_names) == 1 else None


def measure_scope(
    session: Session, access: Access, entry_filter: EntryFilter, report_format: ReportFormat
) -> Scope:
    is_match = filter_documents(access, entry_filter)
    logbooks = session.execute(
        select(
            Logbook.id,
            Logbook.name,
            func.count().label("entry_count"),
            func.min(SearchDocument.local_timestamp).label("first_timestamp"),
            func.max(SearchDocument.local_timestamp).label("last_timestamp"),
        )
        .join(SearchDocument, SearchDocument.logbook_id == Logbook.id)
        .where(Logbook.workspace_id == access.workspace_id, is_match)
        .group_by(Logbook.id, Logbook.name)
    ).all()
    photo_count = missing_photo_count = 0
    if report_format in IMAGE_ID_COLUMNS:
        photo_count, missing_photo_count = session.execute(
            select(func.count(), func.count().filter(~Media.is_uploaded))
            .join_from(SearchDocument, Media, Media.entry_id == SearchDocument.id)
            .where(
                Media.workspace_id == access.workspace_id,
                Media.id == any_(IMAGE_ID_COLUMNS[report_format]),
                is_match,
            )
        ).one()
    return Scope(
        entry_count=sum(logbook.entry_count for logbook in logbooks),
        photo_count=photo_count,
        missing_photo_count=missing_photo_count,
        logbook_names={logbook.id: logbook.name for logbook in logbooks},
        first_date=min((logbook.first_timestamp.date() for logbook in logbooks), default=None),
        last_date=max((logbook.last_timestamp.date() for logbook in logbooks), default=None),
    )


def validate_scope(scope: Scope, report_format: ReportFormat) -> None:
    if scope.entry_count == 0:
        raise ApiError(ErrorCode.REPORT_EMPTY, "No readable entry matches the filter.")
    if report_format == "images_zip" and scope.photo_count == scope.missing_photo_count:
        raise ApiError(ErrorCode.REPORT_WITHOUT_PHOTOS, "No matching entry has an uploaded image.")
    for code, count, limit in (
        (ErrorCode.REPORT_TOO_MANY_ENTRIES, scope.entry_count, MAX_ENTRY_COUNTS[report_format]),
        (ErrorCode.REPORT_TOO_MANY_PHOTOS, scope.photo_count, MAX_REPORT_PHOTO_COUNT),
    ):
        if count > limit:
            message = f"The count {count} exceeds the limit {limit} of format {report_format!r}."
            raise ApiError(code, message, total=count, limit=limit)
