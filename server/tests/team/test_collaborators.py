import json
from io import BytesIO
from uuid import UUID, uuid5

import pytest
from openpyxl import load_workbook

from tests.support.changes import build_change
from tests.support.media import build_file_attachment
from tests.support.team import build_create_comment, remove_member, set_access
from tests.tasks.builders import build_create_task


@pytest.fixture
def other_logbook_id(owner):
    return owner.create_logbook("Confidential logbook")


@pytest.fixture
def collaborator(owner, logbook_id):
    return owner.add_member("member", "Julia Paz", [logbook_id])


def get_access_version(user):
    return user.pull()["workspace"]["access_version"]


def get_members_by_id(user):
    return {member["id"]: member for member in user.pull_records("member")}


def test_pull_holds_nothing_of_another_logbook(owner, logbook_id, other_logbook_id, collaborator):
    outsider = owner.add_member("member", "Confidential person", [other_logbook_id])
    tag = {"id": str(uuid5(UUID(owner.workspace_id), "confidential")), "label": "Confidential"}
    attachment = build_file_attachment()
    entry = outsider.create_entry(
        other_logbook_id, title="Confidential entry", tags=[tag], attachments=[attachment]
    )
    task = owner.apply_change(build_create_task(other_logbook_id, outsider, title="Confidential task"))
    owner.apply_change(build_create_comment(entry, "Confidential comment", [collaborator]))
    deleted_comment = owner.apply_change(build_create_comment(entry))
    owner.apply_change(build_change("comment", "delete_comment", deleted_comment["id"]))
    set_access(owner, owner.add_member("member"), "viewer", [logbook_id, other_logbook_id]).raise_for_status()

    page = json.dumps(collaborator.pull())

    foreign_ids = [record["id"] for record in (tag, attachment, entry, task, deleted_comment)]
    for foreign_text in ["Confidential", other_logbook_id, outsider.id, outsider.email, *foreign_ids]:
        assert foreign_text not in page


def test_collaborator_receives_the_team_and_those_on_the_same_logbook(owner, logbook_id, collaborator):
    team_member = owner.add_member("member")
    fellow = owner.add_member("viewer", logbook_ids=[logbook_id])

    assert set(get_members_by_id(collaborator)) == {owner.id, collaborator.id, team_member.id, fellow.id}


def test_member_record_names_only_the_shared_logbooks(owner, logbook_id, other_logbook_id, collaborator):
    fellow = owner.add_member("viewer", logbook_ids=[other_logbook_id, logbook_id])

    members = get_members_by_id(collaborator)

    assert members[fellow.id]["logbook_ids"] == [logbook_id]
    assert members[owner.id]["logbook_ids"] is None


def test_granting_access_brings_the_old_entries(owner, logbook_id, other_logbook_id, collaborator):
    entry = owner.create_entry(other_logbook_id)

    set_access(owner, collaborator, "member", [logbook_id, other_logbook_id]).raise_for_status()

    assert get_access_version(collaborator) == 2
    assert [record["id"] for record in collaborator.pull_records("entry")] == [entry["id"]]


def test_revoking_access_takes_back_entries_and_notifications(
    owner, logbook_id, other_logbook_id, collaborator
):
    owner.apply_change(build_create_comment(owner.create_entry(logbook_id), mentioned_users=[collaborator]))

    set_access(owner, collaborator, "member", [other_logbook_id]).raise_for_status()

    assert get_access_version(collaborator) == 2
    assert logbook_id not in json.dumps(collaborator.pull())


def test_collaborator_pulls_again_when_a_person_leaves_their_view(
    owner, logbook_id, other_logbook_id, collaborator
):
    fellow = owner.add_member("member", logbook_ids=[logbook_id])

    set_access(owner, fellow, "member", [other_logbook_id]).raise_for_status()

    assert get_access_version(collaborator) == 2
    assert fellow.id not in get_members_by_id(collaborator)


def test_person_who_enters_the_view_arrives_by_incremental_pull(
    owner, logbook_id, other_logbook_id, collaborator
):
    fellow = owner.add_member("member", logbook_ids=[other_logbook_id])
    since = collaborator.pull()["next_since"]

    set_access(owner, fellow, "member", [logbook_id]).raise_for_status()

    assert [member["id"] for member in collaborator.pull(since)["records"]["member"]] == [fellow.id]


def test_removed_fellow_keeps_their_name_for_the_collaborator(owner, logbook_id, collaborator):
    fellow = owner.add_member("member", "Sam Ortiz", [logbook_id])

    remove_member(owner, fellow).raise_for_status()

    assert get_members_by_id(collaborator)[fellow.id]["display_name"] == "Sam Ortiz"


def test_events_name_no_record_of_another_logbook(owner, logbook_id, other_logbook_id, collaborator):
    with collaborator.open_websocket() as websocket:
        foreign_entry = owner.create_entry(other_logbook_id)
        owner.apply_change(build_create_comment(foreign_entry, mentioned_users=[collaborator]))
        owner.apply_change(build_create_task(other_logbook_id, owner))
        shared_entry = owner.create_entry(logbook_id)

        assert websocket.receive_json()["record_ids"] == [shared_entry["id"]]


def test_report_of_everything_holds_only_the_shared_logbook(
    server, owner, logbook_id, other_logbook_id, collaborator
):
    owner.create_entry(logbook_id, title="Shared entry")
    owner.create_entry(other_logbook_id, title="Confidential entry")
    request = {"workspace_id": owner.workspace_id, "format": "xlsx", "filter": {}}
    report_id = collaborator.request("POST", "/reports", json=request).json()["id"]
    server.run_jobs()

    response = collaborator.request(
        "GET", f"/reports/{report_id}/file", params={"workspace_id": owner.workspace_id}
    )

    cells = str([list(sheet.values) for sheet in load_workbook(BytesIO(response.content))])
    assert "Shared entry" in cells
    assert "Confidential" not in cells
