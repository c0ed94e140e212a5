import random
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from jornada.billing import plans
from jornada.database import get_current_time
from jornada.media.models import MediaUpload
from tests.support.changes import build_create_entry, build_entry_action, build_update_entry, create_id
from tests.support.media import build_file_attachment
from tests.support.rows import update_rows

CONTENT = random.Random(1).randbytes(3000)


@pytest.fixture
def media_id(owner, logbook_id):
    attachment = build_file_attachment(CONTENT)
    owner.create_entry(logbook_id, attachments=[attachment])
    return attachment["id"]


def list_stored_files(server):
    return [
        path.name for path in server.runtime.services.file_store.root_directory.rglob("*") if path.is_file()
    ]


def test_interrupted_upload_resumes_at_the_stored_offset(owner, media_id):
    owner.put_chunk(media_id, CONTENT[:1000])
    owner.put_chunk(media_id, CONTENT[1000:1500], 1000)

    offset = owner.get_upload_offset(media_id)
    response = owner.put_chunk(media_id, CONTENT[offset:], offset)

    assert offset == 1500
    assert response.json() == {"offset": 3000, "is_uploaded": True}
    assert owner.download_media(media_id).content == CONTENT


def test_completed_upload_reaches_other_devices(owner, media_id):
    since = owner.pull()["next_since"]
    owner.upload_media(media_id, CONTENT)

    page = owner.pull(since)

    assert [media["is_uploaded"] for media in page["records"]["media"]] == [True]
    assert page["workspace"]["usage"]["media_bytes"] == 3000


def test_completed_upload_leaves_no_chunks(server, owner, media_id):
    owner.put_chunk(media_id, CONTENT[:1000])
    owner.put_chunk(media_id, CONTENT[1000:], 1000)

    assert list_stored_files(server) == ["original"]


@pytest.mark.parametrize("offset", [0, 2000, -1])
def test_wrong_offset_is_answered_with_the_stored_one(owner, media_id, offset):
    owner.put_chunk(media_id, CONTENT[:1000])

    error = owner.put_chunk(media_id, CONTENT[:1000], offset).json()

    assert (error["code"], error["details"]) == ("upload_offset_mismatch", {"offset": 1000})


def test_concurrent_chunks_of_different_sizes_keep_the_upload_intact(owner, media_id):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda size: owner.put_chunk(media_id, CONTENT[:size]), [500, 1000, 1500, 2000]))

    offset = owner.get_upload_offset(media_id)
    owner.put_chunk(media_id, CONTENT[offset:], offset)

    assert owner.download_media(media_id).content == CONTENT


def test_checksum_mismatch_resets_the_offset(owner, media_id):
    owner.put_chunk(media_id, bytes(1000))

    response = owner.put_chunk(media_id, CONTENT[1000:], 1000)

    assert response.json()["code"] == "checksum_mismatch"
    assert owner.get_upload_offset(media_id) == 0


def test_completed_media_is_immutable(owner, media_id):
    owner.upload_media(media_id, CONTENT)

    response = owner.put_chunk(media_id, bytes(3000))

    assert response.json() == {"offset": 3000, "is_uploaded": True}
    assert owner.download_media(media_id).content == CONTENT


@pytest.mark.parametrize("chunk", [b"", CONTENT + b"x"], ids=["empty", "too long"])
def test_chunk_outside_the_declared_size_is_refused(owner, media_id, chunk):
    assert owner.put_chunk(media_id, chunk).json()["code"] == "invalid_input"


def test_unreferenced_media_cannot_be_uploaded(owner):
    assert owner.put_chunk(create_id(), CONTENT).status_code == 404


def test_only_the_uploader_may_upload(owner, media_id):
    assert owner.add_member("admin").put_chunk(media_id, CONTENT).status_code == 403


def test_media_of_an_unapplied_version_can_be_uploaded(owner, logbook_id):
    entry = owner.create_entry(logbook_id)
    attachment = build_file_attachment(CONTENT)
    owner.push(build_entry_action("delete_entry", entry), build_update_entry(entry, attachments=[attachment]))

    assert owner.put_chunk(attachment["id"], CONTENT).json()["is_uploaded"]


def test_media_of_another_entry_cannot_be_referenced(owner, logbook_id):
    attachment = build_file_attachment()

    results = owner.push(*(build_create_entry(logbook_id, attachments=[attachment]) for _ in range(2)))

    assert results[1]["error"]["code"] == "media_belongs_to_another_record"


def test_upload_past_the_storage_limit_is_refused_while_its_text_syncs(server, monkeypatch):
    monkeypatch.setattr(plans, "FREE_MEDIA_BYTES_LIMIT", len(CONTENT) - 1)
    owner = server.create_owner(plan="free")
    attachment = build_file_attachment(CONTENT)
    owner.create_entry(owner.create_logbook(), attachments=[attachment])

    assert owner.put_chunk(attachment["id"], CONTENT[:10]).json()["code"] == "storage_limit_reached"


def test_abandoned_upload_is_discarded(server, owner, media_id):
    owner.put_chunk(media_id, CONTENT[:1000])
    update_rows(server, MediaUpload, updated_at=get_current_time() - timedelta(days=8))

    server.run_job("discard_abandoned_uploads")

    assert owner.get_upload_offset(media_id) == 0
    assert list_stored_files(server) == []


def test_recent_upload_survives_the_clean_up(server, owner, media_id):
    owner.put_chunk(media_id, CONTENT[:1000])

    server.run_job("discard_abandoned_uploads")

    assert owner.get_upload_offset(media_id) == 1000


def test_incomplete_media_cannot_be_downloaded(owner, media_id):
    assert owner.download_media(media_id).json()["code"] == "media_not_uploaded"


def test_collaborator_of_another_logbook_cannot_download(owner, media_id):
    owner.upload_media(media_id, CONTENT)
    collaborator = owner.add_member("member", logbook_ids=[owner.create_logbook("South site")])

    assert collaborator.download_media(media_id).status_code == 403


def test_browser_cannot_render_an_uploaded_page(owner, logbook_id):
    attachment = build_file_attachment(b"<h1>Note</h1>", "text/html")
    owner.create_entry(logbook_id, attachments=[attachment])
    owner.upload_media(attachment["id"], b"<h1>Note</h1>")

    headers = owner.download_media(attachment["id"]).headers

    assert headers["Content-Disposition"] == "attachment"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in headers["Content-Security-Policy"]
