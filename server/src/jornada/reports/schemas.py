from typing import Literal
from uuid import UUID

from jornada.reports.template_schemas import Orientation, ReportColumn
from jornada.schema_types import Instant, Language, Schema
from jornada.search.schemas import EntryFilter

ReportFormat = Literal["xlsx", "pdf", "pdf_photos", "images_zip"]
ReportStatus = Literal["queued", "running", "done", "failed"]


class ReportScope(Schema):
    workspace_id: UUID
    format: ReportFormat
    filter: EntryFilter


class NewReport(ReportScope):
    # None for the standard template.
    template_id: UUID | None = None
    orientation: Orientation = "portrait"
    includes_comments: bool = True
    # None for the language of the caller's profile.
    language: Language | None = None


class ScopeSummary(Schema):
    entry_count: int
    # The images that the format includes; 0 for a format without images.
    photo_count: int
    # How many of them have not been uploaded.
    missing_photo_count: int


class ReportDesign(Schema):
    """The template and options as they were at the request, so that a retry gives the same layout."""

    title: str
    # Candidates in order of preference; the first readable one is drawn.
    logo_ids: list[UUID]
    # None lets each format choose its standard columns.
    columns: list[ReportColumn] | None
    header_color: str
    orientation: Orientation
    includes_comments: bool
    language: Language

    @property
    def shows_money(self) -> bool:
        """A template without the amount column is for readers who should see no totals either."""
        return self.columns is None or "amount" in self.columns


class ReportView(ScopeSummary):
    id: UUID
    format: ReportFormat
    title: str
    # The logbook's name where the report covers one logbook.
    logbook_name: str | None
    status: ReportStatus
    progress_percent: int
    # An error code, where `status` is `failed`.
    error: str | None
    # The three file fields are set where `status` is `done`. The URL is relative to the API.
    file_url: str | None
    file_name: str | None
    file_bytes: int | None
    mime: str
    created_at: Instant
    expires_at: Instant
