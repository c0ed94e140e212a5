"""The images report: every photo as it was uploaded, under a meaningful name, and an index."""

import mimetypes
from io import BytesIO
from pathlib import Path, PurePosixPath
from zipfile import ZipFile, ZipInfo

from openpyxl import Workbook

from jornada.database import JsonObject
from jornada.reports.entries import ReportEntry
from jornada.reports.excel import add_sheet
from jornada.reports.file_names import sanitize_file_name
from jornada.reports.source import ReportSource
from jornada.reports.spreadsheet import DATE_FORMAT, GENERAL_FORMAT, CellValue, SheetColumn
from jornada.search.documents import list_image_files

# The years that a zip entry's timestamp can hold.
ZIP_YEARS = range(1980, 2108)


def write_images_zip(source: ReportSource, output_path: Path) -> None:
    index_rows: list[list[CellValue]] = []
    used_names: set[str] = set()
    # Images are already compressed, so they are stored as they are.
    with ZipFile(output_path, "w") as archive:
        for entry in source.iterate_entries():
            images = [*entry.photos, *list_image_files(entry.content)]
            for image_number, image in enumerate(images, start=1):
                name = source.labels["photo_unavailable"]
                if (data := source.read_media(image["id"])) is not None:
                    name = reserve_name(used_names, build_stem(source, entry, image_number), image)
                    archive.writestr(create_zip_info(name, entry), data)
                index_rows.append(build_index_row(source, entry, image, name))
                source.record_progress(len(index_rows) / source.scope.photo_count)
        archive.writestr(f"{source.labels['index']}.xlsx", build_index(source, index_rows))


def build_stem(source: ReportSource, entry: ReportEntry, image_number: int) -> str:
    """Return `2027-01-11 0247-01 East footing`, which sorts by day, entry and image."""
    parts = [
        ""
        if source.scope.logbook_name
        else sanitize_file_name(source.get_logbook_name(entry.logbook_id), 60),
        entry.local_timestamp.date().isoformat(),
        f"{entry.number:04}-{image_number:02}",
        sanitize_file_name(entry.content["title"], 100),
    ]
    return " ".join(filter(None, parts))


def reserve_name(used_names: set[str], stem: str, image: JsonObject) -> str:
    """Return a name that is not in `used_names`, ignoring case as most file systems do, and add it."""
    original_extension = sanitize_file_name(PurePosixPath(image.get("file_name", "")).suffix, 10)
    extension = mimetypes.guess_extension(image["mime"]) or f".{original_extension or 'img'}"
    name, copy_number = stem + extension, 1
    # Two logbooks can have the same name.
    while name.casefold() in used_names:
        copy_number += 1
        name = f"{stem} ({copy_number}){extension}"
    used_names.add(name.casefold())
    return name


def create_zip_info(name: str, entry: ReportEntry) -> ZipInfo:
    timestamp = entry.local_timestamp
    info = ZipInfo(name, timestamp.timetuple()[:6]) if timestamp.year in ZIP_YEARS else ZipInfo(name)
    info.external_attr = 0o644 << 16
    return info


def build_index_row(
    source: ReportSource, entry: ReportEntry, image: JsonObject, name: str
) -> list[CellValue]:
    return [
        name,
        source.get_logbook_name(entry.logbook_id),
        entry.number,
        entry.local_timestamp,
        entry.content["title"],
        " · ".join(filter(None, [image.get("file_name"), image["comment"]])),
        source.get_member_name(entry.author_id),
    ]


def build_index(source: ReportSource, rows: list[list[CellValue]]) -> bytes:
    labels = source.labels
    columns = [
        SheetColumn(labels["file"], 56),
        SheetColumn(labels["logbook"], 22),
        SheetColumn(labels["number"], 8, GENERAL_FORMAT),
        SheetColumn(labels["date"], 18, DATE_FORMAT),
        SheetColumn(labels["title"], 36),
        SheetColumn(labels["comment"], 44),
        SheetColumn(labels["author"], 18),
    ]
    workbook = Workbook(write_only=True)
    add_sheet(workbook, source, labels["index"], source.describe_generation(), columns, rows)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
