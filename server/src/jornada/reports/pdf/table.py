"""A table whose header repeats on every page, and whose rows continue across pages."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace

from jornada.reports import colors
from jornada.reports.pdf.document import Document, TextBlock
from jornada.reports.pdf.text import TextStyle, measure_text, wrap_text

# Tried in order, until the columns fit the page.
FONT_SIZES = (9, 8.5, 8)
# In multiples of the font size.
HORIZONTAL_PADDING = 0.7
VERTICAL_PADDING = 0.65
MIN_WRAPPED_WIDTH = 6
# Only the longest values of a column are measured.
MEASURED_VALUE_COUNT = 20
# A row with more lines continues on the next page instead of leaving a gap.
MAX_UNBROKEN_LINE_COUNT = 8


@dataclass(frozen=True)
class TableColumn:
    header: str
    # The share of spare width that the column takes. 0 for numbers and dates, which do not wrap.
    weight: float
    is_right_aligned: bool
    # Padded, in multiples of the font size. At its natural width no value wraps.
    min_width: float
    natural_width: float


class Table:
    def __init__(self, document: Document, columns: Sequence[TableColumn]) -> None:
        self.document = document
        self.columns = columns
        font_size = find_font_size(columns, document.width) or FONT_SIZES[-1]
        self.widths = [width * font_size for width in distribute_width(columns, document.width / font_size)]
        self.header_color = document.source.design.header_color
        self.style = TextStyle(font_size)
        self.bold_style = TextStyle(font_size, is_bold=True)
        self.horizontal_padding = font_size * HORIZONTAL_PADDING
        self.vertical_padding = font_size * VERTICAL_PADDING

    def write_header(self) -> None:
        style = replace(self.bold_style, color=colors.get_contrasting_color(self.header_color))
        blocks = self.build_blocks([column.header for column in self.columns], [style] * len(self.columns))
        self.document.reserve_height(self.get_row_height(count_lines(blocks)) + self.get_row_height(2))
        self.draw_row(blocks, self.header_color)

    def write_row(
        self, cells: Sequence[str], *, note: str = "", flagged_indexes: Collection[int] = ()
    ) -> None:
        """Write `cells`, and under them `note` across the table's width."""
        styles = [self.style] * len(cells)
        for index in flagged_indexes:
            styles[index] = replace(self.bold_style, color=colors.DANGER)
        blocks = self.build_blocks(cells, styles)
        if note:
            blocks.append(self.build_note_block(note, count_lines(blocks)))
        self.reserve_lines(min(count_lines(blocks), MAX_UNBROKEN_LINE_COUNT))
        while self.get_row_height(count_lines(blocks)) > self.document.remaining_height:
            text_height = self.document.remaining_height - 2 * self.vertical_padding
            line_count = int(text_height / self.style.line_height)
            self.draw_row([replace(block, lines=block.lines[:line_count]) for block in blocks])
            blocks = [replace(block, lines=block.lines[line_count:]) for block in blocks]
            self.start_page()
        self.draw_row(blocks)

    def write_total_row(self, description: str, value: str) -> None:
        document, style, padding = self.document, self.bold_style, self.horizontal_padding
        value_lines = wrap_text(value, style, document.width)
        description_width = document.width - measure_text(value_lines[0], style) - 4 * padding
        blocks = [
            TextBlock(wrap_text(description, style, description_width), style, document.left + padding),
            TextBlock(value_lines, style, document.right - padding, is_right_aligned=True),
        ]
        self.reserve_lines(count_lines(blocks))
        self.draw_row(blocks, colors.TOTAL_ROW)

    def reserve_lines(self, line_count: int) -> None:
        if self.get_row_height(line_count) > self.document.remaining_height:
            self.start_page()

    def start_page(self) -> None:
        self.document.start_page()
        self.write_header()

    def get_row_height(self, line_count: int) -> float:
        return line_count * self.style.line_height + 2 * self.vertical_padding

    def build_blocks(self, cells: Sequence[str], styles: Sequence[TextStyle]) -> list[TextBlock]:
        blocks = []
        left, padding = self.document.left, self.horizontal_padding
        for text, style, column, width in zip(cells, styles, self.columns, self.widths, strict=True):
            if text:
                x = left + width - padding if column.is_right_aligned else left + padding
                lines = wrap_text(text, style, width - 2 * padding)
                blocks.append(TextBlock(lines, style, x, column.is_right_aligned))
            left += width
        return blocks

    def build_note_block(self, note: str, cell_line_count: int) -> TextBlock:
        style, padding = replace(self.style, color=colors.MUTED), self.horizontal_padding
        lines = wrap_text(note, style, self.document.width - 2 * padding)
        return TextBlock([""] * cell_line_count + lines, style, self.document.left + padding)

    def draw_row(self, blocks: list[TextBlock], fill_color: str | None = None) -> None:
        document = self.document
        height = self.get_row_height(count_lines(blocks))
        if fill_color:
            document.fill_box(document.left, document.y, document.width, height, fill_color)
        else:
            document.draw_rule(document.y + height - 0.6)
        document.draw_blocks(blocks, document.y + self.vertical_padding)
        document.y += height


def count_lines(blocks: Sequence[TextBlock]) -> int:
    return max([1, *(len(block.lines) for block in blocks)])


def create_column(
    header: str, values: Sequence[str], weight: float = 0, is_right_aligned: bool = False
) -> TableColumn:
    longest_values = sorted(values, key=len, reverse=True)[:MEASURED_VALUE_COUNT]
    style = TextStyle(1)
    lines = (line for value in longest_values for line in wrap_text(value[:500], style, float("inf")))
    # The allowances cover a flagged cell, which is bold, and rounding.
    value_width = max((measure_text(line, style) * 1.05 for line in lines), default=0)
    header_width = measure_text(header, TextStyle(1, is_bold=True)) * 1.01
    min_value_width = min(value_width, MIN_WRAPPED_WIDTH + 2 * weight) if weight else value_width
    return TableColumn(
        header,
        weight,
        is_right_aligned,
        min_width=max(header_width, min_value_width) + 2 * HORIZONTAL_PADDING,
        natural_width=max(header_width, value_width) + 2 * HORIZONTAL_PADDING,
    )


def find_font_size(columns: Collection[TableColumn], table_width: float) -> float | None:
    """Return the largest font size at which `columns` fit `table_width`, or None."""
    min_width = sum(column.min_width for column in columns)
    return next((size for size in FONT_SIZES if min_width * size <= table_width), None)


def distribute_width(columns: Sequence[TableColumn], total_width: float) -> list[float]:
    """Grow columns by weight up to their natural widths, then scale all of them to `total_width`."""
    widths = [column.min_width for column in columns]
    for _ in columns:
        growing_columns = {
            index: column for index, column in enumerate(columns) if widths[index] < column.natural_width
        }
        spare_width = max(total_width - sum(widths), 0)
        total_weight = sum(column.weight for column in growing_columns.values())
        for index, column in growing_columns.items():
            share = spare_width * column.weight / total_weight
            widths[index] = min(widths[index] + share, column.natural_width)
    return [width * total_width / sum(widths) for width in widths]
