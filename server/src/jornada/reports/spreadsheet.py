"""Writes styled tables with openpyxl's write-only mode, keeping users' text as text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.drawing.image import Image
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter

from jornada.reports import colors
from jornada.reports.images import PreparedImage, fit_size
from jornada.reports.schemas import ReportDesign

CellValue = str | int | Decimal | datetime | None

MAX_SHEET_NAME_LENGTH = 31
HEADER_ROW_NUMBER = 5
LOGO_BOX_PIXELS = (180, 72)
DATE_FORMAT = "d mmm yyyy hh:mm"
GENERAL_FORMAT = "General"
AMOUNT_FORMAT = "#,##0.00"
# XML cannot hold these characters, so the file format spells them `_x000B_`. Text that already looks
# like such an escape has its underscore escaped.
UNWRITABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")
RESERVED_SHEET_CHARACTERS = re.compile(r"[\\/*?:\[\]\x00-\x1f\ufffe\uffff\U00010000-\U0010ffff]")


@dataclass(frozen=True)
class SheetColumn:
    header: str
    # In characters.
    width: int
    # None for text.
    number_format: str | None = None


def escape_text(text: str) -> str:
    return UNWRITABLE_CHARACTERS.sub(lambda match: f"_x{ord(match[0]):04X}_", text)


def sanitize_sheet_name(text: str) -> str:
    name = " ".join(RESERVED_SHEET_CHARACTERS.sub(" ", text).split())[:MAX_SHEET_NAME_LENGTH].strip("' ")
    # Excel reserves this name for its change tracking.
    return f"{name} 1" if name.lower() == "history" else name


def create_fill(color: str) -> PatternFill:
    return PatternFill("solid", fgColor=f"FF{color[1:]}")


def create_font(color: str, size: int = 11, *, is_bold: bool = False) -> Font:
    return Font(name="Calibri", size=size, bold=is_bold, color=f"FF{color[1:]}")


def needs_cell(column: SheetColumn, value: CellValue) -> bool:
    """Return whether openpyxl would misread or misformat `value`. It writes a bare value much faster."""
    if isinstance(value, str):
        return value[0] in "=#" or "_x" in value or not value.isprintable()
    return column.number_format != GENERAL_FORMAT


def set_cell_value(cell: Cell, value: CellValue) -> Cell:
    if isinstance(value, str):
        cell.value = escape_text(value)
        # openpyxl would store `=1+1` as a formula and `#N/A` as an error.
        cell.data_type = "s"
    else:
        cell.value = value
    return cell


class TableSheet:
    """A sheet with three title rows, a frozen header with filters, and rows appended one by one."""

    def __init__(
        self, workbook: Workbook, name: str, columns: Sequence[SheetColumn], *, wraps_text: bool = True
    ) -> None:
        self.sheet = workbook.create_sheet(name)
        self.wraps_text = wraps_text
        self.columns = columns
        self.row_count = 0
        # One styled cell per column is reused for every row, because assigning a style is slow.
        self.body_cells = [self.create_body_cell(column) for column in columns]

    def write_heading(self, design: ReportDesign, title: str, subtitle: str, note: str) -> None:
        self.configure_sheet(design)
        for text, font in (
            (title, create_font(colors.TEXT, 18, is_bold=True)),
            (subtitle, create_font(colors.SECONDARY, 12)),
            (note, create_font(colors.MUTED, 10)),
        ):
            self.sheet.append([self.create_cell(text, font)])
        self.sheet.append([])
        header_font = create_font(colors.get_contrasting_color(design.header_color), is_bold=True)
        cells = [self.create_cell(column.header, header_font) for column in self.columns]
        for cell in cells:
            cell.fill = create_fill(design.header_color)
            cell.alignment = Alignment(vertical="center")
        self.sheet.append(cells)
        self.row_count = HEADER_ROW_NUMBER

    def configure_sheet(self, design: ReportDesign) -> None:
        for index, column in enumerate(self.columns, start=1):
            # The filter button covers the end of the header.
            width = max(column.width, len(column.header) + 4)
            self.sheet.column_dimensions[get_column_letter(index)].width = width
        self.sheet.row_dimensions[1].height = 28
        self.sheet.row_dimensions[HEADER_ROW_NUMBER].height = 24
        self.sheet.freeze_panes = f"A{HEADER_ROW_NUMBER + 1}"
        self.sheet.print_title_rows = f"{HEADER_ROW_NUMBER}:{HEADER_ROW_NUMBER}"
        self.sheet.page_setup.orientation = design.orientation
        self.sheet.page_setup.fitToHeight = 0
        self.sheet.sheet_properties.pageSetUpPr.fitToPage = True

    def add_logo(self, logo: PreparedImage, heading_width: int) -> None:
        """Place `logo` in the first column that starts past `heading_width` characters."""
        image = Image(BytesIO(logo.data))
        image.width, image.height = map(int, fit_size(logo.width, logo.height, *LOGO_BOX_PIXELS))
        column_number, offset = 1, 0.0
        while offset < heading_width:
            offset += self.sheet.column_dimensions[get_column_letter(column_number)].width
            column_number += 1
        self.sheet.add_image(image, f"{get_column_letter(column_number)}1")

    def append_row(self, values: Sequence[CellValue]) -> None:
        row: list[CellValue | Cell] = []
        for column, cell, value in zip(self.columns, self.body_cells, values, strict=True):
            if value is None or value == "":
                row.append(None)
            elif self.wraps_text or needs_cell(column, value):
                row.append(set_cell_value(cell, value))
            else:
                row.append(value)
        self.sheet.append(row)
        self.row_count += 1

    def end_table(self) -> None:
        """Put the filter on the rows so far. The empty row keeps totals out of sorting and filtering."""
        last_column = get_column_letter(len(self.columns))
        self.sheet.auto_filter.ref = f"A{HEADER_ROW_NUMBER}:{last_column}{self.row_count}"
        self.sheet.append([])

    def append_total_row(self, values: Sequence[CellValue]) -> None:
        cells = [self.create_cell(value, create_font(colors.TEXT, is_bold=True)) for value in values]
        for cell in cells:
            cell.fill = create_fill(colors.TOTAL_ROW)
            cell.number_format = AMOUNT_FORMAT
        self.sheet.append(cells)

    def create_cell(self, value: CellValue, font: Font) -> Cell:
        cell = set_cell_value(WriteOnlyCell(self.sheet), value)
        cell.font = font
        return cell

    def create_body_cell(self, column: SheetColumn) -> Cell:
        cell = WriteOnlyCell(self.sheet)
        horizontal = "left" if column.number_format == DATE_FORMAT else None
        if self.wraps_text:
            cell.alignment = Alignment(horizontal, vertical="top", wrap_text=column.number_format is None)
        cell.number_format = column.number_format or GENERAL_FORMAT
        return cell
