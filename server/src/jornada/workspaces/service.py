from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from jornada.auth.models import User
from jornada.billing.plans import get_plan, load_usage
from jornada.media.registration import register_media
from jornada.realtime.publishing import publish_to_readers
from jornada.runtime import Transaction
from jornada.sync.models import ClockRow
from jornada.workspaces.access import SELECT_ACTIVE_ACCESS, Access, WriteContext, begin_write
from jornada.workspaces.models import Member, Workspace
from jornada.workspaces.schemas import NewWorkspace, WorkspaceSettings, WorkspaceView


def load_workspace_view(session: Session, access: Access) -> WorkspaceView:
    return build_workspace_view(session, access, session.get_one(Workspace, access.workspace_id))


def build_workspace_view(session: Session, access: Access, workspace: Workspace) -> WorkspaceView:
    return WorkspaceView(
        id=workspace.id,
        name=workspace.name,
        logo=workspace.logo,
        currency=workspace.currency,
        time_zone=workspace.time_zone,
        plan=get_plan(workspace),
        trial_ends_at=workspace.trial_ends_at,
        pro_ends_at=workspace.pro_ends_at,
        usage=load_usage(session, workspace.id),
        role=access.role,
        logbook_ids=access.logbook_ids,
        access_version=access.access_version,
    )


def list_workspaces(session: Session, user_id: UUID) -> list[WorkspaceView]:
    rows = session.execute(SELECT_ACTIVE_ACCESS.where(Member.id == user_id).order_by(Member.joined_at)).all()
    return [load_workspace_view(session, Access(*row)) for row in rows]


def create_workspace(transaction: Transaction, user_id: UUID, new_workspace: NewWorkspace) -> WorkspaceView:
    """Create the workspace with the caller as its owner. A retry updates it with the same values."""
    session = transaction.session
    created_id = session.scalar(
        insert(Workspace)
        .values(new_workspace.model_dump(exclude={"logo"}))
        .on_conflict_do_nothing()
        .returning(Workspace.id)
    )
    if created_id is not None:
        session.add(ClockRow(workspace_id=created_id))
        user = session.get_one(User, user_id)
        session.add(
            Member(
                workspace_id=created_id,
                id=user.id,
                changed_at=transaction.lock_workspace(created_id).next_timestamp(),
                email=user.email,
                display_name=user.display_name,
                role="owner",
            )
        )
    return update_workspace(begin_write(transaction, new_workspace.id, user_id), new_workspace)


def update_workspace(context: WriteContext, settings: WorkspaceSettings) -> WorkspaceView:
    context.access.require_permission("manage_workspace")
    workspace = context.session.get_one(Workspace, context.access.workspace_id)
    if settings.logo is not None:
        register_media(context, settings.logo, "logo", owner_id=workspace.id)
    workspace.name = settings.name
    workspace.logo = settings.logo.model_dump(mode="json") if settings.logo else None
    workspace.currency = settings.currency
    workspace.time_zone = settings.time_zone
    publish_to_readers(context.transaction, "workspace.changed", workspace_id=workspace.id)
    return load_workspace_view(context.session, context.access)
