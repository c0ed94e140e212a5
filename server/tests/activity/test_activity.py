import pytest

from tests.support.changes import build_change
from tests.support.team import list_kinds, set_access
from tests.tasks.builders import build_create_task


@pytest.fixture
def notified_viewer(owner):
    viewer = owner.add_member("member")
    set_access(owner, viewer, "viewer").raise_for_status()
    return viewer


def build_read_change(reader):
    [notification] = reader.pull_records("notification")
    return build_change("notification", "read_notification", notification["id"])


def test_read_mark_reaches_the_other_devices_of_the_user(notified_viewer):
    since = notified_viewer.pull()["next_since"]

    notified_viewer.apply_change(build_read_change(notified_viewer))

    assert notified_viewer.pull(since)["records"]["notification"][0]["is_read"] is True


def test_nobody_else_can_read_or_mark_a_notification(owner, notified_viewer):
    [result] = owner.push(build_read_change(notified_viewer))

    assert result["record"] is None
    assert notified_viewer.pull_records("notification")[0]["is_read"] is False


def test_task_activity_reaches_only_admins_and_the_assignee(owner, logbook_id):
    assignee = owner.add_member("member")
    owner.apply_change(build_create_task(logbook_id, assignee))

    assert list_kinds(assignee, "activity") == ["task_assigned"]
    assert list_kinds(owner.add_member("admin"), "activity") == ["task_assigned"]
    assert list_kinds(owner.add_member("member"), "activity") == []


def test_team_changes_reach_the_team_and_no_collaborator(owner, logbook_id, notified_viewer):
    assert list_kinds(owner.add_member("viewer"), "activity") == ["role_changed"]
    assert list_kinds(owner.add_member("viewer", logbook_ids=[logbook_id]), "activity") == []
