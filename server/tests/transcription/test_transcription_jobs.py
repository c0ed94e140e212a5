from dataclasses import replace
from uuid import UUID

import pytest
from sqlalchemy import delete

from jornada.auth.models import User
from jornada.database import get_current_time
from jornada.jobs.models import Job
from jornada.jobs.runner import claim_job, list_due_job_ids
from jornada.workspaces.models import Workspace
from jornada_dev.transcription import FixedTextTranscriber
from tests.support.audio import build_audio_attachment, encode_speech
from tests.support.changes import build_update_entry
from tests.support.media import build_file_attachment
from tests.support.rows import count_rows, update_rows

SPEECH = encode_speech("mp4")


def set_transcripts(server, **texts_by_language):
    transcribers = {language: FixedTextTranscriber(text) for language, text in texts_by_language.items()}
    server.runtime.services = replace(server.runtime.services, transcribers=transcribers)


def upload_clip(user, logbook_id, content=SPEECH):
    clip = build_audio_attachment(content)
    entry = user.create_entry(logbook_id, attachments=[clip])
    user.upload_media(clip["id"], content)
    return entry


def pull_media(user):
    [media] = user.pull_records("media")
    return media


def request_transcription(user, media_id):
    return user.request("POST", f"/media/{media_id}/transcribe", params={"workspace_id": user.workspace_id})


def simulate_killed_worker(server):
    """Start the queued jobs without finishing them, and let their leases expire."""
    for job_id in list_due_job_ids(server.runtime):
        claim_job(server.runtime, job_id)
    update_rows(server, Job, leased_until=get_current_time())


def test_completed_upload_queues_the_transcription(owner, logbook_id):
    upload_clip(owner, logbook_id)

    assert pull_media(owner)["transcript_state"] == "queued"


def test_default_engine_sends_the_transcript_with_the_next_pull(server, owner, logbook_id):
    upload_clip(owner, logbook_id)
    since = owner.pull()["next_since"]

    server.run_jobs()

    [media] = owner.pull(since)["records"]["media"]
    assert media["transcript_state"] == "done"
    assert "north bridge" in media["transcript"]


def test_transcript_creates_no_version(server, owner, logbook_id):
    set_transcripts(server, en="Slab poured")
    entry = upload_clip(owner, logbook_id)

    server.run_jobs()

    assert owner.pull_records("entry") == [entry]


def test_clip_is_transcribed_in_the_language_of_its_uploader(server, owner, logbook_id):
    set_transcripts(server, en="Slab poured", es="Losa hormigonada")
    member = owner.add_member("member")
    update_rows(server, User, User.id == UUID(member.id), language="es")
    upload_clip(member, logbook_id)

    request_transcription(owner, pull_media(owner)["id"])
    server.run_jobs()

    assert pull_media(owner)["transcript"] == "Losa hormigonada"


def test_language_without_a_model_fails_with_that_cause(server, owner, logbook_id):
    set_transcripts(server, en="Slab poured")
    update_rows(server, User, language="es")
    upload_clip(owner, logbook_id)

    server.run_jobs()

    media = pull_media(owner)
    assert (media["transcript_state"], media["transcript_error"]) == ("failed", "language_unsupported")
    assert media["transcript"] is None


def test_truncated_clip_fails_and_leaves_the_entry_intact(server, owner, logbook_id):
    entry = upload_clip(owner, logbook_id, SPEECH[:2000])

    server.run_jobs()

    assert pull_media(owner)["transcript_error"] == "audio_unreadable"
    assert owner.pull_records("entry") == [entry]


def test_retry_succeeds_once_the_language_has_a_model(server, owner, logbook_id):
    set_transcripts(server)
    upload_clip(owner, logbook_id)
    server.run_jobs()
    set_transcripts(server, en="Slab poured")

    response = request_transcription(owner, pull_media(owner)["id"])
    server.run_jobs()

    assert (response.status_code, response.json()["transcript_state"]) == (202, "queued")
    media = pull_media(owner)
    assert (media["transcript"], media["transcript_error"]) == ("Slab poured", None)


def test_retry_keeps_a_corrected_transcript(server, owner, logbook_id):
    set_transcripts(server, en="Slap pored")
    entry = upload_clip(owner, logbook_id)
    server.run_jobs()
    corrected_clip = {**entry["content"]["attachments"][0], "corrected_transcript": "Slab poured"}
    owner.apply_change(build_update_entry(entry, attachments=[corrected_clip]))

    request_transcription(owner, corrected_clip["id"])
    server.run_jobs()

    assert owner.pull_records("entry")[0]["content"]["attachments"] == [corrected_clip]


def test_request_for_a_queued_clip_adds_no_job(server, owner, logbook_id):
    upload_clip(owner, logbook_id)
    job_count = count_rows(server, Job)

    request_transcription(owner, pull_media(owner)["id"])

    assert count_rows(server, Job) == job_count


def test_clip_cannot_be_transcribed_before_its_upload(owner, logbook_id):
    clip = build_audio_attachment(SPEECH)
    owner.create_entry(logbook_id, attachments=[clip])

    assert request_transcription(owner, clip["id"]).json()["code"] == "media_not_uploaded"


def test_file_attachment_cannot_be_transcribed(owner, logbook_id):
    file = build_file_attachment()
    owner.create_entry(logbook_id, attachments=[file])

    assert request_transcription(owner, file["id"]).json()["code"] == "invalid_input"


@pytest.mark.parametrize(
    ("role", "logbook_ids", "expected_code"),
    [("viewer", None, "permission_denied"), ("member", [], "no_logbook_access")],
)
def test_retry_needs_write_access_to_the_logbook(owner, logbook_id, role, logbook_ids, expected_code):
    upload_clip(owner, logbook_id)
    caller = owner.add_member(role, logbook_ids=logbook_ids)

    assert request_transcription(caller, pull_media(owner)["id"]).json()["code"] == expected_code


def test_job_of_a_killed_worker_runs_again(server, owner, logbook_id):
    set_transcripts(server, en="Slab poured")
    upload_clip(owner, logbook_id)
    simulate_killed_worker(server)

    server.run_jobs()

    assert pull_media(owner)["transcript"] == "Slab poured"


def test_clip_that_kills_every_worker_ends_as_failed(server, owner, logbook_id):
    upload_clip(owner, logbook_id)
    for _ in range(3):
        simulate_killed_worker(server)

    server.run_jobs()

    media = pull_media(owner)
    assert (media["transcript_state"], media["transcript_error"]) == ("failed", "engine_failed")
    assert count_rows(server, Job) == 0


def test_job_of_a_deleted_workspace_ends(server, owner, logbook_id):
    upload_clip(owner, logbook_id)
    with server.runtime.begin_transaction() as transaction:
        transaction.session.execute(delete(Workspace))

    server.run_jobs()

    assert count_rows(server, Job) == 0
