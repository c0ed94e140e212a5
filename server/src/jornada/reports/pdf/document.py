"""Pages with a running header and footer, and a cursor that moves down them.

Positions are in points from the top left corner of the page.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4, LETTER, landscape
from reportlab.pdfgen.canvas import Canvas

from jornada.reports import colors
from jornada.reports.images import PreparedImage, fit_size
from jornada.reports.pdf.text import FOOTER, META, TextStyle, measure_text, shorten_text, wrap_text
from jornada.reports.source import ReportSource

# ASCII85 makes every image a quarter larger, and ReportLab encodes it in pure Python.
rl_config.useA85 = 0

MARGIN = 40.0
RUNNING_HEADER_HEIGHT = 38
FOOTER_HEIGHT = 58
RUNNING_LOGO_SIZE = (80, 20)
# The currencies of the countries that print on Letter paper.
LETTER_CURRENCIES = frozenset({"USD", "CAD", "MXN", "CLP", "COP", "CRC", "DOP", "GTQ", "PAB", "PHP", "VES"})


@dataclass(frozen=True)
class ImageFile:
    """ReportLab copies a JPEG that it gets by path, but decodes one that it gets as bytes."""

    path: Path
    width: int
    height: int


@dataclass(frozen=True)
class TextBlock:
    lines: Sequence[str]
    style: TextStyle
    # The right edge where `is_right_aligned`.
    x: float
    is_right_aligned: bool = False


class Document:
    def __init__(self, source: ReportSource, output_path: Path) -> None:
        self.source = source
        self.image_directory = output_path.parent
        page_size = LETTER if source.workspace.currency in LETTER_CURRENCIES else A4
        if source.design.orientation == "landscape":
            page_size = landscape(page_size)
        self.page_width, self.page_height = page_size
        self.left, self.right = MARGIN, self.page_width - MARGIN
        self.width = self.right - self.left
        self.bottom = self.page_height - FOOTER_HEIGHT
        self.body_height = self.bottom - MARGIN - RUNNING_HEADER_HEIGHT
        self.y = MARGIN
        self.page_count = 1
        self.canvas = Canvas(str(output_path), page_size, lang=source.design.language)
        self.canvas.setTitle(source.design.title)
        self.canvas.setAuthor(source.workspace.name)
        self.canvas.setSubject(source.describe_scope())
        self.canvas.setCreator("Jornada")
        self.logo = self.store_image(source.load_logo())

    @property
    def remaining_height(self) -> float:
        return self.bottom - self.y

    def store_image(self, image: PreparedImage | None) -> ImageFile | None:
        """Safe to call from any thread."""
        if image is None:
            return None
        path = self.image_directory / f"{uuid4()}.{image.extension}"
        path.write_bytes(image.data)
        return ImageFile(path, image.width, image.height)

    def reserve_height(self, height: float) -> None:
        """Start a page unless `height` fits this one. A block taller than any page starts where it is."""
        if self.remaining_height < height <= self.body_height:
            self.start_page()

    def start_page(self) -> None:
        self.end_page()
        self.page_count += 1
        self.canvas.doForm("running_header")
        self.y = MARGIN + RUNNING_HEADER_HEIGHT

    def end_page(self) -> None:
        # Forms are defined by `save`, when the page count is known.
        self.canvas.doForm("footer")
        self.canvas.doForm(f"page_number_{self.page_count}")
        self.canvas.showPage()

    def save(self) -> None:
        self.end_page()
        self.define_running_header()
        self.define_footers()
        self.canvas.save()

    def define_running_header(self) -> None:
        self.canvas.beginForm("running_header")
        logo_width, logo_height = RUNNING_LOGO_SIZE
        title = f"{self.source.design.title} · {self.source.describe_logbooks()}"
        self.draw_text(shorten_text(title, META, self.width - logo_width - 12), META, self.left, MARGIN - 2)
        if self.logo:
            width, height = fit_size(self.logo.width, self.logo.height, logo_width, logo_height)
            self.draw_image(self.logo, self.right - width, MARGIN + 4 - height / 2, width, height)
        self.draw_rule(MARGIN + 21)
        self.canvas.endForm()

    def define_footers(self) -> None:
        text_top = self.bottom + 20
        self.canvas.beginForm("footer")
        self.draw_rule(self.bottom + 13)
        workspace_name = shorten_text(self.source.workspace.name, FOOTER, self.width / 3)
        footer = shorten_text(f"{workspace_name} · {self.source.describe_generation()}", FOOTER, self.width)
        self.draw_text(footer, FOOTER, self.left, text_top)
        self.canvas.endForm()
        for page_number in range(1, self.page_count + 1):
            self.canvas.beginForm(f"page_number_{page_number}")
            label = self.source.labels["page"].format(number=page_number, count=self.page_count)
            self.draw_blocks([TextBlock([label], FOOTER, self.right, is_right_aligned=True)], text_top)
            self.canvas.endForm()

    def draw_blocks(self, blocks: Sequence[TextBlock], top: float) -> None:
        """Draw blocks of printable lines side by side, as one text object."""
        text_object = self.canvas.beginText()
        current_font, current_color = None, None
        for block in blocks:
            style = block.style
            if style.color != current_color:
                current_color = style.color
                text_object.setFillColor(HexColor(style.color))
            baseline = self.page_height - top - style.size * 1.07
            for line in block.lines:
                x = block.x - measure_text(line, style) if block.is_right_aligned else block.x
                text_object.setTextOrigin(x, baseline)
                runs = style.typeface.split_runs(line)
                for run_number, (font_name, text) in enumerate(runs, start=1):
                    if (font_name, style.size) != current_font:
                        current_font = (font_name, style.size)
                        text_object.setFont(font_name, style.size)
                    # Unlike `textOut`, `textLine` does not measure the text.
                    (text_object.textLine if run_number == len(runs) else text_object.textOut)(text)
                baseline -= style.line_height
        self.canvas.drawText(text_object)

    def draw_text(self, printable_line: str, style: TextStyle, x: float, top: float) -> None:
        self.draw_blocks([TextBlock([printable_line], style, x)], top)

    def write_paragraph(
        self, text: str, style: TextStyle, *, max_width: float | None = None, bar_color: str | None = None
    ) -> None:
        """Write `text` at the cursor, over as many pages as it needs, beside a bar of `bar_color`."""
        indent = 10 if bar_color else 0
        lines = wrap_text(text, style, (max_width or self.width) - indent)
        while lines:
            self.reserve_height(min(len(lines), 2) * style.line_height)
            line_count = max(int(self.remaining_height / style.line_height), 1)
            page_lines, lines = lines[:line_count], lines[line_count:]
            height = len(page_lines) * style.line_height
            self.draw_blocks([TextBlock(page_lines, style, self.left + indent)], self.y)
            if bar_color:
                self.fill_box(self.left, self.y, 2, height, bar_color)
            self.y += height

    def draw_rule(self, y: float, color: str = colors.BORDER, thickness: float = 0.6) -> None:
        self.fill_box(self.left, y, self.width, thickness, color)

    def fill_box(
        self, x: float, top: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        self.canvas.setFillColor(HexColor(color))
        bottom = self.page_height - top - height
        if radius:
            self.canvas.roundRect(x, bottom, width, height, radius, stroke=0, fill=1)
        else:
            self.canvas.rect(x, bottom, width, height, stroke=0, fill=1)

    def outline_box(self, x: float, top: float, width: float, height: float, radius: float) -> None:
        self.canvas.setStrokeColor(HexColor(colors.BORDER))
        self.canvas.setLineWidth(0.8)
        self.canvas.roundRect(x, self.page_height - top - height, width, height, radius)

    def draw_image(self, image: ImageFile, x: float, top: float, width: float, height: float) -> None:
        self.canvas.drawImage(str(image.path), x, self.page_height - top - height, width, height)

    def add_bookmark(self, title: str, level: int = 0) -> None:
        key = str(uuid4())
        self.canvas.bookmarkHorizontalAbsolute(key, self.page_height - self.y)
        self.canvas.addOutlineEntry(title, key, level)
