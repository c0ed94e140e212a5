from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import WorkspaceRow, get_current_time
from jornada.exports.schemas import ExportStatus


class Export(WorkspaceRow):
    """A member's latest full export. A new one replaces it."""

    __tablename__ = "exports"

    requester_id: Mapped[UUID]
    status: Mapped[ExportStatus] = mapped_column(Text, default="running")
    progress_percent: Mapped[int] = mapped_column(default=0)
    file_name: Mapped[str]
    file_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    entry_count: Mapped[int] = mapped_column(default=0)
    media_count: Mapped[int] = mapped_column(default=0)
    missing_media_count: Mapped[int] = mapped_column(default=0)
    error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime] = mapped_column(index=True)
