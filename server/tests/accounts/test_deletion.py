from uuid import UUID

import pytest

from jornada.auth.models import User
from jornada.entries.models import Entry
from jornada.media.keys import get_original_key
from jornada.workspaces.models import Workspace
from tests.support.media import build_file_attachment
from tests.support.rows import count_rows
from tests.tasks.builders import build_create_task


def delete_workspace(user):
    return user.request("DELETE", "/workspaces/{workspace_id}")


def test_deleting_a_workspace_deletes_its_rows_and_no_others(server, owner, logbook_id):
    owner.create_entry(logbook_id)
    other_owner = server.create_owner()
    other_owner.create_entry(other_owner.create_logbook())

    delete_workspace(owner).raise_for_status()

    assert (count_rows(server, Workspace), count_rows(server, Entry)) == (1, 1)


def test_deleting_a_workspace_deletes_its_files(server, owner, logbook_id):
    attachment = build_file_attachment(b"delivery note")
    owner.create_entry(logbook_id, attachments=[attachment])
    owner.upload_media(attachment["id"], b"delivery note")
    key = get_original_key(UUID(owner.workspace_id), UUID(attachment["id"]))
    server.runtime.services.file_store.open_file(key).close()

    delete_workspace(owner)
    server.run_jobs()

    with pytest.raises(FileNotFoundError):
        server.runtime.services.file_store.open_file(key)


def test_an_admin_cannot_delete_the_workspace(owner):
    assert delete_workspace(owner.add_member("admin")).json()["code"] == "permission_denied"


def test_deleting_an_account_deletes_the_workspace_that_only_it_uses(server, owner):
    owner.request("DELETE", "/me").raise_for_status()
    assert (count_rows(server, User), count_rows(server, Workspace)) == (0, 0)


def test_a_deleted_account_is_signed_out(owner):
    owner.request("DELETE", "/me")
    assert owner.request("GET", "/me").status_code == 401


def test_the_owner_of_a_team_cannot_delete_their_account(server, owner):
    owner.add_member("member")

    error = owner.request("DELETE", "/me").json()

    assert (error["code"], error["details"]) == ("owns_shared_workspace", {"name": "Ribera Works"})
    assert count_rows(server, User) == 2


def test_a_deleted_member_keeps_their_authorship_without_their_address(owner, logbook_id):
    member = owner.add_member("member", "Luis Mora")
    member.create_entry(logbook_id)

    member.request("DELETE", "/me").raise_for_status()

    [entry] = owner.pull_records("entry")
    [author] = [record for record in owner.pull_records("member") if record["id"] == entry["author_id"]]
    assert (author["display_name"], author["email"], author["status"]) == ("Luis Mora", "", "removed")


def test_the_open_tasks_of_a_deleted_member_become_unassigned(owner, logbook_id):
    member = owner.add_member("member")
    owner.apply_change(build_create_task(logbook_id, member))
    member.request("DELETE", "/me").raise_for_status()
    assert owner.pull_records("task")[0]["assignee_id"] is None
