"""The per-workspace clock that orders writes by commit."""

import time
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from jornada.errors import build_membership_error
from jornada.sync.models import ClockRow

IS_CLOCK_ROW = ClockRow.workspace_id == bindparam("clock_id")
LOCK_CLOCK = select(ClockRow.timestamp).where(IS_CLOCK_ROW).with_for_update()
UPDATE_CLOCK = update(ClockRow).where(IS_CLOCK_ROW).values(timestamp=bindparam("new_timestamp"))


class WorkspaceClock:
    """Holds the workspace's clock row lock until the transaction ends.

    Writers are serialised, so a timestamp is larger than that of every earlier commit, and a pull
    cursor never passes a row that commits later.
    """

    def __init__(self, session: Session, workspace_id: UUID) -> None:
        timestamp = session.scalar(LOCK_CLOCK, {"clock_id": workspace_id})
        if timestamp is None:
            raise build_membership_error(workspace_id)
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
            self.session.connection().execute(
                UPDATE_CLOCK, {"clock_id": self.workspace_id, "new_timestamp": self.timestamp}
            )
