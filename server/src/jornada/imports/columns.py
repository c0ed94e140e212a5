"""Finds a sheet's header row, and suggests a field for each column."""

from dataclasses import dataclass

from jornada.imports.dates import is_date
from jornada.imports.schemas import ImportField
from jornada.imports.sheets import Cell, Row, Sheet, format_cell
from jornada.imports.vocabulary import (
    DIRECTIONS_BY_WORD,
    FIELDS_BY_HEADER,
    FIELDS_BY_KEYWORD,
    HEADERS,
    KIND_WORDS,
    MOVEMENTS_BY_WORD,
    UNIT_PRICE_WORDS,
    normalize_words,
)

Fields = list[ImportField | None]

HEADER_SEARCH_ROW_COUNT = 50
SAMPLE_VALUE_COUNT = 50
REPEATABLE_FIELDS = ("text", "tags")
# The values of such a column tell what it holds.
TYPE_HEADERS = ("type", "tipo", "kind", "direction", "movement", "movimiento")
QUANTITY_FIELDS: tuple[ImportField, ...] = ("quantity", "quantity_in", "quantity_out")
ITEM_FIELDS: tuple[ImportField, ...] = ("item", "sku", *QUANTITY_FIELDS, "movement", "unit")
PERSON_FIELDS: tuple[ImportField, ...] = ("person", "role", "organization", "purpose")


@dataclass(frozen=True)
class Table:
    # One for each column. All are empty in a sheet without a header row.
    headers: list[str]
    rows: list[Row]

    def list_examples(self, column_index: int) -> list[Cell]:
        examples: list[Cell] = []
        for _, cells in self.rows:
            if column_index < len(cells) and cells[column_index] != "":
                examples.append(cells[column_index])
                if len(examples) == SAMPLE_VALUE_COUNT:
                    break
        return examples


def match_header(header: str) -> ImportField | None:
    name = normalize_words(header)
    if name in FIELDS_BY_HEADER:
        return FIELDS_BY_HEADER[name]
    words = name.split()
    if len(words) > 4 or UNIT_PRICE_WORDS.intersection(words):
        return None
    return next((FIELDS_BY_KEYWORD[word] for word in words if word in FIELDS_BY_KEYWORD), None)


def holds_date(cells: list[Cell]) -> bool:
    return any(isinstance(cell, str) and is_date(cell) for cell in cells)


def score_header_row(cells: list[Cell]) -> tuple[int, int]:
    texts = [cell for cell in cells if isinstance(cell, str) and cell]
    return len({match_header(text) for text in texts} - {None}), len(texts)


def find_table(sheet: Sheet) -> Table:
    """The header is the row without a date that names the most fields. The rows above it are titles."""
    first_rows = [cells for _, cells in sheet.rows[:HEADER_SEARCH_ROW_COUNT]]
    scores = [(0, 0) if holds_date(cells) else score_header_row(cells) for cells in first_rows]
    header_index = scores.index(max(scores))
    if max(scores)[0] < 2:
        # Too few known words to rely on: take the widest row of text above the first row of data.
        data_index = next(
            (i for i, cells in enumerate(first_rows) if len(cells) > 1 and holds_date(cells)), 1
        )
        if data_index == 0:
            return Table([""] * max(len(cells) for _, cells in sheet.rows), sheet.rows)
        header_index = max(range(data_index), key=lambda index: (scores[index][1], index))
    header_cells = first_rows[header_index]
    # A printed sheet repeats its header on each page.
    rows = [row for row in sheet.rows[header_index + 1 :] if row[1] != header_cells]
    headers = [format_cell(cell) for cell in header_cells]
    # A CSV row that is wider than its header has an unquoted delimiter, so only Excel's columns extend.
    width = max((len(cells) for _, cells in rows), default=0) if sheet.name else 0
    return Table(headers + [""] * (width - len(headers)), rows)


def choose_sheet_index(sheets: list[Sheet]) -> int:
    """Return the index of the first sheet that has a date column, or 0."""
    return next((i for i, sheet in enumerate(sheets) if "date" in suggest_fields(find_table(sheet))), 0)


def suggest_type_field(table: Table, column_index: int, has_item: bool) -> ImportField | None:
    words = {normalize_words(format_cell(cell)) for cell in table.list_examples(column_index)}
    if words <= KIND_WORDS:
        return None
    if has_item and words <= MOVEMENTS_BY_WORD.keys():
        return "movement"
    if words <= DIRECTIONS_BY_WORD.keys():
        return "direction"
    return match_header(table.headers[column_index])


def suggest_fields(table: Table) -> Fields:
    fields = [match_header(header) for header in table.headers]
    for index, header in enumerate(table.headers):
        if normalize_words(header) in TYPE_HEADERS:
            fields[index] = suggest_type_field(table, index, has_item="item" in fields)
    remove_repeated_fields(table, fields)
    remove_incomplete_details(fields)
    if "date" not in fields:
        suggest_date_column(table, fields)
    return fields


def remove_repeated_fields(table: Table, fields: Fields) -> None:
    """Leave each field to its best header. A second title, such as a description, becomes the text."""
    for field in set(fields) - set(REPEATABLE_FIELDS):
        if field is None:
            continue
        names = HEADERS[field]
        ranks = {
            index: names.index(name) if (name := normalize_words(header)) in names else len(names)
            for index, header in enumerate(table.headers)
            if fields[index] == field
        }
        for index in sorted(ranks, key=ranks.__getitem__)[1:]:
            fields[index] = "text" if field == "title" else None
    if "amount" in fields and ("cost" in fields or "income" in fields):
        replace_fields(fields, ("amount",), None)


def remove_incomplete_details(fields: Fields) -> None:
    """A movement needs an item and a quantity, and the details of a person need the person."""
    if "item" in fields and not any(field in fields for field in QUANTITY_FIELDS):
        replace_fields(fields, ("item",), "text" if "title" in fields else "title")
    if "item" not in fields:
        replace_fields(fields, ITEM_FIELDS, "text")
    if "person" not in fields:
        replace_fields(fields, ("organization",), "text" if "supplier" in fields else "supplier")
        replace_fields(fields, PERSON_FIELDS, "text")


def replace_fields(
    fields: Fields, replaced: tuple[ImportField, ...], replacement: ImportField | None
) -> None:
    fields[:] = [replacement if field in replaced else field for field in fields]


def suggest_date_column(table: Table, fields: Fields) -> None:
    for index, field in enumerate(fields):
        examples = table.list_examples(index)
        date_count = sum(isinstance(cell, str) and is_date(cell) for cell in examples)
        if field in (None, "time") and date_count > len(examples) / 2:
            fields[index] = "date"
            return
