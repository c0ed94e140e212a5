"""A table whose header repeats on every page, and whose rows continue across pages."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace

from jornada.reports import colors
from jornada.reports.pdf.document import Document, TextBlock
from jornada.reports.pdf.text import TextStyle, measure_text, wrap_text

# Tried in order, until the columns fit the page.
FONT_SIZES = (8.5, 8, 7.5, 7, 6.5, 6)
# In multiples of the font size.
HORIZONTAL_PADDING = 0.7
VERTICAL_PADDING = 0.65
MIN_WRAPPED_WIDTH = 8
# Only the longest values of a column are measured.
MEASURED_VALUE_COUNT = 20
# A row with more lines continues on the next page instead of leaving a gap.
MAX_UNBROKEN_LINE_COUNT = 8


@dataclass(frozen=True)
class TableColumn:
    header: str
    # The share of spare width that the column takes. 0 for numbers and dates, which do not wrap.
    weight: float = 0
    is_right_aligned: bool = False


class Table:
    def __init__(
        self, document: Document, columns: Sequence[TableColumn], rows: Sequence[Sequence[str]]
    ) -> None:
        """Lay out `columns` to suit `rows`, which the caller then writes."""
        self.document = document
        self.columns = columns
        font_size, self.widths = choose_layout(columns, rows, document.width)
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

    def write_row(self, cells: Sequence[str], flagged_indexes: Collection[int] = ()) -> None:
        styles = [self.style] * len(cells)
        for index in flagged_indexes:
            styles[index] = replace(self.bold_style, color=colors.DANGER)
        blocks = self.build_blocks(cells, styles)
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


def measure_column(header: str, values: Sequence[str]) -> tuple[float, float]:
    """Return the unpadded widths of `header` and of the widest line in `values`, at font size 1."""
    bold_style, style = TextStyle(1, is_bold=True), TextStyle(1)
    longest_values = sorted(values, key=len, reverse=True)[:MEASURED_VALUE_COUNT]
    lines = (line for value in longest_values for line in wrap_text(value[:500], style, float("inf")))
    # The allowance covers a flagged cell, which is bold.
    value_width = max((measure_text(line, style) * 1.05 for line in lines), default=0)
    return measure_text(header, bold_style) * 1.01, value_width


def choose_layout(
    columns: Sequence[TableColumn], rows: Sequence[Sequence[str]], table_width: float
) -> tuple[float, list[float]]:
    """Return the largest font size at which `columns` fit `table_width`, and the column widths."""
    min_widths, natural_widths = [], []
    for index, column in enumerate(columns):
        header_width, value_width = measure_column(column.header, [row[index] for row in rows])
        min_value_width = min(value_width, MIN_WRAPPED_WIDTH) if column.weight else value_width
        min_widths.append(max(header_width, min_value_width) + 2 * HORIZONTAL_PADDING)
        natural_widths.append(max(header_width, value_width) + 2 * HORIZONTAL_PADDING)
    font_size = next((size for size in FONT_SIZES if sum(min_widths) * size <= table_width), FONT_SIZES[-1])
    weights = [column.weight for column in columns]
    widths = distribute_width(min_widths, natural_widths, weights, table_width / font_size)
    return font_size, [width * font_size for width in widths]


def distribute_width(
    min_widths: list[float], natural_widths: list[float], weights: list[float], total_width: float
) -> list[float]:
    """Grow columns by weight up to their natural widths, then scale all of them to `total_width`."""
    widths = list(min_widths)
    for _ in widths:
        growing_indexes = [index for index, width in enumerate(widths) if width < natural_widths[index]]
        spare_width = max(total_width - sum(widths), 0)
        total_weight = sum(weights[index] for index in growing_indexes)
        for index in growing_indexes:
            share = spare_width * weights[index] / total_weight
            widths[index] = min(widths[index] + share, natural_widths[index])
    return [width * total_width / sum(widths) for width in widths]
