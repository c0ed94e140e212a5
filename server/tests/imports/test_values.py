"""Dates, numbers and the other values of a row."""

from typing import get_args

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from jornada.entries.content import EntryContent
from jornada.imports.parsing import parse_sheet
from jornada.imports.schemas import ImportField, ImportOptions
from jornada.imports.sheets import Sheet
from tests.imports.support import build_csv, build_destination, build_workbook, parse_contents, parse_file


def build_file(headers, *rows):
    return build_csv(f"Date\tTitle\t{headers}", *(f"2027-01-25\tEntry\t{row}" for row in rows))


def build_dated_file(*dates):
    return build_csv("Date\tTitle", *(f"{text}\tEntry" for text in dates))


def list_instants(content, **options):
    return [item["occurred"]["at"][:19] for item in parse_contents(content, **options)]


def list_money(content, **options):
    return [" ".join(item["money"].values()) for item in parse_contents(content, **options)]


@pytest.mark.parametrize(
    "text",
    [
        *("2027-03-25", "2027/3/25", "20270325", "25/03/2027", "3/25/27", "25.03.2027", "25-Mar-27", "46471"),
        *("March 25th, 2027", "Thu, 25 Mar 2027", "jueves, 25 de marzo de 2027", "25 mar. 2027"),
    ],
)
def test_a_date_is_read_in_each_spelling(text):
    assert list_instants(build_dated_file(text)) == ["2027-03-25T00:00:00"]


@pytest.mark.parametrize(
    "text",
    [
        *("2027-03-25 14:30", "2027-03-25T14:30:00.000Z", "2027-03-25T08:30:00-06:00", "20270325T143000Z"),
        *("3/25/2027 2:30 PM", "25/03/2027 2:30 p. m.", "25 de marzo de 2027 a las 14:30 h"),
    ],
)
def test_a_time_is_read_in_each_spelling(text):
    assert list_instants(build_dated_file(text)) == ["2027-03-25T14:30:00"]


def test_the_spanish_tuesday_is_not_taken_for_march():
    assert list_instants(build_dated_file("mar, 12 ene 2027")) == ["2027-01-12T00:00:00"]


@pytest.mark.parametrize("text", ["31/02/2027", "25 March", "2027", "2027-03-25 25:00", "25/03/0027", "TBD"])
def test_an_impossible_or_partial_date_is_an_error(text):
    [error] = parse_file(build_dated_file("2027-01-25", text)).errors
    assert (error.problem, error.value) == ("invalid_date", text)


def test_a_time_is_local_to_the_workspace_also_in_summer():
    contents = parse_contents(
        build_dated_file("2027-01-10 23:30", "2027-07-10 23:30"), time_zone="Europe/Madrid"
    )
    assert [content["occurred"] for content in contents] == [
        {"at": "2027-01-10T22:30:00.000Z", "utc_offset_minutes": 60},
        {"at": "2027-07-10T21:30:00.000Z", "utc_offset_minutes": 120},
    ]


def test_no_row_is_read_while_day_and_month_are_ambiguous():
    parsed_sheet = parse_file(build_dated_file("03/03/2027", "01/02/2027"))
    assert parsed_sheet.rows == []
    assert parsed_sheet.ambiguous_date.model_dump() == {
        "row_number": 3,
        "value": "01/02/2027",
        "readings": {"day_first": "2027-02-01", "month_first": "2027-01-02"},
    }


def test_one_unambiguous_date_decides_the_others():
    assert list_instants(build_dated_file("01/02/2027", "01/25/2027"))[0] == "2027-01-02T00:00:00"


def test_dates_that_prove_both_orders_decide_nothing():
    assert not parse_file(build_dated_file("01/02/2027", "01/25/2027", "25/01/2027")).is_ready


@pytest.mark.parametrize(
    "text",
    [
        "1234.5",
        "1234,50",
        "1.234,50",
        "1,234.50",
        "1 234,50",
        "1'234.50",
        "€1,234.50",
        "1.234,50 €",
        "1.2345E3",
    ],
)
def test_an_amount_is_read_in_each_spelling(text):
    assert list_money(build_file("Amount", text)) == ["1234.50 cost EUR"]


@pytest.mark.parametrize("text", ["12.3456", "1,2,3", "about 12", "12%", "#DIV/0!", "1000000000000", "1e99"])
def test_an_amount_that_is_not_exact_money_is_an_error(text):
    [error] = parse_file(build_file("Amount", text)).errors
    assert error.problem == "invalid_amount"


def test_an_ambiguous_separator_is_asked_for():
    assert parse_file(build_file("Amount", "1.250")).ambiguous_number.readings == {".": "1.25", ",": "1250"}


def test_one_unambiguous_number_decides_the_others():
    assert list_money(build_file("Amount", "1.250", "12,5"))[0] == "1250.00 cost EUR"


def test_the_result_of_a_formula_is_rounded_as_excel_shows_it():
    workbook = build_workbook(Costs=[["Date", "Title", "Amount"], ["2027-01-25", "Lime", 10.05 * 1.1]])
    assert list_money(workbook) == ["11.06 cost EUR"]


@pytest.mark.parametrize("text", ["-8", "\u22128", "(8.00)", "8-"])
def test_signed_amounts_are_costs_and_income(text):
    assert list_money(build_file("Amount", text, "20")) == ["8.00 cost EUR", "20.00 income EUR"]


def test_a_negative_amount_among_costs_is_a_refund():
    assert list_money(build_file("Amount", "-8", "20"), positive_amounts="cost")[0] == "8.00 income EUR"


def test_separate_columns_give_the_direction():
    content = build_file("Gastos\tIngresos", "8\t0", "-\t20")
    assert list_money(content) == ["8.00 cost EUR", "20.00 income EUR"]


def test_a_cost_column_of_negative_numbers_holds_costs():
    assert list_money(build_file("Debit", "-8")) == ["8.00 cost EUR"]


@pytest.mark.parametrize(
    ("headers", "row", "workspace_currency", "expected_currency"),
    [
        ("Amount\tCurrency", "8\tgbp.", "EUR", "GBP"),
        ("Amount (USD)", "8", "EUR", "USD"),
        ("Amount", "$8", "EUR", "USD"),
        ("Amount", "$8", "MXN", "MXN"),
        ("Amount", "$8", "COP", "COP"),
    ],
)
def test_the_currency_comes_from_the_file_first(headers, row, workspace_currency, expected_currency):
    assert list_money(build_file(headers, row), currency=workspace_currency) == [
        f"8.00 cost {expected_currency}"
    ]


@pytest.mark.parametrize(
    ("headers", "row"),
    [
        ("Item\tQuantity\tUnit\tMovement", "Cement\t1,50\tbags\tSalida"),
        ("Item\tQuantity", "Cement\t-1.5 bags"),
        ("Item\tIn\tOut\tUnit", "Cement\t\t1.5\tbags"),
    ],
)
def test_a_movement_is_read_in_each_layout(headers, row):
    [content] = parse_contents(build_file(headers, row))
    assert content["details"] == {
        "kind": "item_movement",
        "item_name": "Cement",
        "sku": "",
        "quantity": "1.5",
        "unit": "bags",
        "direction": "out",
    }


def test_a_responsible_person_who_is_no_member_stays_in_the_text():
    [content] = parse_contents(build_file("Notes\tResponsible", "Dry day\tPepe"))
    assert content["text"] == "Dry day\nResponsible: Pepe"


def test_a_title_over_the_limit_is_kept_whole_in_the_text():
    [content] = parse_contents(build_csv("Date,Title", f"2027-01-25,{'x' * 400}"))
    assert (len(content["title"]), content["text"]) == (300, "x" * 400)


def test_tags_that_differ_in_case_and_accents_are_one():
    [content] = parse_contents(build_file("Tags", "Hormigón; hormigon, Obra"))
    assert [tag["label"] for tag in content["tags"]] == ["Hormigón", "Obra"]


CELLS = st.one_of(
    st.text(st.characters(exclude_categories=["Cs"], exclude_characters="\x00"), max_size=12),
    st.text("0123456789.,:/-+eEhzT ()€", max_size=20),
    st.floats(allow_nan=False),
)


@settings(
    deadline=None, derandomize=True, database=None, max_examples=300, suppress_health_check=list(HealthCheck)
)
@given(st.dictionaries(st.sampled_from(get_args(ImportField)), CELLS, max_size=4))
def test_any_row_gives_valid_content_or_a_row_error(cells_by_field):
    row = {"date": "2027-01-25", "title": "Entry", **cells_by_field}
    sheet = Sheet("Diary", [(1, ["Date", "Title", *["x"] * (len(row) - 2)]), (2, list(row.values()))])
    options = ImportOptions(fields=list(row), date_order="day_first", decimal_separator=",")
    for parsed_row in parse_sheet([sheet], options, build_destination()).rows:
        assert EntryContent.model_validate(parsed_row.content).model_dump(mode="json") == parsed_row.content
