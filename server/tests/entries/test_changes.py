from concurrent.futures import ThreadPoolExecutor
from datetime import date
from uuid import UUID

import pytest

from jornada.entries.models import Entry
from tests.support.changes import build_create_entry, build_entry_action, build_update_entry, list_statuses
from tests.support.rows import update_rows


@pytest.fixture
def signed_entry(server, entry):
    update_rows(server, Entry, is_locked=True)
    return entry


def build_restore(entry, **values):
    return {**build_update_entry(entry, **values), "operation": "restore_entry"}


def get_error_code(user, change):
    return user.push(change)[0]["error"]["code"]


def test_concurrent_entries_get_consecutive_numbers(owner, logbook_id):
    with ThreadPoolExecutor(8) as executor:
        entries = list(executor.map(lambda _: owner.create_entry(logbook_id), range(16)))

    assert sorted(entry["entry_number"] for entry in entries) == list(range(1, 17))


def test_each_logbook_numbers_its_own_entries(owner, entry):
    assert owner.create_entry(owner.create_logbook("South site"))["entry_number"] == 1


def test_day_of_an_entry_is_the_date_where_it_was_recorded(server, owner, logbook_id):
    entry = owner.create_entry(
        logbook_id, occurred={"at": "2027-01-11T05:30:00.000Z", "utc_offset_minutes": -360}
    )

    with server.runtime.begin_snapshot() as session:
        assert session.get_one(Entry, (UUID(owner.workspace_id), UUID(entry["id"]))).local_date == date(
            2027, 1, 10
        )


def test_two_edits_and_a_restore_make_four_versions(author, entry):
    second = author.apply_change(build_update_entry(entry, title="Second"))
    third = author.apply_change(build_update_entry(second, title="Third"))

    author.apply_change(build_restore(third, title="Original"))

    assert [
        (version["version"], version["action"], version["content"]["title"])
        for version in author.list_versions(entry["id"])
    ] == [(4, "restore", "Original"), (3, "edit", "Third"), (2, "edit", "Second"), (1, "create", "Original")]


def test_version_records_its_change_editor_and_device_time(owner, entry):
    change = {**build_update_entry(entry, title="B"), "client_created_at": "2001-02-03T04:05:06.007Z"}
    owner.apply_change(change)

    version = owner.list_versions(entry["id"])[0]

    assert (version["id"], version["editor_id"]) == (change["change_id"], owner.id)
    assert version["client_created_at"] == "2001-02-03T04:05:06.007Z"


def test_restore_of_equal_content_still_adds_a_version(author, entry):
    assert author.apply_change(build_restore(entry))["version"] == 2


def test_viewer_cannot_create_an_entry(owner, logbook_id):
    assert get_error_code(owner.add_member("viewer"), build_create_entry(logbook_id)) == "permission_denied"


def test_responsible_member_cannot_edit_the_entry_of_another(owner, author, logbook_id):
    entry = owner.create_entry(logbook_id, responsible_id=author.id)

    assert get_error_code(author, build_update_entry(entry, title="B")) == "permission_denied"


def test_creation_cannot_replace_an_entry(owner, entry, logbook_id):
    change = {**build_create_entry(logbook_id), "entity_id": entry["id"]}

    [result] = owner.add_member("member").push(change)

    assert (result["status"], result["record"]) == (403, entry)


def test_collaborator_can_neither_change_nor_see_an_entry_of_another_logbook(owner, entry):
    collaborator = owner.add_member("member", logbook_ids=[owner.create_logbook("South site")])

    [result] = collaborator.push(build_update_entry(entry, title="B"))
    versions = collaborator.request("GET", f"/workspaces/{{workspace_id}}/entries/{entry['id']}/versions")

    assert (result["error"]["code"], result["record"]) == ("no_logbook_access", None)
    assert versions.status_code == 403


def test_edit_of_a_deleted_entry_stays_in_history_and_blocks_nothing(owner, author, entry, logbook_id):
    owner.apply_change(build_entry_action("delete_entry", entry))

    results = author.push(build_update_entry(entry, title="Offline edit"), build_create_entry(logbook_id))

    version = author.list_versions(entry["id"])[0]
    assert list_statuses(results) == [409, 200]
    assert results[0]["error"]["details"] == {"deleted_by_id": owner.id}
    assert (version["unapplied_reason"], version["content"]["title"]) == ("deleted", "Offline edit")


def test_admin_restores_a_version_of_a_deleted_entry(owner, entry):
    owner.apply_change(build_entry_action("delete_entry", entry))

    restored = owner.apply_change(build_restore(entry, title="Offline edit"))

    assert (restored["deleted_at"], restored["content"]["title"]) == (None, "Offline edit")


def test_author_undoes_their_own_deletion(author, entry):
    author.apply_change(build_entry_action("delete_entry", entry))

    assert author.apply_change(build_entry_action("undelete_entry", entry))["deleted_at"] is None


def test_author_cannot_undo_the_deletion_of_an_admin(owner, author, entry):
    owner.apply_change(build_entry_action("delete_entry", entry))

    assert get_error_code(author, build_entry_action("undelete_entry", entry)) == "permission_denied"
    assert get_error_code(author, build_restore(entry)) == "entry_deleted"


def test_second_deletion_adds_no_version(owner, author, entry):
    author.apply_change(build_entry_action("delete_entry", entry))

    assert owner.apply_change(build_entry_action("delete_entry", entry))["version"] == 2


def test_edit_that_the_signature_lock_refuses_stays_in_history(author, signed_entry):
    assert get_error_code(author, build_update_entry(signed_entry, title="Correction")) == "entry_locked"

    version = author.list_versions(signed_entry["id"])[0]
    assert (version["unapplied_reason"], version["content"]["title"]) == ("locked", "Correction")


def test_signature_lock_covers_deletion_and_restore(author, signed_entry):
    assert get_error_code(author, build_entry_action("delete_entry", signed_entry)) == "entry_locked"
    assert get_error_code(author, build_restore(signed_entry)) == "entry_locked"


def test_admin_edits_a_signed_entry_and_it_stays_locked(owner, signed_entry):
    entry = owner.apply_change(build_update_entry(signed_entry, title="Correction"))

    assert (entry["content"]["title"], entry["is_locked"]) == ("Correction", True)
