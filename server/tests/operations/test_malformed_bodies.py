import json

import pytest

from tests.support.changes import build_create_entry, list_statuses

LONE_SURROGATE = "\ud800"


def post_text(user, path, text):
    return user.request("POST", path, {"Content-Type": "application/json"}, content=text)


@pytest.mark.parametrize(
    "text",
    ["", "{", "null", "[" * 100_000, "9" * 10_000, b"\xff\xfe\x00"],
    ids=["empty", "truncated", "null", "deeply nested", "huge number", "not UTF-8"],
)
def test_body_that_is_no_json_object_is_refused(owner, text):
    assert post_text(owner, "/sync/push", text).json()["code"] == "invalid_input"


@pytest.mark.parametrize("change", [None, 1, [], {"change_id": "1"}])
def test_change_without_ids_fails_its_request(owner, change):
    body = {"workspace_id": owner.workspace_id, "changes": [change]}

    assert owner.request("POST", "/sync/push", json=body).json()["code"] == "invalid_input"


def test_lone_surrogate_fails_only_its_change(owner, logbook_id):
    changes = [
        build_create_entry(logbook_id, title=LONE_SURROGATE),
        build_create_entry(logbook_id, details={"kind": LONE_SURROGATE}),
        {**build_create_entry(logbook_id), "operation": LONE_SURROGATE},
        build_create_entry(logbook_id),
    ]

    response = post_text(
        owner, "/sync/push", json.dumps({"workspace_id": owner.workspace_id, "changes": changes})
    )

    assert list_statuses(response.json()["results"]) == [422, 422, 422, 200]


def test_lone_surrogate_in_a_token_is_refused(owner):
    response = post_text(owner, "/auth/refresh", json.dumps({"refresh_token": LONE_SURROGATE}))

    assert response.json()["code"] == "invalid_input"


@pytest.mark.parametrize(
    "occurred_at", ["1900-01-01T00:00:00Z", "2999-12-31T23:59:59.999999Z", "2027-01-11T10:05:00+05:30"]
)
def test_any_valid_instant_is_stored(owner, logbook_id, occurred_at):
    entry = owner.create_entry(logbook_id, occurred={"at": occurred_at, "utc_offset_minutes": -960})

    assert entry["content"]["occurred"]["at"].endswith("Z")


def test_error_does_not_repeat_a_long_value(owner, logbook_id):
    [result] = owner.push({**build_create_entry(logbook_id), "operation": "x" * 100_000})

    assert len(json.dumps(result)) < 1000
