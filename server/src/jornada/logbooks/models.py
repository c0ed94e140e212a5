from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import SyncedRow
from jornada.logbooks.schemas import LogbookType


class Logbook(SyncedRow):
    __tablename__ = "logbooks"

    name: Mapped[str]
    icon: Mapped[str]
    type: Mapped[LogbookType] = mapped_column(Text)
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    last_entry_number: Mapped[int] = mapped_column(default=0)
