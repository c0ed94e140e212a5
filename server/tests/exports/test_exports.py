import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from jornada.exports import service
from tests.support.changes import build_entry_action, build_update_entry
from tests.support.media import build_file_attachment

EXPORTS_PATH = "/workspaces/{workspace_id}/exports"
FILE_CONTENT = b"delivery note"


def request_export(user):
    return user.request("POST", EXPORTS_PATH)


def list_exports(user):
    return user.request("GET", EXPORTS_PATH).raise_for_status().json()


def run_export(user):
    request_export(user).raise_for_status()
    user.server.run_jobs()
    [export] = list_exports(user)
    return export


def download_export(user, export):
    return user.request("GET", f"{EXPORTS_PATH}/{export['id']}/file")


def open_archive(user):
    return ZipFile(BytesIO(download_export(user, run_export(user)).raise_for_status().content))


def read_json(archive, name):
    return json.loads(archive.read(name))


def change_role(owner, member, role):
    path = f"/workspaces/{{workspace_id}}/members/{member.id}"
    owner.request("PUT", path, json={"role": role, "logbook_ids": None}).raise_for_status()


def test_a_free_and_empty_workspace_exports_valid_json(server):
    archive = open_archive(server.create_owner(plan="free"))
    assert read_json(archive, "workspace.json")["name"] == "Ribera Works"
    assert read_json(archive, "entries.json") == []


def test_the_readme_describes_every_file(owner):
    archive = open_archive(owner)
    readme = archive.read("README.txt").decode()
    assert [name for name in archive.namelist() if readme.count(name) < 2] == ["README.txt"]


def test_entries_are_exported_as_devices_receive_them(owner, logbook_id):
    owner.create_entry(logbook_id, title='Łódź "你好"\n👷')
    owner.push(build_entry_action("delete_entry", owner.create_entry(logbook_id)))
    assert read_json(open_archive(owner), "entries.json") == owner.pull_records("entry")


def test_every_version_is_exported(owner, logbook_id):
    entry = owner.create_entry(logbook_id, title="First")
    owner.push(build_update_entry(entry, title="Second"), build_update_entry(entry, title="Conflicting"))
    versions = read_json(open_archive(owner), "entry_versions.json")
    assert [(version["content"]["title"], version["applied"]) for version in versions] == [
        ("First", True),
        ("Second", True),
        ("Conflicting", False),
    ]


def test_a_file_that_only_an_earlier_version_has_is_exported(owner, logbook_id):
    attachment = build_file_attachment(FILE_CONTENT)
    entry = owner.create_entry(logbook_id, attachments=[attachment])
    owner.upload_media(attachment["id"], FILE_CONTENT)
    owner.push(build_update_entry(entry, attachments=[]))

    archive = open_archive(owner)

    [media] = read_json(archive, "media.json")
    assert media["path"] == f"media/{attachment['id']}.pdf"
    assert archive.read(media["path"]) == FILE_CONTENT


def test_a_file_that_has_not_uploaded_is_counted_as_missing(owner, logbook_id):
    owner.create_entry(logbook_id, attachments=[build_file_attachment()])
    export = run_export(owner)
    assert (export["status"], export["media_count"], export["missing_media_count"]) == ("done", 0, 1)


def test_nothing_of_another_workspace_is_exported(server, owner):
    stranger = server.create_owner("Stranger")
    stranger.create_entry(stranger.create_logbook("Stranger's"), attachments=[build_file_attachment()])
    archive = open_archive(owner)
    content = b"".join(archive.read(name) for name in archive.namelist())
    assert b"Stranger" not in content
    assert stranger.id.encode() not in content


def test_a_member_may_not_export(owner):
    assert request_export(owner.add_member("member")).json()["code"] == "permission_denied"


def test_only_the_requester_downloads_an_export(owner):
    assert download_export(owner, run_export(owner.add_member("admin"))).status_code == 404


def test_a_demoted_admin_can_no_longer_download(owner):
    admin = owner.add_member("admin")
    export = run_export(admin)
    change_role(owner, admin, "member")
    assert download_export(admin, export).status_code == 403


def test_a_second_request_joins_the_running_export(owner):
    assert request_export(owner).json()["id"] == request_export(owner).json()["id"]


def test_a_new_export_replaces_the_earlier_file(owner, tmp_path):
    first_export = run_export(owner)
    run_export(owner)
    assert download_export(owner, first_export).status_code == 404
    assert len(list(tmp_path.rglob("exports/*/file"))) == 1


def test_an_expired_export_is_deleted(server, owner, monkeypatch, tmp_path):
    monkeypatch.setattr(service, "EXPORT_RETENTION", timedelta())
    request_export(owner)
    server.run_jobs()
    assert len(list(tmp_path.rglob("exports/*/file"))) == 1

    server.run_job("delete_expired_exports")

    assert list(tmp_path.rglob("exports/*/file")) == []
