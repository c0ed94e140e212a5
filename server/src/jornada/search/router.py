from uuid import UUID

from fastapi import APIRouter

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.search import service
from jornada.search.schemas import SearchRequest, SearchResult

router = APIRouter(tags=["search"])


@router.post("/workspaces/{workspace_id}/search")
def search_entries(
    workspace_id: UUID, body: SearchRequest, caller: CurrentCaller, runtime: CurrentRuntime
) -> SearchResult:
    """Find entries. The query travels in the body, which keeps users' words out of access logs."""
    with service.begin_search(runtime, workspace_id, caller.user_id) as (session, access):
        return service.search_entries(session, access, body)
