from io import BytesIO
from typing import get_args

import pytest
from PIL import ExifTags, Image

from jornada.reports.template_schemas import ReportColumn
from tests.reports.support import (
    add_comment,
    build_clip,
    build_money,
    build_movement,
    build_photo,
    create_photo_entry,
    create_template,
    extract_text,
    get_dominant_channel,
    list_images,
    read_pdf,
    sign_entry,
    store_transcript,
)
from tests.support.changes import build_update_entry
from tests.support.media import build_reference, create_image

RED_PHOTO = create_image(color="red")
GREEN_LOGO = create_image((120, 120), "green", "PNG")


def test_pdf_with_photos_shows_the_logo_five_rows_and_the_photos(owner, logbook_id):
    for number in range(1, 6):
        create_photo_entry(
            owner, logbook_id, create_image(color=(200 + number, 0, 0)), title=f"Pour {number}"
        )
    template = create_template(owner, GREEN_LOGO)

    pdf = read_pdf(owner, "pdf_photos", template_id=template["id"])

    first_page_text = " ".join(pdf.pages[0].extract_text().split())
    for number in range(1, 6):
        assert f"{number} 11 Jan, 11:05 Pour {number}" in first_page_text
    assert "green" in [get_dominant_channel(image.image) for image in pdf.pages[0].images]
    assert [get_dominant_channel(image) for image in list_images(pdf)].count("red") == 5


def test_plain_pdf_has_no_photos(owner, logbook_id):
    create_photo_entry(owner, logbook_id, RED_PHOTO)

    assert list_images(read_pdf(owner, "pdf")) == []


def test_workspace_logo_is_used_where_the_template_has_none(owner, logbook_id):
    owner.create_entry(logbook_id)
    logo = build_reference(GREEN_LOGO, "image/png")
    settings = {"name": "Ribera Works", "logo": logo, "currency": "EUR", "time_zone": "Europe/Madrid"}
    owner.request("PUT", "/workspaces/{workspace_id}", json=settings).raise_for_status()
    owner.upload_media(logo["id"], GREEN_LOGO)

    [image] = list_images(read_pdf(owner, template_id=create_template(owner)["id"]))

    assert get_dominant_channel(image) == "green"


def test_photo_with_exif_orientation_is_upright_and_uncropped(owner, logbook_id):
    sideways_photo = Image.new("RGB", (400, 300), "blue")
    sideways_photo.paste("red", (0, 0, 100, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    output = BytesIO()
    sideways_photo.save(output, "JPEG", exif=exif)
    create_photo_entry(owner, logbook_id, output.getvalue())

    [image] = list_images(read_pdf(owner, "pdf_photos"))

    assert image.size == (300, 400)
    assert get_dominant_channel(image, (250, 50)) == "red"


def test_marked_copy_replaces_its_original(owner, logbook_id):
    marked_data = create_image(color="blue")
    original = build_photo(RED_PHOTO)
    marked_copy = build_photo(marked_data, marked_from_id=original["id"], comment="Crack circled")
    owner.create_entry(logbook_id, attachments=[original, marked_copy])
    owner.upload_media(original["id"], RED_PHOTO)
    owner.upload_media(marked_copy["id"], marked_data)

    pdf = read_pdf(owner, "pdf_photos")

    assert [get_dominant_channel(image) for image in list_images(pdf)] == ["blue"]
    assert "1.1 Crack circled" in extract_text(pdf)


def test_photo_that_has_not_uploaded_is_named_as_missing(owner, logbook_id):
    owner.create_entry(logbook_id, attachments=[build_photo(RED_PHOTO)])

    assert "Photo not uploaded yet" in extract_text(read_pdf(owner, "pdf_photos"))


def test_long_photo_comment_is_complete(owner, logbook_id):
    comment = " ".join(f"word{number}" for number in range(1000))
    create_photo_entry(owner, logbook_id, RED_PHOTO, comment)

    words = extract_text(read_pdf(owner, "pdf_photos")).split()

    assert [word for word in words if word.startswith("word")] == comment.split()


def test_totals_are_exact_and_separate_per_currency(owner, logbook_id):
    for money in (
        build_money("999999999999.99", "income"),
        build_money("0.10"),
        build_money("0.20"),
        build_money("12.50", currency="JPY"),
    ):
        owner.create_entry(logbook_id, money=money)

    text = extract_text(read_pdf(owner))

    assert "Total EUR · income €999,999,999,999.99 − cost €0.30 €999,999,999,999.69" in text
    assert "Total JPY · income ¥0.00 − cost ¥12.50 −¥12.50" in text


def test_stock_table_shows_each_balance(owner, logbook_id):
    owner.create_entry(logbook_id, details=build_movement("Cement", "10", "in"))
    owner.create_entry(logbook_id, details=build_movement("Cement", "3", "out"))

    assert "Item Unit In Out Balance Cement bags 10 3 7" in extract_text(read_pdf(owner))


def test_every_page_repeats_the_table_header_and_is_numbered(owner, logbook_id):
    for _ in range(70):
        owner.create_entry(logbook_id)

    pdf = read_pdf(owner)

    assert len(pdf.pages) > 1
    for page_number, page in enumerate(pdf.pages, start=1):
        text = " ".join(page.extract_text().split())
        assert "No. Date Title" in text
        assert f"Page {page_number} of {len(pdf.pages)}" in text


def test_template_sets_the_title_and_the_column_order(owner, logbook_id):
    owner.create_entry(logbook_id, supplier="Áridos Ebro")
    template = create_template(owner, title="Deliveries", columns=["supplier", "title"])

    text = extract_text(read_pdf(owner, template_id=template["id"]))

    assert "Deliveries" in text
    assert "Supplier Title Áridos Ebro Footing excavated" in text


def test_template_without_the_amount_column_discloses_no_money(owner, logbook_id):
    owner.create_entry(logbook_id, text="Diesel delivered", money=build_money("612.40"))
    template = create_template(owner, columns=["date", "title"])

    assert "612" not in extract_text(read_pdf(owner, template_id=template["id"]))


def test_landscape_pages_are_wider_than_high(owner, logbook_id):
    owner.create_entry(logbook_id)

    page = read_pdf(owner, orientation="landscape").pages[0]

    assert page.mediabox.width > page.mediabox.height


def test_report_is_written_in_the_requested_language(owner, logbook_id):
    owner.create_entry(logbook_id, money=build_money("12500.50"))

    text = extract_text(read_pdf(owner, language="es"))

    assert "11 de enero de 2027" in text
    assert "−12.500,50 €" in text
    assert "Página 1 de 1" in text


def test_active_filters_are_stated(owner, logbook_id):
    owner.create_entry(logbook_id, supplier="Ebro")

    text = extract_text(read_pdf(owner, filter={"supplier": "Ebro", "is_signed": False}))

    assert "Filters · Supplier: Ebro · unsigned only" in text


@pytest.mark.parametrize(("includes_comments", "expected"), [(True, True), (False, False)])
def test_comments_are_optional(owner, logbook_id, includes_comments, expected):
    add_comment(owner, owner.create_entry(logbook_id), "Pump is booked")

    text = extract_text(read_pdf(owner, includes_comments=includes_comments))

    assert ("Pump is booked" in text) is expected


@pytest.mark.parametrize(
    ("correction", "expected"), [(None, "Automatic words"), ("Right words", "Right words")]
)
def test_corrected_transcript_replaces_the_automatic_one(owner, logbook_id, correction, expected):
    clip = build_clip(corrected_transcript=correction)
    owner.create_entry(logbook_id, attachments=[clip])
    store_transcript(owner, clip, "Automatic words")

    assert f"Audio · 0:05 {expected}" in extract_text(read_pdf(owner))


def test_signature_shows_its_signer_version_and_drawing(owner, logbook_id):
    sign_entry(owner, owner.create_entry(logbook_id), typed_name="Dana Kim")

    pdf = read_pdf(owner)

    assert "Dana Kim" in extract_text(pdf)
    assert "version 1 Signed" in extract_text(pdf)
    assert len(list_images(pdf)) == 1


def test_signature_is_outdated_after_an_edit(owner, logbook_id):
    entry = owner.create_entry(logbook_id)
    sign_entry(owner, entry)
    owner.apply_change(build_update_entry(entry, title="Edited"))

    assert "The entry changed after it was signed Outdated" in extract_text(read_pdf(owner))


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Łódź Привет 你好 👷", "Łódź Привет 你好 [construction worker]"),
        ("pipe <PVC> ok", "pipe <PVC> ok"),
        ("gap <b 5 mm", "gap <b 5 mm"),
        ("R&D (a) \\ {b} → ✓", "R&D (a) \\ {b} → ✓"),
        ("first\vsecond\abell", "first second[U+0007]bell"),
    ],
)
def test_any_character_is_readable(owner, logbook_id, title, expected):
    owner.create_entry(logbook_id, title=title)

    assert expected in extract_text(read_pdf(owner))


@pytest.mark.parametrize("columns", [["title"], ["title", "text"]], ids=["in_details", "in_table"])
def test_entry_of_400_lines_continues_across_pages(owner, logbook_id, columns):
    lines = [f"line{number}" for number in range(400)]
    owner.create_entry(logbook_id, text="\n".join(lines))

    pdf = read_pdf(owner, template_id=create_template(owner, columns=columns)["id"])

    assert len(pdf.pages) > 3
    assert [word for word in extract_text(pdf).split() if word.startswith("line")] == lines


def test_word_of_40000_characters_is_complete(owner, logbook_id):
    owner.create_entry(logbook_id, text="ß" * 40_000)

    assert extract_text(read_pdf(owner)).count("ß") == 40_000


def test_columns_that_do_not_fit_the_page_move_under_their_row(owner, logbook_id):
    owner.create_entry(logbook_id, supplier="Áridos Ebro", money=build_money("612.40"))
    template = create_template(owner, columns=list(get_args(ReportColumn)))

    text = extract_text(read_pdf(owner, template_id=template["id"]))

    assert "−€612.40" in text
    assert "Supplier: Áridos Ebro" in text
