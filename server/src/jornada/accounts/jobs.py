from uuid import UUID

from jornada.jobs.definitions import JobDefinition
from jornada.media.keys import get_workspace_prefix
from jornada.runtime import Runtime
from jornada.workspaces.models import Workspace

DELETE_WORKSPACE_FILES_JOB_NAME = "delete_workspace_files"


def delete_workspace_files(runtime: Runtime, workspace_id: str) -> None:
    with runtime.begin_snapshot() as session:
        # A device that retries the creation can have used the ID again.
        is_deleted = session.get(Workspace, UUID(workspace_id)) is None
    if is_deleted:
        runtime.services.file_store.delete_files(get_workspace_prefix(UUID(workspace_id)))


JOBS = [JobDefinition(DELETE_WORKSPACE_FILES_JOB_NAME, delete_workspace_files, max_attempt_count=20)]
