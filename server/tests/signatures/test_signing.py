import hashlib
import json
from types import SimpleNamespace

import pytest

from jornada.signatures.validity import is_signature_current
from tests.support.changes import build_change, build_create_entry, build_update_entry
from tests.support.media import build_file_attachment
from tests.support.signatures import SIGNATURE_PNG, build_signature


def pull_entry(user):
    [entry] = user.pull_records("entry")
    return entry


def is_current(user, signature):
    return is_signature_current(SimpleNamespace(**signature), SimpleNamespace(**pull_entry(user)))


def test_signature_of_the_current_version_is_current(member, entry):
    signature = member.apply_change(build_signature(entry))

    assert (signature["state"], signature["signer_id"]) == ("signed", member.id)
    assert is_current(member, signature)


def test_first_signature_sends_the_locked_entry_to_other_devices(owner, member, entry):
    since = owner.pull()["next_since"]

    member.apply_change(build_signature(entry))

    [pulled_entry] = owner.pull(since)["records"]["entry"]
    assert pulled_entry["is_locked"]


def test_signature_creates_no_version(member, entry):
    member.apply_change(build_signature(entry))

    assert len(member.list_versions(entry["id"])) == 1


def test_snapshot_hash_covers_the_content_with_its_media_checksums(owner, logbook_id):
    entry = owner.create_entry(logbook_id, title="Hormigón", attachments=[build_file_attachment()])

    signature = owner.apply_change(build_signature(entry))

    canonical_json = json.dumps(entry["content"], sort_keys=True, separators=(",", ":"), ensure_ascii=False)
    assert signature["snapshot_sha256"] == hashlib.sha256(canonical_json.encode()).hexdigest()


def test_admin_edit_outdates_the_signature_and_keeps_the_lock(owner, member, entry):
    signature = member.apply_change(build_signature(entry))

    edited_entry = owner.apply_change(build_update_entry(entry, title="Footing flooded"))

    assert edited_entry["is_locked"]
    assert not is_current(member, signature)


def test_restore_of_the_signed_content_does_not_revalidate(owner, member, entry):
    signature = member.apply_change(build_signature(entry))
    edited_entry = owner.apply_change(build_update_entry(entry, title="Footing flooded"))

    restore = build_update_entry(edited_entry, title=entry["content"]["title"])
    owner.apply_change({**restore, "operation": "restore_entry"})

    assert not is_current(member, signature)


def test_signature_made_offline_during_another_edit_arrives_outdated(owner, member, entry):
    owner.apply_change(build_update_entry(entry, title="Footing flooded"))

    signature = member.apply_change(build_signature(entry))

    assert signature["snapshot"]["title"] == "Footing excavated"
    assert not is_current(member, signature)


def test_signature_of_an_offline_edit_is_outdated_when_another_edit_is_merged_in(owner, member, logbook_id):
    entry = member.create_entry(logbook_id)
    own_edit = build_update_entry(entry, text="Dry")
    local_copy = {
        **entry,
        "version": 2,
        "version_id": own_edit["change_id"],
        "content": {**entry["content"], "text": "Dry"},
    }
    owner.apply_change(build_update_entry(entry, supplier="Unseen supplier"))

    [_, result] = member.push(own_edit, build_signature(local_copy))

    assert result["record"]["version_id"] == pull_entry(member)["version_id"]
    assert not is_current(member, result["record"])


def test_signature_takes_the_version_number_of_the_server(member, entry):
    signature = member.apply_change(build_signature(entry, entry_version=7))

    assert signature["entry_version"] == 1


def test_entry_created_signed_and_edited_in_one_batch_refuses_the_edit(member, logbook_id):
    creation = build_create_entry(logbook_id)
    entry = {
        **creation["fields"],
        "id": creation["entity_id"],
        "version": 1,
        "version_id": creation["change_id"],
    }

    results = member.push(creation, build_signature(entry), build_update_entry(entry, title="Late edit"))

    assert [result["status"] for result in results] == [200, 200, 403]


def test_signature_waits_behind_a_held_edit_of_its_entry(owner, entry):
    invalid_edit = build_update_entry(entry, title="x" * 301)

    results = owner.push(invalid_edit, build_signature(entry))

    assert [result["status"] for result in results] == [422, 424]


def test_guest_signature_names_the_guest_and_the_member(member, entry):
    signature = member.apply_change(build_signature(entry, is_guest=True, typed_name="Inspector Gil"))

    assert (signature["is_guest"], signature["typed_name"]) == (True, "Inspector Gil")
    assert signature["signer_id"] == member.id


def test_readers_download_the_signature_image(owner, member, entry):
    signature = member.apply_change(build_signature(entry))

    member.upload_media(signature["image"]["id"], SIGNATURE_PNG)

    assert owner.download_media(signature["image"]["id"]).content == SIGNATURE_PNG


def test_signature_cannot_reuse_the_image_of_another(owner, member, entry):
    signature = member.apply_change(build_signature(entry))

    [result] = owner.push(build_signature(entry, image=signature["image"]))

    assert result["error"]["code"] == "media_belongs_to_another_record"


def test_signature_cannot_be_replaced(member, entry):
    signature = member.apply_change(build_signature(entry))

    [result] = member.push(build_signature(entry, signature["id"], typed_name="Someone else"))

    assert result["error"]["code"] == "signature_closed"
    assert result["record"] == signature


@pytest.mark.parametrize("typed_name", ["  ", "x" * 301])
def test_invalid_name_is_held_and_locks_nothing(member, entry, typed_name):
    [result] = member.push(build_signature(entry, typed_name=typed_name))

    assert result["status"] == 422
    assert not pull_entry(member)["is_locked"]


def test_viewer_cannot_sign(owner, entry):
    [result] = owner.add_member("viewer").push(build_signature(entry))

    assert result["error"]["code"] == "permission_denied"


def test_collaborator_of_another_logbook_cannot_sign(owner, entry):
    other_logbook_id = owner.create_logbook("Yard")
    collaborator = owner.add_member("member", logbook_ids=[other_logbook_id])

    [result] = collaborator.push(build_signature(entry, logbook_id=other_logbook_id))

    assert result["error"]["code"] == "no_logbook_access"


def test_collaborator_of_another_logbook_receives_no_signature(owner, entry):
    collaborator = owner.add_member("member", logbook_ids=[owner.create_logbook("Yard")])

    owner.apply_change(build_signature(entry))

    assert collaborator.pull_records("signature") == []


def test_deleted_entry_cannot_be_signed(owner, member, entry):
    owner.apply_change(build_change("entry", "delete_entry", entry["id"]))

    [result] = member.push(build_signature(entry))

    assert result["error"]["code"] == "parent_deleted"


def test_author_edit_of_a_signed_entry_reaches_the_admins_as_a_correction(owner, member, logbook_id):
    entry = member.create_entry(logbook_id)
    owner.apply_change(build_signature(entry))

    [result] = member.push(build_update_entry(entry, title="Corrected title"))

    assert result["error"]["code"] == "entry_locked"
    assert [item["kind"] for item in owner.pull_records("notification")] == ["correction_proposed"]
    [correction] = [version for version in owner.list_versions(entry["id"]) if not version["applied"]]
    assert (correction["unapplied_reason"], correction["content"]["title"]) == ("locked", "Corrected title")
