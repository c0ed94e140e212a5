from uuid import UUID

from fastapi import APIRouter

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.entries.history import list_versions
from jornada.entries.schemas import EntryVersionView
from jornada.workspaces.access import load_access

router = APIRouter(tags=["entries"])


@router.get("/workspaces/{workspace_id}/entries/{entry_id}/versions")
def list_entry_versions(
    workspace_id: UUID, entry_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> list[EntryVersionView]:
    """List the applied and unapplied versions, newest first."""
    with runtime.begin_snapshot() as session:
        return list_versions(session, load_access(session, workspace_id, caller.user_id), entry_id)
