from datetime import timedelta

import pytest

from jornada.database import get_current_time
from jornada.entries.models import Entry, EntryVersion
from tests.support.changes import build_change, build_entry_action, build_update_entry
from tests.support.media import build_file_attachment
from tests.support.rows import count_rows, update_rows


@pytest.fixture
def entry(owner, logbook_id):
    """A deleted entry with a file, a comment and a conflict."""
    attachment = build_file_attachment(b"note")
    entry = owner.create_entry(logbook_id, attachments=[attachment])
    owner.upload_media(attachment["id"], b"note")
    comment = {"target_type": "entry", "target_id": entry["id"], "text": "Checked", "mentioned_user_ids": []}
    owner.apply_change(
        build_change("comment", "create_comment", fields={"logbook_id": logbook_id, **comment})
    )
    owner.push(build_update_entry(entry, title="B"), build_update_entry(entry, title="C"))
    return owner.apply_change(build_entry_action("delete_entry", entry))


def purge_after(server, day_count, **values):
    update_rows(server, Entry, deleted_at=get_current_time() - timedelta(days=day_count), **values)
    server.run_job("purge_deleted_entries")


def test_purge_leaves_a_tombstone_for_each_record_of_the_entry(server, owner, entry):
    purge_after(server, 31)

    tombstones = owner.pull()["tombstones"]

    assert sorted(tombstone["entity_type"] for tombstone in tombstones) == [
        "comment",
        "conflict",
        "entry",
        "media",
    ]


def test_purge_deletes_versions_and_files(server, entry):
    purge_after(server, 31)

    assert count_rows(server, EntryVersion) == 0
    assert list(server.runtime.services.file_store.root_directory.rglob("original")) == []


def test_entry_stays_for_30_days(server, entry):
    purge_after(server, 29)

    assert count_rows(server, Entry) == 1


def test_signed_entry_is_never_purged(server, entry):
    purge_after(server, 365, is_locked=True)

    assert count_rows(server, Entry) == 1


def test_edit_of_a_purged_entry_is_rejected(server, owner, entry):
    purge_after(server, 31)

    [result] = owner.push(build_update_entry(entry, title="Late"))

    assert result["error"]["code"] == "parent_deleted"


def test_number_of_a_purged_entry_is_not_reused(server, owner, logbook_id, entry):
    purge_after(server, 31)

    assert owner.create_entry(logbook_id)["entry_number"] == 2
