from concurrent.futures import ThreadPoolExecutor

from tests.tasks.builders import (
    DAILY,
    build_check_item,
    build_checklist,
    build_progress,
    build_reopen_task,
    build_schedule,
    build_task_change,
    build_update_task,
    predict_successor,
    pull_task,
)


def list_occurrences(user):
    return sorted((task["schedule"]["due_date"], task["status"]) for task in user.pull_records("task"))


def test_the_successor_keeps_its_wall_clock_time_across_daylight_saving(member, create_task):
    task = create_task(repeat=DAILY, schedule=build_schedule("2027-03-27", due_time="08:00"))
    member.apply_change(build_progress(task, 100, at="2027-03-27T07:05:00.000Z"))
    assert pull_task(member, predict_successor(task))["due_at"] == "2027-03-28T06:00:00.000Z"


def test_the_successor_has_an_unchecked_checklist(member, create_task):
    task = create_task(repeat=DAILY, checklist=build_checklist("Check the ties"))
    member.push(build_check_item(task, 0), build_progress(task, 100))
    assert pull_task(member, predict_successor(task))["checklist"] == task["checklist"]


def test_two_concurrent_completions_give_one_successor_and_keep_both_entries(owner, member, create_task):
    task = create_task(repeat=DAILY)

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda user: user.apply_change(build_progress(task, 100)), [owner, member]))

    assert list_occurrences(owner) == [("2027-01-11", "done"), ("2027-01-12", "open")]
    assert len(pull_task(owner, task)["progress_points"]) == 2


def test_five_offline_completions_in_one_push_give_five_done_tasks_and_one_open(member, create_task):
    task = create_task(repeat=DAILY)
    changes = []
    for day in range(11, 16):
        changes.append(build_progress(task, 100, at=f"2027-01-{day}T10:00:00.000Z"))
        task = predict_successor(task)

    member.push(*changes)

    assert [status for _, status in list_occurrences(member)] == ["done"] * 5 + ["open"]


def test_a_check_on_the_predicted_successor_applies_in_the_same_push(member, create_task):
    task = create_task(repeat=DAILY, checklist=build_checklist("Check the ties"))
    _, result = member.push(build_progress(task, 100), build_check_item(predict_successor(task), 0))
    assert result["record"]["checklist"][0]["checked_by_id"] == member.id


def test_completing_a_reopened_task_gives_no_second_successor(owner, member, create_task):
    task = create_task(repeat=DAILY)
    member.apply_change(build_progress(task, 100))
    owner.apply_change(build_reopen_task(task))

    member.apply_change(build_progress(task, 100, at="2027-01-14T10:00:00.000Z"))

    assert list_occurrences(owner) == [("2027-01-11", "done"), ("2027-01-12", "open")]


def test_skipping_continues_the_series(owner, create_task):
    owner.apply_change(build_task_change(create_task(repeat=DAILY), "skip_task"))
    assert list_occurrences(owner) == [("2027-01-11", "cancelled"), ("2027-01-12", "open")]


def test_cancelling_stops_the_series(owner, create_task):
    owner.apply_change(build_task_change(create_task(repeat=DAILY), "cancel_task"))
    assert list_occurrences(owner) == [("2027-01-11", "cancelled")]


def test_ending_a_series_reaches_an_occurrence_that_the_admin_had_not_seen(owner, member, create_task):
    task = create_task(repeat=DAILY)
    member.apply_change(build_progress(task, 100))

    owner.apply_change(build_task_change(task, "end_task_series"))

    assert pull_task(owner, predict_successor(task))["repeat"] is None


def test_a_check_on_a_successor_that_never_came_to_exist_is_rejected(owner, member, create_task):
    task = create_task(repeat=DAILY, checklist=build_checklist("Check the ties"))
    owner.apply_change(build_update_task(task, repeat=None))

    _, result = member.push(build_progress(task, 100), build_check_item(predict_successor(task), 0))

    assert (result["status"], result["error"]["code"]) == (403, "task_not_found")
