"""File names and file store keys of reports."""

import re
import unicodedata
from uuid import UUID

from jornada.media.keys import get_workspace_prefix
from jornada.reports.schemas import ReportFormat

FILE_EXTENSIONS: dict[ReportFormat, str] = {
    "xlsx": "xlsx",
    "pdf": "pdf",
    "pdf_photos": "pdf",
    "images_zip": "zip",
}
MIME_TYPES: dict[ReportFormat, str] = {
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "pdf": "application/pdf",
    "pdf_photos": "application/pdf",
    "images_zip": "application/zip",
}
# Windows reserves these characters; the slash would also create a directory.
RESERVED_CHARACTERS = re.compile(r'[<>:"/\\|?*]')
SPACING_CHARACTERS = re.compile(r"[\s\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]+")


def sanitize_file_name(text: str, max_bytes: int = 120) -> str:
    """Return `text` as part of a file name that every system accepts, in at most `max_bytes` of UTF-8."""
    name = RESERVED_CHARACTERS.sub("-", SPACING_CHARACTERS.sub(" ", unicodedata.normalize("NFC", text)))
    return name.encode()[:max_bytes].decode(errors="ignore").strip(" .")


def get_report_prefix(workspace_id: UUID, report_id: UUID) -> str:
    return f"{get_workspace_prefix(workspace_id)}/reports/{report_id}"


def get_report_key(workspace_id: UUID, report_id: UUID) -> str:
    return f"{get_report_prefix(workspace_id, report_id)}/file"
