"""Changes to a workspace's team: joining, roles, logbook access, removal and leaving."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from jornada.activity.service import Topic, notify_users, record_activity
from jornada.auth.models import User
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.realtime.publishing import publish_to_readers, publish_to_users
from jornada.runtime import Transaction
from jornada.tasks.access import find_access
from jornada.tasks.service import reassign_open_tasks, unassign_inaccessible_tasks
from jornada.team.grants import load_logbook_names, validate_logbook_ids
from jornada.team.models import Invitation
from jornada.team.schemas import AccessGrant, MemberSyncTime
from jornada.workspaces.access import Access, WriteContext, begin_write, load_team_access
from jornada.workspaces.models import Member


def list_sync_times(session: Session, access: Access) -> list[MemberSyncTime]:
    access.require_permission("manage_members")
    members = select(Member).where(Member.workspace_id == access.workspace_id, Member.status == "active")
    return [MemberSyncTime.model_validate(member) for member in session.scalars(members)]


def admit_member(transaction: Transaction, user: User, invitation: Invitation) -> Access:
    """Give `user` the access of `invitation`. A removed member gets their old row back."""
    session, workspace_id = transaction.session, invitation.workspace_id
    member = session.get(Member, (workspace_id, user.id))
    if member is None:
        member = Member(workspace_id=workspace_id, id=user.id, logbook_ids=[], access_version=0)
        session.add(member)
    previous_logbook_ids = member.logbook_ids
    member.email = user.email
    member.display_name = user.display_name
    member.status = "active"
    member.role = invitation.role
    member.logbook_ids = invitation.logbook_ids
    member.joined_at = get_current_time()
    member.changed_at = transaction.lock_workspace(workspace_id).next_timestamp()

    context = begin_write(transaction, workspace_id, user.id)
    record_activity(context, "member_joined", Topic(member.role))
    notify_users(context, "member_joined", Topic(member.role), [invitation.inviter_id])
    announce_access_change(context, member, previous_logbook_ids)
    return begin_write(transaction, workspace_id, user.id).access


def update_member(context: WriteContext, user_id: UUID, grant: AccessGrant) -> None:
    context.access.require_permission("manage_members")
    member = load_changeable_member(context, user_id)
    logbook_ids = validate_logbook_ids(context, grant.logbook_ids)
    previous_logbook_ids = member.logbook_ids
    if (grant.role, logbook_ids) == (member.role, previous_logbook_ids):
        return

    if grant.role != member.role:
        if user_id == context.access.user_id:
            require_another_admin(context)
        record_activity(context, "role_changed", Topic(grant.role), user_id)
        notify_users(context, "role_changed", Topic(grant.role), [user_id])
    if logbook_ids != previous_logbook_ids:
        logbook_names = load_logbook_names(context.session, member.workspace_id, logbook_ids)
        record_activity(context, "access_changed", Topic(", ".join(logbook_names or [])), user_id)
        # The notification outlives this access, so it names no logbook.
        notify_users(context, "access_changed", Topic(""), [user_id])
    member.role = grant.role
    member.logbook_ids = logbook_ids
    unassign_inaccessible_tasks(context, user_id)
    announce_access_change(context, member, previous_logbook_ids)


def remove_member(context: WriteContext, user_id: UUID, task_recipient_id: UUID | None) -> None:
    """End the membership of `user_id`. Their open tasks go to `task_recipient_id`, or to nobody."""
    context.access.require_permission("manage_members")
    member = load_changeable_member(context, user_id)
    if task_recipient_id is not None:
        require_task_recipient(context, task_recipient_id, removed_user_id=user_id)
    record_activity(context, "member_removed", Topic(member.role), user_id)
    end_membership(context, member, task_recipient_id)


def leave_workspace(context: WriteContext) -> None:
    """End the caller's membership, and unassign their open tasks."""
    member = load_changeable_member(context, context.access.user_id)
    record_activity(context, "member_left", Topic(member.role))
    end_membership(context, member, task_recipient_id=None)


def end_membership(context: WriteContext, member: Member, task_recipient_id: UUID | None) -> None:
    reassign_open_tasks(context, member.id, task_recipient_id)
    # The row keeps its logbooks, so that collaborators still see who wrote the old entries.
    member.status = "removed"
    announce_access_change(context, member, member.logbook_ids)


def load_changeable_member(context: WriteContext, user_id: UUID) -> Member:
    member = context.session.get(Member, (context.access.workspace_id, user_id))
    if member is None or member.status != "active":
        raise ApiError(ErrorCode.NOT_FOUND, f"User {user_id} is not an active member of the workspace.")
    if member.role == "owner":
        raise ApiError(ErrorCode.OWNER_PROTECTED, "The owner's membership cannot be changed or ended.")
    return member


def require_another_admin(context: WriteContext) -> None:
    team = load_team_access(context.session, context.access.workspace_id)
    if not any(other.role == "admin" and other.user_id != context.access.user_id for other in team):
        raise ApiError(ErrorCode.LAST_ADMIN, "The only admin cannot demote themself.")


def require_task_recipient(context: WriteContext, user_id: UUID, *, removed_user_id: UUID) -> None:
    recipient = find_access(context.session, context.access.workspace_id, user_id)
    if recipient is None or user_id == removed_user_id or not recipient.has_permission("work_on_tasks"):
        raise ApiError(ErrorCode.INVALID_TASK_RECIPIENT, f"User {user_id} cannot be assigned tasks.")


def shares_logbook(access: Access, logbook_ids: list[UUID] | None) -> bool:
    return (
        logbook_ids is None
        or access.logbook_ids is None
        or any(logbook_id in access.logbook_ids for logbook_id in logbook_ids)
    )


def restamp_masked_members(context: WriteContext) -> None:
    """A record's visible `logbook_ids` depend on the reader's, and a device replaces only an older copy."""
    members = select(Member).where(
        Member.workspace_id == context.access.workspace_id, func.cardinality(Member.logbook_ids) > 1
    )
    for member in context.session.scalars(members).all():
        member.changed_at = context.clock.next_timestamp()


def announce_access_change(
    context: WriteContext, member: Member, previous_logbook_ids: list[UUID] | None
) -> None:
    """Make `member`, and each collaborator who may no longer see them, pull from the start."""
    transaction, workspace_id = context.transaction, member.workspace_id
    member.changed_at = context.clock.next_timestamp()
    if member.logbook_ids != previous_logbook_ids:
        restamp_masked_members(context)
    affected_user_ids = {member.id} | {
        other.user_id
        for other in load_team_access(context.session, workspace_id)
        if shares_logbook(other, previous_logbook_ids) and not shares_logbook(other, member.logbook_ids)
    }
    context.session.execute(
        update(Member)
        .where(Member.workspace_id == workspace_id, Member.id.in_(affected_user_ids))
        .values(access_version=Member.access_version + 1)
    )
    publish_to_users(transaction, "access.changed", affected_user_ids, workspace_id=workspace_id)
    publish_to_readers(transaction, "workspace.changed", workspace_id=workspace_id)
