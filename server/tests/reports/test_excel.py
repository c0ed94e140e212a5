from datetime import datetime
from decimal import Decimal

import pytest
from openpyxl.utils.escape import unescape

from jornada.reports import excel
from tests.reports.support import (
    build_money,
    build_movement,
    create_template,
    generate_report,
    list_rows,
    read_workbook,
)
from tests.support.changes import build_change
from tests.support.media import create_image


@pytest.fixture(params=[excel.MAX_WRAPPED_ROW_COUNT, 0], ids=["wrapped", "compact"])
def either_sheet_size(request, monkeypatch):
    monkeypatch.setattr(excel, "MAX_WRAPPED_ROW_COUNT", request.param)


@pytest.mark.usefixtures("either_sheet_size")
def test_dates_and_amounts_are_real_values(owner, logbook_id):
    owner.create_entry(logbook_id, money=build_money("612.40"))

    [row] = list_rows(read_workbook(owner).active)

    assert row["Date"] == datetime.fromisoformat("2027-01-11T11:05")
    assert (row["Amount"], row["Currency"], row["Cost or income"]) == (-612.4, "EUR", "Cost")


def test_header_is_coloured_frozen_and_filtered(owner, logbook_id):
    owner.create_entry(logbook_id)
    template = create_template(owner, columns=["title", "date"], header_color="#0E7490")

    sheet = read_workbook(owner, template_id=template["id"], includes_comments=False).active

    assert [cell.value for cell in sheet[5]] == ["Title", "Date"]
    assert sheet["A5"].fill.fgColor.rgb == "FF0E7490"
    assert (sheet.freeze_panes, sheet.auto_filter.ref) == ("A6", "A5:B6")


def test_light_header_colour_gets_dark_text(owner, logbook_id):
    owner.create_entry(logbook_id)

    sheet = read_workbook(owner, template_id=create_template(owner, header_color="#FBBF24")["id"]).active

    assert sheet["A5"].font.color.rgb == "FF1D283A"


def test_sheet_has_the_logo(owner, logbook_id):
    owner.create_entry(logbook_id)
    template = create_template(owner, create_image(color="green", image_format="PNG"))

    assert len(read_workbook(owner, template_id=template["id"]).active._images) == 1


def test_totals_are_exact_to_the_cent(owner, logbook_id):
    for _ in range(30):
        owner.create_entry(logbook_id, money=build_money("0.10", "income"))
    owner.create_entry(logbook_id, money=build_money("1.01"))
    owner.create_entry(logbook_id, money=build_money("5.00", currency="USD"))

    rows = list_rows(read_workbook(owner)["Totals"])

    assert [(row["Currency"], Decimal(str(row["Income − cost"]))) for row in rows] == [
        ("EUR", Decimal("1.99")),
        ("USD", Decimal("-5")),
    ]


def test_totals_row_follows_the_entries(owner, logbook_id):
    owner.create_entry(logbook_id, money=build_money("4200.00", "income"))
    owner.create_entry(logbook_id, money=build_money("1062.40"))

    sheet = read_workbook(owner, template_id=create_template(owner, columns=["title", "amount"])["id"]).active

    assert [cell.value for cell in sheet[9][:3]] == [
        "Total EUR · income €4,200.00 − cost €1,062.40",
        3137.6,
        "EUR",
    ]


def test_stock_balance_counts_movements_before_the_period(owner, logbook_id):
    december = {"at": "2026-12-01T10:00:00.000Z", "utc_offset_minutes": 60}
    february = {"at": "2027-02-01T10:00:00.000Z", "utc_offset_minutes": 60}
    owner.create_entry(logbook_id, occurred=december, details=build_movement("cement", "10", "in"))
    owner.create_entry(logbook_id, details=build_movement("Cement", "3", "out"))
    owner.create_entry(logbook_id, occurred=february, details=build_movement("Cement", "5", "out"))

    workbook = read_workbook(owner, filter={"date_from": "2027-01-01", "date_to": "2027-01-31"})

    [row] = list_rows(workbook["Stock"])
    assert (row["Item"], row["In"], row["Out"], row["Balance"]) == ("Cement", 0, 3, 7)


def test_negative_balance_is_flagged(owner, logbook_id):
    owner.create_entry(logbook_id, details=build_movement("Sand", "1.5", "out"))

    [row] = list_rows(read_workbook(owner)["Stock"])

    assert (row["Balance"], row["Note"]) == (-1.5, "Below zero")


def test_deleted_entry_is_left_out(owner, logbook_id):
    owner.create_entry(logbook_id, title="Kept")
    deleted_entry = owner.create_entry(logbook_id, title="Deleted")
    owner.apply_change(build_change("entry", "delete_entry", deleted_entry["id"], base_version=1))

    assert [row["Title"] for row in list_rows(read_workbook(owner).active)] == ["Kept"]


def test_late_entry_belongs_to_its_local_day(owner, logbook_id):
    owner.create_entry(logbook_id, occurred={"at": "2027-01-11T05:30:00.000Z", "utc_offset_minutes": -360})

    workbook = read_workbook(owner, filter={"date_from": "2027-01-10", "date_to": "2027-01-10"})

    assert list_rows(workbook.active)[0]["Date"] == datetime.fromisoformat("2027-01-10T23:30")


@pytest.mark.usefixtures("either_sheet_size")
@pytest.mark.parametrize("title", ["=1+1", "+34 600", "@SUM(A1)", "#N/A", "007"])
def test_title_stays_a_text_cell(owner, logbook_id, title):
    owner.create_entry(logbook_id, title=title)

    cell = read_workbook(owner, template_id=create_template(owner, columns=["title"])["id"]).active["A6"]

    assert (cell.value, cell.data_type) == (title, "s")


@pytest.mark.usefixtures("either_sheet_size")
@pytest.mark.parametrize("text", ["first\vsecond", "literal _x000B_ text"])
def test_control_characters_are_escaped_reversibly(owner, logbook_id, text):
    owner.create_entry(logbook_id, text=text)

    assert unescape(list_rows(read_workbook(owner).active)[0]["Text"]) == text


@pytest.mark.parametrize("text", ["0123456789" * 4000, "👷" * 20_000], ids=["digits", "surrogate_pairs"])
def test_text_longer_than_a_cell_continues_in_another_sheet(owner, logbook_id, text):
    owner.create_entry(logbook_id, text=text)

    workbook = read_workbook(owner)

    first_part, note = list_rows(workbook.active)[0]["Text"].split(" […")
    assert "Long texts" in note
    assert len(first_part.encode("utf-16-le")) // 2 < 32_767
    assert first_part + "".join(row["Text"] for row in list_rows(workbook["Long texts"])) == text


def test_reserved_characters_leave_the_sheet_name(owner):
    owner.create_entry(owner.create_logbook("Obra 3/4: [Norte]"))

    assert read_workbook(owner).sheetnames == ["Obra 3 4 Norte"]


def test_reserved_characters_leave_the_file_name(owner):
    owner.create_entry(owner.create_logbook("Obra 3/4: [Norte]"))

    assert generate_report(owner, "xlsx")["file_name"].startswith("Logbook report - Obra 3-4- [Norte] - ")


def test_headers_are_in_the_requested_language(owner, logbook_id):
    owner.create_entry(logbook_id)

    assert list_rows(read_workbook(owner, language="es").active)[0]["Título"] == "Footing excavated"
