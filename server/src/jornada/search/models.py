"""The search index. It is derived from entries, comments and transcripts, and can be rebuilt."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import Base, WorkspaceRow


class SearchDocument(WorkspaceRow):
    """What a filter tests of the entry `id`. A deleted entry has no document."""

    __tablename__ = "search_documents"
    __table_args__ = (
        Index(None, "workspace_id", "local_timestamp", "id"),
        Index(None, "workspace_id", "logbook_id", "local_timestamp"),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
        Index(None, "supplier_key", postgresql_using="gin", postgresql_ops={"supplier_key": "gin_trgm_ops"}),
        Index(None, "tag_ids", postgresql_using="gin"),
        Index(None, "comment_ids", postgresql_using="gin", postgresql_where=text("comment_ids IS NOT NULL")),
    )

    logbook_id: Mapped[UUID]
    # The wall-clock time where the entry was recorded.
    local_timestamp: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    kind: Mapped[str]
    tag_ids: Mapped[list[UUID]]
    amount: Mapped[Decimal | None] = mapped_column(Numeric(14, 2))
    supplier_key: Mapped[str]
    responsible_id: Mapped[UUID | None]
    is_locked: Mapped[bool]
    # The photos that a report shows, and the attached files that are images.
    photo_ids: Mapped[list[UUID]]
    image_file_ids: Mapped[list[UUID]]
    # A deleted comment's tombstone names only the comment. None where the entry has no comment.
    comment_ids: Mapped[list[UUID] | None]
    search_text: Mapped[str]


class SearchCursor(Base):
    """The documents of the workspace reflect every write up to and including `changed_at`."""

    __tablename__ = "search_cursors"

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    changed_at: Mapped[int] = mapped_column(BigInteger)
