from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook

from tests.reports.support import (
    build_photo,
    create_photo_entry,
    download_report,
    list_rows,
    request_report,
)
from tests.support.media import build_reference, create_image

PHOTO = create_image(color="red")


def read_zip(user):
    return ZipFile(download_report(user, "images_zip"))


def read_index(archive):
    return list_rows(load_workbook(BytesIO(archive.read("Index.xlsx"))).active)


def test_attachments_with_one_name_get_unique_names_without_a_directory(owner, logbook_id):
    files = [
        {**build_reference(PHOTO, "image/jpeg"), "type": "file", "file_name": "image.jpg", "comment": ""}
        for _ in range(2)
    ]
    owner.create_entry(logbook_id, title="Baño 1/2", attachments=files)
    for file in files:
        owner.upload_media(file["id"], PHOTO)

    assert read_zip(owner).namelist() == [
        "2027-01-11 0001-01 Baño 1-2.jpg",
        "2027-01-11 0001-02 Baño 1-2.jpg",
        "Index.xlsx",
    ]


def test_logbooks_with_one_name_do_not_overwrite_each_other(owner):
    for name in ("Site", "site"):
        create_photo_entry(owner, owner.create_logbook(name), PHOTO)

    assert len({name.casefold() for name in read_zip(owner).namelist()}) == 3


def test_index_names_each_file_which_holds_the_uploaded_bytes(owner, logbook_id):
    create_photo_entry(owner, logbook_id, PHOTO, "Grid C4")

    archive = read_zip(owner)

    [row] = read_index(archive)
    assert row["Comment"] == "Grid C4"
    assert archive.read(row["File"]) == PHOTO


def test_index_lists_a_photo_that_has_not_uploaded(owner, logbook_id):
    create_photo_entry(owner, logbook_id, PHOTO)
    owner.create_entry(logbook_id, attachments=[build_photo(PHOTO)])

    assert read_index(read_zip(owner))[1]["File"] == "Photo not uploaded yet"


def test_scope_without_photos_is_refused(owner, logbook_id):
    owner.create_entry(logbook_id)

    assert request_report(owner, "images_zip").json()["code"] == "report_without_photos"
