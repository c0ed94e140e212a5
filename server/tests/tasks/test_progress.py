from tests.support.changes import build_change, build_update_entry, create_id
from tests.tasks.builders import (
    build_checklist,
    build_progress,
    build_reopen_task,
    build_task_change,
    build_update_task,
    pull_task,
)


def pull_state(user, task):
    record = pull_task(user, task)
    return record["status"], record["last_progress_percent"]


def test_progress_starts_the_task(member, create_task):
    task = create_task()
    member.apply_change(build_progress(task, 40))
    assert pull_state(member, task) == ("in_progress", 40)


def test_100_completes_the_task_whatever_the_checklist_says(member, create_task):
    task = create_task(checklist=build_checklist("Compact"))
    member.apply_change(build_progress(task, 100))
    assert pull_state(member, task) == ("done", 100)


def test_an_older_entry_that_arrives_later_does_not_lower_the_progress(member, create_task):
    task = create_task()
    member.apply_change(build_progress(task, 70, at="2027-01-11T12:00:00.000Z"))
    member.apply_change(build_progress(task, 30, at="2027-01-11T08:00:00.000Z"))
    assert pull_state(member, task) == ("in_progress", 70)


def test_an_admin_reports_progress_on_any_task(owner, create_task):
    task = create_task()
    owner.apply_change(build_progress(task, 40))
    assert pull_state(owner, task) == ("in_progress", 40)


def test_a_corrected_entry_corrects_the_task(member, create_task):
    task = create_task()
    entry = member.apply_change(build_progress(task, 70))
    member.apply_change(build_update_entry(entry, progress={"task_id": task["id"], "percent": 20}))
    assert pull_state(member, task) == ("in_progress", 20)


def test_deleting_the_only_entry_resets_the_task(member, create_task):
    task = create_task()
    entry = member.apply_change(build_progress(task, 70))
    member.apply_change(build_change("entry", "delete_entry", entry["id"], base_version=1))
    assert pull_state(member, task) == ("open", 0)


def test_deleting_the_entry_of_100_does_not_reopen_the_task(member, create_task):
    task = create_task()
    entry = member.apply_change(build_progress(task, 100))
    member.apply_change(build_change("entry", "delete_entry", entry["id"], base_version=1))
    assert pull_task(member, task)["status"] == "done"


def test_a_reopened_task_stays_open_when_its_entry_of_100_is_edited(owner, member, create_task):
    task = create_task()
    entry = member.apply_change(build_progress(task, 100))
    owner.apply_change(build_reopen_task(task))

    member.apply_change(build_update_entry(entry, text="Rolled twice"))

    assert pull_state(member, task) == ("open", 0)


def test_progress_after_a_reassignment_is_kept_and_changes_no_status(owner, member, create_task):
    task = create_task()
    owner.apply_change(build_update_task(task, assignee_id=owner.id))

    entry = member.apply_change(build_progress(task, 100))

    assert entry["content"]["progress"]["percent"] == 100
    assert pull_state(owner, task) == ("open", 0)


def test_progress_after_a_cancellation_is_kept_and_changes_no_status(owner, member, create_task):
    task = create_task()
    owner.apply_change(build_task_change(task, "cancel_task"))

    member.apply_change(build_progress(task, 100))

    assert len(owner.pull_records("entry")) == 1
    assert pull_state(owner, task) == ("cancelled", 0)


def test_a_cancellation_after_the_completion_leaves_the_task_done(owner, member, create_task):
    task = create_task()
    member.apply_change(build_progress(task, 100))
    assert owner.apply_change(build_task_change(task, "cancel_task"))["status"] == "done"


def test_progress_for_a_task_that_never_existed_is_kept(member, logbook_id):
    member.apply_change(build_progress({"id": create_id(), "logbook_id": logbook_id}, 100))
    assert (len(member.pull_records("entry")), member.pull_records("task")) == (1, [])


def test_an_entry_in_another_logbook_does_not_count(owner, member, create_task):
    task = create_task()
    member.apply_change(build_progress(task | {"logbook_id": owner.create_logbook("Yard")}, 100))
    assert pull_state(owner, task) == ("open", 0)


def test_the_creator_is_told_of_the_completion(owner, member, create_task):
    task = create_task()
    member.apply_change(build_progress(task, 100))
    [notification] = owner.pull_records("notification")
    assert (notification["kind"], notification["task_id"]) == ("task_completed", task["id"])
