"""Text styles, measurement and line breaking. Text is never parsed as markup."""

from dataclasses import dataclass

from jornada.reports import colors
from jornada.reports.pdf.fonts import Typeface, get_typeface

LINE_HEIGHT_RATIO = 1.42


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str = colors.TEXT
    is_bold: bool = False

    @property
    def typeface(self) -> Typeface:
        return get_typeface(self.is_bold)

    @property
    def line_height(self) -> float:
        return self.size * LINE_HEIGHT_RATIO


TITLE = TextStyle(22, is_bold=True)
SUBTITLE = TextStyle(11, colors.SECONDARY)
SECTION_TITLE = TextStyle(14, is_bold=True)
ENTRY_TITLE = TextStyle(12.5, is_bold=True)
BODY = TextStyle(10)
BODY_BOLD = TextStyle(10, is_bold=True)
NOTE = TextStyle(9.5, colors.SECONDARY)
META = TextStyle(9, colors.MUTED)
META_BOLD = TextStyle(9, colors.MUTED, is_bold=True)
CAPTION = TextStyle(8.5, colors.MUTED)
CAPTION_BOLD = TextStyle(8.5, colors.SECONDARY, is_bold=True)
FOOTER = TextStyle(7.5, colors.MUTED)


def measure_text(text: str, style: TextStyle) -> float:
    return sum(map(style.typeface.widths.__getitem__, text)) * style.size


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[str]:
    """Return all of `text` as printable lines that fit `max_width`."""
    lines = []
    for paragraph in text.strip().splitlines():
        printable_paragraph = style.typeface.to_printable(paragraph)
        if measure_text(printable_paragraph, style) <= max_width:
            lines.append(printable_paragraph)
        else:
            lines.extend(wrap_paragraph(printable_paragraph, style, max_width))
    return lines


def wrap_paragraph(paragraph: str, style: TextStyle, max_width: float) -> list[str]:
    """Break after the last space that fits, or within a word that is wider than a line."""
    character_widths = style.typeface.widths
    max_unit_width = max_width / style.size
    lines = []
    line_start, line_width = 0, 0.0
    for index, character in enumerate(paragraph):
        line_width += character_widths[character]
        if line_width > max_unit_width and index > line_start and character != " ":
            next_start = paragraph.rfind(" ", line_start, index) + 1 or index
            lines.append(paragraph[line_start:next_start].rstrip())
            line_start = next_start
            line_width = sum(map(character_widths.__getitem__, paragraph[line_start : index + 1]))
    lines.append(paragraph[line_start:])
    return lines


def shorten_text(text: str, style: TextStyle, max_width: float) -> str:
    """Return the first line of `text`, with an ellipsis where more follows. For text that is repeated."""
    lines = wrap_text(text, style, max_width - measure_text("…", style)) or [""]
    return lines[0] + ("…" if len(lines) > 1 else "")
