"""Rows of uncropped photos, each with its number and comment."""

from collections.abc import Iterator
from concurrent.futures import Executor
from dataclasses import dataclass

from jornada.reports import colors
from jornada.reports.entries import ReportEntry
from jornada.reports.images import fit_size, prepare_photo
from jornada.reports.pdf.document import Document, ImageFile, TextBlock
from jornada.reports.pdf.text import CAPTION, CAPTION_BOLD, measure_text, wrap_text
from jornada.reports.scope import MAX_REPORT_PHOTO_COUNT

PHOTO_GAP = 10
CAPTION_GAP = 4
MIN_ROW_HEIGHT = 160
MAX_ROW_HEIGHT = 200
# A narrower image still gets a cell that is wide enough for its caption.
MIN_ASPECT_RATIO = 0.55
# A longer comment is written under the row, where it can continue across pages.
MAX_CAPTION_LINE_COUNT = 6
# ReportLab holds the whole file in memory, so a report with more photos embeds smaller ones. Each edge
# divides the app's 2048 pixels, which lets a JPEG decode directly at that size.
PHOTO_ENCODINGS = [
    # The largest photo count, the long edge in pixels, and the JPEG quality.
    (12, 2048, 80),
    (200, 1024, 80),
    (600, 1024, 55),
    (MAX_REPORT_PHOTO_COUNT, 512, 60),
]


@dataclass(frozen=True)
class PhotoCell:
    label: str
    comment: str
    # None for a photo that has not been uploaded.
    image: ImageFile | None

    @property
    def aspect_ratio(self) -> float:
        return max(self.image.width / self.image.height, MIN_ASPECT_RATIO) if self.image else 1

    @property
    def caption_indent(self) -> float:
        return measure_text(f"{self.label}  ", CAPTION_BOLD)


def prepare_photos(
    document: Document, entries: list[ReportEntry], executor: Executor
) -> Iterator[ImageFile | None]:
    """Start decoding the photos of `entries` on `executor`, and return their files in order."""
    media_ids = [photo["id"] for entry in entries for photo in entry.photos]
    max_edge, quality = next(
        (edge, quality) for max_count, edge, quality in PHOTO_ENCODINGS if len(media_ids) <= max_count
    )

    def store_photo(media_id: str) -> ImageFile | None:
        return document.store_image(prepare_photo(document.source.read_media(media_id), max_edge, quality))

    return executor.map(store_photo, media_ids)


@dataclass(frozen=True)
class PhotoRow:
    """Photos of one height, side by side."""

    cells: list[PhotoCell]
    image_height: float

    @property
    def height(self) -> float:
        line_count = max(1, *(len(self.wrap_caption(cell)) for cell in self.cells))
        return self.image_height + CAPTION_GAP + line_count * CAPTION.line_height

    def get_cell_width(self, cell: PhotoCell) -> float:
        return self.image_height * cell.aspect_ratio

    def wrap_caption(self, cell: PhotoCell) -> list[str]:
        """Return the comment's lines, or none where they exceed `MAX_CAPTION_LINE_COUNT`."""
        lines = wrap_text(cell.comment, CAPTION, self.get_cell_width(cell) - cell.caption_indent)
        return lines if len(lines) <= MAX_CAPTION_LINE_COUNT else []


def arrange_photos(cells: list[PhotoCell], width: float) -> list[PhotoRow]:
    """Fill each row of `width` with as many photos as stay at least `MIN_ROW_HEIGHT` high."""

    def get_filling_height(row_cells: list[PhotoCell]) -> float:
        return (width - PHOTO_GAP * (len(row_cells) - 1)) / sum(cell.aspect_ratio for cell in row_cells)

    groups: list[list[PhotoCell]] = []
    for cell in cells:
        if groups and get_filling_height([*groups[-1], cell]) >= MIN_ROW_HEIGHT:
            groups[-1].append(cell)
        else:
            groups.append([cell])
    return [PhotoRow(group, min(get_filling_height(group), MAX_ROW_HEIGHT)) for group in groups]


def write_photo_row(document: Document, row: PhotoRow) -> None:
    document.reserve_height(row.height)
    left = document.left
    for cell in row.cells:
        draw_photo(document, cell, left, row.get_cell_width(cell), row.image_height)
        caption_blocks = [
            TextBlock([cell.label], CAPTION_BOLD, left),
            TextBlock(row.wrap_caption(cell), CAPTION, left + cell.caption_indent),
        ]
        document.draw_blocks(caption_blocks, document.y + row.image_height + CAPTION_GAP)
        left += row.get_cell_width(cell) + PHOTO_GAP
    document.y += row.height + PHOTO_GAP
    for cell in row.cells:
        if cell.comment.strip() and not row.wrap_caption(cell):
            document.write_paragraph(f"{cell.label} {cell.comment}", CAPTION)
            document.y += PHOTO_GAP


def draw_photo(document: Document, cell: PhotoCell, left: float, width: float, height: float) -> None:
    if cell.image:
        size = fit_size(cell.image.width, cell.image.height, width, height)
        document.draw_image(cell.image, left, document.y, *size)
    else:
        notice = document.source.labels["photo_unavailable"]
        document.fill_box(left, document.y, width, height, colors.TILE, radius=4)
        notice_left = left + (width - measure_text(notice, CAPTION)) / 2
        document.draw_text(notice, CAPTION, notice_left, document.y + (height - CAPTION.line_height) / 2)
