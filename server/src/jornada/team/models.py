from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jornada.database import WorkspaceRow, get_current_time
from jornada.team.schemas import GrantableRole


class Invitation(WorkspaceRow):
    """A pending invitation. Accepting, declining or revoking it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("email", "workspace_id"),)

    email: Mapped[str]
    role: Mapped[GrantableRole] = mapped_column(Text)
    logbook_ids: Mapped[list[UUID] | None]
    inviter_id: Mapped[UUID]
    invited_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
