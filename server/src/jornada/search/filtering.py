"""The meaning of an `EntryFilter`, shared with the app through `contracts/search.json`."""

from datetime import datetime, time
from decimal import Decimal

from sqlalchemy import ColumnElement, and_
from sqlalchemy.dialects.postgresql import array

from jornada.search.models import SearchDocument
from jornada.search.schemas import EntryFilter
from jornada.text import normalize_text
from jornada.workspaces.access import Access


def list_search_terms(text: str) -> list[str]:
    return [term for term in dict.fromkeys(normalize_text(text).split(" ")) if term]


def filter_documents(access: Access, entry_filter: EntryFilter) -> ColumnElement[bool]:
    """Return the condition that a `SearchDocument` is readable and matches `entry_filter`."""
    document = SearchDocument
    conditions = [document.workspace_id == access.workspace_id, access.filter_logbooks(document.logbook_id)]
    for term in list_search_terms(entry_filter.text or ""):
        conditions.append(document.search_text.contains(term, autoescape=True))
    if supplier_key := normalize_text(entry_filter.supplier or ""):
        conditions.append(document.supplier_key.contains(supplier_key, autoescape=True))
    if entry_filter.logbook_id is not None:
        conditions.append(document.logbook_id == entry_filter.logbook_id)
    if entry_filter.kind is not None:
        conditions.append(document.kind == entry_filter.kind)
    if entry_filter.tag_ids:
        conditions.append(document.tag_ids.overlap(array(entry_filter.tag_ids)))
    if entry_filter.date_from is not None:
        conditions.append(document.local_timestamp >= datetime.combine(entry_filter.date_from, time.min))
    if entry_filter.date_to is not None:
        conditions.append(document.local_timestamp <= datetime.combine(entry_filter.date_to, time.max))
    if entry_filter.amount_min is not None:
        conditions.append(document.amount >= Decimal(entry_filter.amount_min))
    if entry_filter.amount_max is not None:
        conditions.append(document.amount <= Decimal(entry_filter.amount_max))
    if entry_filter.responsible_id is not None:
        conditions.append(document.responsible_id == entry_filter.responsible_id)
    if entry_filter.is_signed is not None:
        conditions.append(document.is_locked == entry_filter.is_signed)
    return and_(*conditions)
