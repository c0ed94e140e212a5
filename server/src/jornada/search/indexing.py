"""Catches the search index up with a workspace's writes, so that a push pays for no text index."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, select, union
from sqlalchemy.dialects import postgresql
from sqlalchemy.orm import Session

from jornada.comments.models import Comment
from jornada.database import SyncedRow
from jornada.entries.models import Entry
from jornada.media.models import Media
from jornada.runtime import Runtime
from jornada.search.documents import build_content_columns, load_related_texts
from jornada.search.models import SearchCursor, SearchDocument
from jornada.search.sql import is_any_of
from jornada.sync.bulk import insert_rows
from jornada.sync.models import ClockRow, Tombstone

BATCH_ENTRY_COUNT = 1000

SELECT_STALE_CLOCKS = (
    select(ClockRow.workspace_id, ClockRow.timestamp)
    .outerjoin(SearchCursor, SearchCursor.workspace_id == ClockRow.workspace_id)
    .where(ClockRow.timestamp > func.coalesce(SearchCursor.changed_at, 0))
)


def update_search_index(runtime: Runtime, workspace_id: UUID) -> None:
    """Index every write to `workspace_id` that committed before this call."""
    with runtime.begin_snapshot() as session:
        clock = session.execute(SELECT_STALE_CLOCKS.where(ClockRow.workspace_id == workspace_id)).first()
    if clock is None:
        return
    is_current = False
    while not is_current:
        with runtime.begin_transaction() as transaction:
            is_current = index_next_batch(transaction.session, workspace_id, clock.timestamp)


def update_all_search_indexes(runtime: Runtime) -> None:
    with runtime.begin_snapshot() as session:
        workspace_ids = session.scalars(SELECT_STALE_CLOCKS).all()
    for workspace_id in workspace_ids:
        update_search_index(runtime, workspace_id)


def index_next_batch(session: Session, workspace_id: UUID, target_timestamp: int) -> bool:
    """Advance the cursor by one batch, and return whether it has reached `target_timestamp`.

    The workspace clock orders writes by commit, so every row up to `target_timestamp` is visible. A row
    that changes meanwhile gets a later timestamp, and a later call indexes it again.
    """
    cursor = lock_cursor(session, workspace_id)
    if cursor.changed_at >= target_timestamp:
        return True
    batch_end = session.scalar(
        select(Entry.changed_at)
        .where(filter_changed(Entry, cursor, target_timestamp))
        .order_by(Entry.changed_at)
        .offset(BATCH_ENTRY_COUNT - 1)
        .limit(1)
    )
    end_timestamp = batch_end or target_timestamp
    replace_documents(session, workspace_id, list_changed_entry_ids(session, cursor, end_timestamp))
    cursor.changed_at = end_timestamp
    return end_timestamp == target_timestamp


def lock_cursor(session: Session, workspace_id: UUID) -> SearchCursor:
    session.execute(
        postgresql.insert(SearchCursor)
        .values(workspace_id=workspace_id, changed_at=0)
        .on_conflict_do_nothing()
    )
    return session.get_one(SearchCursor, workspace_id, with_for_update=True)


def filter_changed(model: type[SyncedRow], cursor: SearchCursor, end_timestamp: int) -> ColumnElement[bool]:
    is_in_range = model.changed_at.between(cursor.changed_at + 1, end_timestamp)
    return (model.workspace_id == cursor.workspace_id) & is_in_range


def list_changed_entry_ids(session: Session, cursor: SearchCursor, end_timestamp: int) -> list[UUID]:
    removed_ids = select(Tombstone.entity_id).where(filter_changed(Tombstone, cursor, end_timestamp))
    removed_comment_ids = removed_ids.where(Tombstone.entity_type == "comment").scalar_subquery()
    queries: list[Select[Any]] = [
        select(Entry.id).where(filter_changed(Entry, cursor, end_timestamp)),
        removed_ids.where(Tombstone.entity_type == "entry"),
        select(Comment.target_id).where(filter_changed(Comment, cursor, end_timestamp)),
        select(Media.entry_id).where(filter_changed(Media, cursor, end_timestamp), Media.type == "audio"),
        select(SearchDocument.id).where(
            SearchDocument.workspace_id == cursor.workspace_id,
            SearchDocument.comment_ids.is_not(None),
            SearchDocument.comment_ids.overlap(func.array(removed_comment_ids)),
        ),
    ]
    return list(session.scalars(union(*queries)))


def replace_documents(session: Session, workspace_id: UUID, entry_ids: list[UUID]) -> None:
    if not entry_ids:
        return
    entries = session.execute(
        select(Entry.id, Entry.logbook_id, Entry.is_locked, Entry.content).where(
            Entry.workspace_id == workspace_id, is_any_of(Entry.id, entry_ids), Entry.deleted_at.is_(None)
        )
    )
    related_texts = load_related_texts(session, workspace_id, entry_ids)
    documents = [
        {
            "workspace_id": workspace_id,
            "id": entry.id,
            "logbook_id": entry.logbook_id,
            "is_locked": entry.is_locked,
            **build_content_columns(entry.content, related_texts[entry.id]),
        }
        for entry in entries
    ]
    session.execute(
        delete(SearchDocument)
        .where(SearchDocument.workspace_id == workspace_id, is_any_of(SearchDocument.id, entry_ids))
        .execution_options(synchronize_session=False)
    )
    insert_rows(session, SearchDocument, documents)
