import gzip
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

import orjson
from fastapi import APIRouter, Depends, Query, Request, Response

from jornada.database import JsonObject
from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.sync import pull, push
from jornada.sync.schemas import PullResponse, PushRequest, PushResponse

MIN_COMPRESSED_BYTES = 4096
GZIP_LEVEL = 3
MAX_CONCURRENT_PULL_COUNT = 3

Cursor = Annotated[str, Query(pattern=r"^[0-9]{1,18}$", description="`next_since` of the last page, or 0.")]

router = APIRouter(tags=["sync"])


async def limit_concurrent_pulls(request: Request) -> AsyncIterator[None]:
    """One save makes a whole team pull. Those pulls queue here, so that pushes do not wait behind them."""
    async with request.app.state.pull_semaphore:
        yield


@router.post("/sync/push", response_model=PushResponse)
def push_changes(
    body: PushRequest, request: Request, caller: CurrentCaller, runtime: CurrentRuntime
) -> Response:
    return build_compressed_response(request, push.push_changes(runtime, caller.user_id, body))


@router.get(
    "/sync/pull",
    response_model=PullResponse,
    dependencies=[Depends(limit_concurrent_pulls, scope="function")],
)
def pull_changes(
    workspace_id: UUID, request: Request, caller: CurrentCaller, runtime: CurrentRuntime, since: Cursor = "0"
) -> Response:
    return build_compressed_response(
        request, pull.pull_changes(runtime, workspace_id, caller.user_id, int(since))
    )


def build_compressed_response(request: Request, content: JsonObject) -> Response:
    """Compress in the route's thread. A middleware would block the event loop and recompress media."""
    body = orjson.dumps(content)
    headers = {"Vary": "Accept-Encoding"}
    if len(body) >= MIN_COMPRESSED_BYTES and "gzip" in request.headers.get("Accept-Encoding", ""):
        body = gzip.compress(body, GZIP_LEVEL)
        headers["Content-Encoding"] = "gzip"
    return Response(body, headers=headers, media_type="application/json")
