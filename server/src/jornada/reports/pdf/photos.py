"""Rows of uncropped photos, each with its number and comment."""

from collections.abc import Iterator
from concurrent.futures import Executor
from dataclasses import dataclass

from jornada.reports import colors
from jornada.reports.entries import ReportEntry
from jornada.reports.images import fit_size, prepare_photo
from jornada.reports.pdf.document import Document, ImageFile, TextBlock
from jornada.reports.pdf.text import CAPTION, CAPTION_BOLD, measure_text, wrap_text

PHOTO_GAP = 10
CAPTION_GAP = 4
MIN_CELL_WIDTH = 230
MAX_HEIGHT_RATIO = 1.05
MISSING_PHOTO_HEIGHT = 60
# A longer comment is written under the row, where it can continue across pages.
MAX_CAPTION_LINE_COUNT = 6
# ReportLab holds the whole file in memory, so a report with more photos embeds smaller ones. Each edge
# divides the app's 2048 pixels, which lets a JPEG decode directly at that size.
PHOTO_EDGES_BY_MAX_COUNT = {12: 2048, 600: 1024}
SMALLEST_PHOTO_EDGE = 512


@dataclass(frozen=True)
class PhotoCell:
    label: str
    comment: str
    # None for a photo that has not been uploaded.
    image: ImageFile | None


def prepare_photos(
    document: Document, entries: list[ReportEntry], executor: Executor
) -> Iterator[ImageFile | None]:
    """Start decoding the photos of `entries` on `executor`, and return their files in order."""
    media_ids = [photo["id"] for entry in entries for photo in entry.photos]
    max_edge = next(
        (edge for max_count, edge in PHOTO_EDGES_BY_MAX_COUNT.items() if len(media_ids) <= max_count),
        SMALLEST_PHOTO_EDGE,
    )

    def store_photo(media_id: str) -> ImageFile | None:
        return document.store_image(prepare_photo(document.source.read_media(media_id), max_edge))

    return executor.map(store_photo, media_ids)


class PhotoGrid:
    def __init__(self, document: Document, cells: list[PhotoCell]) -> None:
        self.document = document
        column_count = int(document.width / MIN_CELL_WIDTH)
        self.cell_width = (document.width - PHOTO_GAP * (column_count - 1)) / column_count
        self.rows = [cells[start : start + column_count] for start in range(0, len(cells), column_count)]

    def get_first_row_height(self) -> float:
        return self.get_row_height(self.rows[0]) if self.rows else 0

    def write_rows(self) -> None:
        for row in self.rows:
            self.write_row(row)

    def write_row(self, row: list[PhotoCell]) -> None:
        document = self.document
        row_height = self.get_row_height(row)
        document.reserve_height(row_height)
        for index, cell in enumerate(row):
            self.draw_cell(cell, document.left + index * (self.cell_width + PHOTO_GAP))
        document.y += row_height + PHOTO_GAP
        for cell in row:
            if cell.comment.strip() and not self.wrap_caption(cell):
                document.write_paragraph(f"{cell.label} {cell.comment}", CAPTION)
                document.y += PHOTO_GAP

    def draw_cell(self, cell: PhotoCell, left: float) -> None:
        document = self.document
        width, height = self.get_image_size(cell)
        if cell.image:
            document.draw_image(cell.image, left, document.y, width, height)
        else:
            notice = document.source.labels["photo_unavailable"]
            document.fill_box(left, document.y, width, height, colors.TILE, radius=4)
            notice_left = left + (width - measure_text(notice, CAPTION)) / 2
            document.draw_text(notice, CAPTION, notice_left, document.y + (height - CAPTION.line_height) / 2)
        caption_blocks = [
            TextBlock([cell.label], CAPTION_BOLD, left),
            TextBlock(self.wrap_caption(cell), CAPTION, left + get_caption_indent(cell)),
        ]
        document.draw_blocks(caption_blocks, document.y + height + CAPTION_GAP)

    def get_image_size(self, cell: PhotoCell) -> tuple[float, float]:
        if cell.image is None:
            return self.cell_width, MISSING_PHOTO_HEIGHT
        max_height = self.cell_width * MAX_HEIGHT_RATIO
        return fit_size(cell.image.width, cell.image.height, self.cell_width, max_height)

    def get_row_height(self, row: list[PhotoCell]) -> float:
        return CAPTION_GAP + max(
            self.get_image_size(cell)[1] + max(len(self.wrap_caption(cell)), 1) * CAPTION.line_height
            for cell in row
        )

    def wrap_caption(self, cell: PhotoCell) -> list[str]:
        """Return the comment's lines, or none where they exceed `MAX_CAPTION_LINE_COUNT`."""
        lines = wrap_text(cell.comment, CAPTION, self.cell_width - get_caption_indent(cell))
        return lines if len(lines) <= MAX_CAPTION_LINE_COUNT else []


def get_caption_indent(cell: PhotoCell) -> float:
    return measure_text(f"{cell.label}  ", CAPTION_BOLD)
