"""Writes the ZIP file of a full export. `docs/export-format.md` describes it."""

import mimetypes
import shutil
from collections.abc import Iterable
from contextlib import closing
from importlib.resources import files
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import orjson
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from jornada.database import JsonObject, get_current_time
from jornada.entries.models import Entry, EntryVersion
from jornada.entries.schemas import EntryVersionView
from jornada.limits import MEGABYTE
from jornada.media.keys import get_original_key
from jornada.media.models import Media
from jornada.schema_types import format_instant
from jornada.services import FileStore
from jornada.sync.records import format_column, format_record, select_readable_records
from jornada.sync.registry import ENTITY_DEFINITIONS
from jornada.sync.schemas import EntityType
from jornada.workspaces.access import Access
from jornada.workspaces.models import Workspace

FORMAT_VERSION = 1
LOAD_BATCH_SIZE = 1000
# Notifications and open conflicts are one member's own. A conflicting edit is in the versions.
FILE_NAMES: dict[EntityType, str] = {
    "member": "members.json",
    "logbook": "logbooks.json",
    "tag": "tags.json",
    "entry": "entries.json",
    "comment": "comments.json",
    "signature": "signatures.json",
    "task": "tasks.json",
    "report_template": "report_templates.json",
    "activity": "activity.json",
}
# The built-in table, so that names do not depend on the host's `mime.types`.
MIME_TYPES = mimetypes.MimeTypes()
EXTRA_EXTENSIONS = {
    "audio/mp4": ".m4a",
    "audio/wav": ".wav",
    "audio/webm": ".webm",
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": ".xlsx",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document": ".docx",
}


def create_member(name: str, *, is_compressed: bool) -> ZipInfo:
    member = ZipInfo(name, get_current_time().timetuple()[:6])
    member.external_attr = 0o644 << 16
    if is_compressed:
        member.compress_type = ZIP_DEFLATED
    return member


def write_array(archive: ZipFile, name: str, items: Iterable[bytes]) -> int:
    """Write the JSON texts `items` as an array with one item a line, and return their number."""
    item_count = 0
    with archive.open(create_member(name, is_compressed=True), "w", force_zip64=True) as file:
        file.write(b"[")
        for item_count, item in enumerate(items, start=1):
            file.write((b"\n" if item_count == 1 else b",\n") + item)
        file.write(b"\n]\n")
    return item_count


def write_rows(archive: ZipFile, session: Session, name: str, query: Select[Any]) -> int:
    json_query = select(format_record(query.subquery())).execution_options(yield_per=LOAD_BATCH_SIZE)
    return write_array(archive, name, (text.encode() for text in session.scalars(json_query)))


def select_versions(access: Access) -> Select[Any]:
    columns = [
        format_column(getattr(EntryVersion, name)).label(name) for name in EntryVersionView.model_fields
    ]
    return (
        select(*columns)
        .join(Entry, (Entry.workspace_id == EntryVersion.workspace_id) & (Entry.id == EntryVersion.entry_id))
        .where(EntryVersion.workspace_id == access.workspace_id, access.filter_logbooks(Entry.logbook_id))
        .order_by(EntryVersion.entry_id, EntryVersion.version, EntryVersion.created_at)
    )


def write_records(archive: ZipFile, session: Session, access: Access) -> dict[EntityType, int]:
    """Write everything but the media, from the one snapshot of `session`. Return the counts by type."""
    workspace = session.get_one(Workspace, access.workspace_id)
    manifest = {
        "format_version": FORMAT_VERSION,
        "exported_at": format_instant(get_current_time()),
        "exported_by": access.user_id,
        **{name: getattr(workspace, name) for name in ("id", "name", "logo", "currency", "time_zone")},
    }
    archive.writestr("README.txt", files(__package__).joinpath("README.txt").read_bytes())
    archive.writestr("workspace.json", orjson.dumps(manifest, option=orjson.OPT_INDENT_2))
    write_rows(archive, session, "entry_versions.json", select_versions(access))
    record_counts = {}
    for entity_type, name in FILE_NAMES.items():
        definition = ENTITY_DEFINITIONS[entity_type]
        model = definition.model
        query = select_readable_records(access, definition).where(model.workspace_id == access.workspace_id)
        record_counts[entity_type] = write_rows(archive, session, name, query.order_by(model.changed_at))
    return record_counts


def list_media(session: Session, access: Access) -> list[Media]:
    is_readable = ENTITY_DEFINITIONS["media"].filter_readable(access)
    query = select(Media).where(Media.workspace_id == access.workspace_id, is_readable)
    return list(session.scalars(query.order_by(Media.created_at)))


def copy_media_file(archive: ZipFile, file_store: FileStore, media: Media) -> str | None:
    """Return the file's path in the archive, or None if the server does not have the file."""
    if not media.is_uploaded:
        return None
    try:
        source = file_store.open_file(get_original_key(media.workspace_id, media.id))
    except FileNotFoundError:
        return None
    path = (
        f"media/{media.id}{EXTRA_EXTENSIONS.get(media.mime) or MIME_TYPES.guess_extension(media.mime) or ''}"
    )
    with closing(source), archive.open(create_member(path, is_compressed=False), "w") as file:
        shutil.copyfileobj(source, file, MEGABYTE)
    return path


def describe_media(media: Media, path: str | None) -> JsonObject:
    names = ("id", "type", "owner_id", "entry_id", "uploader_id", "mime", "bytes", "sha256", "transcript")
    return {**{name: getattr(media, name) for name in names}, "path": path}
