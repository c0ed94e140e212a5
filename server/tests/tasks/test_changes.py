import pytest

from tests.support.changes import build_change, create_id
from tests.tasks.builders import (
    DAILY,
    build_check_item,
    build_checklist,
    build_create_task,
    build_reopen_task,
    build_schedule,
    build_task_change,
    build_update_task,
    pull_task,
)

MANAGING_CHANGES = {
    "create": lambda task: build_create_task(task["logbook_id"], None),
    "rename": lambda task: build_update_task(task, title="Rest"),
    "reassign": lambda task: build_update_task(task, assignee_id=None),
    "reschedule": lambda task: build_update_task(task, schedule=build_schedule("2027-02-01")),
    "edit_checklist": lambda task: build_update_task(task, checklist=build_checklist("Rest")),
    "skip": lambda task: build_task_change(task, "skip_task"),
    "end_series": lambda task: build_task_change(task, "end_task_series"),
    "cancel": lambda task: build_task_change(task, "cancel_task"),
    "reopen": build_reopen_task,
}
DUPLICATE_LINE = {"id": "00000000-0000-4000-8000-000000000001", "text": "Compact"}
INVALID_FIELDS = {
    "blank_title": {"title": "  "},
    "start_after_due": {"schedule": build_schedule(start_date="2027-01-12")},
    "unknown_zone": {"schedule": build_schedule(time_zone="Mars/Olympus")},
    "impossible_time": {"schedule": build_schedule(due_time="24:00")},
    "distant_date": {"schedule": build_schedule("9999-12-31")},
    "no_weekdays": {"repeat": DAILY | {"weekdays": []}},
    "too_many_items": {"checklist": build_checklist(*["Step"] * 201)},
    "duplicate_item_ids": {"checklist": [DUPLICATE_LINE, DUPLICATE_LINE]},
}


def push_refused(user, change):
    [result] = user.push(change)
    return result["status"], result["error"]["code"]


@pytest.mark.parametrize("name", MANAGING_CHANGES)
def test_a_member_cannot_manage_their_own_task(owner, member, create_task, name):
    task = create_task(repeat=DAILY)
    assert push_refused(member, MANAGING_CHANGES[name](task)) == (403, "permission_denied")
    assert owner.pull_records("task") == [task]


def test_a_member_cannot_check_an_item_of_another_person(owner, create_task):
    task = create_task(checklist=build_checklist("Compact"))
    [result] = owner.add_member("member").push(build_check_item(task, 0))
    assert (result["error"]["code"], result["record"]) == ("task_not_assigned", None)


@pytest.mark.parametrize("name", INVALID_FIELDS)
def test_invalid_fields_are_refused(owner, logbook_id, name):
    assert push_refused(owner, build_create_task(logbook_id, None, **INVALID_FIELDS[name])) == (
        422,
        "invalid_input",
    )


def test_a_task_waits_for_a_logbook_that_has_not_arrived(owner):
    assert push_refused(owner, build_create_task(create_id(), None)) == (424, "dependency_held")


def test_a_logbook_with_a_task_cannot_be_deleted(owner, logbook_id, create_task):
    create_task()
    assert push_refused(owner, build_change("logbook", "delete_logbook", logbook_id)) == (
        403,
        "logbook_not_empty",
    )


def test_two_people_checking_different_items_both_keep_their_checks(owner, member, create_task):
    task = create_task(checklist=build_checklist("Strip topsoil", "Compact"))

    member.apply_change(build_check_item(task, 0))
    owner.apply_change(build_check_item(task, 1))

    assert [item["checked_by_id"] for item in pull_task(owner, task)["checklist"]] == [member.id, owner.id]


def test_the_first_person_to_check_an_item_keeps_the_credit(owner, member, create_task):
    task = create_task(checklist=build_checklist("Compact"))
    member.apply_change(build_check_item(task, 0))
    assert owner.apply_change(build_check_item(task, 0))["checklist"][0]["checked_by_id"] == member.id


def test_unchecking_clears_who_and_when(member, create_task):
    task = create_task(checklist=build_checklist("Compact"))
    member.apply_change(build_check_item(task, 0))
    assert member.apply_change(build_check_item(task, 0, is_checked=False))["checklist"] == task["checklist"]


def test_an_offline_edit_of_the_checklist_keeps_a_check_made_meanwhile(owner, member, create_task):
    task = create_task(checklist=build_checklist("Compact"))
    member.apply_change(build_check_item(task, 0))

    updated = owner.apply_change(
        build_update_task(task, checklist=task["checklist"] + build_checklist("Sweep"))
    )

    assert [item["checked_by_id"] for item in updated["checklist"]] == [member.id, None]


def test_a_merge_past_the_item_limit_is_refused(owner, create_task):
    task = create_task()
    owner.apply_change(build_update_task(task, checklist=build_checklist(*["Step"] * 150)))
    change = build_update_task(task, checklist=build_checklist(*["Step"] * 51))
    assert push_refused(owner, change) == (403, "checklist_too_long")


def test_edits_of_different_fields_both_apply(owner, create_task):
    task = create_task()
    owner.apply_change(build_update_task(task, title="Roll the road"))
    updated = owner.apply_change(build_update_task(task, schedule=build_schedule("2027-01-20")))
    assert (updated["title"], updated["due_at"]) == ("Roll the road", "2027-01-20T22:59:59.999Z")
