from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from jornada.sync.definitions import add_tombstone
from jornada.sync.parsing import parse_change
from jornada.sync.pull import MAX_PAGE_ROW_COUNT
from jornada.sync.push import apply_changes
from jornada.sync.schemas import PullResponse
from jornada.workspaces.access import begin_write
from jornada.workspaces.models import Member
from tests.support.changes import build_change, build_create_entry, build_tag, build_update_entry
from tests.support.media import build_file_attachment


def pull_pages(user, since="0"):
    pages = [user.pull(since)]
    while pages[-1]["has_more"]:
        pages.append(user.pull(pages[-1]["next_since"]))
    return pages


def list_entry_ids(*pages):
    return [entry["id"] for page in pages for entry in page["records"]["entry"]]


def test_page_has_the_exact_spelling_of_its_schema(owner, logbook_id):
    tags = [build_tag(owner.workspace_id, "Hormigón")]
    entry = owner.create_entry(
        logbook_id, text='"Łódź" \\ 👷\n', tags=tags, attachments=[build_file_attachment()]
    )
    owner.push(build_update_entry(entry, title="B"), build_update_entry(entry, title="C"))

    page = owner.pull()

    assert PullResponse(**page).model_dump(mode="json") == page


def test_pull_returns_only_what_changed_after_the_cursor(owner, logbook_id):
    owner.create_entry(logbook_id)
    since = owner.pull()["next_since"]
    entry = owner.create_entry(logbook_id)

    assert owner.pull(since)["records"]["entry"] == [entry]


def test_pages_that_are_limited_in_rows_return_each_entry_once(owner, logbook_id):
    changes = [build_create_entry(logbook_id) for _ in range(MAX_PAGE_ROW_COUNT)]
    for index in range(0, len(changes), 500):
        owner.push(*changes[index : index + 500])

    pages = pull_pages(owner)

    assert [page["total_entry_count"] for page in pages] == [len(changes), None]
    assert list_entry_ids(*pages) == [change["entity_id"] for change in changes]


def test_pages_that_are_limited_in_bytes_return_each_entry_once(owner, logbook_id):
    changes = [build_create_entry(logbook_id, text="x" * 100_000) for _ in range(50)]
    owner.push(*changes)

    pages = pull_pages(owner)

    assert len(pages) == 2
    assert list_entry_ids(*pages) == [change["entity_id"] for change in changes]


def test_large_page_is_compressed(owner, logbook_id):
    owner.create_entry(logbook_id, text="x" * 10_000)

    response = owner.request("GET", "/sync/pull", params={"workspace_id": owner.workspace_id})

    assert response.headers["Content-Encoding"] == "gzip"


def test_write_that_commits_after_a_pull_is_in_the_next_pull(server, owner, logbook_id):
    slow_change, later_change = build_create_entry(logbook_id), build_create_entry(logbook_id)
    with ThreadPoolExecutor() as executor, server.runtime.begin_transaction() as transaction:
        context = begin_write(transaction, UUID(owner.workspace_id), UUID(owner.id))
        apply_changes(context, [parse_change(slow_change)])
        executor.submit(owner.push, later_change)
        since = owner.pull()["next_since"]

    assert list_entry_ids(owner.pull(since)) == [slow_change["entity_id"], later_change["entity_id"]]


def test_reader_misses_nothing_of_concurrent_writers(owner, logbook_id):
    pages = [owner.pull()]
    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(owner.create_entry, logbook_id) for _ in range(80)]
        while not all(write.done() for write in writes):
            pages.append(owner.pull(pages[-1]["next_since"]))
    pages.append(owner.pull(pages[-1]["next_since"]))

    assert sorted(list_entry_ids(*pages)) == sorted(write.result()["id"] for write in writes)


def test_collaborator_receives_nothing_of_another_logbook(owner, logbook_id):
    collaborator = owner.add_member("member", logbook_ids=[owner.create_logbook("South site")])
    page_before = collaborator.pull()
    tags = [build_tag(owner.workspace_id, "Concrete")]
    owner.create_entry(logbook_id, tags=tags, attachments=[build_file_attachment()])
    owner.apply_change(build_change("logbook", "delete_logbook", owner.create_logbook("Unused")))

    page = collaborator.pull()

    assert (page["records"], page["tombstones"], page["total_entry_count"]) == (page_before["records"], [], 0)


def test_tombstone_of_a_record_that_is_in_view_is_omitted(server, owner, logbook_id):
    with server.runtime.begin_transaction() as transaction:
        add_tombstone(
            begin_write(transaction, UUID(owner.workspace_id), UUID(owner.id)), "logbook", UUID(logbook_id)
        )

    assert owner.pull()["tombstones"] == []


def test_sync_time_is_recorded_at_most_once_a_minute(server, owner):
    def pull_and_get_sync_time():
        owner.pull()
        with server.runtime.begin_snapshot() as session:
            return session.get_one(Member, (UUID(owner.workspace_id), UUID(owner.id))).last_synced_at

    first_sync_time = pull_and_get_sync_time()

    assert first_sync_time is not None
    assert pull_and_get_sync_time() == first_sync_time


@pytest.mark.parametrize("since", ["yesterday", "-1", "9" * 19, ""])
def test_invalid_cursor_is_refused(owner, since):
    response = owner.request("GET", "/sync/pull", params={"workspace_id": owner.workspace_id, "since": since})

    assert response.status_code == 422


def test_stranger_cannot_pull(server, owner):
    response = server.create_owner().request("GET", "/sync/pull", params={"workspace_id": owner.workspace_id})

    assert response.json()["code"] == "not_a_member"
