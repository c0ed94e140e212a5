import wave
from io import BytesIO

from tests.support.media import build_reference
from tests.support.processes import wait_until


def request_report(owner):
    body = {"workspace_id": owner.workspace_id, "format": "pdf", "filter": {}}
    return owner.request("POST", "/reports", json=body).raise_for_status().json()["id"]


def get_report(owner, report_id):
    return owner.request("GET", f"/reports/{report_id}", params={"workspace_id": owner.workspace_id}).json()


def get_transcript_state(owner):
    [media] = owner.pull_records("media")
    return media["transcript_state"]


def upload_silent_clip(owner, logbook_id):
    output = BytesIO()
    with wave.open(output, "wb") as clip:
        clip.setparams((1, 2, 16_000, 0, "NONE", ""))
        clip.writeframes(bytes(32_000))
    fields = {
        "type": "audio",
        "comment": "",
        "duration_ms": 1000,
        "waveform": [],
        "corrected_transcript": None,
    }
    attachment = {**build_reference(output.getvalue(), "audio/wav"), **fields}
    owner.create_entry(logbook_id, attachments=[attachment])
    owner.upload_media(attachment["id"], output.getvalue())


def kill_worker_during_job(deployment, table_name):
    with deployment.block_writes(table_name) as wait_for_writer:
        worker = deployment.start_worker()
        wait_for_writer()
        worker.kill()


def test_report_of_a_killed_worker_is_finished_by_the_next(deployment, owner, logbook_id):
    owner.create_entry(logbook_id)
    report_id = request_report(owner)
    kill_worker_during_job(deployment, "reports")
    assert get_report(owner, report_id)["status"] == "queued"

    deployment.start_worker()

    file_url = wait_until(lambda: get_report(owner, report_id)["file_url"])
    assert owner.request("GET", file_url).content.startswith(b"%PDF")


def test_transcription_of_a_killed_worker_is_finished_by_the_next(deployment, owner, logbook_id):
    upload_silent_clip(owner, logbook_id)
    kill_worker_during_job(deployment, "media")
    assert get_transcript_state(owner) == "queued"

    deployment.start_worker()

    wait_until(lambda: get_transcript_state(owner) != "queued")
    assert get_transcript_state(owner) == "done"


def test_running_worker_takes_the_jobs_of_a_redis_outage_afterwards(deployment, owner, logbook_id):
    owner.create_entry(logbook_id)
    deployment.start_worker()
    first_report_id = request_report(owner)
    wait_until(lambda: get_report(owner, first_report_id)["file_url"])
    deployment.redis.kill()
    report_id = request_report(owner)
    assert get_report(owner, report_id)["status"] == "queued"

    deployment.redis.start()

    wait_until(lambda: get_report(owner, report_id)["file_url"])
    assert get_report(owner, report_id)["status"] == "done"
