"""The membership that scopes every read and write of a workspace."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, select, true
from sqlalchemy.orm import Session

from jornada.errors import ApiError, ErrorCode, build_membership_error
from jornada.runtime import Transaction
from jornada.sync.clock import WorkspaceClock
from jornada.workspaces.models import Member
from jornada.workspaces.permissions import Permission, Role, has_permission


@dataclass(frozen=True)
class Access:
    workspace_id: UUID
    user_id: UUID
    role: Role
    # A collaborator's logbooks. None grants every logbook.
    logbook_ids: list[UUID] | None
    access_version: int

    def has_permission(self, permission: Permission) -> bool:
        return has_permission(self.role, permission)

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ApiError(
                ErrorCode.PERMISSION_DENIED,
                f"Role {self.role!r} lacks permission {permission!r}.",
                role=self.role,
            )

    def can_read_logbook(self, logbook_id: UUID) -> bool:
        return self.logbook_ids is None or logbook_id in self.logbook_ids

    def require_logbook(self, logbook_id: UUID) -> None:
        if not self.can_read_logbook(logbook_id):
            raise ApiError(ErrorCode.NO_LOGBOOK_ACCESS, f"The caller has no access to logbook {logbook_id}.")

    def filter_logbooks(self, logbook_id: SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
        """Return the condition that column `logbook_id` names a logbook that the caller may read."""
        return true() if self.logbook_ids is None else logbook_id.in_(self.logbook_ids)


@dataclass(frozen=True)
class WriteContext:
    """A member's transaction, holding the workspace lock."""

    transaction: Transaction
    clock: WorkspaceClock
    access: Access

    @property
    def session(self) -> Session:
        return self.transaction.session


SELECT_ACTIVE_ACCESS = select(
    Member.workspace_id, Member.id, Member.role, Member.logbook_ids, Member.access_version
).where(Member.status == "active")
SELECT_TEAM_ACCESS = SELECT_ACTIVE_ACCESS.where(Member.workspace_id == bindparam("workspace_id"))
SELECT_MEMBER_ACCESS = SELECT_TEAM_ACCESS.where(Member.id == bindparam("user_id"))


def load_access(session: Session, workspace_id: UUID, user_id: UUID) -> Access:
    row = session.execute(SELECT_MEMBER_ACCESS, {"workspace_id": workspace_id, "user_id": user_id}).first()
    if row is None:
        raise build_membership_error(workspace_id)
    return Access(*row)


def load_team_access(session: Session, workspace_id: UUID) -> list[Access]:
    """Return the access of every active member of `workspace_id`."""
    rows = session.execute(SELECT_TEAM_ACCESS, {"workspace_id": workspace_id})
    return [Access(*row) for row in rows]


def begin_write(transaction: Transaction, workspace_id: UUID, user_id: UUID) -> WriteContext:
    """Lock the workspace, then read the membership, so that no access change can come between."""
    clock = transaction.lock_workspace(workspace_id)
    return WriteContext(transaction, clock, load_access(transaction.session, workspace_id, user_id))
