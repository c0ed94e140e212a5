from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Depends

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.rate_limits import RateLimit, enforce_rate_limit
from jornada.team import invitations, members
from jornada.team.schemas import (
    AccessGrant,
    MemberSyncTime,
    NewInvitations,
    ReceivedInvitation,
    SentInvitation,
)
from jornada.workspaces.access import begin_write, load_access
from jornada.workspaces.schemas import WorkspaceView

INVITATIONS_PER_USER = RateLimit("invitations_per_user", 100, timedelta(hours=1))

router = APIRouter(tags=["team"])


def limit_invitations(caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    enforce_rate_limit(runtime, INVITATIONS_PER_USER, str(caller.user_id))


@router.get("/workspaces/{workspace_id}/members")
def list_member_sync_times(
    workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> list[MemberSyncTime]:
    """Names and roles arrive by pull. The last sync changes too often for that."""
    with runtime.begin_snapshot() as session:
        return members.list_sync_times(session, load_access(session, workspace_id, caller.user_id))


@router.put("/workspaces/{workspace_id}/members/{user_id}", status_code=204)
def update_member(
    workspace_id: UUID, user_id: UUID, body: AccessGrant, caller: CurrentCaller, runtime: CurrentRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        members.update_member(begin_write(transaction, workspace_id, caller.user_id), user_id, body)


@router.delete("/workspaces/{workspace_id}/members/{user_id}", status_code=204)
def remove_member(
    workspace_id: UUID,
    user_id: UUID,
    caller: CurrentCaller,
    runtime: CurrentRuntime,
    task_recipient_id: UUID | None = None,
) -> None:
    """With the caller's own `user_id`, leave the workspace."""
    with runtime.begin_transaction() as transaction:
        context = begin_write(transaction, workspace_id, caller.user_id)
        if user_id == caller.user_id:
            members.leave_workspace(context)
        else:
            members.remove_member(context, user_id, task_recipient_id)


@router.get("/workspaces/{workspace_id}/invitations")
def list_sent_invitations(
    workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> list[SentInvitation]:
    with runtime.begin_snapshot() as session:
        access = load_access(session, workspace_id, caller.user_id)
        return invitations.list_sent_invitations(session, runtime.settings, access)


@router.post(
    "/workspaces/{workspace_id}/invitations", status_code=201, dependencies=[Depends(limit_invitations)]
)
def invite_users(
    workspace_id: UUID, body: NewInvitations, caller: CurrentCaller, runtime: CurrentRuntime
) -> list[SentInvitation]:
    with runtime.begin_transaction() as transaction:
        return invitations.invite_users(begin_write(transaction, workspace_id, caller.user_id), body)


@router.post(
    "/workspaces/{workspace_id}/invitations/{invitation_id}/resend", dependencies=[Depends(limit_invitations)]
)
def resend_invitation(
    workspace_id: UUID, invitation_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> SentInvitation:
    with runtime.begin_transaction() as transaction:
        context = begin_write(transaction, workspace_id, caller.user_id)
        return invitations.resend_invitation(context, invitation_id)


@router.delete("/workspaces/{workspace_id}/invitations/{invitation_id}", status_code=204)
def revoke_invitation(
    workspace_id: UUID, invitation_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        invitations.revoke_invitation(begin_write(transaction, workspace_id, caller.user_id), invitation_id)


@router.get("/invitations")
def list_received_invitations(caller: CurrentCaller, runtime: CurrentRuntime) -> list[ReceivedInvitation]:
    with runtime.begin_snapshot() as session:
        return invitations.list_received_invitations(session, caller.user_id)


@router.post("/invitations/{invitation_id}/accept")
def accept_invitation(invitation_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> WorkspaceView:
    with runtime.begin_transaction() as transaction:
        return invitations.accept_invitation(transaction, caller.user_id, invitation_id)


@router.post("/invitations/{invitation_id}/decline", status_code=204)
def decline_invitation(invitation_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        invitations.decline_invitation(transaction, caller.user_id, invitation_id)
