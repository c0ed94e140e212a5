import pytest

from jornada.entries.models import Entry
from tests.support.changes import build_change, build_tag, build_update_entry, list_statuses
from tests.support.media import build_file_attachment
from tests.support.rows import update_rows


@pytest.fixture
def conflict(owner, author, entry):
    owner.apply_change(build_update_entry(entry, title="Theirs"))
    author.push(build_update_entry(entry, title="Mine"))
    [open_conflict] = author.pull_records("conflict")
    return open_conflict


def build_resolution(conflict, **edits):
    fields = {"conflict_ids": [conflict["id"]], "edits": edits}
    return build_change("entry", "resolve_conflicts", conflict["entry_id"], fields)


def test_edits_of_different_fields_merge(owner, author, entry):
    owner.apply_change(build_update_entry(entry, title="Theirs"))

    merged = author.apply_change(build_update_entry(entry, text="Mine"))

    assert merged["content"] == {**entry["content"], "title": "Theirs", "text": "Mine"}


def test_equal_edits_make_one_version(owner, author, entry):
    owner.apply_change(build_update_entry(entry, title="Same"))

    assert author.apply_change(build_update_entry(entry, title="Same"))["version"] == 2


def test_partial_conflict_applies_the_other_fields_and_keeps_both_values(owner, author, entry):
    owner.apply_change(build_update_entry(entry, title="Theirs"))

    [result] = author.push(build_update_entry(entry, title="Mine", text="Note"))

    assert (result["status"], result["error"]["details"]) == (409, {"fields": ["title"]})
    assert [
        (version["unapplied_reason"], version["content"]["title"], version["content"]["text"])
        for version in author.list_versions(entry["id"])[:2]
    ] == [("conflict", "Mine", "Note"), (None, "Theirs", "Note")]


def test_only_its_editor_receives_a_conflict(owner, conflict):
    assert (conflict["field"], conflict["content"]["title"]) == ("title", "Mine")
    assert owner.pull_records("conflict") == []


def test_conflict_names_who_last_changed_that_field(owner, author, entry):
    owner.apply_change(build_update_entry(entry, title="Theirs"))
    author.apply_change(build_update_entry(entry, text="Note"))

    author.push(build_update_entry(entry, title="Mine"))

    assert author.pull_records("conflict")[0]["other_editor_id"] == owner.id


def test_chain_of_conflicting_edits_keeps_one_conflict_with_the_latest_value(author, conflict):
    local_copy = {"id": conflict["entry_id"], "version": 2, "content": conflict["content"]}

    author.push(build_update_entry(local_copy, title="Mine, corrected"))

    assert [record["content"]["title"] for record in author.pull_records("conflict")] == ["Mine, corrected"]


def test_picking_the_own_value_applies_it_and_closes_the_conflict(author, conflict):
    entry = author.apply_change(
        build_resolution(conflict, title={"base_value": "Theirs", "new_value": "Mine"})
    )

    assert entry["content"]["title"] == "Mine"
    assert [tombstone["entity_id"] for tombstone in author.pull()["tombstones"]] == [conflict["id"]]


def test_keeping_the_server_value_closes_the_conflict_of_a_signed_entry(server, author, conflict):
    update_rows(server, Entry, is_locked=True)

    entry = author.apply_change(build_resolution(conflict))

    assert entry["version"] == 2
    assert author.pull_records("conflict") == []


def test_resolution_that_conflicts_again_leaves_an_open_conflict(author, conflict):
    author.push(build_resolution(conflict, title={"base_value": "Outdated", "new_value": "Mine"}))

    page = author.pull()

    assert (len(page["records"]["conflict"]), page["tombstones"]) == (1, [])


def test_nobody_else_can_close_a_conflict(owner, author, conflict):
    owner.push(build_resolution(conflict))

    assert author.pull_records("conflict") == [conflict]


def test_later_edit_of_the_field_closes_the_conflict(author, conflict):
    [entry] = author.pull_records("entry")

    author.apply_change(build_update_entry(entry, title="Agreed"))

    assert author.pull_records("conflict") == []


def test_edits_that_together_empty_the_entry_conflict(owner, author, logbook_id):
    entry = author.create_entry(logbook_id, title="Title", text="Text")
    owner.apply_change(build_update_entry(entry, title=""))

    [result] = author.push(build_update_entry(entry, text=""))

    assert (result["status"], result["record"]["content"]["text"]) == (409, "Text")


def test_tags_merge_per_element(owner, author, logbook_id):
    removed, kept, theirs, mine = (build_tag(owner.workspace_id, label) for label in "ABCD")
    entry = author.create_entry(logbook_id, tags=[removed, kept])
    owner.apply_change(build_update_entry(entry, tags=[removed, kept, theirs]))

    merged = author.apply_change(build_update_entry(entry, tags=[kept, mine]))

    assert merged["content"]["tags"] == [kept, theirs, mine]


def test_attachments_merge_per_element(owner, author, logbook_id):
    removed, edited, theirs, mine = (build_file_attachment() for _ in range(4))
    commented = {**edited, "comment": "Signed copy"}
    entry = author.create_entry(logbook_id, attachments=[removed, edited])
    owner.apply_change(build_update_entry(entry, attachments=[removed, commented, theirs]))

    merged = author.apply_change(build_update_entry(entry, attachments=[edited, mine]))

    assert merged["content"]["attachments"] == [commented, theirs, mine]


def test_conflict_on_one_attachment_proposes_a_list_that_keeps_the_other_additions(owner, author, logbook_id):
    shared, theirs = build_file_attachment(), build_file_attachment()
    entry = author.create_entry(logbook_id, attachments=[shared])
    owner.apply_change(build_update_entry(entry, attachments=[{**shared, "comment": "Theirs"}, theirs]))

    author.push(build_update_entry(entry, attachments=[{**shared, "comment": "Mine"}]))

    [conflict] = author.pull_records("conflict")
    assert conflict["content"]["attachments"] == [{**shared, "comment": "Mine"}, theirs]


def test_additions_that_together_exceed_the_attachment_limit_conflict(owner, entry):
    changes = [
        build_update_entry(entry, attachments=[build_file_attachment() for _ in range(60)]) for _ in range(2)
    ]

    assert list_statuses(owner.push(*changes)) == [200, 409]
    assert (
        owner.list_versions(entry["id"])[0]["content"]["attachments"]
        == changes[1]["fields"]["attachments"]["new_value"]
    )
