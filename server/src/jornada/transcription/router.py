from uuid import UUID

from fastapi import APIRouter

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.media.schemas import MediaRecord
from jornada.transcription.service import request_transcription
from jornada.workspaces.access import begin_write

router = APIRouter(tags=["transcription"])


@router.post("/media/{media_id}/transcribe", status_code=202)
def transcribe_media(
    media_id: UUID, workspace_id: UUID, runtime: CurrentRuntime, caller: CurrentCaller
) -> MediaRecord:
    """Queue the transcription of an uploaded clip. A completed upload queues the first one itself."""
    with runtime.begin_transaction() as transaction:
        media = request_transcription(begin_write(transaction, workspace_id, caller.user_id), media_id)
    return MediaRecord.model_validate(media)
