from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from fastapi.responses import StreamingResponse

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.media.access import load_readable_media
from jornada.media.downloads import build_media_response
from jornada.media.schemas import MediaVariant, UploadState
from jornada.media.uploads import load_upload_offset, store_chunk
from jornada.workspaces.access import load_access

router = APIRouter(tags=["media"])


@router.put("/media/{media_id}")
def upload_media_chunk(
    media_id: UUID,
    workspace_id: UUID,
    offset: int,
    chunk: UploadFile,
    caller: CurrentCaller,
    runtime: CurrentRuntime,
) -> UploadState:
    return store_chunk(runtime, workspace_id, caller.user_id, media_id, offset, chunk.file)


@router.head("/media/{media_id}", response_class=Response)
def get_upload_offset(
    media_id: UUID, workspace_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> Response:
    """The `Upload-Offset` header holds the number of bytes stored: the file's size once it is complete."""
    with runtime.begin_snapshot() as session:
        media = load_readable_media(session, load_access(session, workspace_id, caller.user_id), media_id)
        return Response(headers={"Upload-Offset": str(load_upload_offset(session, media))})


@router.get("/media/{media_id}", response_class=StreamingResponse)
def download_media(
    media_id: UUID,
    workspace_id: UUID,
    caller: CurrentCaller,
    runtime: CurrentRuntime,
    variant: MediaVariant = "original",
) -> StreamingResponse:
    with runtime.begin_snapshot() as session:
        media = load_readable_media(session, load_access(session, workspace_id, caller.user_id), media_id)
    return build_media_response(runtime.services.file_store, media, variant)
