from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import Base, JsonObject, SyncedRow, WorkspaceRow


class ClockRow(Base):
    __tablename__ = "workspace_clocks"

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    timestamp: Mapped[int] = mapped_column(BigInteger, default=0)


class ChangeOutcome(WorkspaceRow):
    """The final outcome of the change whose `change_id` is `id`. A replay returns it."""

    __tablename__ = "change_outcomes"

    status: Mapped[int]
    error: Mapped[JsonObject | None]


class Tombstone(SyncedRow):
    """Tells devices that a record left their view."""

    __tablename__ = "tombstones"

    entity_type: Mapped[str]
    entity_id: Mapped[UUID] = mapped_column(index=True)
    # Where set, only callers who may read this logbook receive the tombstone.
    logbook_id: Mapped[UUID | None]
    # Where set, only this user receives the tombstone.
    user_id: Mapped[UUID | None]
