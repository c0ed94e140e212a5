from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import Base, JsonObject, get_current_time


class Job(Base):
    """Background work that has not finished. The row is deleted when the job ends."""

    __tablename__ = "jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    arguments: Mapped[JsonObject]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # No worker starts the job before this time. A running worker keeps extending it.
    leased_until: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
