import tempfile
from datetime import timedelta
from typing import BinaryIO, cast
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

import orjson
from sqlalchemy import select, update

from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.exports import service
from jornada.exports.archive import copy_media_file, describe_media, list_media, write_array, write_records
from jornada.exports.models import Export
from jornada.jobs.definitions import JobDefinition
from jornada.runtime import Runtime
from jornada.workspaces.access import load_access

RECORDS_PERCENT = 10
# The rest is the time that the file store takes.
MEDIA_PERCENT = 85


def update_export(runtime: Runtime, workspace_id: UUID, export_id: UUID, **values: object) -> bool:
    """Return False if no such export is running, as after its workspace was deleted."""
    with runtime.begin_transaction() as transaction:
        statement = (
            update(Export)
            .where(Export.workspace_id == workspace_id, Export.id == export_id, Export.status == "running")
            .values(**values)
        )
        return transaction.session.scalar(statement.returning(Export.id)) is not None


def write_archive(runtime: Runtime, export: Export, archive: ZipFile) -> dict[str, int]:
    """Return the counts that `export` shows."""
    # The role can change while the export is queued.
    with runtime.begin_snapshot() as session:
        access = load_access(session, export.workspace_id, export.requester_id)
        access.require_permission("transfer_data")
        record_counts = write_records(archive, session, access)
        media_rows = list_media(session, access)

    # Media is immutable, so it is copied without holding the snapshot open.
    descriptions = []
    stored_percent = 0
    for index, media in enumerate(media_rows):
        percent = RECORDS_PERCENT + MEDIA_PERCENT * index // len(media_rows)
        if percent > stored_percent:
            update_export(runtime, export.workspace_id, export.id, progress_percent=percent)
            stored_percent = percent
        descriptions.append(
            describe_media(media, copy_media_file(archive, runtime.services.file_store, media))
        )
    write_array(archive, "media.json", map(orjson.dumps, descriptions))
    missing_count = sum(description["path"] is None for description in descriptions)
    return {
        "entry_count": record_counts["entry"],
        "media_count": len(descriptions) - missing_count,
        "missing_media_count": missing_count,
    }


def generate_export(runtime: Runtime, workspace_id: str, export_id: str) -> None:
    with runtime.begin_snapshot() as session:
        export = session.get(Export, (UUID(workspace_id), UUID(export_id)))
    if export is None or export.status != "running":
        return
    with tempfile.TemporaryFile(prefix="jornada-export-") as file:
        try:
            with ZipFile(file, "w", ZIP_DEFLATED) as archive:
                counts = write_archive(runtime, export, archive)
        except ApiError as error:
            record_failure(runtime, workspace_id, export_id, error.code)
            return
        file_bytes = file.tell()
        file.seek(0)
        runtime.services.file_store.write_file(service.get_export_key(export), cast(BinaryIO, file))
    values = {"status": "done", "progress_percent": 100, "file_bytes": file_bytes, **counts}
    if not update_export(runtime, export.workspace_id, export.id, **values):
        runtime.services.file_store.delete_files(service.get_export_prefix(export))


def record_failure(
    runtime: Runtime, workspace_id: str, export_id: str, error_code: ErrorCode = ErrorCode.INTERNAL_ERROR
) -> None:
    update_export(runtime, UUID(workspace_id), UUID(export_id), status="failed", error=error_code.value)


def delete_expired_exports(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        query = select(Export).where(Export.expires_at <= get_current_time()).with_for_update()
        for export in transaction.session.scalars(query).all():
            service.delete_export(transaction, export)


JOBS = [
    JobDefinition(service.EXPORT_JOB_NAME, generate_export, record_failure),
    JobDefinition("delete_expired_exports", delete_expired_exports, interval=timedelta(hours=1)),
]
