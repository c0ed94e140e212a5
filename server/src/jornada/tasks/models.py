from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import SyncedRow
from jornada.tasks.schemas import TaskStatus


class Task(SyncedRow):
    __tablename__ = "tasks"

    logbook_id: Mapped[UUID]
    title: Mapped[str]
    assignee_id: Mapped[UUID | None]
    due_at: Mapped[datetime]
    status: Mapped[TaskStatus] = mapped_column(Text, default="open")
    last_progress_percent: Mapped[int] = mapped_column(default=0)
