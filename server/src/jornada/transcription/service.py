"""Moves a clip's `transcript_state` from queued to done or failed."""

from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from jornada.errors import ApiError, ErrorCode
from jornada.media.access import load_readable_media
from jornada.media.models import Media
from jornada.realtime.publishing import publish_to_readers
from jornada.runtime import Runtime, Transaction
from jornada.workspaces.access import WriteContext
from jornada.workspaces.models import Workspace

TRANSCRIBE_JOB_NAME = "transcribe_audio"

# The values of `Media.transcript_error`. The app has words for each.
TranscriptError = Literal["language_unsupported", "audio_unreadable", "audio_too_long", "engine_failed"]


def queue_transcription(context: WriteContext, media: Media) -> None:
    """Transcribe the uploaded clip `media` once the transaction has committed."""
    media.transcript_state = "queued"
    media.transcript_error = None
    publish_media_change(context.transaction, media)
    context.transaction.enqueue_job(
        TRANSCRIBE_JOB_NAME, workspace_id=str(media.workspace_id), media_id=str(media.id)
    )


def request_transcription(context: WriteContext, media_id: UUID) -> Media:
    """Queue `media_id` again, unless it is queued already."""
    media = load_readable_media(context.session, context.access, media_id)
    context.access.require_permission("create_entries")
    if media.type != "audio":
        raise ApiError(ErrorCode.INVALID_INPUT, f"Media {media_id} has type {media.type!r}, not 'audio'.")
    if not media.is_uploaded:
        raise ApiError(ErrorCode.MEDIA_NOT_UPLOADED, f"The upload of media {media_id} is not complete.")
    if media.transcript_state != "queued":
        queue_transcription(context, media)
    return media


def finish_transcription(
    runtime: Runtime,
    workspace_id: UUID,
    media_id: UUID,
    *,
    transcript: str | None = None,
    error: TranscriptError | None = None,
) -> None:
    """Store `transcript` or `error`. A failed retry keeps the earlier transcript."""
    with runtime.begin_transaction() as transaction:
        if transaction.session.get(Workspace, workspace_id) is None:
            return
        transaction.lock_workspace(workspace_id)
        media = find_queued_media(transaction.session, workspace_id, media_id)
        if media is None:
            return
        media.transcript_state = "done" if error is None else "failed"
        media.transcript_error = error
        if transcript is not None:
            media.transcript = transcript
        publish_media_change(transaction, media)


def find_queued_media(session: Session, workspace_id: UUID, media_id: UUID) -> Media | None:
    """Return None if the clip was purged, or if another attempt has finished it."""
    media = session.get(Media, (workspace_id, media_id))
    return media if media is not None and media.transcript_state == "queued" else None


def publish_media_change(transaction: Transaction, media: Media) -> None:
    media.changed_at = transaction.lock_workspace(media.workspace_id).next_timestamp()
    publish_to_readers(
        transaction,
        "entry.changed",
        workspace_id=media.workspace_id,
        logbook_id=media.logbook_id,
        record_ids=[media.owner_id],
    )
