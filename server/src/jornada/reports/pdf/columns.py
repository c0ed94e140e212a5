"""The columns of the PDF's entry table."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal

from jornada.reports.cell_texts import TEXT_GETTERS
from jornada.reports.entries import ReportEntry
from jornada.reports.source import ReportSource
from jornada.reports.template_schemas import ReportColumn

# The standard template shows those of them that have a value in the report.
STANDARD_COLUMNS: list[ReportColumn] = [
    "number",
    "date",
    "logbook",
    "title",
    "responsible",
    "person",
    "item",
    "quantity",
    "amount",
]
# Where the columns do not fit the page, these move, in this order, to lines under their row.
MOVABLE_COLUMNS: list[ReportColumn] = [
    "transcript",
    "text",
    "signatures",
    "tags",
    "person",
    "supplier",
    "kind",
    "author",
    "photos",
    "progress",
    "logbook",
    "responsible",
    "item",
]


@dataclass(frozen=True)
class PdfColumn:
    get_text: Callable[[ReportSource, ReportEntry], str]
    weight: float = 0
    is_right_aligned: bool = False


def describe_date(source: ReportSource, entry: ReportEntry) -> str:
    """Omit the year where the subtitle already states the only one."""
    first_date, last_date = source.scope.first_date, source.scope.last_date
    is_one_year = first_date and last_date and first_date.year == last_date.year
    pattern_name = "day_pattern" if is_one_year else "date_pattern"
    return source.formatter.format_timestamp(entry.local_timestamp, pattern_name)


def describe_item(source: ReportSource, entry: ReportEntry) -> str:
    details = entry.content["details"]
    return " · ".join(filter(None, (details.get("item_name"), details.get("sku"))))


def describe_quantity(source: ReportSource, entry: ReportEntry) -> str:
    details = entry.content["details"]
    if details["kind"] != "item_movement":
        return ""
    sign = "+" if details["direction"] == "in" else "−"
    return f"{sign}{source.formatter.format_number(Decimal(details['quantity']))} {details['unit']}".strip()


def describe_person(source: ReportSource, entry: ReportEntry) -> str:
    details = entry.content["details"]
    return " · ".join(filter(None, map(details.get, ("person_name", "role", "organization", "purpose"))))


def describe_progress(source: ReportSource, entry: ReportEntry) -> str:
    progress = entry.content["progress"]
    return f"{progress['percent']}%" if progress else ""


def describe_amount(source: ReportSource, entry: ReportEntry) -> str:
    amount = entry.signed_amount
    return (
        "" if amount is None else source.formatter.format_amount(amount, entry.content["money"]["currency"])
    )


PDF_COLUMNS: dict[ReportColumn, PdfColumn] = {
    "number": PdfColumn(lambda source, entry: str(entry.number)),
    "date": PdfColumn(describe_date),
    "logbook": PdfColumn(TEXT_GETTERS["logbook"], weight=1),
    "title": PdfColumn(TEXT_GETTERS["title"], weight=3),
    "text": PdfColumn(TEXT_GETTERS["text"], weight=5),
    "kind": PdfColumn(TEXT_GETTERS["kind"]),
    "author": PdfColumn(TEXT_GETTERS["author"], weight=1),
    "responsible": PdfColumn(TEXT_GETTERS["responsible"], weight=1),
    "tags": PdfColumn(TEXT_GETTERS["tags"], weight=1),
    "supplier": PdfColumn(TEXT_GETTERS["supplier"], weight=1),
    "item": PdfColumn(describe_item, weight=1.5),
    "quantity": PdfColumn(describe_quantity, weight=0.5, is_right_aligned=True),
    "person": PdfColumn(describe_person, weight=2),
    "progress": PdfColumn(describe_progress, is_right_aligned=True),
    "amount": PdfColumn(describe_amount, is_right_aligned=True),
    "photos": PdfColumn(lambda source, entry: str(len(entry.photos) or ""), is_right_aligned=True),
    "signatures": PdfColumn(TEXT_GETTERS["signatures"], weight=1),
    "transcript": PdfColumn(TEXT_GETTERS["transcript"], weight=4),
}


def list_pdf_columns(source: ReportSource, entries: list[ReportEntry]) -> list[ReportColumn]:
    if source.design.columns is not None:
        return source.design.columns
    return [
        name
        for name in STANDARD_COLUMNS
        if not (name == "logbook" and source.scope.logbook_name)
        and any(PDF_COLUMNS[name].get_text(source, entry) for entry in entries)
    ]
