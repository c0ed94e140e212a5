"""Resumable uploads. Chunks are staged in the file store, so any API process can take the next one."""

import hashlib
import os
import shutil
from contextlib import closing
from io import BufferedRandom
from itertools import pairwise
from tempfile import TemporaryFile
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from jornada.billing.plans import require_plan_capacity
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.media.access import load_readable_media
from jornada.media.keys import get_chunk_key, get_chunks_prefix, get_original_key, get_thumbnail_key
from jornada.media.models import Media, MediaUpload
from jornada.media.schemas import UploadState
from jornada.media.thumbnails import IMAGE_MEDIA_TYPES, create_thumbnail
from jornada.realtime.publishing import publish_to_readers
from jornada.runtime import Runtime
from jornada.services import FileStore
from jornada.transcription.service import queue_transcription
from jornada.workspaces.access import begin_write, load_access

MAX_CHUNK_COUNT = 4096


def load_upload_offset(session: Session, media: Media) -> int:
    return media.bytes if media.is_uploaded else load_chunk_offsets(session, media)[-1]


def load_chunk_offsets(session: Session, media: Media) -> list[int]:
    upload = session.get(MediaUpload, (media.workspace_id, media.id))
    return upload.chunk_offsets if upload else [0]


def store_chunk(
    runtime: Runtime, workspace_id: UUID, user_id: UUID, media_id: UUID, offset: int, chunk: BinaryIO
) -> UploadState:
    with runtime.begin_snapshot() as session:
        access = load_access(session, workspace_id, user_id)
        media = load_readable_media(session, access, media_id)
        if media.uploader_id != user_id:
            raise ApiError(
                ErrorCode.PERMISSION_DENIED, f"Media {media_id} has another uploader.", role=access.role
            )
        if media.is_uploaded:
            return UploadState(offset=media.bytes, is_uploaded=True)
        require_storage(session, media)
        chunk_offsets = load_chunk_offsets(session, media)
    if offset != chunk_offsets[-1]:
        raise build_offset_error(chunk_offsets[-1])

    end_offset = offset + chunk.seek(0, os.SEEK_END)
    chunk.seek(0)
    if not offset < end_offset <= media.bytes:
        raise ApiError(ErrorCode.INVALID_INPUT, f"The chunk must have 1 to {media.bytes - offset} bytes.")
    if end_offset < media.bytes:
        stage_chunk(runtime, media, [*chunk_offsets, end_offset], chunk)
    else:
        complete_upload(runtime, media, chunk_offsets, chunk)
    return UploadState(offset=end_offset, is_uploaded=end_offset == media.bytes)


def require_storage(session: Session, media: Media) -> None:
    """A signature's image syncs even at the storage limit."""
    if media.type != "signature":
        require_plan_capacity(session, media.workspace_id, added_media_bytes=media.bytes)


def build_offset_error(offset: int) -> ApiError:
    return ApiError(ErrorCode.UPLOAD_OFFSET_MISMATCH, f"The stored offset is {offset}.", offset=offset)


def stage_chunk(runtime: Runtime, media: Media, chunk_offsets: list[int], chunk: BinaryIO) -> None:
    """Store the last chunk of `chunk_offsets`, and only then advance the offset."""
    if len(chunk_offsets) > MAX_CHUNK_COUNT:
        raise ApiError(ErrorCode.INVALID_INPUT, f"An upload has at most {MAX_CHUNK_COUNT} chunks.")
    key = get_chunk_key(media.workspace_id, media.id, *chunk_offsets[-2:])
    runtime.services.file_store.write_file(key, chunk)
    values = {"chunk_offsets": chunk_offsets, "updated_at": get_current_time()}
    with runtime.begin_transaction() as transaction:
        # Of concurrent requests the last one wins. Each list names stored chunks without a gap.
        transaction.session.execute(
            insert(MediaUpload)
            .values(workspace_id=media.workspace_id, id=media.id, **values)
            .on_conflict_do_update(index_elements=[MediaUpload.workspace_id, MediaUpload.id], set_=values)
        )


def complete_upload(runtime: Runtime, media: Media, chunk_offsets: list[int], last_chunk: BinaryIO) -> None:
    file_store = runtime.services.file_store
    try:
        with TemporaryFile() as file:
            join_chunks(file_store, media, chunk_offsets, last_chunk, file)
            store_verified_file(file_store, media, file)
    except ApiError:
        discard_chunks(runtime, media.workspace_id, media.id)
        raise
    mark_as_uploaded(runtime, media)
    if len(chunk_offsets) > 1:
        discard_chunks(runtime, media.workspace_id, media.id)


def join_chunks(
    file_store: FileStore, media: Media, chunk_offsets: list[int], last_chunk: BinaryIO, output: BinaryIO
) -> None:
    for start_offset, end_offset in pairwise(chunk_offsets):
        try:
            chunk = file_store.open_file(
                get_chunk_key(media.workspace_id, media.id, start_offset, end_offset)
            )
        except FileNotFoundError as error:
            raise build_offset_error(0) from error
        with closing(chunk):
            shutil.copyfileobj(chunk, output)
    shutil.copyfileobj(last_chunk, output)


def store_verified_file(file_store: FileStore, media: Media, file: BufferedRandom) -> None:
    file.seek(0)
    if hashlib.file_digest(file, "sha256").hexdigest() != media.sha256:
        raise ApiError(ErrorCode.CHECKSUM_MISMATCH, f"The SHA-256 is not {media.sha256}.", offset=0)
    if media.type in IMAGE_MEDIA_TYPES:
        file.seek(0)
        file_store.write_file(
            get_thumbnail_key(media.workspace_id, media.id), create_thumbnail(file, media.mime)
        )
    file.seek(0)
    file_store.write_file(get_original_key(media.workspace_id, media.id), file)


def mark_as_uploaded(runtime: Runtime, uploaded_media: Media) -> None:
    with runtime.begin_transaction() as transaction:
        context = begin_write(transaction, uploaded_media.workspace_id, uploaded_media.uploader_id)
        media = load_readable_media(context.session, context.access, uploaded_media.id)
        if media.is_uploaded:
            return
        require_storage(context.session, media)
        media.is_uploaded = True
        media.changed_at = context.clock.next_timestamp()
        if media.type == "audio":
            queue_transcription(context, media)
        publish_to_readers(
            transaction,
            "entry.changed" if media.entry_id else "workspace.changed",
            workspace_id=media.workspace_id,
            logbook_id=media.logbook_id,
            record_ids=[media.entry_id] if media.entry_id else [],
        )


def discard_chunks(runtime: Runtime, workspace_id: UUID, media_id: UUID) -> None:
    """Reset the offset. The files go first: if that fails, the row remains for the scheduled clean-up."""
    runtime.services.file_store.delete_files(get_chunks_prefix(workspace_id, media_id))
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            delete(MediaUpload).where(MediaUpload.workspace_id == workspace_id, MediaUpload.id == media_id)
        )
