from datetime import timedelta

import pytest

from jornada.imports import jobs
from tests.imports.support import (
    build_csv,
    list_entries,
    list_imports,
    list_titles,
    post_action,
    run_import,
    undo_import,
    upload_draft,
    upload_file,
)
from tests.reports.support import build_money, build_movement, download_report
from tests.support.changes import build_entry_action, build_tag, build_update_entry

DIARY = build_csv("Date,Title", "2027-01-26,Sand", "2027-01-25,Cement", "2027-01-27,Lime")


def test_entries_are_numbered_by_date(owner, logbook_id):
    record = run_import(owner, logbook_id, DIARY)
    assert (record["status"], record["imported_count"]) == ("done", 3)
    assert list_titles(owner, logbook_id) == ["Cement", "Sand", "Lime"]


def test_a_preview_counts_the_rows_and_writes_nothing(owner, logbook_id):
    run_import(owner, logbook_id, DIARY)
    import_id = upload_draft(owner, logbook_id, DIARY + b"\n2027-01-28,Gravel\nsoon,Bricks")

    preview = post_action(owner, import_id, "preview").json()

    assert (preview["new_count"], preview["duplicate_count"], preview["error_count"]) == (1, 3, 1)
    assert len(list_titles(owner, logbook_id)) == 3


def test_a_row_with_an_error_does_not_stop_the_others(owner, logbook_id):
    record = run_import(owner, logbook_id, DIARY + b"\nsoon,Bricks")
    assert (record["imported_count"], record["error_count"]) == (3, 1)


def test_a_second_run_adds_only_the_new_rows(owner, logbook_id):
    run_import(owner, logbook_id, DIARY)
    record = run_import(owner, logbook_id, DIARY.replace(b"Title\n", b"Title\n2027-01-28,Gravel\n"))
    assert (record["imported_count"], record["duplicate_count"]) == (1, 3)
    assert list_titles(owner, logbook_id) == ["Cement", "Sand", "Lime", "Gravel"]


def test_two_equal_rows_stay_two_entries(owner, logbook_id):
    content = build_csv("Date,Title", "2027-01-25,Diesel", "2027-01-25,Diesel")
    run_import(owner, logbook_id, content)
    run_import(owner, logbook_id, content)
    assert list_titles(owner, logbook_id) == ["Diesel", "Diesel"]


def test_a_second_run_respects_what_was_edited_or_deleted_since(owner, logbook_id):
    run_import(owner, logbook_id, DIARY)
    cement, sand, _ = list_entries(owner, logbook_id)
    owner.push(build_update_entry(cement, title="White cement"), build_entry_action("delete_entry", sand))

    run_import(owner, logbook_id, DIARY)

    assert list_titles(owner, logbook_id) == ["White cement", "Lime"]


def test_a_repeated_start_imports_once(server, owner, logbook_id):
    import_id = upload_draft(owner, logbook_id, DIARY)
    post_action(owner, import_id, "start")
    post_action(owner, import_id, "start")
    server.run_jobs()
    assert [record["imported_count"] for record in list_imports(owner, logbook_id)] == [3]


def test_an_interrupted_import_continues_where_it_stopped(server, owner, logbook_id, monkeypatch):
    import_id = upload_draft(owner, logbook_id, DIARY)
    post_action(owner, import_id, "start")
    apply_batch = jobs.apply_batch

    def apply_first_batch_only(context, changes):
        monkeypatch.setattr(jobs, "apply_batch", None)
        apply_batch(context, changes)

    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    monkeypatch.setattr(jobs, "apply_batch", apply_first_batch_only)
    with pytest.raises(TypeError):
        jobs.continue_import(server.runtime, owner.workspace_id, import_id, owner.id)
    assert list_imports(owner, logbook_id)[0]["progress_percent"] == 66

    monkeypatch.undo()
    server.run_jobs()

    [record] = list_imports(owner, logbook_id)
    assert (record["status"], record["imported_count"], record["duplicate_count"]) == ("done", 3, 0)


def test_an_ambiguous_file_imports_nothing_without_an_answer(owner, logbook_id):
    record = run_import(owner, logbook_id, build_csv("Date,Title", "01/02/2027,Sand"))
    assert (record["status"], record["error"]) == ("failed", "import_not_ready")
    assert list_titles(owner, logbook_id) == []


@pytest.mark.parametrize("options", [{"fields": ["date"]}, {"fields": ["date", "date"]}, {"sheet_index": -1}])
def test_options_that_do_not_fit_the_file_are_refused(owner, logbook_id, options):
    response = post_action(owner, upload_draft(owner, logbook_id, DIARY), "preview", **options)
    assert response.json()["code"] == "invalid_input"


def test_undo_deletes_only_the_unedited_entries_of_its_import(owner, logbook_id):
    owner.create_entry(logbook_id, title="Typed by hand")
    record = run_import(owner, logbook_id, DIARY)
    owner.push(build_update_entry(list_entries(owner, logbook_id)[1], text="Checked"))

    record = undo_import(owner, logbook_id, record)

    assert (record["status"], record["undone_count"]) == ("undone", 2)
    assert list_titles(owner, logbook_id) == ["Typed by hand", "Cement"]


def test_an_undone_file_can_be_imported_and_undone_again(owner, logbook_id):
    undo_import(owner, logbook_id, run_import(owner, logbook_id, DIARY))

    record = run_import(owner, logbook_id, DIARY)
    assert list_titles(owner, logbook_id) == ["Cement", "Sand", "Lime"]

    undo_import(owner, logbook_id, record)
    assert list_titles(owner, logbook_id) == []


def create_varied_entries(owner, logbook_id):
    member = owner.add_member("member")
    person = {"person_name": "Eva Gil", "role": "Inspector", "organization": "Council", "purpose": "Visit"}
    for content in (
        {"title": "=1+1", "text": "Tab\vand <b>", "money": build_money("1234.50"), "supplier": "Peña"},
        {"title": "", "text": "word " * 9000 + "end", "money": build_money("0.10", "income", "USD")},
        {"details": build_movement("Cement", "1.125", "out"), "responsible_id": member.id},
        {"details": {"kind": "person", **person}, "tags": [build_tag(owner.workspace_id, "Łódź")]},
    ):
        owner.create_entry(logbook_id, **content)


@pytest.mark.parametrize("language", ["en", "es"])
def test_our_excel_report_imports_back_whole(owner, logbook_id, language):
    create_varied_entries(owner, logbook_id)
    report = download_report(owner, "xlsx", language=language).getvalue()
    copy_id = owner.create_logbook("Copy")

    assert run_import(owner, copy_id, report)["error_count"] == 0

    copies, originals = list_entries(owner, copy_id), list_entries(owner, logbook_id)
    assert [entry["content"] for entry in copies] == [entry["content"] for entry in originals]


def test_our_excel_report_adds_nothing_to_its_own_logbook(owner, logbook_id):
    create_varied_entries(owner, logbook_id)
    record = run_import(owner, logbook_id, download_report(owner, "xlsx").getvalue())
    assert (record["imported_count"], record["duplicate_count"]) == (0, 4)


@pytest.mark.parametrize("role", ["member", "viewer"])
def test_only_an_admin_may_import(owner, logbook_id, role):
    assert upload_file(owner.add_member(role), logbook_id, DIARY).json()["code"] == "permission_denied"


def test_another_admin_cannot_read_a_draft(owner, logbook_id):
    import_id = upload_draft(owner, logbook_id, DIARY)
    assert post_action(owner.add_member("admin"), import_id, "preview").status_code == 404


def test_a_queued_import_fails_when_its_admin_is_removed(server, owner, logbook_id):
    admin = owner.add_member("admin")
    post_action(admin, upload_draft(admin, logbook_id, DIARY), "start")
    owner.request("DELETE", f"/workspaces/{{workspace_id}}/members/{admin.id}").raise_for_status()

    server.run_jobs()

    assert list_imports(owner, logbook_id)[0]["error"] == "not_a_member"
    assert list_titles(owner, logbook_id) == []


def test_an_abandoned_draft_and_its_file_are_deleted(server, owner, logbook_id, monkeypatch, tmp_path):
    import_id = upload_draft(owner, logbook_id, DIARY)
    assert list(tmp_path.rglob("sheets.json")) != []
    monkeypatch.setattr(jobs, "DRAFT_RETENTION", timedelta())

    server.run_job("delete_abandoned_imports")

    assert post_action(owner, import_id, "preview").status_code == 404
    assert list(tmp_path.rglob("sheets.json")) == []
