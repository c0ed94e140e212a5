from uuid import UUID

from fastapi import APIRouter

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.workspaces import service
from jornada.workspaces.access import begin_write
from jornada.workspaces.schemas import NewWorkspace, WorkspaceSettings, WorkspaceView

router = APIRouter(tags=["workspaces"])


@router.get("/workspaces")
def list_workspaces(caller: CurrentCaller, runtime: CurrentRuntime) -> list[WorkspaceView]:
    with runtime.begin_snapshot() as session:
        return service.list_workspaces(session, caller.user_id)


@router.post("/workspaces", status_code=201)
def create_workspace(body: NewWorkspace, caller: CurrentCaller, runtime: CurrentRuntime) -> WorkspaceView:
    with runtime.begin_transaction() as transaction:
        return service.create_workspace(transaction, caller.user_id, body)


@router.put("/workspaces/{workspace_id}")
def update_workspace(
    workspace_id: UUID, body: WorkspaceSettings, caller: CurrentCaller, runtime: CurrentRuntime
) -> WorkspaceView:
    with runtime.begin_transaction() as transaction:
        return service.update_workspace(begin_write(transaction, workspace_id, caller.user_id), body)
