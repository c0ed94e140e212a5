from typing import Literal
from uuid import UUID

from jornada.errors import ErrorCode
from jornada.schema_types import Instant, Schema

ExportStatus = Literal["running", "done", "failed"]


class ExportView(Schema):
    id: UUID
    status: ExportStatus
    progress_percent: int
    file_name: str
    # The size and the counts are 0 until the export is done.
    file_bytes: int
    entry_count: int
    media_count: int
    # Files that a device has not uploaded yet, and that the export therefore lacks.
    missing_media_count: int
    error: ErrorCode | None
    created_at: Instant
    expires_at: Instant
