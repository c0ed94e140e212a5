from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import Base, JsonObject, SyncedRow, get_current_time
from jornada.workspaces.permissions import Role

MemberStatus = Literal["active", "removed"]


class Workspace(Base):
    __tablename__ = "workspaces"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    logo: Mapped[JsonObject | None]
    currency: Mapped[str]
    time_zone: Mapped[str]
    # Set once, when the owner starts the trial.
    trial_ends_at: Mapped[datetime | None]
    has_pro_subscription: Mapped[bool] = mapped_column(default=False)
    # None for a subscription without an end.
    pro_ends_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Member(SyncedRow):
    """A user's membership; `id` is the user's ID. The row outlives removal, to keep authorship."""

    __tablename__ = "members"

    id: Mapped[UUID] = mapped_column(primary_key=True, index=True, sort_order=-1)
    email: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(Text)
    status: Mapped[MemberStatus] = mapped_column(Text, default="active")
    # A collaborator's logbooks. None grants every logbook.
    logbook_ids: Mapped[list[UUID] | None]
    access_version: Mapped[int] = mapped_column(default=1)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_synced_at: Mapped[datetime | None]
