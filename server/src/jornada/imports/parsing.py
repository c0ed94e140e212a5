"""Turns the sheets of a file into entry contents and row errors. It needs no database."""

from collections.abc import Callable
from dataclasses import dataclass, field

from jornada.database import JsonObject
from jornada.errors import ApiError, ErrorCode
from jornada.imports.columns import (
    QUANTITY_FIELDS,
    REPEATABLE_FIELDS,
    Fields,
    Table,
    choose_sheet_index,
    find_table,
    suggest_fields,
)
from jornada.imports.dates import infer_date_order, list_date_readings
from jornada.imports.layout import Conventions, Destination, Layout
from jornada.imports.numbers import infer_decimal_separator, list_number_readings, list_shapes
from jornada.imports.rows import MONEY_FIELDS, InvalidRowError, RowReader
from jornada.imports.schemas import (
    Ambiguity,
    ImportColumn,
    ImportField,
    ImportOptions,
    MoneyDirection,
    RowError,
)
from jornada.imports.sheets import Cell, Sheet, build_size_error, format_cell
from jornada.imports.vocabulary import TOTAL_PATTERN, normalize_words
from jornada.limits import MAX_IMPORT_ROW_COUNT

MAX_QUOTED_VALUE_LENGTH = 80
NUMBER_FIELDS = (*MONEY_FIELDS, *QUANTITY_FIELDS)
OUTGOING_FIELDS: tuple[ImportField, ...] = ("cost", "quantity_out")


@dataclass(frozen=True)
class ParsedRow:
    row_number: int
    # The JSON of an `EntryContent`.
    content: JsonObject


@dataclass
class ParsedSheet:
    sheet_index: int
    columns: list[ImportColumn]
    ambiguous_date: Ambiguity | None
    ambiguous_number: Ambiguity | None
    positive_amounts: MoneyDirection | None
    # False without a date column, and while an ambiguity lacks its option. No row is read then.
    is_ready: bool
    rows: list[ParsedRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)


def parse_sheet(sheets: list[Sheet], options: ImportOptions, destination: Destination) -> ParsedSheet:
    sheet_index = choose_sheet_index(sheets) if options.sheet_index is None else options.sheet_index
    if sheet_index not in range(len(sheets)):
        raise ApiError(ErrorCode.INVALID_INPUT, f"sheet_index must be from 0 to {len(sheets) - 1}.")
    table = find_table(sheets[sheet_index])
    fields = suggest_fields(table) if options.fields is None else validate_fields(table, options.fields)

    date_cells = list_cells(table, fields, "date")
    number_cells = list_cells(table, fields, *NUMBER_FIELDS)
    proven_order = infer_date_order(cell for _, cell in date_cells)
    proven_separator = infer_decimal_separator(cell for _, cell in number_cells)
    ambiguous_date = None if proven_order else find_ambiguity(date_cells, list_date_readings)
    ambiguous_number = None if proven_separator else find_ambiguity(number_cells, list_number_readings)
    # A bank statement signs its amounts. A list of purchases does not.
    has_signed_amounts = -1 in collect_signs(table, fields, "amount")
    conventions = Conventions(
        date_order=proven_order or options.date_order,
        decimal_separator=proven_separator or options.decimal_separator,
        positive_amounts=options.positive_amounts or ("income" if has_signed_amounts else "cost"),
        negated_fields={name for name in OUTGOING_FIELDS if 1 not in collect_signs(table, fields, name)},
    )
    needs_direction = "amount" in fields and "direction" not in fields
    parsed_sheet = ParsedSheet(
        sheet_index=sheet_index,
        columns=describe_columns(table, fields),
        ambiguous_date=ambiguous_date,
        ambiguous_number=ambiguous_number,
        positive_amounts=conventions.positive_amounts if needs_direction else None,
        is_ready="date" in fields
        and (ambiguous_date is None or options.date_order is not None)
        and (ambiguous_number is None or options.decimal_separator is not None),
    )
    if parsed_sheet.is_ready:
        layout = Layout(table.headers, fields, conventions, destination)
        parsed_sheet.rows, parsed_sheet.errors = read_rows(table, layout)
    return parsed_sheet


def validate_fields(table: Table, fields: Fields) -> Fields:
    single_fields = [name for name in fields if name is not None and name not in REPEATABLE_FIELDS]
    if len(fields) != len(table.headers) or len(single_fields) != len(set(single_fields)):
        raise ApiError(
            ErrorCode.INVALID_INPUT,
            f"fields must have {len(table.headers)} items, and may repeat only {REPEATABLE_FIELDS}.",
        )
    return fields


def list_cells(table: Table, fields: Fields, *names: ImportField) -> list[tuple[int, Cell]]:
    """Return the row number and the value of each cell of the columns that have one of `names`."""
    indexes = [index for index, name in enumerate(fields) if name in names]
    return [
        (row_number, cells[index])
        for row_number, cells in table.rows
        for index in indexes
        if index < len(cells) and cells[index] != ""
    ]


def collect_signs(table: Table, fields: Fields, name: ImportField) -> set[int]:
    shapes = list_shapes(cell for _, cell in list_cells(table, fields, name))
    return {int(shape.get_value(None).compare(0)) for shape in shapes}


def find_ambiguity(
    cells: list[tuple[int, Cell]], list_readings: Callable[[Cell], dict[str, str]]
) -> Ambiguity | None:
    for row_number, cell in cells:
        # An Excel number has one reading.
        readings = list_readings(cell) if isinstance(cell, str) else {}
        if len(set(readings.values())) > 1:
            return Ambiguity(row_number=row_number, value=quote_cell(cell), readings=readings)
    return None


def quote_cell(cell: Cell) -> str:
    text = format_cell(cell)
    return text if len(text) <= MAX_QUOTED_VALUE_LENGTH else f"{text[:MAX_QUOTED_VALUE_LENGTH]}…"


def describe_columns(table: Table, fields: Fields) -> list[ImportColumn]:
    return [
        ImportColumn(
            header=quote_cell(header),
            example=quote_cell(next(iter(table.list_examples(index)), "")),
            field=fields[index],
        )
        for index, header in enumerate(table.headers)
    ]


def is_total_row(cells: list[Cell]) -> bool:
    texts = (normalize_words(cell) for cell in cells if isinstance(cell, str))
    return any(TOTAL_PATTERN.match(text) for text in texts)


def read_rows(table: Table, layout: Layout) -> tuple[list[ParsedRow], list[RowError]]:
    rows, errors = [], []
    for row_number, cells in table.rows:
        reader = RowReader(layout, cells)
        if not reader.values:
            continue
        try:
            rows.append(ParsedRow(row_number, reader.read_content()))
        except InvalidRowError as error:
            index = error.column_index
            if index is not None and layout.fields[index] == "date" and is_total_row(cells):
                continue
            value = quote_cell(cells[index]) if index is not None and index < len(cells) else ""
            errors.append(
                RowError(row_number=row_number, problem=error.problem, column_index=index, value=value)
            )
    if len(rows) + len(errors) > MAX_IMPORT_ROW_COUNT:
        raise build_size_error()
    return rows, errors
