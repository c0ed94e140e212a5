"""No text that the API accepts may fail a report."""

import pytest

from tests.reports.support import (
    add_comment,
    build_money,
    build_movement,
    create_photo_entry,
    create_template,
    generate_report,
    sign_entry,
)
from tests.support.media import create_image

AWKWARD_TEXTS = {
    "controls": "a\x01\x1f\x7f\x85\u2028\uffff\u202e\U0010ffff'(\\{0}%s",
    "line_breaks": "a\n" * 149 + "a",
    "long_word": "W" * 300,
    "emoji": "👷\u200d♀\ufe0f" * 75,
    "invisible": "\u200b",
}


@pytest.mark.parametrize("report_format", ["pdf_photos", "xlsx", "images_zip"])
@pytest.mark.parametrize("text", AWKWARD_TEXTS.values(), ids=AWKWARD_TEXTS)
def test_report_completes_with_awkward_text_in_every_field(owner, report_format, text):
    entry = create_photo_entry(
        owner,
        owner.create_logbook(text),
        create_image(),
        comment=text,
        title=text,
        text=text,
        supplier=text,
        details=build_movement(text, "1", "in", unit=text),
        money=build_money("1.00", currency="ZZZ"),
    )
    add_comment(owner, entry, text)
    sign_entry(owner.add_member("member", text), entry, typed_name=text, is_guest=True)
    template = create_template(
        owner, title=text, columns=["title", "item", "quantity", "amount", "signatures"]
    )
    entry_filter = {"supplier": text, "date_from": "0001-01-01", "date_to": "9999-12-31"}

    report = generate_report(owner, report_format, template_id=template["id"], filter=entry_filter)

    assert report["status"] == "done"
