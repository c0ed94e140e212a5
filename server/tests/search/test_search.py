import json
from pathlib import Path
from uuid import UUID, uuid5

import pytest

from jornada.search import indexing
from jornada.search.models import SearchDocument
from jornada.text import normalize_text
from tests.reports.support import add_comment, build_clip, build_photo, sign_entry, store_transcript
from tests.support.changes import build_change, build_update_entry
from tests.support.rows import count_rows

CONTRACT_DIRECTORY = Path(__file__).parents[3] / "contracts"
SEARCH_CONTRACT = json.loads((CONTRACT_DIRECTORY / "search.json").read_text())
NORMALIZATION_CASES = json.loads((CONTRACT_DIRECTORY / "normalization.json").read_text())


def request_search(user, entry_filter, **options):
    return user.request("POST", "/workspaces/{workspace_id}/search", json={"filter": entry_filter, **options})


def search_ids(user, **entry_filter):
    return [
        hit["entry"]["id"] for hit in request_search(user, entry_filter).raise_for_status().json()["hits"]
    ]


def get_tag_id(user, label):
    return str(uuid5(UUID(user.workspace_id), normalize_text(label)))


def create_contract_entry(owner, logbook_id, definition):
    photos = (
        [build_photo(b"photo", comment=definition["photo_comment"])] if "photo_comment" in definition else []
    )
    clips = [build_clip()] if "transcript" in definition else []
    entry = owner.create_entry(
        logbook_id,
        **definition["content"],
        tags=[{"id": get_tag_id(owner, label), "label": label} for label in definition.get("tags", [])],
        responsible_id=owner.id if definition.get("has_responsible") else None,
        attachments=photos + clips,
    )
    for clip in clips:
        store_transcript(owner, clip, definition["transcript"])
    for text in definition.get("comments", []):
        add_comment(owner, entry, text)
    if definition.get("is_clip_removed"):
        owner.apply_change(build_update_entry(entry, attachments=photos))
    if definition.get("is_signed"):
        sign_entry(owner, entry)
    if definition.get("is_deleted"):
        owner.apply_change(build_change("entry", "delete_entry", entry["id"], base_version=1))
    return entry["id"]


@pytest.mark.parametrize("case", NORMALIZATION_CASES, ids=lambda case: case["name"])
def test_normalization_contract(case):
    assert normalize_text(case["text"]) == case["expected"]


def test_search_contract(owner, subtests):
    logbook_ids = {name: owner.create_logbook(name) for name in ("site", "yard")}
    keys_by_id = {
        create_contract_entry(owner, logbook_ids[definition["logbook"]], definition): definition["key"]
        for definition in SEARCH_CONTRACT["entries"]
    }
    for case in SEARCH_CONTRACT["cases"]:
        entry_filter = dict(case["filter"])
        entry_filter["logbook_id"] = logbook_ids.get(entry_filter.pop("logbook", None))
        entry_filter["tag_ids"] = [get_tag_id(owner, label) for label in entry_filter.pop("tags", [])]
        entry_filter["responsible_id"] = owner.id if entry_filter.pop("has_responsible", False) else None
        with subtests.test(case["name"]):
            assert [keys_by_id[entry_id] for entry_id in search_ids(owner, **entry_filter)] == case[
                "expected"
            ]


def test_edit_after_indexing_is_found_at_once(owner, logbook_id):
    entry = owner.create_entry(logbook_id, title="Gravel")
    search_ids(owner)

    owner.apply_change(build_update_entry(entry, title="Sand"))

    assert (search_ids(owner, text="sand"), search_ids(owner, text="gravel")) == ([entry["id"]], [])


def test_comment_after_indexing_is_found_and_returned(owner, logbook_id):
    entry = owner.create_entry(logbook_id)
    search_ids(owner)

    add_comment(owner, entry, "Pump is booked")

    [hit] = request_search(owner, {"text": "pump"}).json()["hits"]
    assert hit["related_texts"] == ["Pump is booked"]


def test_transcript_after_indexing_is_found(owner, logbook_id):
    clip = build_clip()
    entry = owner.create_entry(logbook_id, attachments=[clip])
    search_ids(owner)

    store_transcript(owner, clip, "Formation is dry")

    assert search_ids(owner, text="formation") == [entry["id"]]


def test_deleted_comment_no_longer_matches(owner, logbook_id):
    comment = add_comment(owner, owner.create_entry(logbook_id), "Pump is booked")
    search_ids(owner)

    owner.apply_change(build_change("comment", "delete_comment", comment["id"]))

    assert search_ids(owner, text="pump") == []


def test_signature_after_indexing_changes_the_signed_filter(owner, logbook_id):
    entry = owner.create_entry(logbook_id)
    search_ids(owner)

    sign_entry(owner, entry)

    assert search_ids(owner, is_signed=True) == [entry["id"]]


def test_backlog_of_several_batches_is_indexed_whole(owner, logbook_id, monkeypatch):
    monkeypatch.setattr(indexing, "BATCH_ENTRY_COUNT", 2)
    entry_ids = {owner.create_entry(logbook_id)["id"] for _ in range(5)}

    assert set(search_ids(owner)) == entry_ids


def test_scheduled_job_indexes_without_a_search(server, owner, logbook_id):
    owner.create_entry(logbook_id)

    server.run_job("update_search_indexes")

    assert count_rows(server, SearchDocument) == 1


def test_result_says_that_more_hits_exist(owner, logbook_id):
    for _ in range(3):
        owner.create_entry(logbook_id)

    result = request_search(owner, {}, limit=2).json()

    assert (len(result["hits"]), result["has_more"]) == (2, True)


def test_collaborator_finds_only_their_logbooks(owner, logbook_id):
    shared_entry = owner.create_entry(logbook_id)
    owner.create_entry(owner.create_logbook("Payroll"))

    assert search_ids(owner.add_member("member", logbook_ids=[logbook_id])) == [shared_entry["id"]]


def test_search_stays_within_the_workspace(server, owner, logbook_id):
    owner.create_entry(logbook_id)
    search_ids(owner)

    assert search_ids(server.create_owner(), text="footing") == []


def test_outsider_cannot_search(server, owner):
    outsider = server.sign_in()
    outsider.workspace_id = owner.workspace_id

    assert request_search(outsider, {}).json()["code"] == "not_a_member"
