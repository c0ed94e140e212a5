"""Shortcuts that create users and memberships without email."""

from uuid import UUID

from sqlalchemy import select

from jornada.auth.models import User
from jornada.auth.schemas import SignInResult
from jornada.auth.sessions import create_session
from jornada.runtime import Runtime
from jornada.workspaces.models import Member, Workspace
from jornada.workspaces.permissions import Role


def sign_in_user(runtime: Runtime, email: str, display_name: str) -> SignInResult:
    with runtime.begin_transaction() as transaction:
        user = transaction.session.scalar(select(User).where(User.email == email))
        if user is None:
            user = User(email=email, display_name=display_name)
            transaction.session.add(user)
            transaction.session.flush()
        return create_session(transaction, user, "Test login")


def add_member(
    runtime: Runtime, workspace_id: UUID, user_id: UUID, role: Role, logbook_ids: list[UUID] | None = None
) -> None:
    with runtime.begin_transaction() as transaction:
        user = transaction.session.get_one(User, user_id)
        transaction.session.add(
            Member(
                workspace_id=workspace_id,
                id=user.id,
                changed_at=transaction.lock_workspace(workspace_id).next_timestamp(),
                email=user.email,
                display_name=user.display_name,
                role=role,
                logbook_ids=logbook_ids,
            )
        )


def grant_pro_plan(runtime: Runtime, workspace_id: UUID) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.get_one(Workspace, workspace_id).has_pro_subscription = True
