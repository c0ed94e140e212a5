"""Gives each row a deterministic entry ID, and finds the rows that the logbook already has."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID, uuid5

import orjson
from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.database import JsonObject
from jornada.entries.models import Entry
from jornada.imports.parsing import ParsedRow
from jornada.search.documents import get_local_timestamp

LOAD_BATCH_SIZE = 2000


@dataclass(frozen=True)
class NewRow:
    row: ParsedRow
    entry_id: UUID
    # True where an undone import left the entry among the deleted ones.
    is_undone: bool


def compute_fingerprint(logbook_id: UUID, content: JsonObject) -> UUID:
    """Leave out the seconds, the tags and the responsible person, which a spreadsheet may not keep."""
    identity = [
        get_local_timestamp(content).isoformat(timespec="minutes"),
        *(content[name].split() for name in ("title", "text", "supplier")),
        content["details"],
        content["money"],
    ]
    return uuid5(logbook_id, orjson.dumps(identity, option=orjson.OPT_SORT_KEYS).decode())


def get_undo_change_id(entry_id: UUID, undone_version: int) -> UUID:
    return uuid5(entry_id, f"undo:{undone_version}")


def find_new_rows(
    session: Session, workspace_id: UUID, logbook_id: UUID, rows: list[ParsedRow]
) -> list[NewRow]:
    """Return the rows that are no duplicates.

    Equal rows are numbered, so two equal purchases stay two entries. A row is a duplicate if its ID
    exists, even edited or deleted since, or if an entry that came another way has the same content.
    """
    repeat_counts: Counter[UUID] = Counter()
    rows_by_id: dict[UUID, tuple[ParsedRow, UUID]] = {}
    for row in rows:
        fingerprint = compute_fingerprint(logbook_id, row.content)
        repeat_counts[fingerprint] += 1
        rows_by_id[uuid5(fingerprint, str(repeat_counts[fingerprint]))] = (row, fingerprint)

    undone_ids = set()
    other_entry_counts: Counter[UUID] = Counter()
    query = select(Entry.id, Entry.version, Entry.version_id, Entry.deleted_at, Entry.content).where(
        Entry.workspace_id == workspace_id, Entry.logbook_id == logbook_id
    )
    for entry in session.execute(query.execution_options(yield_per=LOAD_BATCH_SIZE)):
        if entry.id not in rows_by_id:
            other_entry_counts[compute_fingerprint(logbook_id, entry.content)] += entry.deleted_at is None
        elif entry.deleted_at and entry.version_id == get_undo_change_id(entry.id, entry.version - 1):
            undone_ids.add(entry.id)
        else:
            del rows_by_id[entry.id]

    new_rows = []
    for entry_id, (row, fingerprint) in rows_by_id.items():
        if other_entry_counts[fingerprint] > 0:
            other_entry_counts[fingerprint] -= 1
        else:
            new_rows.append(NewRow(row, entry_id, entry_id in undone_ids))
    return new_rows
