from tests.support.changes import build_change
from tests.tasks.builders import (
    build_create_task,
    build_progress,
    build_schedule,
    build_update_task,
    pull_task,
)


def add_comment(user, task):
    fields = {
        "logbook_id": task["logbook_id"],
        "target_type": "task",
        "target_id": task["id"],
        "text": "The roller is booked",
        "mentioned_user_ids": [],
    }
    return user.apply_change(build_change("comment", "create_comment", fields=fields))


def list_ids(records):
    return [record["id"] for record in records]


def remove_member(owner, member, **params):
    owner.request(
        "DELETE", f"/workspaces/{{workspace_id}}/members/{member.id}", params=params
    ).raise_for_status()


def test_a_member_receives_only_their_own_tasks(owner, member, logbook_id, create_task):
    own_task = create_task()
    owner.apply_change(build_create_task(logbook_id, owner))
    assert list_ids(member.pull_records("task")) == [own_task["id"]]


def test_a_viewer_receives_no_tasks(owner, create_task):
    create_task()
    assert owner.add_member("viewer").pull_records("task") == []


def test_a_reassigned_task_and_its_comments_leave_the_previous_assignee(owner, member, create_task):
    task = create_task()
    comment = add_comment(owner, task)
    since = member.pull()["next_since"]

    owner.apply_change(build_update_task(task, assignee_id=owner.id))

    assert [tombstone["entity_id"] for tombstone in member.pull(since)["tombstones"]] == [
        task["id"],
        comment["id"],
    ]


def test_a_reassigned_task_brings_its_comments_to_the_new_assignee(owner, create_task):
    task = create_task()
    comment = add_comment(owner, task)
    new_assignee = owner.add_member("member")
    since = new_assignee.pull()["next_since"]

    owner.apply_change(build_update_task(task, assignee_id=new_assignee.id))

    records = new_assignee.pull(since)["records"]
    assert list_ids(records["task"] + records["comment"]) == [task["id"], comment["id"]]


def test_a_viewer_cannot_be_assigned(owner, logbook_id):
    [result] = owner.push(build_create_task(logbook_id, owner.add_member("viewer")))
    assert result["error"]["code"] == "assignee_unavailable"


def test_a_collaborator_cannot_be_assigned_outside_their_logbooks(owner, logbook_id):
    collaborator = owner.add_member("member", logbook_ids=[owner.create_logbook("Yard")])
    [result] = owner.push(build_create_task(logbook_id, collaborator))
    assert result["error"]["code"] == "assignee_unavailable"


def test_a_task_for_someone_removed_meanwhile_is_kept_unassigned(owner, member, create_task):
    remove_member(owner, member)
    assert create_task()["assignee_id"] is None


def test_removing_a_member_hands_over_only_their_open_tasks(owner, member, create_task):
    open_task, done_task = create_task(), create_task()
    member.apply_change(build_progress(done_task, 100))

    remove_member(owner, member, task_recipient_id=owner.id)

    assert [pull_task(owner, task)["assignee_id"] for task in (open_task, done_task)] == [owner.id, member.id]


def test_the_assignee_is_told_live(member, create_task):
    with member.open_websocket() as websocket:
        task = create_task()
        message = websocket.receive_json()
    assert (message["name"], message["record_ids"]) == ("task.assigned", [task["id"]])


def test_an_assignment_reaches_the_inbox_and_the_feed(owner, member, create_task):
    create_task()
    items = member.pull_records("notification") + owner.pull_records("activity")
    assert [item["kind"] for item in items] == ["task_assigned", "task_assigned"]


def test_the_email_is_in_the_language_of_the_assignee(server, member, create_task):
    member.request("PATCH", "/me", json={"language": "es"})
    create_task(title="Revisar {andamio}", schedule=build_schedule(due_time="17:00"))

    server.run_jobs()

    [email] = server.list_emails(member.email)
    assert email["Subject"] == "Nueva tarea: Revisar {andamio}"
    assert "lunes 11 de enero de 2027, 17:00" in email.get_body("plain").get_content()


def test_a_batch_of_assignments_sends_one_email(server, owner, member, logbook_id):
    owner.push(*(build_create_task(logbook_id, member) for _ in range(3)))
    server.run_jobs()
    assert [email["Subject"] for email in server.list_emails(member.email)] == ["3 new tasks in Ribera Works"]


def test_no_email_goes_to_someone_who_turned_them_off(server, member, create_task):
    member.request("PATCH", "/me", json={"receives_email_notifications": False})
    create_task()
    server.run_jobs()
    assert server.list_emails(member.email) == []


def test_assigning_oneself_notifies_nobody(server, owner, logbook_id):
    owner.apply_change(build_create_task(logbook_id, owner))
    server.run_jobs()
    assert (server.list_emails(owner.email), owner.pull_records("notification")) == ([], [])


def test_a_later_assignment_sends_an_email_of_its_own(server, member, create_task):
    for title in ("Strip topsoil", "Compact"):
        create_task(title=title)
        server.run_jobs()
    assert [email["Subject"] for email in server.list_emails(member.email)] == [
        "New task: Compact",
        "New task: Strip topsoil",
    ]
