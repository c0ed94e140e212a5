"""The trial, and purchases that the store has confirmed."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from jornada.billing.models import Purchase
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.realtime.publishing import publish_to_readers
from jornada.runtime import Runtime
from jornada.services import VerifiedPurchase
from jornada.workspaces.access import WriteContext, load_access
from jornada.workspaces.models import Workspace
from jornada.workspaces.schemas import WorkspaceView
from jornada.workspaces.service import load_workspace_view

TRIAL_DURATION = timedelta(days=14)


def start_trial(context: WriteContext) -> WorkspaceView:
    """A retry during the trial changes nothing."""
    context.access.require_permission("manage_plan")
    workspace = context.session.get_one(Workspace, context.access.workspace_id)
    now = get_current_time()
    if workspace.trial_ends_at is None:
        workspace.trial_ends_at = now + TRIAL_DURATION
    elif workspace.trial_ends_at <= now:
        raise ApiError(ErrorCode.TRIAL_ALREADY_USED, f"The trial of workspace {workspace.id} has ended.")
    return announce_plan(context)


def verify_receipt(runtime: Runtime, workspace_id: UUID, user_id: UUID, receipt: str) -> VerifiedPurchase:
    """Ask the store. This is a network call, so the caller must not hold the workspace lock."""
    with runtime.begin_snapshot() as session:
        load_access(session, workspace_id, user_id).require_permission("manage_plan")
    verifier = runtime.services.purchase_verifier
    if verifier is None:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE, "This server has no purchase verifier.")
    purchase = verifier.verify_purchase(workspace_id, receipt)
    if purchase is None or (purchase.expires_at is not None and purchase.expires_at <= get_current_time()):
        raise ApiError(ErrorCode.PURCHASE_NOT_VERIFIED, "The receipt is invalid or expired.")
    return purchase


def record_purchase(context: WriteContext, purchase: VerifiedPurchase) -> WorkspaceView:
    """Grant PRO until the purchase expires. A longer subscription is never shortened."""
    context.access.require_permission("manage_plan")
    bind_purchase(context, purchase.purchase_id)
    workspace = context.session.get_one(Workspace, context.access.workspace_id)
    if not workspace.has_pro_subscription or purchase.expires_at is None:
        workspace.pro_ends_at = purchase.expires_at
    elif workspace.pro_ends_at is not None:
        workspace.pro_ends_at = max(workspace.pro_ends_at, purchase.expires_at)
    workspace.has_pro_subscription = True
    return announce_plan(context)


def bind_purchase(context: WriteContext, store_purchase_id: str) -> None:
    workspace_id = context.access.workspace_id
    context.session.execute(
        insert(Purchase)
        .values(workspace_id=workspace_id, id=uuid4(), store_purchase_id=store_purchase_id)
        .on_conflict_do_nothing()
    )
    bound_workspace_id = context.session.scalar(
        select(Purchase.workspace_id).where(Purchase.store_purchase_id == store_purchase_id)
    )
    if bound_workspace_id != workspace_id:
        raise ApiError(ErrorCode.PURCHASE_IN_USE, "The purchase is bound to another workspace.")


def announce_plan(context: WriteContext) -> WorkspaceView:
    publish_to_readers(context.transaction, "workspace.changed", workspace_id=context.access.workspace_id)
    return load_workspace_view(context.session, context.access)
