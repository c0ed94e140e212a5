"""Invitations: sent, resent and revoked by admins, and answered by the account with the invited address."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.auth.models import User
from jornada.billing.plans import require_plan_capacity
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.mail.messages import enqueue_email
from jornada.realtime.publishing import publish_to_users
from jornada.runtime import Transaction
from jornada.settings import Settings
from jornada.team.emails import build_invitation_email
from jornada.team.grants import load_logbook_names, validate_logbook_ids
from jornada.team.members import admit_member
from jornada.team.models import Invitation
from jornada.team.schemas import NewInvitations, ReceivedInvitation, SentInvitation
from jornada.workspaces.access import Access, WriteContext, load_team_access
from jornada.workspaces.models import Member, Workspace
from jornada.workspaces.schemas import WorkspaceView
from jornada.workspaces.service import load_workspace_view

INVITATION_LIFETIME = timedelta(days=14)


def is_expired(invitation: Invitation) -> bool:
    return invitation.expires_at <= get_current_time()


def build_sent_view(settings: Settings, invitation: Invitation) -> SentInvitation:
    return SentInvitation(
        id=invitation.id,
        email=invitation.email,
        role=invitation.role,
        logbook_ids=invitation.logbook_ids,
        expires_at=invitation.expires_at,
        url=f"{settings.web_url.rstrip('/')}/invitations/{invitation.id}",
    )


def load_received_view(session: Session, invitation: Invitation) -> ReceivedInvitation:
    inviter = session.get_one(Member, (invitation.workspace_id, invitation.inviter_id))
    return ReceivedInvitation(
        id=invitation.id,
        workspace_name=session.get_one(Workspace, invitation.workspace_id).name,
        inviter_name=inviter.display_name or inviter.email,
        role=invitation.role,
        logbook_names=load_logbook_names(session, invitation.workspace_id, invitation.logbook_ids),
        expires_at=invitation.expires_at,
    )


def list_sent_invitations(session: Session, settings: Settings, access: Access) -> list[SentInvitation]:
    """Expired invitations are included, so that they can be resent."""
    access.require_permission("manage_members")
    invitations = select(Invitation).where(Invitation.workspace_id == access.workspace_id)
    return [
        build_sent_view(settings, invitation)
        for invitation in session.scalars(invitations.order_by(Invitation.email))
    ]


def invite_users(context: WriteContext, request: NewInvitations) -> list[SentInvitation]:
    """Invite every address or none. An address that is already invited keeps its link."""
    context.access.require_permission("manage_members")
    session, workspace_id = context.session, context.access.workspace_id
    emails = list(dict.fromkeys(request.emails))
    logbook_ids = validate_logbook_ids(context, request.logbook_ids)
    require_new_addresses(context, emails)

    existing_invitations = session.scalars(
        select(Invitation).where(Invitation.workspace_id == workspace_id, Invitation.email.in_(emails))
    ).all()
    pending_count = sum(not is_expired(invitation) for invitation in existing_invitations)
    require_plan_capacity(session, workspace_id, added_member_count=len(emails) - pending_count)

    invitations_by_email = {invitation.email: invitation for invitation in existing_invitations}
    sent_invitations = []
    for email in emails:
        previous = invitations_by_email.get(email)
        invitation = previous or Invitation(workspace_id=workspace_id, id=uuid4(), email=email)
        invitation.logbook_ids = merge_logbook_ids(previous, logbook_ids)
        invitation.role = request.role
        sent_invitations.append(send_invitation(context, invitation))
    return sent_invitations


def require_new_addresses(context: WriteContext, emails: list[str]) -> None:
    member_email = context.session.scalar(
        select(Member.email).where(
            Member.workspace_id == context.access.workspace_id,
            Member.status == "active",
            Member.email.in_(emails),
        )
    )
    if member_email is not None:
        raise ApiError(ErrorCode.ALREADY_A_MEMBER, "An address belongs to a member.", email=member_email)


def merge_logbook_ids(previous: Invitation | None, logbook_ids: list[UUID] | None) -> list[UUID] | None:
    """A collaborator who is invited from a second logbook before answering gets both."""
    if previous is None or is_expired(previous) or previous.logbook_ids is None or logbook_ids is None:
        return logbook_ids
    return sorted({*previous.logbook_ids, *logbook_ids})


def send_invitation(context: WriteContext, invitation: Invitation) -> SentInvitation:
    """Store `invitation` with the caller as its inviter and a new expiry, and email it."""
    session, transaction = context.session, context.transaction
    invitation.inviter_id = context.access.user_id
    invitation.invited_at = get_current_time()
    invitation.expires_at = invitation.invited_at + INVITATION_LIFETIME
    session.add(invitation)

    sent_view = build_sent_view(transaction.settings, invitation)
    language = session.get_one(User, context.access.user_id).language
    received_view = load_received_view(session, invitation)
    enqueue_email(transaction, build_invitation_email(sent_view, received_view, language))
    publish_invitation_change(transaction, invitation)
    return sent_view


def resend_invitation(context: WriteContext, invitation_id: UUID) -> SentInvitation:
    invitation = load_sent_invitation(context, invitation_id)
    if is_expired(invitation):
        require_plan_capacity(context.session, invitation.workspace_id, added_member_count=1)
    return send_invitation(context, invitation)


def revoke_invitation(context: WriteContext, invitation_id: UUID) -> None:
    delete_invitation(context.transaction, load_sent_invitation(context, invitation_id))


def load_sent_invitation(context: WriteContext, invitation_id: UUID) -> Invitation:
    context.access.require_permission("manage_members")
    invitation = context.session.get(Invitation, (context.access.workspace_id, invitation_id))
    if invitation is None:
        raise ApiError(ErrorCode.INVITATION_NOT_FOUND, f"The workspace has no invitation {invitation_id}.")
    return invitation


def list_received_invitations(session: Session, user_id: UUID) -> list[ReceivedInvitation]:
    invitations = select(Invitation).where(
        Invitation.email == session.get_one(User, user_id).email, Invitation.expires_at > get_current_time()
    )
    return [
        load_received_view(session, invitation)
        for invitation in session.scalars(invitations.order_by(Invitation.invited_at.desc())).all()
    ]


def accept_invitation(transaction: Transaction, user_id: UUID, invitation_id: UUID) -> WorkspaceView:
    session = transaction.session
    user = session.get_one(User, user_id)
    invitation = lock_received_invitation(transaction, user, invitation_id)
    if is_expired(invitation):
        raise ApiError(ErrorCode.INVITATION_EXPIRED, f"Invitation {invitation_id} has expired.")
    delete_invitation(transaction, invitation)
    # The plan may have been downgraded since the invitation was sent.
    require_plan_capacity(session, invitation.workspace_id, added_member_count=1)
    return load_workspace_view(session, admit_member(transaction, user, invitation))


def decline_invitation(transaction: Transaction, user_id: UUID, invitation_id: UUID) -> None:
    user = transaction.session.get_one(User, user_id)
    delete_invitation(transaction, lock_received_invitation(transaction, user, invitation_id))


def lock_received_invitation(transaction: Transaction, user: User, invitation_id: UUID) -> Invitation:
    """Read the invitation under its workspace's lock, so that it cannot be revoked meanwhile."""
    is_requested = (Invitation.email == user.email) & (Invitation.id == invitation_id)
    workspace_id = transaction.session.scalar(select(Invitation.workspace_id).where(is_requested))
    if workspace_id is not None:
        transaction.lock_workspace(workspace_id)
    invitation = transaction.session.scalar(select(Invitation).where(is_requested))
    if invitation is None:
        raise ApiError(ErrorCode.INVITATION_NOT_FOUND, f"The caller has no invitation {invitation_id}.")
    return invitation


def delete_invitation(transaction: Transaction, invitation: Invitation) -> None:
    transaction.session.delete(invitation)
    publish_invitation_change(transaction, invitation)


def publish_invitation_change(transaction: Transaction, invitation: Invitation) -> None:
    """Tell the admins and, without the workspace's ID, the invitee's account if there is one."""
    session, workspace_id, record_ids = transaction.session, invitation.workspace_id, [invitation.id]
    team = load_team_access(session, workspace_id)
    admin_ids = [member.user_id for member in team if member.has_permission("manage_members")]
    invitee_ids = session.scalars(select(User.id).where(User.email == invitation.email))
    publish_to_users(
        transaction, "member.invited", admin_ids, workspace_id=workspace_id, record_ids=record_ids
    )
    publish_to_users(transaction, "member.invited", invitee_ids, workspace_id=None, record_ids=record_ids)
