from uuid import UUID

from fastapi import APIRouter

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/push")
def push_changes(body: PushRequest, caller: CurrentCaller, runtime: CurrentRuntime) -> PushResponse:
    raise NotImplementedError


@router.get("/sync/pull")
def pull_changes(
    workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime, since: str = "0"
) -> PullResponse:
    raise NotImplementedError
