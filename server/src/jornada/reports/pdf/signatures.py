"""A signature's card: who signed, when, which version, and whether the entry has changed since."""

from jornada.reports import colors
from jornada.reports.entries import ReportSignature
from jornada.reports.images import fit_size, prepare_graphic
from jornada.reports.pdf.document import Document, TextBlock
from jornada.reports.pdf.text import BODY_BOLD, CAPTION, TextStyle, measure_text, wrap_text

PADDING = 12
MIN_CARD_HEIGHT = 60
DRAWING_SIZE = (140, 44)
BADGE_HEIGHT = 18
BADGE_PADDING = 9
# Fractions of the card's width.
TEXT_WIDTH = 0.45
DRAWING_CENTER = 0.64


def write_signature(document: Document, signature: ReportSignature) -> None:
    text_left, text_width = document.left + PADDING, document.width * TEXT_WIDTH
    name_lines = wrap_text(" ".join(signature.typed_name.split()), BODY_BOLD, text_width)
    fact_lines = wrap_text(describe_signature(document, signature), CAPTION, text_width)
    name_height = len(name_lines) * BODY_BOLD.line_height
    text_height = name_height + len(fact_lines) * CAPTION.line_height
    height = max(MIN_CARD_HEIGHT, text_height + 2 * PADDING)

    document.reserve_height(height)
    middle = document.y + height / 2
    text_top = middle - text_height / 2
    document.outline_box(document.left, document.y, document.width, height, radius=8)
    document.draw_blocks([TextBlock(name_lines, BODY_BOLD, text_left)], text_top)
    document.draw_blocks([TextBlock(fact_lines, CAPTION, text_left)], text_top + name_height)
    draw_drawing(document, signature, middle)
    draw_badge(document, signature, middle)
    document.y += height + 8


def describe_signature(document: Document, signature: ReportSignature) -> str:
    source = document.source
    facts = [source.formatter.format_timestamp(source.to_workspace_time(signature.signed_at))]
    if signature.entry_version is not None:
        facts.append(source.labels["version"].format(number=signature.entry_version))
    lines = [" · ".join(facts)]
    if signature.is_guest:
        lines.append(source.labels["guest_note"].format(name=source.get_member_name(signature.signer_id)))
    if not signature.is_current:
        lines.append(source.labels["outdated_note"])
    return "\n".join(lines)


def draw_drawing(document: Document, signature: ReportSignature, middle: float) -> None:
    data = document.source.read_media(signature.image_id) if signature.image_id else None
    if image := document.store_image(prepare_graphic(data)):
        width, height = fit_size(image.width, image.height, *DRAWING_SIZE)
        left = document.left + document.width * DRAWING_CENTER - width / 2
        document.draw_image(image, left, middle - height / 2, width, height)


def draw_badge(document: Document, signature: ReportSignature, middle: float) -> None:
    label_key, color, tint = (
        ("signed", colors.SUCCESS, colors.SUCCESS_TINT)
        if signature.is_current
        else ("outdated", colors.WARNING, colors.WARNING_TINT)
    )
    label, style = document.source.labels[label_key], TextStyle(8.5, color, is_bold=True)
    width = measure_text(label, style) + 2 * BADGE_PADDING
    left = document.right - PADDING - width
    document.fill_box(left, middle - BADGE_HEIGHT / 2, width, BADGE_HEIGHT, tint, radius=BADGE_HEIGHT / 2)
    document.draw_text(label, style, left + BADGE_PADDING, middle - style.line_height / 2)
