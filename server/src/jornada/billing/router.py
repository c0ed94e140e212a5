from uuid import UUID

from fastapi import APIRouter

from jornada.billing import service
from jornada.billing.schemas import PurchaseReceipt
from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.workspaces.access import begin_write
from jornada.workspaces.schemas import WorkspaceView

router = APIRouter(tags=["billing"])


@router.post("/workspaces/{workspace_id}/trial")
def start_trial(workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> WorkspaceView:
    with runtime.begin_transaction() as transaction:
        return service.start_trial(begin_write(transaction, workspace_id, caller.user_id))


@router.post("/workspaces/{workspace_id}/purchases")
def redeem_purchase(
    workspace_id: UUID, body: PurchaseReceipt, caller: CurrentCaller, runtime: CurrentRuntime
) -> WorkspaceView:
    purchase = service.verify_receipt(runtime, workspace_id, caller.user_id, body.receipt)
    with runtime.begin_transaction() as transaction:
        return service.record_purchase(begin_write(transaction, workspace_id, caller.user_id), purchase)
