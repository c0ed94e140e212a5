from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from jornada_dev.accounts import grant_pro_plan
from tests.support.changes import (
    build_change,
    build_create_entry,
    build_create_logbook,
    build_entry_action,
    list_statuses,
)


def build_update(logbook_id, field, base_value, new_value):
    edits = {field: {"base_value": base_value, "new_value": new_value}}
    return build_change("logbook", "update_logbook", logbook_id, edits)


def test_last_arrival_wins_per_field(owner, logbook_id):
    *_, result = owner.push(
        build_update(logbook_id, "name", "North site", "First"),
        build_update(logbook_id, "archived", False, True),
        build_update(logbook_id, "name", "North site", "Last"),
    )

    assert (result["status"], result["record"]["name"], result["record"]["archived"]) == (200, "Last", True)


def test_member_cannot_create_a_logbook(owner):
    assert list_statuses(owner.add_member("member").push(build_create_logbook())) == [403]


def test_deleted_logbook_arrives_as_a_tombstone(owner, logbook_id):
    owner.apply_change(build_change("logbook", "delete_logbook", logbook_id))

    assert [tombstone["entity_id"] for tombstone in owner.pull()["tombstones"]] == [logbook_id]


def test_logbook_with_a_restorable_entry_cannot_be_deleted(owner, logbook_id):
    owner.apply_change(build_entry_action("delete_entry", owner.create_entry(logbook_id)))

    [result] = owner.push(build_change("logbook", "delete_logbook", logbook_id))

    assert result["error"]["code"] == "logbook_not_empty"


def test_entry_for_a_deleted_logbook_is_rejected(owner, logbook_id):
    _, result = owner.push(
        build_change("logbook", "delete_logbook", logbook_id), build_create_entry(logbook_id)
    )

    assert result["error"]["code"] == "parent_deleted"


def test_two_devices_racing_for_the_third_logbook_lose_no_entry(server):
    owner = server.create_owner(plan="free")
    owner.push(build_create_logbook(), build_create_logbook())
    batches = [
        (change, build_create_entry(change["entity_id"]))
        for change in (build_create_logbook(), build_create_logbook())
    ]

    with ThreadPoolExecutor() as executor:
        statuses = list(executor.map(lambda changes: list_statuses(owner.push(*changes)), batches))
    grant_pro_plan(server.runtime, UUID(owner.workspace_id))
    owner.push(*batches[statuses.index([402, 424])])

    assert sorted(statuses) == [[200, 200], [402, 424]]
    assert len(owner.pull_records("entry")) == 2
