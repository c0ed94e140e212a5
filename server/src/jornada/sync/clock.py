"""The per-workspace clock that orders writes by commit."""

import time
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from jornada.errors import ApiError, ErrorCode
from jornada.sync.models import ClockRow


class WorkspaceClock:
    """Holds the workspace's clock row lock until the transaction ends.

    Writers are serialised, so a timestamp is larger than that of every earlier commit, and a pull
    cursor never passes a row that commits later.
    """

    def __init__(self, session: Session, workspace_id: UUID) -> None:
        timestamp = session.scalar(
            select(ClockRow.timestamp).where(ClockRow.workspace_id == workspace_id).with_for_update()
        )
        if timestamp is None:
            raise ApiError(ErrorCode.NOT_A_MEMBER, f"The caller is not a member of workspace {workspace_id}.")
        self.session = session
        self.workspace_id = workspace_id
        self.stored_timestamp = timestamp
        self.timestamp = timestamp

    def next_timestamp(self) -> int:
        """Return a unique `changed_at`, in microseconds since the epoch."""
        self.timestamp = max(time.time_ns() // 1000, self.timestamp + 1)
        return self.timestamp

    def save_timestamp(self) -> None:
        if self.timestamp != self.stored_timestamp:
            self.session.execute(
                update(ClockRow)
                .where(ClockRow.workspace_id == self.workspace_id)
                .values(timestamp=self.timestamp)
            )
