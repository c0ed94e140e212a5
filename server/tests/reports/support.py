"""Builders of report inputs, and readers of report files."""

from io import BytesIO
from uuid import UUID

from openpyxl import load_workbook
from pypdf import PdfReader

from jornada.media.models import Media
from tests.support.audio import build_audio_attachment
from tests.support.changes import build_change
from tests.support.media import build_photo_attachment, build_reference
from tests.support.signatures import SIGNATURE_PNG, build_signature
from tests.support.team import build_create_comment


def build_photo(data, **overrides):
    return build_photo_attachment(data) | overrides


def build_clip(**overrides):
    return build_audio_attachment(b"audio") | overrides


def build_money(amount, direction="cost", currency="EUR"):
    return {"amount": amount, "direction": direction, "currency": currency}


def build_movement(item_name, quantity, direction, unit="bags"):
    fields = {"item_name": item_name, "sku": "", "quantity": quantity, "unit": unit, "direction": direction}
    return {"kind": "item_movement", **fields}


def store_transcript(user, clip, transcript):
    with user.server.runtime.begin_transaction() as transaction:
        clock = transaction.lock_workspace(UUID(user.workspace_id))
        media = transaction.session.get_one(Media, (UUID(user.workspace_id), UUID(clip["id"])))
        media.transcript = transcript
        media.changed_at = clock.next_timestamp()


def add_comment(user, entry, text):
    return user.apply_change(build_create_comment(entry, text))


def sign_entry(user, entry, **overrides):
    signature = user.apply_change(build_signature(entry, **overrides))
    user.upload_media(signature["image"]["id"], SIGNATURE_PNG)


def create_photo_entry(user, logbook_id, data, comment="", **content):
    photo = build_photo(data, comment=comment)
    entry = user.create_entry(logbook_id, attachments=[photo], **content)
    user.upload_media(photo["id"], data)
    return entry


def build_create_template(**overrides):
    fields = {
        "name": "Weekly",
        "title": "Weekly site report",
        "logo": None,
        "columns": ["number", "date", "title", "amount"],
        "header_color": "#0E7490",
        "orientation": "portrait",
    }
    return build_change("report_template", "create_report_template", fields={**fields, **overrides})


def create_template(user, logo_data=None, **overrides):
    logo = logo_data and build_reference(logo_data, "image/png")
    template = user.apply_change(build_create_template(logo=logo, **overrides))
    if logo:
        user.upload_media(logo["id"], logo_data)
    return template


def request_report(user, report_format="pdf", **options):
    body = {"workspace_id": user.workspace_id, "format": report_format, "filter": {}, **options}
    return user.request("POST", "/reports", json=body)


def get_report(user, report_id):
    return user.request("GET", f"/reports/{report_id}?workspace_id={{workspace_id}}")


def generate_report(user, report_format="pdf", **options):
    """Request a report, run its job, and return its final state."""
    report_id = request_report(user, report_format, **options).raise_for_status().json()["id"]
    user.server.run_jobs()
    return get_report(user, report_id).raise_for_status().json()


def download_report(user, report_format, **options):
    report = generate_report(user, report_format, **options)
    assert report["status"] == "done", report
    return BytesIO(user.request("GET", report["file_url"]).raise_for_status().content)


def read_pdf(user, report_format="pdf", **options):
    return PdfReader(download_report(user, report_format, **options))


def extract_text(pdf):
    """Return the text of all pages, with single spaces between words."""
    return " ".join(" ".join(page.extract_text() for page in pdf.pages).split())


def list_images(pdf):
    return [image.image.convert("RGB") for page in pdf.pages for image in page.images]


def get_dominant_channel(image, position=None):
    pixel = image.getpixel(position or (image.width // 2, image.height // 2))
    return ("red", "green", "blue")[pixel.index(max(pixel))]


def read_workbook(user, **options):
    return load_workbook(download_report(user, "xlsx", **options))


def list_rows(sheet):
    """Return the rows under the header, up to the first empty one, keyed by header."""
    header, *rows = sheet.iter_rows(min_row=5, values_only=True)
    row_count = next((index for index, row in enumerate(rows) if not any(row)), len(rows))
    return [dict(zip(header, row, strict=True)) for row in rows[:row_count]]
