from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event, text

from jornada.entries import batch
from jornada.sync.schemas import PushResponse
from tests.support.changes import (
    build_change,
    build_create_entry,
    build_create_logbook,
    build_tag,
    build_update_entry,
    create_id,
    list_statuses,
)
from tests.support.media import build_file_attachment


def build_rename(create_change, title):
    """Build the edit that a device makes before the creation is acknowledged."""
    entry = {"id": create_change["entity_id"], "version": 1, "content": create_change["fields"]["content"]}
    return build_update_entry(entry, title=title)


def test_results_follow_the_order_of_the_changes_and_match_the_schema(owner):
    create_logbook = build_create_logbook()
    changes = [create_logbook, build_create_entry(create_logbook["entity_id"])]

    results = owner.push(*changes)

    assert [result["change_id"] for result in results] == [change["change_id"] for change in changes]
    assert PushResponse(results=results).model_dump(mode="json") == {"results": results}


def test_push_that_arrives_several_times_concurrently_makes_one_version(owner, logbook_id):
    change = build_create_entry(logbook_id)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: owner.push(change), range(6)))

    assert [list_statuses(results) for results in responses] == [[200]] * 6
    assert len(owner.list_versions(change["entity_id"])) == 1


def test_change_that_is_repeated_within_a_batch_is_applied_once(owner, logbook_id):
    change = build_update_entry(owner.create_entry(logbook_id), title="B")

    results = owner.push(change, change)

    assert [result["record"]["version"] for result in results] == [2, 2]


def test_replayed_edit_does_not_undo_a_later_one(owner, logbook_id):
    change = build_update_entry(owner.create_entry(logbook_id, title="A"), title="B")
    owner.apply_change(build_update_entry(owner.apply_change(change), title="A"))

    assert owner.apply_change(change)["content"]["title"] == "A"


def test_replayed_conflict_returns_its_outcome_and_writes_nothing(owner, logbook_id):
    entry = owner.create_entry(logbook_id)
    change = build_update_entry(entry, title="C")
    _, first_result = owner.push(build_update_entry(entry, title="B"), change)
    since = owner.pull()["next_since"]

    assert owner.push(change) == [first_result]
    assert owner.pull()["next_since"] == since


def test_edit_in_the_batch_of_the_creation_makes_version_2(owner, logbook_id):
    create = build_create_entry(logbook_id, title="A")

    _, result = owner.push(create, build_rename(create, "B"))

    assert (result["record"]["content"]["title"], result["record"]["version"]) == ("B", 2)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param({"title": " "}, id="no title, text or attachment"),
        pytest.param({"title": "x" * 301}, id="long title"),
        pytest.param({"text": "x" * 100_001}, id="long text"),
        pytest.param({"text": "a\x00b"}, id="NUL"),
        pytest.param(
            {"money": {"amount": "1.005", "direction": "cost", "currency": "EUR"}}, id="three decimals"
        ),
        pytest.param({"progress": {"task_id": create_id(), "percent": 101}}, id="progress over 100"),
        pytest.param({"attachments": [build_file_attachment()] * 2}, id="repeated attachment"),
    ],
)
def test_invalid_change_fails_alone(owner, logbook_id, content):
    results = owner.push(build_create_entry(logbook_id, **content), build_create_entry(logbook_id))

    assert list_statuses(results) == [422, 200]


def test_unknown_operation_fails_alone(owner, logbook_id):
    results = owner.push(build_change("entry", "archive_entry"), build_create_entry(logbook_id))

    assert list_statuses(results) == [422, 200]


def test_later_change_of_a_held_record_is_held(owner, logbook_id):
    entry = owner.create_entry(logbook_id)

    results = owner.push(build_update_entry(entry, title="x" * 301), build_update_entry(entry, text="Later"))

    assert list_statuses(results) == [422, 424]


def test_held_change_is_applied_once_its_parent_has_arrived(owner):
    create_logbook = build_create_logbook()
    create_entry = build_create_entry(create_logbook["entity_id"])

    assert list_statuses(owner.push(create_entry)) == [424]
    assert list_statuses(owner.push(create_logbook, create_entry)) == [200, 200]


def test_invalid_rename_of_a_logbook_does_not_hold_its_entries(owner, logbook_id):
    rename = build_change(
        "logbook", "update_logbook", logbook_id, {"name": {"base_value": "A", "new_value": ""}}
    )

    assert list_statuses(owner.push(rename, build_create_entry(logbook_id))) == [422, 200]


def test_unexpected_failure_blocks_only_its_own_record(owner, logbook_id, monkeypatch):
    def fail_on_tags(context, labels):
        if labels:
            context.session.execute(text("SELECT 1 / 0"))

    monkeypatch.setattr(batch, "register_tags", fail_on_tags)
    failing = build_create_entry(logbook_id, tags=[build_tag(owner.workspace_id, "Concrete")])

    results = owner.push(
        build_create_entry(logbook_id), failing, build_rename(failing, "B"), build_create_entry(logbook_id)
    )

    assert list_statuses(results) == [200, 500, 424, 200]
    assert [entry["entry_number"] for entry in owner.pull_records("entry")] == [1, 2]


def test_batch_of_more_than_500_changes_is_refused(owner, logbook_id):
    changes = [build_create_entry(logbook_id) for _ in range(501)]

    response = owner.request(
        "POST", "/sync/push", json={"workspace_id": owner.workspace_id, "changes": changes}
    )

    assert response.status_code == 422


def test_statement_count_does_not_grow_with_the_number_of_entries(server, owner, logbook_id):
    def count_statements(entry_count):
        tags = [build_tag(owner.workspace_id, f"Pour {entry_count}")]
        changes = [
            build_create_entry(logbook_id, tags=tags, attachments=[build_file_attachment()])
            for _ in range(entry_count)
        ]
        statements = []

        def record_statement(connection, cursor, statement, *arguments):
            statements.append(statement)

        event.listen(server.runtime.engine, "before_cursor_execute", record_statement)
        owner.push(*changes)
        event.remove(server.runtime.engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_statements(200) == count_statements(1) > 0


def test_stranger_cannot_push(server, owner, logbook_id):
    body = {"workspace_id": owner.workspace_id, "changes": [build_create_entry(logbook_id)]}

    assert server.create_owner().request("POST", "/sync/push", json=body).json()["code"] == "not_a_member"


def test_entry_of_another_workspace_is_out_of_reach(server, owner, logbook_id):
    entry = owner.create_entry(logbook_id)

    [result] = server.create_owner().push(build_update_entry(entry, title="Changed"))

    assert result["record"] is None
    assert owner.pull_records("entry") == [entry]
