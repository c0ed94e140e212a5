"""Permanent deletion of a workspace or an account."""

from uuid import UUID

from sqlalchemy import delete, select

from jornada.accounts.jobs import DELETE_WORKSPACE_FILES_JOB_NAME
from jornada.auth.models import DeviceSession, SignInCode, User
from jornada.auth.sessions import revoke_sessions
from jornada.errors import ApiError, ErrorCode
from jornada.realtime.publishing import publish_to_readers
from jornada.runtime import Transaction
from jornada.team.members import leave_workspace
from jornada.team.models import Invitation
from jornada.workspaces.access import WriteContext, begin_write, load_team_access
from jornada.workspaces.models import Member, Workspace


def delete_workspace(context: WriteContext) -> None:
    """Every row of the workspace cascades. The worker deletes its files after the commit."""
    context.access.require_permission("delete_workspace")
    workspace_id = context.access.workspace_id
    publish_to_readers(context.transaction, "access.changed", workspace_id=workspace_id)
    context.session.execute(delete(Workspace).where(Workspace.id == workspace_id))
    context.transaction.enqueue_job(DELETE_WORKSPACE_FILES_JOB_NAME, workspace_id=str(workspace_id))


def delete_account(transaction: Transaction, user_id: UUID) -> None:
    """Delete the user with the workspaces that only they use, and end their other memberships.

    What they wrote in other people's workspaces stays there, under their name and without their address.
    """
    session = transaction.session
    user = session.get_one(User, user_id)
    # Locking in ID order prevents a deadlock between two writers of several workspaces.
    workspace_ids = select(Member.workspace_id).where(Member.id == user_id).order_by(Member.workspace_id)
    for workspace_id in session.scalars(workspace_ids).all():
        clock = transaction.lock_workspace(workspace_id)
        member = session.get_one(Member, (workspace_id, user_id))
        if member.role == "owner":
            delete_solo_workspace(begin_write(transaction, workspace_id, user_id))
            continue
        if member.status == "active":
            leave_workspace(begin_write(transaction, workspace_id, user_id))
        member.email = ""
        member.changed_at = clock.next_timestamp()
    session.execute(delete(Invitation).where(Invitation.email == user.email))
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    revoke_sessions(transaction, DeviceSession.user_id == user_id)
    session.delete(user)


def delete_solo_workspace(context: WriteContext) -> None:
    """Refuse where deleting an account would also delete a team's work."""
    workspace = context.session.get_one(Workspace, context.access.workspace_id)
    if len(load_team_access(context.session, workspace.id)) > 1:
        raise ApiError(
            ErrorCode.OWNS_SHARED_WORKSPACE,
            f"The caller owns workspace {workspace.id}, which has other members.",
            name=workspace.name,
        )
    delete_workspace(context)
