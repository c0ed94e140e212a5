"""What an operator changes through the command line."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.auth.models import User
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.realtime.publishing import publish_to_readers
from jornada.runtime import Transaction
from jornada.workspaces.models import Member, Workspace


def list_owned_workspaces(session: Session, email: str) -> list[Workspace]:
    query = (
        select(Workspace)
        .join(Member, Member.workspace_id == Workspace.id)
        .where(Member.id == load_user(session, email).id, Member.role == "owner")
        .order_by(Workspace.created_at)
    )
    return list(session.scalars(query))


def set_plan(
    transaction: Transaction, workspace_id: UUID, *, is_pro: bool, ends_at: datetime | None
) -> Workspace:
    """Setting the free plan also ends a running trial."""
    workspace = transaction.session.get(Workspace, workspace_id)
    if workspace is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Workspace {workspace_id} does not exist.")
    transaction.lock_workspace(workspace_id)
    workspace.has_pro_subscription = is_pro
    workspace.pro_ends_at = ends_at if is_pro else None
    if not is_pro and workspace.trial_ends_at is not None:
        workspace.trial_ends_at = min(workspace.trial_ends_at, get_current_time())
    publish_to_readers(transaction, "workspace.changed", workspace_id=workspace_id)
    return workspace


def load_user(session: Session, email: str) -> User:
    user = session.scalar(select(User).where(User.email == email.lower()))
    if user is None:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"No account has the address {email}. The user must sign in once."
        )
    return user
