"""The Excel report: entries, totals, stock, and the remainder of texts that exceed a cell."""

from collections.abc import Iterable, Sequence
from pathlib import Path

from openpyxl import Workbook

from jornada.reports.excel_columns import ExcelColumn, list_excel_columns
from jornada.reports.filter_description import describe_filters
from jornada.reports.source import ReportSource
from jornada.reports.spreadsheet import (
    AMOUNT_FORMAT,
    GENERAL_FORMAT,
    CellValue,
    SheetColumn,
    TableSheet,
    escape_text,
    sanitize_sheet_name,
)
from jornada.reports.totals import CurrencyTotal, Totals

# A cell holds 32,767 UTF-16 code units; the difference leaves room for the continuation note.
MAX_CELL_LENGTH = 32_000
# Escaping makes a text at most seven times longer.
MAX_UNCHECKED_LENGTH = MAX_CELL_LENGTH // 7
# A larger sheet is data to filter, not a page to read. Its rows stay one line high, which spares the
# writer a style per cell, and the spreadsheet program measuring every row.
MAX_WRAPPED_ROW_COUNT = 5_000
EXTRA_SHEET_LABEL_KEYS = ("totals", "stock", "long_texts")


def write_excel(source: ReportSource, output_path: Path) -> None:
    workbook = Workbook(write_only=True)
    workbook.properties.title = escape_text(source.design.title)
    workbook.properties.creator = escape_text(source.workspace.name)
    columns = list_excel_columns(source.design)
    sheet = create_entry_sheet(workbook, source, columns)
    totals = Totals()
    overflow_rows: list[list[CellValue]] = []
    for entry_index, entry in enumerate(source.iterate_entries()):
        values = [column.get_value(source, entry) for column in columns]
        for index, value in enumerate(values):
            if isinstance(value, str) and len(value) > MAX_UNCHECKED_LENGTH:
                first_part, *other_parts = split_text(value)
                values[index] = first_part + (source.labels["continued"] if other_parts else "")
                location: list[CellValue] = [sheet.row_count + 1, entry.number, sheet.columns[index].header]
                overflow_rows.extend([*location, part] for part in other_parts)
        sheet.append_row(values)
        if source.design.shows_money:
            totals.add_money(entry.content["money"])
        source.record_progress(entry_index / source.scope.entry_count)
    sheet.end_table()
    for total in totals.list_totals():
        sheet.append_total_row(build_total_row(source, columns, total))
    add_totals_sheet(workbook, source, totals.list_totals())
    add_stock_sheet(workbook, source)
    add_overflow_sheet(workbook, source, overflow_rows)
    workbook.save(output_path)


def split_text(text: str) -> list[str]:
    """Return consecutive parts of `text` that each fit one cell."""
    parts = []
    while text:
        length = MAX_CELL_LENGTH
        while len(escape_text(text[:length]).encode("utf-16-le")) // 2 > MAX_CELL_LENGTH:
            length = length * 9 // 10
        parts.append(text[:length])
        text = text[length:]
    return parts


def create_entry_sheet(workbook: Workbook, source: ReportSource, columns: list[ExcelColumn]) -> TableSheet:
    labels = source.labels
    name = sanitize_sheet_name(source.scope.logbook_name or "")
    if not name or name.lower() in (labels[key].lower() for key in EXTRA_SHEET_LABEL_KEYS):
        name = labels["entries"]
    sheet_columns = [SheetColumn(labels[item.label_key], item.width, item.number_format) for item in columns]
    sheet = TableSheet(
        workbook, name, sheet_columns, wraps_text=source.scope.entry_count <= MAX_WRAPPED_ROW_COUNT
    )
    subtitle = source.describe_scope()
    notes = [source.workspace.name, source.describe_generation(), describe_filters(source)]
    note = " · ".join(filter(None, notes))
    sheet.write_heading(source.design, source.design.title, subtitle, note)
    if logo := source.load_logo():
        sheet.add_logo(logo, heading_width=max(len(source.design.title) * 2, len(subtitle), len(note)))
    return sheet


def build_total_row(
    source: ReportSource, columns: list[ExcelColumn], total: CurrencyTotal
) -> list[CellValue]:
    values: dict[str, CellValue] = {"amount": total.net, "currency": total.currency}
    row = [values.get(column.label_key) for column in columns]
    # The description takes the first cell, or follows the currency where the amount is the first column.
    row[row.index(None)] = source.describe_total(total)
    return row


def add_sheet(
    workbook: Workbook,
    source: ReportSource,
    name: str,
    note: str,
    columns: Sequence[SheetColumn],
    rows: Iterable[Sequence[CellValue]],
) -> None:
    sheet = TableSheet(workbook, name, columns)
    sheet.write_heading(source.design, name, source.describe_scope(), note)
    for row in rows:
        sheet.append_row(row)
    sheet.end_table()


def add_totals_sheet(workbook: Workbook, source: ReportSource, totals: list[CurrencyTotal]) -> None:
    if not totals:
        return
    labels = source.labels
    columns = [
        SheetColumn(labels["currency"], 12),
        *(SheetColumn(labels[key], 20, AMOUNT_FORMAT) for key in ("total_income", "total_cost", "net")),
    ]
    rows = [(total.currency, total.income, total.cost, total.net) for total in totals]
    add_sheet(workbook, source, labels["totals"], describe_filters(source), columns, rows)


def add_stock_sheet(workbook: Workbook, source: ReportSource) -> None:
    labels = source.labels
    rows = [
        (
            source.get_logbook_name(item.logbook_id),
            item.item_name,
            item.unit,
            item.in_quantity,
            item.out_quantity,
            item.balance,
            labels["below_zero"] if item.balance < 0 else None,
        )
        for item in source.load_stock_balances()
    ]
    if not rows:
        return
    columns = [
        SheetColumn(labels["logbook"], 22),
        SheetColumn(labels["item"], 32),
        SheetColumn(labels["unit"], 10),
        *(SheetColumn(labels[key], 14, GENERAL_FORMAT) for key in ("stock_in", "stock_out", "balance")),
        SheetColumn(labels["note"], 18),
    ]
    add_sheet(workbook, source, labels["stock"], source.describe_stock(), columns, rows)


def add_overflow_sheet(workbook: Workbook, source: ReportSource, rows: list[list[CellValue]]) -> None:
    if not rows:
        return
    labels = source.labels
    columns = [
        SheetColumn(labels["row"], 8, GENERAL_FORMAT),
        SheetColumn(labels["number"], 8, GENERAL_FORMAT),
        SheetColumn(labels["column"], 16),
        SheetColumn(labels["text"], 120),
    ]
    add_sheet(workbook, source, labels["long_texts"], "", columns, rows)
