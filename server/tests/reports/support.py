"""Builders of report inputs, and readers of report files."""

import hashlib
from io import BytesIO
from uuid import UUID

from openpyxl import load_workbook
from PIL import Image
from pypdf import PdfReader

from jornada.media.keys import get_original_key
from jornada.media.models import Media
from tests.support.changes import build_change, create_id


def encode_image(color, size=(400, 300), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **options)
    return output.getvalue()


def build_reference(data, mime="image/jpeg"):
    return {"id": create_id(), "mime": mime, "bytes": len(data), "sha256": hashlib.sha256(data).hexdigest()}


def build_photo(data, **overrides):
    fields = {"comment": "", "width": 400, "height": 300, "marked_from_id": None, "marks": []}
    return {**build_reference(data), "type": "photo", **fields, **overrides}


def build_clip(**overrides):
    fields = {"comment": "", "duration_ms": 20_000, "waveform": [], "corrected_transcript": None}
    return {**build_reference(b"audio", "audio/mp4"), "type": "audio", **fields, **overrides}


def build_money(amount, direction="cost", currency="EUR"):
    return {"amount": amount, "direction": direction, "currency": currency}


def build_movement(item_name, quantity, direction, unit="bags"):
    fields = {"item_name": item_name, "sku": "", "quantity": quantity, "unit": unit, "direction": direction}
    return {"kind": "item_movement", **fields}


def update_media(user, reference, **values):
    with user.server.runtime.begin_transaction() as transaction:
        clock = transaction.lock_workspace(UUID(user.workspace_id))
        media = transaction.session.get_one(Media, (UUID(user.workspace_id), UUID(reference["id"])))
        for name, value in {**values, "changed_at": clock.next_timestamp()}.items():
            setattr(media, name, value)


def store_media(user, reference, data):
    key = get_original_key(UUID(user.workspace_id), UUID(reference["id"]))
    user.server.runtime.services.file_store.write_file(key, BytesIO(data))
    update_media(user, reference, is_uploaded=True)


def store_transcript(user, clip, transcript):
    update_media(user, clip, transcript=transcript, transcript_state="done")


def create_photo_entry(user, logbook_id, data, comment="", **content):
    photo = build_photo(data, comment=comment)
    entry = user.create_entry(logbook_id, attachments=[photo], **content)
    store_media(user, photo, data)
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
        store_media(user, logo, logo_data)
    return template


def add_comment(user, entry, text):
    fields = {"logbook_id": entry["logbook_id"], "target_type": "entry", "target_id": entry["id"]}
    fields |= {"text": text, "mentioned_user_ids": []}
    return user.apply_change(build_change("comment", "create_comment", fields=fields))


def sign_entry(user, entry, typed_name="Dana Kim", image_data=None, is_guest=False):
    image_data = image_data or encode_image("black", (300, 100), "PNG")
    image = build_reference(image_data, "image/png")
    fields = {
        "entry_id": entry["id"],
        "logbook_id": entry["logbook_id"],
        "is_guest": is_guest,
        "typed_name": typed_name,
        "image": image,
        "version_id": entry["version_id"],
        "entry_version": entry["version"],
        "snapshot": entry["content"],
    }
    user.apply_change(build_change("signature", "sign_entry", fields=fields))
    store_media(user, image, image_data)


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
