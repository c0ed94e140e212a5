import resource
import sys

import pytest

from jornada.limits import MEGABYTE
from tests.support.changes import build_create_entry, create_id
from tests.support.media import build_file_attachment, build_photo_attachment, create_png_header

MEMORY_CAP_BYTES = 768 * MEGABYTE
# More than the cap, so that a request which is read into memory ends the process.
HUGE_BODY_BYTES = 1024 * MEGABYTE

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Only Linux limits another process's memory.")


@pytest.fixture(autouse=True)
def cap_memory(api):
    resource.prlimit(api.process.child.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))


def stream_huge_body(prefix):
    yield prefix
    for _ in range(HUGE_BODY_BYTES // MEGABYTE):
        yield b"x" * MEGABYTE


def test_bodies_of_undeclared_length_are_refused(owner):
    upload_path = f"/media/{create_id()}?workspace_id={owner.workspace_id}&offset=0"
    part_header = b'--b\r\nContent-Disposition: form-data; name="chunk"; filename="chunk"\r\n\r\n'

    responses = [
        owner.request("POST", "/sync/push", content=stream_huge_body(b'"')),
        owner.request(
            "PUT",
            upload_path,
            {"Content-Type": "multipart/form-data; boundary=b"},
            content=stream_huge_body(part_header),
        ),
    ]

    assert [response.json()["code"] for response in responses] == ["body_too_large"] * 2


def test_entry_past_any_limit_is_refused(owner, logbook_id):
    contents = [
        {"title": "x" * 7 * MEGABYTE},
        {"text": "x" * 7 * MEGABYTE},
        {"tags": [{}] * 2_000_000},
        {"attachments": [{}] * 2_000_000},
        {"attachments": [{**build_file_attachment(), "bytes": 25 * MEGABYTE + 1}]},
    ]

    results = [owner.push(build_create_entry(logbook_id, **content))[0] for content in contents]

    assert [result["error"]["code"] for result in results] == ["invalid_input"] * len(contents)


def test_image_past_the_pixel_limit_is_refused(owner, logbook_id):
    image = create_png_header(20_000)
    attachment = build_photo_attachment(image, "image/png")
    owner.create_entry(logbook_id, attachments=[attachment])

    assert owner.put_chunk(attachment["id"], image).json()["details"] == {"limit": 210_000_000}
