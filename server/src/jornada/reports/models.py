from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import JsonObject, SyncedRow, WorkspaceRow, get_current_time
from jornada.reports.schemas import ReportFormat, ReportStatus
from jornada.reports.template_schemas import Orientation


class ReportTemplate(SyncedRow):
    __tablename__ = "report_templates"

    name: Mapped[str]
    title: Mapped[str]
    logo: Mapped[JsonObject | None]
    columns: Mapped[list[str]]
    header_color: Mapped[str]
    orientation: Mapped[Orientation] = mapped_column(Text)


class Report(WorkspaceRow):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "workspace_id", "requester_id", "created_at"),)

    requester_id: Mapped[UUID]
    format: Mapped[ReportFormat] = mapped_column(Text)
    # An `EntryFilter` and a `ReportDesign`.
    filter: Mapped[JsonObject]
    design: Mapped[JsonObject]
    # The logbooks whose entries the report holds. The requester needs access to all of them.
    logbook_ids: Mapped[list[UUID]]
    logbook_name: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(Text, default="queued")
    progress_percent: Mapped[int] = mapped_column(default=0)
    entry_count: Mapped[int]
    photo_count: Mapped[int]
    missing_photo_count: Mapped[int]
    error: Mapped[str | None]
    file_name: Mapped[str | None]
    file_bytes: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime] = mapped_column(index=True)
