import shutil
import tempfile
from functools import partial
from pathlib import Path
from uuid import UUID

from jornada.auth.models import User
from jornada.jobs.definitions import JobDefinition
from jornada.media.keys import get_original_key
from jornada.media.models import Media
from jornada.runtime import Runtime
from jornada.services import FileStore, Transcriber
from jornada.transcription.decoding import AudioTooLongError, UnreadableAudioError
from jornada.transcription.service import TRANSCRIBE_JOB_NAME, find_queued_media, finish_transcription


def transcribe_clip(runtime: Runtime, workspace_id: str, media_id: str) -> None:
    """Transcribe in the uploader's language. No lock is held while the engine runs."""
    with runtime.begin_snapshot() as session:
        media = find_queued_media(session, UUID(workspace_id), UUID(media_id))
        if media is None:
            return
        uploader = session.get(User, media.uploader_id)

    finish = partial(finish_transcription, runtime, media.workspace_id, media.id)
    transcriber = runtime.services.transcribers.get(uploader.language) if uploader else None
    if transcriber is None:
        finish(error="language_unsupported")
        return
    try:
        finish(transcript=transcribe_stored_file(runtime.services.file_store, transcriber, media))
    except UnreadableAudioError:
        finish(error="audio_unreadable")
    except AudioTooLongError:
        finish(error="audio_too_long")


def transcribe_stored_file(file_store: FileStore, transcriber: Transcriber, media: Media) -> str:
    key = get_original_key(media.workspace_id, media.id)
    with tempfile.NamedTemporaryFile() as audio_file, file_store.open_file(key) as source:
        shutil.copyfileobj(source, audio_file)
        audio_file.flush()
        return transcriber.transcribe_audio(Path(audio_file.name))


def record_failure(runtime: Runtime, workspace_id: str, media_id: str) -> None:
    finish_transcription(runtime, UUID(workspace_id), UUID(media_id), error="engine_failed")


JOBS = [JobDefinition(TRANSCRIBE_JOB_NAME, transcribe_clip, record_failure=record_failure)]
