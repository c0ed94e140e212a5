"""One section per entry, with what the table does not show."""

from collections.abc import Collection, Iterator
from itertools import islice

from jornada.reports import colors
from jornada.reports.cell_texts import TEXT_GETTERS
from jornada.reports.entries import ReportEntry
from jornada.reports.formatting import format_duration
from jornada.reports.pdf.columns import PDF_COLUMNS
from jornada.reports.pdf.document import Document, ImageFile
from jornada.reports.pdf.photos import PhotoCell, PhotoRow, arrange_photos, write_photo_row
from jornada.reports.pdf.signatures import MIN_CARD_HEIGHT, write_signature
from jornada.reports.pdf.text import (
    BODY,
    CAPTION_BOLD,
    ENTRY_TITLE,
    META,
    NOTE,
    SECTION_TITLE,
    shorten_text,
    wrap_text,
)
from jornada.reports.source import ReportSource
from jornada.reports.template_schemas import ReportColumn

SECTION_GAP = 14
BLOCK_GAP = 8
# A heading stays on the page of its first photos, unless more text than this comes between them.
MAX_KEPT_LINE_COUNT = 6
# Lines across a landscape page are too long to read.
MAX_TEXT_WIDTH = 600
FACT_COLUMNS: list[ReportColumn] = ["item", "quantity", "person", "progress", "supplier", "amount"]


def has_details(source: ReportSource, entry: ReportEntry, table_columns: Collection[ReportColumn]) -> bool:
    return bool(
        (entry.content["text"].strip() and "text" not in table_columns)
        or (entry.photos and source.format == "pdf_photos")
        or entry.signatures
        or list_notes(source, entry)
    )


def list_notes(source: ReportSource, entry: ReportEntry) -> list[tuple[str, str]]:
    """Return the heading and text of each clip, file and comment."""
    labels = source.labels
    notes = []
    for clip in entry.list_attachments("audio"):
        text = "\n".join([entry.get_transcript(clip) or labels["no_transcript"], clip["comment"]])
        notes.append((f"{labels['audio']} · {format_duration(clip['duration_ms'])}", text))
    for file in entry.list_attachments("file"):
        notes.append((f"{labels['file']} · {file['file_name']}", file["comment"]))
    for comment in entry.comments:
        time = source.formatter.format_timestamp(source.to_workspace_time(comment.created_at))
        notes.append((f"{source.get_member_name(comment.author_id)} · {time}", comment.text))
    return notes


def describe_origin(source: ReportSource, entry: ReportEntry) -> str:
    parts = [
        source.formatter.format_timestamp(entry.local_timestamp, "long_date_pattern"),
        "" if source.scope.logbook_name else source.get_logbook_name(entry.logbook_id),
        source.get_member_name(entry.author_id),
        TEXT_GETTERS["tags"](source, entry),
    ]
    return " · ".join(filter(None, parts))


def describe_facts(source: ReportSource, entry: ReportEntry) -> str:
    """Return the entry's figures. A template with its own columns decides which of them are disclosed."""
    names = [name for name in FACT_COLUMNS if name in (source.design.columns or FACT_COLUMNS)]
    values = {name: PDF_COLUMNS[name].get_text(source, entry) for name in names}
    return "   ".join(f"{source.labels[name]}: {value}" for name, value in values.items() if value)


def write_details(
    document: Document, entry: ReportEntry, photo_files: Iterator[ImageFile | None], *, is_first: bool
) -> None:
    """Write `entry` at the cursor, taking its photos from `photo_files`."""
    source = document.source
    cells = [
        PhotoCell(f"{entry.number}.{index + 1}", entry.photos[index]["comment"], image)
        for index, image in enumerate(islice(photo_files, len(entry.photos)))
    ]
    photo_rows = arrange_photos(cells, document.width)
    text_width = min(document.width, MAX_TEXT_WIDTH)
    title = f"{entry.number} · {entry.content['title'].strip() or source.labels['untitled']}"

    opening_height = get_opening_height(entry, photo_rows, text_width)
    if is_first:
        write_details_title(document, opening_height)
    else:
        write_separator(document, opening_height)
    document.add_bookmark(shorten_text(title, ENTRY_TITLE, document.width), level=1)
    document.write_paragraph(title, ENTRY_TITLE)
    document.write_paragraph(describe_origin(source, entry), META)
    document.write_paragraph(describe_facts(source, entry), META)
    document.y += BLOCK_GAP
    if entry.content["text"].strip():
        document.write_paragraph(entry.content["text"], BODY, max_width=text_width)
        document.y += BLOCK_GAP
    for row in photo_rows:
        write_photo_row(document, row)
    for heading, text in list_notes(source, entry):
        document.reserve_height(CAPTION_BOLD.line_height + 2 * NOTE.line_height)
        document.write_paragraph(heading, CAPTION_BOLD, bar_color=colors.STRONG_BORDER)
        document.write_paragraph(text, NOTE, max_width=text_width, bar_color=colors.STRONG_BORDER)
        document.y += BLOCK_GAP
    for signature in entry.signatures:
        write_signature(document, signature)


def get_opening_height(entry: ReportEntry, photo_rows: list[PhotoRow], text_width: float) -> float:
    """Return the height of the heading and of what must follow it on the same page."""
    heading_height = ENTRY_TITLE.line_height + 2 * META.line_height + 2 * BLOCK_GAP
    # The slice holds more than `MAX_KEPT_LINE_COUNT` lines of any text.
    line_count = len(wrap_text(entry.content["text"][:2000], BODY, text_width))
    if line_count > MAX_KEPT_LINE_COUNT:
        return heading_height + 3 * BODY.line_height
    signature_height = MIN_CARD_HEIGHT if entry.signatures else 0
    first_block_height = photo_rows[0].height if photo_rows else signature_height
    return heading_height + max(line_count * BODY.line_height + first_block_height, 3 * BODY.line_height)


def write_details_title(document: Document, opening_height: float) -> None:
    title = document.source.labels["details"]
    document.y += 2 * SECTION_GAP
    document.reserve_height(SECTION_TITLE.line_height + SECTION_GAP + opening_height)
    document.add_bookmark(title)
    document.write_paragraph(title, SECTION_TITLE)
    document.draw_rule(document.y + 3, document.source.design.header_color, thickness=1.2)
    document.y += SECTION_GAP


def write_separator(document: Document, opening_height: float) -> None:
    if document.remaining_height < opening_height + 2 * SECTION_GAP:
        document.start_page()
    else:
        document.draw_rule(document.y + SECTION_GAP - BLOCK_GAP)
        document.y += 2 * SECTION_GAP - BLOCK_GAP
