from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Index, Integer, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import SyncedRow, WorkspaceRow, get_current_time
from jornada.media.schemas import MediaType, TranscriptState


class Media(SyncedRow):
    __tablename__ = "media"
    # Every pull sums the workspace's stored bytes.
    __table_args__ = (Index(None, "workspace_id", "bytes", postgresql_where=text("is_uploaded")),)

    type: Mapped[MediaType] = mapped_column(Text)
    # The entry, signature, report template or workspace that the file permanently belongs to.
    owner_id: Mapped[UUID]
    # None for a logo, which every member may read.
    logbook_id: Mapped[UUID | None]
    entry_id: Mapped[UUID | None] = mapped_column(index=True)
    uploader_id: Mapped[UUID]
    mime: Mapped[str]
    bytes: Mapped[int]
    sha256: Mapped[str]
    is_uploaded: Mapped[bool] = mapped_column(default=False)
    transcript_state: Mapped[TranscriptState] = mapped_column(Text, default="none")
    transcript: Mapped[str | None]
    transcript_error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class MediaUpload(WorkspaceRow):
    """The staged chunks of the unfinished upload of media `id`."""

    __tablename__ = "media_uploads"

    # 0, then the offset at which each staged chunk ends.
    chunk_offsets: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    updated_at: Mapped[datetime]
