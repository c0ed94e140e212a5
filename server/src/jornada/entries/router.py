from uuid import UUID

from fastapi import APIRouter

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.entries.schemas import EntryVersionView

router = APIRouter(tags=["entries"])


@router.get("/workspaces/{workspace_id}/entries/{entry_id}/versions")
def list_entry_versions(
    workspace_id: UUID, entry_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> list[EntryVersionView]:
    raise NotImplementedError
