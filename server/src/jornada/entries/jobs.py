"""Purges the entries whose time to be restored has ended. Signed entries stay."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import InstrumentedAttribute

from jornada.activity.models import Activity, Notification
from jornada.comments.models import Comment
from jornada.database import get_current_time
from jornada.entries.models import Conflict, Entry, EntryVersion
from jornada.jobs.definitions import JobDefinition
from jornada.limits import DELETED_ENTRY_RETENTION_DAYS
from jornada.media.jobs import DELETE_FILES_JOB_NAME
from jornada.media.keys import get_media_prefix
from jornada.media.models import Media
from jornada.realtime.publishing import publish_to_readers
from jornada.runtime import Runtime, Transaction
from jornada.signatures.models import Signature
from jornada.sync.definitions import build_tombstone
from jornada.sync.schemas import EntityType

# Bounds the time for which one transaction holds the workspace lock.
PURGE_BATCH_SIZE = 200

# Each type of record that is purged with an entry, and its column that names the entry.
ENTRY_ID_COLUMNS: dict[EntityType, InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None]] = {
    "entry": Entry.id,
    "conflict": Conflict.entry_id,
    "media": Media.entry_id,
    "comment": Comment.target_id,
    "signature": Signature.entry_id,
    "activity": Activity.entry_id,
    "notification": Notification.entry_id,
}


def filter_expired_entries() -> ColumnElement[bool]:
    deadline = get_current_time() - timedelta(days=DELETED_ENTRY_RETENTION_DAYS)
    return (Entry.deleted_at < deadline) & ~Entry.is_locked


def purge_deleted_entries(runtime: Runtime) -> None:
    while True:
        with runtime.begin_transaction() as transaction:
            query = select(Entry.workspace_id).where(filter_expired_entries()).limit(1)
            workspace_id = transaction.session.scalar(query)
            if workspace_id is None:
                return
            purge_batch(transaction, workspace_id)


def purge_batch(transaction: Transaction, workspace_id: UUID) -> None:
    session = transaction.session
    clock = transaction.lock_workspace(workspace_id)
    entry_ids = session.scalars(
        select(Entry.id)
        .where(Entry.workspace_id == workspace_id, filter_expired_entries())
        .limit(PURGE_BATCH_SIZE)
    ).all()
    session.execute(
        delete(EntryVersion).where(
            EntryVersion.workspace_id == workspace_id, EntryVersion.entry_id.in_(entry_ids)
        )
    )
    logbook_ids = set()
    for entity_type, entry_id in ENTRY_ID_COLUMNS.items():
        model = entry_id.class_
        deleted_rows = session.execute(
            delete(model)
            .where(model.workspace_id == workspace_id, entry_id.in_(entry_ids))
            .returning(model.id, model.logbook_id)
        )
        for record_id, logbook_id in deleted_rows.all():
            session.add(build_tombstone(clock, entity_type, record_id, logbook_id=logbook_id))
            logbook_ids.add(logbook_id)
            if entity_type == "media":
                transaction.enqueue_job(
                    DELETE_FILES_JOB_NAME, key_prefix=get_media_prefix(workspace_id, record_id)
                )
    for logbook_id in logbook_ids:
        publish_to_readers(transaction, "workspace.changed", workspace_id=workspace_id, logbook_id=logbook_id)


JOBS = [JobDefinition("purge_deleted_entries", purge_deleted_entries, interval=timedelta(hours=1))]
