from datetime import timedelta

from sqlalchemy import select

from jornada.database import get_current_time
from jornada.jobs.definitions import JobDefinition
from jornada.media.models import MediaUpload
from jornada.media.uploads import discard_chunks
from jornada.runtime import Runtime

DELETE_FILES_JOB_NAME = "delete_files"
# A device that returns later starts its upload again from offset 0.
UPLOAD_RETENTION = timedelta(days=7)


def delete_files(runtime: Runtime, key_prefix: str) -> None:
    runtime.services.file_store.delete_files(key_prefix)


def discard_abandoned_uploads(runtime: Runtime) -> None:
    with runtime.begin_snapshot() as session:
        is_abandoned = MediaUpload.updated_at < get_current_time() - UPLOAD_RETENTION
        uploads = session.scalars(select(MediaUpload).where(is_abandoned)).all()
    for upload in uploads:
        discard_chunks(runtime, upload.workspace_id, upload.id)


JOBS = [
    JobDefinition(DELETE_FILES_JOB_NAME, delete_files, max_attempt_count=100),
    JobDefinition("discard_abandoned_uploads", discard_abandoned_uploads, interval=timedelta(hours=1)),
]
