from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.activity.schemas import ActivityKind, NotificationKind
from jornada.database import SyncedRow, get_current_time


class UserActionRow(SyncedRow):
    __abstract__ = True

    actor_id: Mapped[UUID]
    logbook_id: Mapped[UUID | None]
    entry_id: Mapped[UUID | None]
    task_id: Mapped[UUID | None]
    subject: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Activity(UserActionRow):
    __tablename__ = "activities"

    kind: Mapped[ActivityKind] = mapped_column(Text)
    target_user_id: Mapped[UUID | None]


class Notification(UserActionRow):
    __tablename__ = "notifications"

    kind: Mapped[NotificationKind] = mapped_column(Text)
    user_id: Mapped[UUID]
    comment_id: Mapped[UUID | None] = mapped_column(index=True)
    is_read: Mapped[bool] = mapped_column(default=False)
