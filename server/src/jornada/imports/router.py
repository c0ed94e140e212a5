from uuid import UUID

from fastapi import APIRouter, UploadFile

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.imports import service
from jornada.imports.schemas import ImportOptions, ImportPreview, ImportView
from jornada.schema_types import Name
from jornada.workspaces.access import begin_write, load_access

router = APIRouter(tags=["imports"], prefix="/workspaces/{workspace_id}/imports")


@router.post("", status_code=201)
def upload_import(
    workspace_id: UUID,
    logbook_id: UUID,
    file_name: Name,
    file: UploadFile,
    caller: CurrentCaller,
    runtime: CurrentRuntime,
) -> ImportView:
    """Store an Excel or CSV file as a draft. No entry is written until the import is started."""
    content = file.file.read()
    record = service.create_import(runtime, workspace_id, caller.user_id, logbook_id, file_name, content)
    return ImportView.model_validate(record)


@router.get("")
def list_imports(
    workspace_id: UUID, logbook_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> list[ImportView]:
    with runtime.begin_snapshot() as session:
        records = service.list_imports(
            session, load_access(session, workspace_id, caller.user_id), logbook_id
        )
        return [ImportView.model_validate(record) for record in records]


@router.post("/{import_id}/preview")
def preview_import(
    workspace_id: UUID, import_id: UUID, body: ImportOptions, caller: CurrentCaller, runtime: CurrentRuntime
) -> ImportPreview:
    with runtime.begin_snapshot() as session:
        record = service.load_import(session, load_access(session, workspace_id, caller.user_id), import_id)
    return service.build_preview(runtime, record, body)


@router.post("/{import_id}/start", status_code=202)
def start_import(
    workspace_id: UUID, import_id: UUID, body: ImportOptions, caller: CurrentCaller, runtime: CurrentRuntime
) -> ImportView:
    with runtime.begin_transaction() as transaction:
        context = begin_write(transaction, workspace_id, caller.user_id)
        return ImportView.model_validate(service.start_import(context, import_id, body))


@router.post("/{import_id}/undo", status_code=202)
def undo_import(
    workspace_id: UUID, import_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> ImportView:
    with runtime.begin_transaction() as transaction:
        context = begin_write(transaction, workspace_id, caller.user_id)
        return ImportView.model_validate(service.start_undo(context, import_id))
