import pytest

from tests.support.changes import build_change, build_create_entry, create_id
from tests.support.team import build_create_comment, list_kinds
from tests.tasks.builders import build_create_task


@pytest.fixture
def member(owner):
    return owner.add_member("member")


@pytest.fixture
def entry(owner, logbook_id):
    return owner.create_entry(logbook_id)


@pytest.fixture
def task(owner, logbook_id, member):
    return owner.apply_change(build_create_task(logbook_id, member))


def get_refusal(user, change):
    [result] = user.push(change)
    return result["status"], result["error"]["code"]


def test_comment_reaches_every_reader_of_the_entry(owner, member, entry):
    member.apply_change(build_create_comment(entry, "Pump at 07:00"))

    [comment] = owner.add_member("viewer").pull_records("comment")

    assert (comment["text"], comment["author_id"]) == ("Pump at 07:00", member.id)


def test_comment_creates_no_entry_version(owner, entry):
    owner.apply_change(build_create_comment(entry))

    assert owner.pull_records("entry") == [entry]


def test_comment_from_a_fast_clock_is_not_dated_in_the_future(owner, entry):
    change = build_create_comment(entry) | {"client_created_at": "2999-01-01T00:00:00.000Z"}

    assert owner.apply_change(change)["created_at"] < "2999"


def test_comment_can_follow_its_entry_in_one_push(owner, logbook_id):
    change = build_create_entry(logbook_id)
    entry = {"id": change["entity_id"], **change["fields"]}

    results = owner.push(change, build_create_comment(entry))

    assert [result["status"] for result in results] == [200, 200]


def test_replayed_comment_is_stored_and_announced_once(owner, member, entry):
    change = build_create_comment(entry)

    member.apply_change(change)
    member.apply_change(change)

    assert len(owner.pull_records("comment")) == 1
    assert list_kinds(owner, "notification") == ["commented"]


def test_comment_cannot_replace_another_with_its_id(owner, member, entry):
    comment = owner.apply_change(build_create_comment(entry, "Original"))

    refusal = get_refusal(member, build_create_comment(entry) | {"entity_id": comment["id"]})

    assert refusal == (403, "permission_denied")


def test_comment_on_a_deleted_entry_is_rejected(owner, entry):
    owner.apply_change(build_change("entry", "delete_entry", entry["id"]))

    assert get_refusal(owner, build_create_comment(entry)) == (403, "parent_deleted")


def test_comment_waits_for_an_entry_that_has_not_arrived(owner, entry):
    assert get_refusal(owner, build_create_comment(entry | {"id": create_id()})) == (424, "dependency_held")


def test_naming_an_accessible_logbook_gives_no_access_to_another(owner, entry):
    shared_logbook_id = owner.create_logbook("Yard")
    collaborator = owner.add_member("member", logbook_ids=[shared_logbook_id])

    refusal = get_refusal(collaborator, build_create_comment(entry | {"logbook_id": shared_logbook_id}))

    assert refusal == (403, "no_logbook_access")


@pytest.mark.parametrize("text", ["", "x" * 10_001])
def test_comment_outside_the_length_limits_is_refused(owner, entry, text):
    assert get_refusal(owner, build_create_comment(entry, text)) == (422, "invalid_input")


def test_mention_notifies_the_person_with_the_comment(owner, member, entry):
    comment = owner.apply_change(build_create_comment(entry, mentioned_users=[member]))

    [notification] = member.pull_records("notification")

    assert (notification["kind"], notification["comment_id"]) == ("mentioned", comment["id"])
    assert (notification["entry_id"], notification["subject"]) == (entry["id"], "Footing excavated")


def test_mentioned_author_is_notified_once(owner, member, entry):
    member.apply_change(build_create_comment(entry, mentioned_users=[owner]))

    assert list_kinds(owner, "notification") == ["mentioned"]


def test_mention_of_someone_without_access_is_dropped(owner, entry):
    collaborator = owner.add_member("member", logbook_ids=[owner.create_logbook("Yard")])

    comment = owner.apply_change(build_create_comment(entry, mentioned_users=[collaborator]))

    assert comment["mentioned_user_ids"] == []


def test_reply_notifies_earlier_commenters_and_no_bystander(owner, member, entry):
    bystander = owner.add_member("member")
    member.apply_change(build_create_comment(entry))

    owner.apply_change(build_create_comment(entry))

    assert list_kinds(member, "notification") == ["commented"]
    assert list_kinds(bystander, "notification") == []


def test_responsible_person_is_notified(owner, member, logbook_id):
    owner.apply_change(build_create_comment(owner.create_entry(logbook_id, responsible_id=member.id)))

    assert list_kinds(member, "notification") == ["commented"]


def test_deleting_a_comment_removes_it_and_its_notification_from_devices(owner, member, entry):
    comment = member.apply_change(build_create_comment(entry))
    since = owner.pull()["next_since"]

    member.apply_change(build_change("comment", "delete_comment", comment["id"]))

    tombstones = owner.pull(since)["tombstones"]
    assert {tombstone["entity_type"] for tombstone in tombstones} == {"comment", "notification"}


def test_deleting_a_comment_twice_succeeds(owner, member, entry):
    comment = member.apply_change(build_create_comment(entry))
    owner.apply_change(build_change("comment", "delete_comment", comment["id"]))

    [result] = member.push(build_change("comment", "delete_comment", comment["id"]))

    assert result["status"] == 200


def test_task_comment_reaches_only_admins_and_the_assignee(owner, member, task):
    owner.apply_change(build_create_comment(task))

    readers = [member, owner.add_member("admin"), owner.add_member("member"), owner.add_member("viewer")]

    assert [len(reader.pull_records("comment")) for reader in readers] == [1, 1, 0, 0]


def test_task_comment_mentions_nobody_who_cannot_see_the_task(owner, task):
    other_member = owner.add_member("member")

    owner.apply_change(build_create_comment(task, mentioned_users=[other_member]))

    assert other_member.pull_records("notification") == []
