import pytest

from tests.support.changes import build_create_entry, create_id
from tests.support.team import (
    accept_invitation,
    invite_address,
    list_kinds,
    remove_member,
    set_access,
)
from tests.tasks.builders import build_create_task


def get_member_record(reader, user):
    return next(member for member in reader.pull_records("member") if member["id"] == user.id)


def get_access_version(user):
    return user.pull()["workspace"]["access_version"]


def test_role_change_reaches_the_member_with_a_new_access_version(owner):
    member = owner.add_member("member")

    set_access(owner, member, "viewer").raise_for_status()

    workspace = member.pull()["workspace"]
    assert (workspace["role"], workspace["access_version"]) == ("viewer", 2)


def test_role_change_reaches_the_rest_of_the_team_by_incremental_pull(owner):
    member = owner.add_member("member")
    since = owner.pull()["next_since"]

    set_access(owner, member, "admin").raise_for_status()

    assert [record["role"] for record in owner.pull(since)["records"]["member"]] == ["admin"]


def test_role_change_is_written_to_the_feed_and_the_inbox(owner):
    member = owner.add_member("member")

    set_access(owner, member, "admin").raise_for_status()

    [activity] = owner.pull_records("activity")
    assert (activity["kind"], activity["target_user_id"], activity["subject"]) == (
        "role_changed",
        member.id,
        "admin",
    )
    assert list_kinds(member, "notification") == ["role_changed"]


def test_role_change_is_announced_on_the_websocket(owner):
    member = owner.add_member("member")
    with member.open_websocket() as websocket:
        set_access(owner, member, "viewer").raise_for_status()

        assert websocket.receive_json()["name"] == "access.changed"


def test_saving_the_same_access_changes_nothing(owner):
    member = owner.add_member("member")

    set_access(owner, member, "member").raise_for_status()

    assert get_access_version(member) == 1
    assert owner.pull_records("activity") == []


def test_demoted_member_has_offline_work_rejected(owner, logbook_id):
    member = owner.add_member("member")
    offline_change = build_create_entry(logbook_id)
    set_access(owner, member, "viewer").raise_for_status()

    [result] = member.push(offline_change)

    assert (result["status"], result["error"]["code"]) == (403, "permission_denied")


def test_demotion_to_viewer_unassigns_open_tasks(owner, logbook_id):
    member = owner.add_member("member")
    owner.apply_change(build_create_task(logbook_id, member))

    set_access(owner, member, "viewer").raise_for_status()

    assert owner.pull_records("task")[0]["assignee_id"] is None


@pytest.mark.parametrize("caller_role", ["owner", "admin"])
def test_owner_cannot_be_demoted(owner, caller_role):
    caller = owner if caller_role == "owner" else owner.add_member("admin")

    assert set_access(caller, owner, "admin").json()["code"] == "owner_protected"


@pytest.mark.parametrize("caller_role", ["owner", "admin"])
def test_owner_cannot_be_removed(owner, caller_role):
    caller = owner if caller_role == "owner" else owner.add_member("admin")

    assert remove_member(caller, owner).json()["code"] == "owner_protected"


def test_nobody_can_be_made_owner(owner):
    assert set_access(owner, owner.add_member("admin"), "owner").status_code == 422


def test_only_admin_cannot_demote_themself(owner):
    admin = owner.add_member("admin")

    assert set_access(admin, admin, "member").json()["code"] == "last_admin"


def test_one_of_two_admins_can_demote_themself(owner):
    admin = owner.add_member("admin")
    owner.add_member("admin")

    assert set_access(admin, admin, "member").status_code == 204


def test_removed_admin_does_not_count_as_another_admin(owner):
    admin = owner.add_member("admin")
    remove_member(owner, owner.add_member("admin")).raise_for_status()

    assert set_access(admin, admin, "member").json()["code"] == "last_admin"


def test_owner_can_demote_the_only_admin(owner):
    assert set_access(owner, owner.add_member("admin"), "viewer").status_code == 204


def test_admin_cannot_be_limited_to_logbooks(owner, logbook_id):
    assert set_access(owner, owner.add_member("member"), "admin", [logbook_id]).status_code == 422


def test_collaborator_needs_at_least_one_logbook(owner):
    assert set_access(owner, owner.add_member("member"), "member", []).status_code == 422


def test_access_to_an_unknown_logbook_is_refused(owner):
    assert set_access(owner, owner.add_member("member"), "member", [create_id()]).status_code == 404


def test_removed_member_loses_access_at_once(owner):
    member = owner.add_member("member")

    remove_member(owner, member).raise_for_status()

    response = member.request("GET", "/sync/pull", params={"workspace_id": owner.workspace_id})
    assert response.json()["code"] == "not_a_member"
    assert member.request("GET", "/workspaces").json() == []


def test_removed_member_keeps_their_authorship(owner, logbook_id):
    member = owner.add_member("member", "Luis Mora")
    member.create_entry(logbook_id)

    remove_member(owner, member).raise_for_status()

    record = get_member_record(owner, member)
    assert (record["status"], record["display_name"]) == ("removed", "Luis Mora")
    assert owner.pull_records("entry")[0]["author_id"] == member.id


def test_open_websocket_of_a_removed_member_gets_no_later_event(server, owner, logbook_id):
    member = server.create_owner()
    own_workspace_id = member.workspace_id
    accept_invitation(member, invite_address(owner, member.email)).raise_for_status()
    with member.open_websocket() as websocket:
        remove_member(owner, member).raise_for_status()
        owner.create_entry(logbook_id)
        member.workspace_id = own_workspace_id
        member.create_logbook()

        assert websocket.receive_json()["name"] == "access.changed"
        assert websocket.receive_json()["workspace_id"] == own_workspace_id


def test_removal_hands_open_tasks_to_the_chosen_member(owner, logbook_id):
    member, recipient = owner.add_member("member"), owner.add_member("member")
    task = owner.apply_change(build_create_task(logbook_id, member))

    remove_member(owner, member, task_recipient_id=recipient.id).raise_for_status()

    assert [record["id"] for record in recipient.pull_records("task")] == [task["id"]]


def test_viewer_cannot_take_the_tasks_of_a_removed_member(owner):
    member, viewer = owner.add_member("member"), owner.add_member("viewer")

    response = remove_member(owner, member, task_recipient_id=viewer.id)

    assert response.json()["code"] == "invalid_task_recipient"
    assert get_member_record(owner, member)["status"] == "active"


def test_member_who_leaves_has_their_tasks_unassigned(owner, logbook_id):
    member = owner.add_member("member")
    owner.apply_change(build_create_task(logbook_id, member))

    remove_member(member, member).raise_for_status()

    assert owner.pull_records("task")[0]["assignee_id"] is None
    assert list_kinds(owner, "activity")[-1] == "member_left"


def test_only_admin_can_leave(owner):
    admin = owner.add_member("admin")

    assert remove_member(admin, admin).status_code == 204


def test_last_sync_is_set_by_a_pull(owner):
    synced_member, new_member = owner.add_member("member"), owner.add_member("member")
    synced_member.pull()

    members = owner.request("GET", "/workspaces/{workspace_id}/members").json()

    sync_times = {member["id"]: member["last_synced_at"] for member in members}
    assert sync_times[synced_member.id] is not None
    assert sync_times[new_member.id] is None
