from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import JsonObject, WorkspaceRow, get_current_time
from jornada.imports.schemas import ImportStatus


class Import(WorkspaceRow):
    """One uploaded spreadsheet. Its cells are in the file store until the import ends."""

    __tablename__ = "imports"

    logbook_id: Mapped[UUID]
    # Who uploaded the file, and is the author of its entries.
    requester_id: Mapped[UUID]
    file_name: Mapped[str]
    status: Mapped[ImportStatus] = mapped_column(Text, default="draft")
    # The `ImportOptions` that the import was started with.
    options: Mapped[JsonObject | None]
    progress_percent: Mapped[int] = mapped_column(default=0)
    imported_count: Mapped[int] = mapped_column(default=0)
    duplicate_count: Mapped[int] = mapped_column(default=0)
    error_count: Mapped[int] = mapped_column(default=0)
    undone_count: Mapped[int] = mapped_column(default=0)
    error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
