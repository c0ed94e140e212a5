"""Files as people save them."""

import json
from datetime import date, time

import pytest
from typer.testing import CliRunner

from jornada.cli import cli
from jornada.errors import ApiError
from jornada.imports import parsing
from tests.imports.support import build_csv, build_workbook, parse_contents, parse_file

PLAIN_FILE = build_csv("Date,Title,Amount", "2027-01-25,Cement,1234.50", "2027-01-26,Sand,8")


def list_fields(*lines):
    return [column.field for column in parse_file(build_csv(*lines)).columns]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(
            build_csv("Fecha;Título;Importe", "25/01/2027;Cement;1.234,50", "26/01/2027;Sand;8"),
            id="semicolons",
        ),
        pytest.param(PLAIN_FILE.replace(b",", b"\t"), id="tabs"),
        pytest.param(PLAIN_FILE.replace(b",", b", "), id="spaces after commas"),
        pytest.param(b"\xef\xbb\xbf" + PLAIN_FILE.replace(b"\n", b"\r\n"), id="Windows"),
        pytest.param(PLAIN_FILE.replace(b"\n", b"\n,,\n\n"), id="empty rows"),
        pytest.param(b"Site diary, north\nPrinted,2027-02-01\n\n" + PLAIN_FILE, id="title rows"),
        pytest.param(PLAIN_FILE + b"\nTotal,,1242.50", id="total row"),
        pytest.param(
            PLAIN_FILE.replace(b"\n2027-01-26", b"\nDate,Title,Amount\n2027-01-26"), id="repeated header"
        ),
        pytest.param(
            PLAIN_FILE.replace(b"Date,Title,Amount", b"PURCHASE_DATE,title:,Amount (EUR)"), id="other headers"
        ),
        pytest.param(
            build_workbook(
                Cover=[["Site diary"]],
                Diary=[
                    [],
                    [None, "Date", "Title", "Amount"],
                    [None, date(2027, 1, 25), "Cement", 1234.5],
                    [None, 46413, "Sand", 8],
                ],
            ),
            id="workbook with a cover sheet",
        ),
    ],
)
def test_a_variant_of_a_file_gives_the_same_entries(content):
    assert parse_contents(content) == parse_contents(PLAIN_FILE)


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("Fecha;Título\n25/01/2027;Año".encode("cp1252"), "import_not_utf8"),
        ("Date,Title\n2027-01-25,Sand".encode("utf-16-le"), "import_not_utf8"),
        (b"\xd0\xcf\x11\xe0 an old workbook", "import_unreadable"),
        (build_workbook(Diary=[["Date"]])[:-40], "import_unreadable"),
        (b" \n,,\n", "import_empty"),
        (build_csv("Date,Title", '2027-01-25,"Pipe', "2027-01-26,Sand"), "import_unclosed_quote"),
        (b"a," * 201, "import_too_large"),
    ],
)
def test_a_file_that_cannot_be_read_is_refused_with_its_cause(content, code):
    with pytest.raises(ApiError) as error:
        parse_file(content)
    assert error.value.code == code


def test_a_file_over_the_row_limit_is_refused(monkeypatch):
    monkeypatch.setattr(parsing, "MAX_IMPORT_ROW_COUNT", 1)
    with pytest.raises(ApiError, match="Split it"):
        parse_file(PLAIN_FILE)


def test_an_error_names_the_row_as_the_spreadsheet_numbers_it():
    parsed_sheet = parse_file(build_csv("Diary", "", "Date,Title", '2027-01-25,"Two\nlines"', "soon,Sand"))
    assert [error.model_dump() for error in parsed_sheet.errors] == [
        {"row_number": 5, "problem": "invalid_date", "column_index": 0, "value": "soon"}
    ]


def test_an_unquoted_decimal_comma_is_an_error_and_not_a_smaller_amount():
    [error] = parse_file(PLAIN_FILE + b"\n2027-01-27,Lime,12,50").errors
    assert error.problem == "extra_cells"


def test_a_dated_row_whose_title_starts_with_total_is_an_entry():
    [content] = parse_contents(build_csv("Date,Title", "2027-01-25,Total station hired"))
    assert content["title"] == "Total station hired"


def test_a_file_without_a_header_keeps_its_first_row():
    contents = parse_contents(build_csv("2027-01-25,Cement", "2027-01-26,Sand"), fields=["date", "title"])
    assert [content["title"] for content in contents] == ["Cement", "Sand"]


def test_a_workbook_joins_its_date_and_time_columns():
    workbook = build_workbook(Diary=[["Fecha", "Hora", "Tarea"], [date(2027, 1, 25), time(14, 30), "Riego"]])
    assert parse_contents(workbook)[0]["occurred"]["at"] == "2027-01-25T14:30:00.000Z"


@pytest.mark.parametrize(
    ("header", "row", "expected_fields"),
    [
        ("Fecha,Concepto,Descripción", "2027-01-25,a,b", ["date", "title", "text"]),
        ("Date,Description,Unit price,Total", "2027-01-25,a,1,2", ["date", "title", None, "amount"]),
        ("Fecha,Tipo,Importe", "2027-01-25,Gasto,1", ["date", "direction", "amount"]),
        ("Fecha,Tipo,Material,Cant.", "2027-01-25,Salida,a,1", ["date", "movement", "item", "quantity"]),
        ("Date,Type,Title", "2027-01-25,Safety,a", ["date", "tags", "title"]),
        ("Date,Product,Company", "2027-01-25,a,b", ["date", "title", "supplier"]),
        ("Día,Visitante,Empresa", "2027-01-25,a,b", ["date", "person", "organization"]),
        ("Data,Oggetto", "2027-01-25,a", ["date", None]),
    ],
)
def test_fields_are_suggested_from_headers_and_values(header, row, expected_fields):
    assert list_fields(header, row) == expected_fields


def run_command(tmp_path, content, *options):
    path = tmp_path / "diary.csv"
    path.write_bytes(content)
    return CliRunner().invoke(cli, ["preview-import", str(path), *options])


def test_the_command_prints_the_rows_as_json(tmp_path):
    rows = json.loads(run_command(tmp_path, PLAIN_FILE).stdout)["rows"]
    assert [(row["row_number"], row["money"]["amount"]) for row in rows] == [(2, "1234.50"), (3, "8.00")]


def test_the_command_names_an_ambiguous_date_and_its_option(tmp_path):
    result = run_command(tmp_path, build_csv("Date,Title", "01/02/2027,Sand"))
    assert result.exit_code == 1
    assert "Row 2" in result.output
    assert "--date-order" in result.output


def test_the_command_takes_the_date_order(tmp_path):
    result = run_command(tmp_path, build_csv("Date,Title", "01/02/2027,Sand"), "--date-order", "month_first")
    assert json.loads(result.stdout)["rows"][0]["occurred"]["at"] == "2027-01-02T00:00:00.000Z"
