"""Reads the cells of an Excel or CSV file, without interpreting them."""

import csv
import re
import warnings
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from datetime import date, time, timedelta
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from jornada.errors import ApiError, ErrorCode
from jornada.limits import MAX_FILE_BYTES, MAX_IMPORT_ROW_COUNT, MEGABYTE
from jornada.reports.labels import LABELS

# Text or an Excel number; a blank cell is the empty text. An Excel date or time is its ISO text.
Cell = str | float
# The row's number, as a spreadsheet shows it, and its cells up to the last one with a value.
Row = tuple[int, list[Cell]]

ZIP_SIGNATURE = b"PK\x03\x04"
# Excel 97-2003 workbooks and password-protected ones.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = "\t;,|"
DELIMITER_SAMPLE_ROW_COUNT = 100
MAX_COLUMN_COUNT = 200
# With room for the title, header and total rows.
MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 1000
MAX_UNCOMPRESSED_BYTES = 400 * MEGABYTE
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")

csv.field_size_limit(MAX_FILE_BYTES)


@dataclass
class Sheet:
    name: str
    # Without the empty rows.
    rows: list[Row]


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the sheets of `content` that have values. A CSV file is one sheet without a name."""
    if len(content) > MAX_FILE_BYTES:
        raise build_size_error()
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise ApiError(
            ErrorCode.IMPORT_UNREADABLE,
            "The workbook is an old .xls file or has a password. Save it as .xlsx, without a password.",
        )
    sheets = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else [read_csv(content)]
    if not any(sheet.rows for sheet in sheets):
        raise ApiError(ErrorCode.IMPORT_EMPTY, "The file has no rows.")
    return [sheet for sheet in sheets if sheet.rows]


def build_size_error() -> ApiError:
    megabyte_count = MAX_FILE_BYTES // MEGABYTE
    return ApiError(
        ErrorCode.IMPORT_TOO_LARGE,
        f"The file exceeds {MAX_IMPORT_ROW_COUNT} rows, {MAX_COLUMN_COUNT} columns or {megabyte_count} MB. "
        "Split it into smaller files.",
    )


def collect_rows(rows: Iterable[list[Cell]]) -> list[Row]:
    collected_rows = []
    for row_number, cells in enumerate(rows, start=1):
        while cells and cells[-1] == "":
            cells.pop()
        if cells:
            collected_rows.append((row_number, cells))
        if len(cells) > MAX_COLUMN_COUNT or len(collected_rows) > MAX_SHEET_ROW_COUNT:
            raise build_size_error()
    return collected_rows


def read_csv(content: bytes) -> Sheet:
    encoding_error = ApiError(
        ErrorCode.IMPORT_NOT_UTF8,
        'The file is not UTF-8 text, or has NUL bytes. Save it as "CSV UTF-8" or as .xlsx.',
    )
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise encoding_error from None
    if "\x00" in text:
        raise encoding_error
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
    return Sheet("", collect_rows(iterate_csv_rows(text, delimiter)))


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Return how many of the first rows share a width of two cells or more, and that width."""
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    rows = islice(filter(None, reader), DELIMITER_SAMPLE_ROW_COUNT)
    width_counts = Counter(len(row) for row in rows if len(row) > 1)
    return max(((count, width) for width, count in width_counts.items()), default=(0, 0))


def iterate_csv_rows(text: str, delimiter: str) -> Iterator[list[Cell]]:
    # A quote that is never closed would silently take the rest of the file into one cell, and this mark too.
    end_mark = "\x00"
    lines = StringIO(f"{text}\n{end_mark}", newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    for row_number, row in enumerate(reader, start=1):
        if row == [end_mark]:
            return
        if row and row[-1].endswith(end_mark):
            raise ApiError(
                ErrorCode.IMPORT_UNCLOSED_QUOTE,
                f'Row {row_number} opens a quote (") that is never closed. Close or remove it.',
                row_number=row_number,
            )
        yield [cell.strip() for cell in row]


def read_workbook(content: bytes) -> list[Sheet]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise build_size_error()
        # openpyxl warns of each style and extension that it does not read.
        with warnings.catch_warnings(action="ignore"):
            sheets = read_worksheets(content)
    except ApiError:
        raise
    except Exception as error:
        # A damaged workbook raises whatever the ZIP or XML parser raises.
        message = f"The file is not a readable .xlsx workbook ({type(error).__name__}). Save it as .xlsx."
        raise ApiError(ErrorCode.IMPORT_UNREADABLE, message) from error
    restore_long_texts(sheets)
    return sheets


def read_worksheets(content: bytes) -> list[Sheet]:
    sheets = []
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == "visible":
                # Some programs declare a wrong size, which would cut the sheet.
                worksheet.reset_dimensions()
                rows = (convert_values(values) for values in worksheet.iter_rows(values_only=True))
                sheets.append(Sheet(worksheet.title, collect_rows(rows)))
    return sheets


def convert_values(values: Sequence[object]) -> list[Cell]:
    return ["" if value is None else convert_value(value) for value in values]


def convert_value(value: object) -> Cell:
    match value:
        case str():
            text = UNSTORABLE_CHARACTERS.sub("", unescape(value) if "_x" in value else value)
            return "" if text.isspace() else text
        case bool():
            return str(value).upper()
        case int() | float():
            return float(value)
        case date() | time():
            return value.isoformat()
        case timedelta():
            return str(timedelta(seconds=round(value.total_seconds())))
    return str(value)


def format_cell(cell: Cell) -> str:
    """Return trimmed text. A number gets Excel's 15 significant digits, which hides binary rounding."""
    return cell.strip() if isinstance(cell, str) else f"{cell:.15g}"


def restore_long_texts(sheets: list[Sheet]) -> None:
    """Rejoin the texts that Jornada's Excel report continues on its sheet of long texts."""
    for labels in LABELS.values():
        if len(sheets) < 2 or sheets[-1].name != labels["long_texts"]:
            continue
        cells_by_row_number = dict(sheets[0].rows)
        header = next((cells for _, cells in sheets[0].rows if len(cells) > 1), [])
        for _, part in sheets[-1].rows:
            match part:
                case [float() as row_number, _, column_name, str() as text] if column_name in header:
                    cells, index = cells_by_row_number.get(int(row_number), []), header.index(column_name)
                    if index < len(cells):
                        cells[index] = str(cells[index]).removesuffix(labels["continued"]) + text
