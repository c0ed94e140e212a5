"""The sheet columns of each template column. A compound value gets one cell per part."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from typing import get_args

from jornada.reports.cell_texts import TEXT_GETTERS
from jornada.reports.entries import ReportEntry
from jornada.reports.schemas import ReportDesign
from jornada.reports.source import ReportSource
from jornada.reports.spreadsheet import AMOUNT_FORMAT, DATE_FORMAT, GENERAL_FORMAT, CellValue
from jornada.reports.template_schemas import ReportColumn

ValueGetter = Callable[[ReportSource, ReportEntry], CellValue]


@dataclass(frozen=True)
class ExcelColumn:
    label_key: str
    width: int
    get_value: ValueGetter
    number_format: str | None = None


def create_text_column(name: str, width: int) -> ExcelColumn:
    return ExcelColumn(name, width, TEXT_GETTERS[name])


def create_detail_column(label_key: str, width: int, field_name: str) -> ExcelColumn:
    return ExcelColumn(label_key, width, lambda source, entry: entry.content["details"].get(field_name))


def get_movement(source: ReportSource, entry: ReportEntry) -> CellValue:
    direction = entry.content["details"].get("direction")
    return source.labels[direction] if direction else None


def get_quantity(source: ReportSource, entry: ReportEntry) -> CellValue:
    quantity = entry.content["details"].get("quantity")
    return Decimal(quantity) if quantity else None


def get_progress(source: ReportSource, entry: ReportEntry) -> CellValue:
    progress = entry.content["progress"]
    return Decimal(progress["percent"]) / 100 if progress else None


def get_currency(source: ReportSource, entry: ReportEntry) -> CellValue:
    money = entry.content["money"]
    return money["currency"] if money else None


def get_money_direction(source: ReportSource, entry: ReportEntry) -> CellValue:
    money = entry.content["money"]
    return source.labels[money["direction"]] if money else None


def get_comments(source: ReportSource, entry: ReportEntry) -> CellValue:
    return "\n".join(f"{source.get_member_name(item.author_id)}: {item.text}" for item in entry.comments)


EXCEL_COLUMNS: dict[ReportColumn, list[ExcelColumn]] = {
    "number": [ExcelColumn("number", 8, lambda source, entry: entry.number, GENERAL_FORMAT)],
    "date": [ExcelColumn("date", 18, lambda source, entry: entry.local_timestamp, DATE_FORMAT)],
    "logbook": [create_text_column("logbook", 20)],
    "title": [create_text_column("title", 36)],
    "text": [create_text_column("text", 60)],
    "kind": [create_text_column("kind", 15)],
    "author": [create_text_column("author", 18)],
    "responsible": [create_text_column("responsible", 18)],
    "tags": [create_text_column("tags", 22)],
    "supplier": [create_text_column("supplier", 22)],
    "item": [create_detail_column("item", 24, "item_name"), create_detail_column("sku", 14, "sku")],
    "quantity": [
        ExcelColumn("movement", 12, get_movement),
        ExcelColumn("quantity", 12, get_quantity, GENERAL_FORMAT),
        create_detail_column("unit", 10, "unit"),
    ],
    "person": [
        create_detail_column("person", 20, "person_name"),
        create_detail_column("role", 16, "role"),
        create_detail_column("organization", 20, "organization"),
        create_detail_column("purpose", 24, "purpose"),
    ],
    "progress": [ExcelColumn("progress", 10, get_progress, "0%")],
    "amount": [
        ExcelColumn("amount", 16, lambda source, entry: entry.signed_amount, AMOUNT_FORMAT),
        ExcelColumn("currency", 10, get_currency),
        ExcelColumn("direction", 14, get_money_direction),
    ],
    "photos": [ExcelColumn("photos", 9, lambda source, entry: len(entry.photos) or None, GENERAL_FORMAT)],
    "signatures": [create_text_column("signatures", 26)],
    "transcript": [create_text_column("transcript", 50)],
}
COMMENTS_COLUMN = ExcelColumn("comments", 50, get_comments)


def list_excel_columns(design: ReportDesign) -> list[ExcelColumn]:
    """Return the template's columns. The standard template has all, so that the file imports back whole."""
    columns = [column for name in design.columns or get_args(ReportColumn) for column in EXCEL_COLUMNS[name]]
    return [*columns, COMMENTS_COLUMN] if design.includes_comments else columns
