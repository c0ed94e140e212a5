from sqlalchemy import exists, select

from jornada.billing.plans import require_plan_capacity
from jornada.entries.models import Entry
from jornada.errors import ApiError, ErrorCode
from jornada.logbooks.models import Logbook
from jornada.logbooks.schemas import CreateLogbook, DeleteLogbook, LogbookChange, UpdateLogbook
from jornada.sync.definitions import add_tombstone
from jornada.sync.edits import apply_edits
from jornada.sync.missing_records import build_missing_record_error
from jornada.tasks.models import Task
from jornada.workspaces.access import WriteContext


def apply_logbook_change(context: WriteContext, change: LogbookChange) -> None:
    context.access.require_permission("manage_logbooks")
    logbook = context.session.get(Logbook, (context.access.workspace_id, change.entity_id))
    match change:
        case CreateLogbook() if logbook is None:
            create_logbook(context, change)
        case UpdateLogbook():
            if logbook is None:
                raise build_missing_record_error(context, change.entity_id)
            apply_edits(context, logbook, change.fields)
        case DeleteLogbook() if logbook is not None:
            delete_logbook(context, logbook)


def create_logbook(context: WriteContext, change: CreateLogbook) -> None:
    require_plan_capacity(context.session, context.access.workspace_id, added_logbook_count=1)
    context.session.add(
        Logbook(
            workspace_id=context.access.workspace_id,
            id=change.entity_id,
            changed_at=context.clock.next_timestamp(),
            created_at=change.client_created_at,
            **change.fields.model_dump(),
        )
    )


def delete_logbook(context: WriteContext, logbook: Logbook) -> None:
    """A deleted entry that is still restorable also keeps its logbook."""
    has_entries = exists().where(Entry.workspace_id == logbook.workspace_id, Entry.logbook_id == logbook.id)
    has_tasks = exists().where(Task.workspace_id == logbook.workspace_id, Task.logbook_id == logbook.id)
    if context.session.scalar(select(has_entries | has_tasks)):
        raise ApiError(ErrorCode.LOGBOOK_NOT_EMPTY, f"Logbook {logbook.id} has entries or tasks.")
    context.session.delete(logbook)
    add_tombstone(context, "logbook", logbook.id, logbook_id=logbook.id)
