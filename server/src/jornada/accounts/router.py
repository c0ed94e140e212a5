from uuid import UUID

from fastapi import APIRouter

from jornada.accounts import deletion, devices
from jornada.accounts.schemas import DeviceSessionView
from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.workspaces.access import begin_write

router = APIRouter(tags=["accounts"])


@router.get("/me/sessions")
def list_sessions(caller: CurrentCaller, runtime: CurrentRuntime) -> list[DeviceSessionView]:
    with runtime.begin_snapshot() as session:
        return devices.list_sessions(session, caller)


@router.delete("/me/sessions", status_code=204)
def revoke_other_sessions(caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        devices.revoke_other_sessions(transaction, caller)


@router.delete("/me/sessions/{session_id}", status_code=204)
def revoke_session(session_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        devices.revoke_session(transaction, caller, session_id)


@router.delete("/me", status_code=204)
def delete_account(caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        deletion.delete_account(transaction, caller.user_id)


@router.delete("/workspaces/{workspace_id}", status_code=204)
def delete_workspace(workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        deletion.delete_workspace(begin_write(transaction, workspace_id, caller.user_id))
