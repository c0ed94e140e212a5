"""Stock balances, shared with the app through `contracts/stock.json`."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.database import JsonObject
from jornada.entries.models import Entry
from jornada.search.filtering import filter_documents
from jornada.search.models import SearchDocument
from jornada.search.schemas import EntryFilter
from jornada.search.service import IS_DOCUMENT_ENTRY
from jornada.text import normalize_text
from jornada.workspaces.access import Access


@dataclass
class StockBalance:
    logbook_id: UUID
    # As the latest movement spells them.
    item_name: str = ""
    unit: str = ""
    # Of the movements in the report.
    in_quantity: Decimal = Decimal(0)
    out_quantity: Decimal = Decimal(0)
    # Of all movements, because a filtered sum would misstate the stock.
    balance: Decimal = Decimal(0)


def compute_stock_balances(movements: Iterable[tuple[UUID, JsonObject, bool]]) -> list[StockBalance]:
    """Sum `(logbook_id, details, is_in_report)`, oldest first, and return the items of the report."""
    balances: dict[tuple[str, str, UUID], StockBalance] = {}
    for logbook_id, details, is_in_report in movements:
        key = (normalize_text(details["item_name"]), normalize_text(details["unit"]), logbook_id)
        item = balances.setdefault(key, StockBalance(logbook_id))
        item.item_name, item.unit = details["item_name"].strip(), details["unit"].strip()
        quantity = Decimal(details["quantity"])
        if details["direction"] == "in":
            item.balance += quantity
            item.in_quantity += quantity if is_in_report else 0
        else:
            item.balance -= quantity
            item.out_quantity += quantity if is_in_report else 0
    return [item for _, item in sorted(balances.items()) if item.in_quantity or item.out_quantity]


def load_stock_balances(session: Session, access: Access, entry_filter: EntryFilter) -> list[StockBalance]:
    """Return the balances, at the filter's last date, of the items that the matching entries move."""
    all_movements = EntryFilter(
        kind="item_movement", logbook_id=entry_filter.logbook_id, date_to=entry_filter.date_to
    )
    rows = session.execute(
        select(Entry.logbook_id, Entry.content["details"], filter_documents(access, entry_filter).is_(True))
        .join(SearchDocument, IS_DOCUMENT_ENTRY)
        .where(filter_documents(access, all_movements))
        .order_by(SearchDocument.local_timestamp, SearchDocument.id)
        .execution_options(yield_per=5000)
    )
    return compute_stock_balances((logbook_id, details, is_match) for logbook_id, details, is_match in rows)
