"""Builders of spreadsheets, and the requests of an import."""

from io import BytesIO
from uuid import UUID
from zoneinfo import ZoneInfo

from openpyxl import Workbook

from jornada.imports.layout import Destination
from jornada.imports.parsing import parse_sheet
from jornada.imports.schemas import ImportOptions
from jornada.imports.sheets import read_sheets

IMPORTS_PATH = "/workspaces/{workspace_id}/imports"


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_destination(currency="EUR", time_zone="UTC"):
    return Destination(UUID(int=0), currency, ZoneInfo(time_zone), member_ids={})


def parse_file(content, currency="EUR", time_zone="UTC", **options):
    destination = build_destination(currency, time_zone)
    return parse_sheet(read_sheets(content), ImportOptions(**options), destination)


def parse_contents(content, **options):
    parsed_sheet = parse_file(content, **options)
    assert parsed_sheet.is_ready
    assert parsed_sheet.errors == []
    return [row.content for row in parsed_sheet.rows]


def upload_file(user, logbook_id, content):
    parameters = {"logbook_id": logbook_id, "file_name": "diary.csv"}
    return user.request("POST", IMPORTS_PATH, params=parameters, files={"file": content})


def upload_draft(user, logbook_id, content):
    return upload_file(user, logbook_id, content).raise_for_status().json()["id"]


def post_action(user, import_id, action, **options):
    return user.request("POST", f"{IMPORTS_PATH}/{import_id}/{action}", json=options)


def list_imports(user, logbook_id):
    return user.request("GET", IMPORTS_PATH, params={"logbook_id": logbook_id}).raise_for_status().json()


def run_import(user, logbook_id, content, **options):
    """Upload and start an import, run its job, and return its final state."""
    post_action(user, upload_draft(user, logbook_id, content), "start", **options).raise_for_status()
    user.server.run_jobs()
    return list_imports(user, logbook_id)[0]


def undo_import(user, logbook_id, record):
    post_action(user, record["id"], "undo").raise_for_status()
    user.server.run_jobs()
    return next(item for item in list_imports(user, logbook_id) if item["id"] == record["id"])


def list_entries(user, logbook_id):
    """Return the logbook's entries that are not deleted, by number."""
    entries = user.pull_records("entry")
    return sorted(
        (entry for entry in entries if entry["logbook_id"] == logbook_id and not entry["deleted_at"]),
        key=lambda entry: entry["entry_number"],
    )


def list_titles(user, logbook_id):
    return [entry["content"]["title"] for entry in list_entries(user, logbook_id)]
