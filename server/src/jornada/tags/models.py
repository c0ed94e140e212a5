from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import SyncedRow


class Tag(SyncedRow):
    __tablename__ = "tags"

    label: Mapped[str]
    color: Mapped[str | None]
    archived: Mapped[bool] = mapped_column(default=False)
    # The logbooks that have used the tag. A collaborator receives it only through one of them.
    logbook_ids: Mapped[list[UUID]]
