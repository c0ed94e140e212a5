from uuid import UUID

from sqlalchemy import select, update

from jornada.auth.models import User
from jornada.auth.schemas import ProfileUpdate
from jornada.runtime import Transaction
from jornada.workspaces.models import Member


def update_profile(transaction: Transaction, user_id: UUID, profile_update: ProfileUpdate) -> User:
    user = transaction.session.get_one(User, user_id)
    for field_name, value in profile_update.model_dump(exclude_none=True).items():
        setattr(user, field_name, value)
    if profile_update.display_name is not None:
        rename_memberships(transaction, user)
    return user


def rename_memberships(transaction: Transaction, user: User) -> None:
    is_membership = (Member.id == user.id) & (Member.status == "active")
    # Locking in ID order prevents a deadlock between two writers of several workspaces.
    workspace_ids = select(Member.workspace_id).where(is_membership).order_by(Member.workspace_id)
    for workspace_id in transaction.session.scalars(workspace_ids).all():
        changed_at = transaction.lock_workspace(workspace_id).next_timestamp()
        transaction.session.execute(
            update(Member)
            .where(is_membership, Member.workspace_id == workspace_id)
            .values(display_name=user.display_name, changed_at=changed_at)
        )
