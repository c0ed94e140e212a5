"""The opening pages: heading, summary tiles, the entry table and the stock table."""

from collections.abc import Callable

from jornada.reports import colors
from jornada.reports.entries import ReportEntry
from jornada.reports.filter_description import describe_filters
from jornada.reports.images import fit_size
from jornada.reports.pdf.columns import MOVABLE_COLUMNS, PDF_COLUMNS
from jornada.reports.pdf.document import Document
from jornada.reports.pdf.table import Table, create_column, find_font_size
from jornada.reports.pdf.text import (
    META,
    META_BOLD,
    SECTION_TITLE,
    SUBTITLE,
    TITLE,
    TextStyle,
    measure_text,
    shorten_text,
    wrap_text,
)
from jornada.reports.source import ReportSource
from jornada.reports.template_schemas import ReportColumn
from jornada.reports.totals import CurrencyTotal

LOGO_SIZE = (130, 56)
TILE_HEIGHT = 50
TILE_GAP = 8
TILE_PADDING = 11
TILE_VALUE_SIZE = 15
# Further currencies appear only in the totals rows.
MAX_CURRENCY_TILE_COUNT = 2


def write_heading(document: Document) -> None:
    source = document.source
    top, text_width, logo_height = document.y, document.width, 0.0
    if logo := document.logo:
        logo_width, logo_height = fit_size(logo.width, logo.height, *LOGO_SIZE)
        document.draw_image(logo, document.right - logo_width, top + 2, logo_width, logo_height)
        text_width -= logo_width + 20
    document.add_bookmark(source.design.title)
    document.write_paragraph(source.workspace.name, META_BOLD, max_width=text_width)
    document.write_paragraph(source.design.title, TITLE, max_width=text_width)
    document.write_paragraph(source.describe_scope(), SUBTITLE, max_width=text_width)
    document.write_paragraph(describe_filters(source), META, max_width=text_width)
    document.y = max(document.y, top + logo_height) + 11
    document.draw_rule(document.y, source.design.header_color, thickness=2.2)
    document.y += 16


def write_summary(document: Document, entries: list[ReportEntry], totals: list[CurrencyTotal]) -> None:
    labels, formatter = document.source.labels, document.source.formatter
    tiles = [
        (formatter.format_number(len(entries)), labels["entries"]),
        (formatter.format_number(sum(len(entry.photos) for entry in entries)), labels["photos"]),
        (formatter.format_number(sum(1 for entry in entries if entry.signatures)), labels["signed_entries"]),
        *(
            (formatter.format_amount(total.net, total.currency), labels["net"])
            for total in totals[:MAX_CURRENCY_TILE_COUNT]
        ),
    ]
    tile_width = (document.width - TILE_GAP * (len(tiles) - 1)) / len(tiles)
    document.reserve_height(TILE_HEIGHT)
    for index, (value, label) in enumerate(tiles):
        draw_tile(document, value, label, document.left + index * (tile_width + TILE_GAP), tile_width)
    document.y += TILE_HEIGHT + 14


def draw_tile(document: Document, value: str, label: str, left: float, width: float) -> None:
    text_left, text_width = left + TILE_PADDING, width - 2 * TILE_PADDING
    unit_style = TextStyle(1, is_bold=True)
    [value] = wrap_text(value, unit_style, float("inf"))
    value_style = TextStyle(min(TILE_VALUE_SIZE, text_width / measure_text(value, unit_style)), is_bold=True)
    document.fill_box(left, document.y, width, TILE_HEIGHT, colors.TILE, radius=7)
    document.draw_text(value, value_style, text_left, document.y + 7 + TILE_VALUE_SIZE - value_style.size)
    document.draw_text(shorten_text(label, META, width), META, text_left, document.y + 29)


def write_entry_table(
    document: Document,
    column_names: list[ReportColumn],
    entries: list[ReportEntry],
    totals: list[CurrencyTotal],
    complete_step: Callable[[], None],
) -> None:
    source = document.source
    values = {name: [PDF_COLUMNS[name].get_text(source, entry) for entry in entries] for name in column_names}
    columns = {
        name: create_column(
            source.labels[name], values[name], PDF_COLUMNS[name].weight, PDF_COLUMNS[name].is_right_aligned
        )
        for name in column_names
    }
    for name in MOVABLE_COLUMNS:
        if find_font_size(columns.values(), document.width) is None:
            columns.pop(name, None)
    moved_names = [name for name in column_names if name not in columns]
    table = Table(document, list(columns.values()))
    table.write_header()
    for index in range(len(entries)):
        note = describe_moved_values(source, {name: values[name][index] for name in moved_names})
        table.write_row([values[name][index] for name in columns], note=note)
        complete_step()
    for total in totals:
        net = source.formatter.format_amount(total.net, total.currency)
        table.write_total_row(source.describe_total(total), net)


def describe_moved_values(source: ReportSource, values: dict[ReportColumn, str]) -> str:
    """Return the entry's text, then one line with the other labelled values."""
    facts = [f"{source.labels[name]}: {value}" for name, value in values.items() if value and name != "text"]
    return f"{values.get('text', '')}\n{' · '.join(facts)}".strip()


def write_stock_table(document: Document) -> None:
    source = document.source
    labels, format_number = source.labels, source.formatter.format_number
    balances = source.load_stock_balances()
    if not balances:
        return
    logbook_suffixes = {
        logbook_id: "" if source.scope.logbook_name else f" · {name}"
        for logbook_id, name in source.scope.logbook_names.items()
    }
    rows = [
        [
            item.item_name + logbook_suffixes[item.logbook_id],
            item.unit,
            *map(format_number, (item.in_quantity, item.out_quantity, item.balance)),
        ]
        for item in balances
    ]
    names, units, *quantities = zip(*rows, strict=True)
    columns = [
        create_column(labels["item"], names, weight=3),
        create_column(labels["unit"], units, weight=1),
        *(
            create_column(labels[key], values, is_right_aligned=True)
            for key, values in zip(("stock_in", "stock_out", "balance"), quantities, strict=True)
        ),
    ]
    document.y += 22
    document.reserve_height(110)
    document.add_bookmark(labels["stock"])
    document.write_paragraph(labels["stock"], SECTION_TITLE)
    document.write_paragraph(source.describe_stock(), META)
    document.y += 8
    table = Table(document, columns)
    table.write_header()
    for item, row in zip(balances, rows, strict=True):
        table.write_row(row, flagged_indexes=[len(row) - 1] if item.balance < 0 else [])
