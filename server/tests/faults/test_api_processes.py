import copy
import random
from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest

from tests.support.changes import build_create_entry, list_statuses
from tests.support.media import build_file_attachment

CONTENT = random.Random(1).randbytes(300_000)


def kill_during_request(deployment, api, table_name, send_request):
    """Kill the API as the request is about to write to `table_name`, then start it again."""
    with ThreadPoolExecutor() as executor, deployment.block_writes(table_name) as wait_for_writer:
        response = executor.submit(send_request)
        wait_for_writer()
        api.process.kill()
    with pytest.raises(httpx2.TransportError):
        response.result()
    api.process.start()


def create_media(owner, logbook_id):
    attachment = build_file_attachment(CONTENT)
    owner.create_entry(logbook_id, attachments=[attachment])
    return attachment["id"]


def test_push_that_is_killed_before_its_commit_applies_once_when_repeated(deployment, api, owner, logbook_id):
    changes = [build_create_entry(logbook_id) for _ in range(20)]
    kill_during_request(deployment, api, "change_outcomes", lambda: owner.push(*changes))
    assert owner.pull_records("entry") == []

    assert list_statuses(owner.push(*changes)) == [200] * 20
    assert [entry["entry_number"] for entry in owner.pull_records("entry")] == list(range(1, 21))


@pytest.mark.parametrize(
    ("table_name", "end_offset"),
    [
        pytest.param("media_uploads", 200_000, id="middle chunk"),
        pytest.param("media", 300_000, id="last chunk"),
    ],
)
def test_upload_that_is_killed_resumes_at_the_confirmed_offset(
    deployment, api, owner, logbook_id, table_name, end_offset
):
    media_id = create_media(owner, logbook_id)
    owner.put_chunk(media_id, CONTENT[:100_000])
    chunk = CONTENT[100_000:end_offset]
    kill_during_request(deployment, api, table_name, lambda: owner.put_chunk(media_id, chunk, 100_000))
    assert owner.get_upload_offset(media_id) == 100_000

    owner.put_chunk(media_id, CONTENT[100_000:], 100_000)

    assert owner.download_media(media_id).content == CONTENT


def test_two_processes_share_one_upload(deployment, owner, logbook_id):
    media_id = create_media(owner, logbook_id)
    owner_on_second_api = copy.copy(owner)
    owner_on_second_api.server = deployment.start_api()

    for user, offset in [(owner, 0), (owner_on_second_api, 100_000), (owner, 200_000)]:
        user.put_chunk(media_id, CONTENT[offset : offset + 100_000], offset).raise_for_status()

    assert owner_on_second_api.download_media(media_id).content == CONTENT


def test_event_of_one_process_reaches_a_websocket_of_another(deployment, owner, logbook_id):
    with deployment.start_api().open_websocket(owner) as receive_message:
        entry = owner.create_entry(logbook_id)

        assert receive_message()["record_ids"] == [entry["id"]]
