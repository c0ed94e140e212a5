import errno
from datetime import timedelta
from uuid import UUID

import pytest

from jornada.database import get_current_time
from jornada.jobs.models import Job
from jornada.reports import scope
from jornada.reports.file_names import get_report_key
from jornada.reports.generation import delete_expired_reports
from jornada.reports.models import Report
from tests.reports.support import (
    build_photo,
    create_photo_entry,
    extract_text,
    generate_report,
    get_report,
    read_pdf,
    request_report,
)
from tests.support.changes import create_id
from tests.support.media import create_image
from tests.support.rows import update_rows
from tests.support.team import remove_member, set_access

PHOTO = create_image(color="red")


@pytest.fixture
def entry(owner, logbook_id):
    return owner.create_entry(logbook_id)


def list_report_ids(user):
    return [report["id"] for report in user.request("GET", "/reports?workspace_id={workspace_id}").json()]


def generate_on_full_disk(server, user):
    def write_file(key, source):
        raise OSError(errno.ENOSPC, "No space left on device")

    report_id = request_report(user).json()["id"]
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(server.runtime.services.file_store, "write_file", write_file)
        for _ in range(3):
            server.run_jobs()
            update_rows(server, Job, leased_until=get_current_time())
    return get_report(user, report_id).json()


def test_new_report_is_queued_without_a_file(owner, entry):
    response = request_report(owner)

    assert (response.status_code, response.json()["status"], response.json()["file_url"]) == (
        202,
        "queued",
        None,
    )


def test_finished_report_downloads_under_its_name(owner):
    owner.create_entry(owner.create_logbook("Baño"))
    report = generate_report(owner)

    response = owner.request("GET", report["file_url"])

    assert (report["status"], report["progress_percent"]) == ("done", 100)
    assert len(response.content) == report["file_bytes"]
    assert "filename*=UTF-8''Logbook%20report%20-%20Ba%C3%B1o" in response.headers["content-disposition"]


def test_only_the_requester_is_told_that_the_report_is_done(server, owner, entry, monkeypatch):
    viewer = owner.add_member("viewer")
    events = []
    monkeypatch.setattr(server.runtime, "dispatch_events", events.extend)

    generate_report(viewer)

    assert [event.user_ids for event in events if event.message.name == "report.done"] == [[UUID(viewer.id)]]


def test_recent_reports_are_the_callers_own_newest_first(owner, entry):
    report_ids = [request_report(owner).json()["id"] for _ in range(2)]
    request_report(owner.add_member("admin"))

    assert list_report_ids(owner) == report_ids[::-1]


def test_empty_scope_is_refused_at_once(owner, entry):
    response = request_report(owner, filter={"text": "absent"})

    assert (response.status_code, response.json()["code"]) == (422, "report_empty")


def test_too_many_entries_are_refused_with_the_limit(owner, logbook_id, monkeypatch):
    monkeypatch.setitem(scope.MAX_ENTRY_COUNTS, "pdf", 1)
    for _ in range(2):
        owner.create_entry(logbook_id)

    body = request_report(owner).json()

    assert (body["code"], body["details"]) == ("report_too_many_entries", {"total": 2, "limit": 1})


def test_too_many_photos_are_refused(owner, logbook_id, monkeypatch):
    monkeypatch.setattr(scope, "MAX_REPORT_PHOTO_COUNT", 1)
    owner.create_entry(logbook_id, attachments=[build_photo(PHOTO), build_photo(PHOTO)])

    assert request_report(owner, "pdf_photos").json()["code"] == "report_too_many_photos"


def test_unknown_template_is_refused(owner, entry):
    assert request_report(owner, template_id=create_id()).json()["code"] == "report_template_missing"


def test_scope_summary_counts_photos_that_have_not_uploaded(owner, logbook_id):
    create_photo_entry(owner, logbook_id, PHOTO)
    owner.create_entry(logbook_id, attachments=[build_photo(PHOTO)])
    body = {"workspace_id": owner.workspace_id, "format": "pdf_photos", "filter": {}}

    summary = owner.request("POST", "/report-scopes", json=body).json()

    assert summary == {"entry_count": 2, "photo_count": 2, "missing_photo_count": 1}


def test_collaborator_report_holds_only_their_logbooks(owner, logbook_id):
    owner.create_entry(logbook_id, title="Shared entry")
    owner.create_entry(owner.create_logbook("Payroll"), title="Secret entry")

    text = extract_text(read_pdf(owner.add_member("viewer", logbook_ids=[logbook_id])))

    assert "Shared entry" in text
    assert "Secret" not in text
    assert "Payroll" not in text


def test_outsider_cannot_request_a_report(server, owner, entry):
    outsider = server.create_owner()
    outsider.workspace_id = owner.workspace_id

    assert request_report(outsider).json()["code"] == "not_a_member"


def test_another_member_cannot_download_the_report(owner, entry):
    report = generate_report(owner.add_member("member"))

    assert owner.request("GET", report["file_url"]).status_code == 404


def test_removed_member_cannot_download_their_report(owner, entry):
    member = owner.add_member("member")
    report = generate_report(member)

    remove_member(owner, member).raise_for_status()

    assert member.request("GET", report["file_url"]).status_code == 403


def test_member_who_lost_a_logbook_cannot_download_its_report(owner, entry):
    member = owner.add_member("member")
    report = generate_report(member)

    set_access(owner, member, "member", [owner.create_logbook("Other")]).raise_for_status()

    assert member.request("GET", report["file_url"]).status_code == 404


def test_access_lost_while_queued_narrows_the_report(server, owner, logbook_id, entry):
    owner.create_entry(owner.create_logbook("Payroll"))
    member = owner.add_member("member")
    report_id = request_report(member).json()["id"]
    set_access(owner, member, "member", [logbook_id]).raise_for_status()

    server.run_jobs()

    assert get_report(member, report_id).json()["entry_count"] == 1


def test_full_disk_fails_the_report(server, owner, entry):
    report = generate_on_full_disk(server, owner)

    assert (report["status"], report["error"], report["file_url"]) == ("failed", "internal_error", None)


def test_failed_report_can_be_retried(server, owner, entry):
    report_id = generate_on_full_disk(server, owner)["id"]

    owner.request("POST", f"/reports/{report_id}/retry?workspace_id={{workspace_id}}").raise_for_status()
    server.run_jobs()

    assert get_report(owner, report_id).json()["status"] == "done"


def test_expired_report_is_deleted_with_its_file(server, owner, entry):
    report = generate_report(owner)
    update_rows(server, Report, expires_at=get_current_time() - timedelta(hours=1))

    delete_expired_reports(server.runtime)

    assert list_report_ids(owner) == []
    with pytest.raises(FileNotFoundError):
        server.runtime.services.file_store.open_file(
            get_report_key(UUID(owner.workspace_id), UUID(report["id"]))
        )
