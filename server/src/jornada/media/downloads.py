from collections.abc import Iterator
from contextlib import closing
from typing import BinaryIO
from urllib.parse import quote

from fastapi.responses import StreamingResponse

from jornada.errors import ApiError, ErrorCode
from jornada.limits import MEGABYTE
from jornada.media.keys import get_original_key, get_thumbnail_key
from jornada.media.models import Media
from jornada.media.schemas import MediaVariant
from jornada.media.thumbnails import IMAGE_MEDIA_TYPES, get_thumbnail_mime
from jornada.services import FileStore


def build_media_response(file_store: FileStore, media: Media, variant: MediaVariant) -> StreamingResponse:
    if not media.is_uploaded:
        raise ApiError(ErrorCode.MEDIA_NOT_UPLOADED, f"The upload of media {media.id} is not complete.")
    # The uploader chooses the type, so a browser must never render the file.
    headers = {"Content-Disposition": "attachment"}
    if variant == "original":
        key, mime = get_original_key(media.workspace_id, media.id), media.mime
        headers["Content-Length"] = str(media.bytes)
    elif media.type in IMAGE_MEDIA_TYPES:
        key, mime = get_thumbnail_key(media.workspace_id, media.id), get_thumbnail_mime(media.mime)
    else:
        raise ApiError(ErrorCode.NOT_FOUND, f"Media of type {media.type!r} has no thumbnail.")
    return StreamingResponse(
        read_blocks(file_store.open_file(key)), headers={"Content-Type": mime, **headers}
    )


def build_attachment_response(file: BinaryIO, name: str, mime: str, byte_count: int) -> StreamingResponse:
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(name, safe='')}",
        "Content-Length": str(byte_count),
    }
    return StreamingResponse(read_blocks(file), media_type=mime, headers=headers)


def read_blocks(file: BinaryIO) -> Iterator[bytes]:
    """Yield the content of `file`, then close it."""
    with closing(file):
        while block := file.read(MEGABYTE):
            yield block
