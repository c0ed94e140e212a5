from uuid import UUID

import pytest

from jornada.auth.models import User
from tests.support.changes import build_update_entry
from tests.support.rows import update_rows
from tests.support.signatures import build_cancellation, build_refusal, build_request, build_signature


@pytest.fixture
def open_request(owner, member, entry):
    return owner.apply_change(build_request(entry, member))


def list_kinds(user, entity_type):
    return [record["kind"] for record in user.pull_records(entity_type)]


def get_state(user, request):
    return next(record["state"] for record in user.pull_records("signature") if record["id"] == request["id"])


def test_request_reaches_the_inbox_of_the_signer_and_the_feed(owner, member, open_request):
    assert list_kinds(member, "notification") == ["signature_requested"]
    assert "signature_requested" in list_kinds(owner, "activity")


def test_request_does_not_lock_the_entry(owner, open_request):
    assert not owner.pull_records("entry")[0]["is_locked"]


def test_request_is_emailed_in_the_language_of_the_signer(server, owner, member, entry):
    update_rows(server, User, User.id == UUID(member.id), language="es")

    owner.apply_change(build_request(entry, member))
    server.run_jobs()

    [email] = server.list_emails(member.email)
    assert email["subject"] == "Ana Ruiz te pide que firmes «Footing excavated»"
    assert f"/entries/{entry['id']}/sign" in email.get_body("plain").get_content()


def test_signer_who_turned_email_off_receives_none(server, owner, member, entry):
    update_rows(server, User, User.id == UUID(member.id), receives_email_notifications=False)

    owner.apply_change(build_request(entry, member))
    server.run_jobs()

    assert server.list_emails(member.email) == []


def test_second_request_to_the_same_signer_adds_no_open_request(owner, member, entry, open_request):
    duplicate = owner.add_member("admin").apply_change(build_request(entry, member))

    assert duplicate["state"] == "cancelled"
    assert list_kinds(member, "notification") == ["signature_requested"]


def test_viewer_cannot_be_asked(owner, entry):
    [result] = owner.push(build_request(entry, owner.add_member("viewer")))

    assert result["error"]["code"] == "signer_unavailable"


def test_collaborator_of_another_logbook_cannot_be_asked(owner, entry):
    collaborator = owner.add_member("member", logbook_ids=[owner.create_logbook("Yard")])

    [result] = owner.push(build_request(entry, collaborator))

    assert result["error"]["code"] == "signer_unavailable"


def test_signature_answers_the_request_and_notifies_the_requester(owner, member, entry, open_request):
    signature = member.apply_change(build_signature(entry, open_request["id"]))

    assert (signature["state"], signature["requester_id"]) == ("signed", owner.id)
    assert list_kinds(owner, "notification") == ["signature_signed"]
    assert "signature_signed" in list_kinds(owner, "activity")


def test_only_the_named_member_signs_a_request(owner, entry, open_request):
    [result] = owner.push(build_signature(entry, open_request["id"]))

    assert result["error"]["code"] == "permission_denied"


def test_signature_made_before_the_request_arrived_closes_it(member, entry, open_request):
    member.apply_change(build_signature(entry))

    assert get_state(member, open_request) == "cancelled"


def test_outdated_signature_leaves_an_unseen_request_open(owner, member, entry, open_request):
    owner.apply_change(build_update_entry(entry, title="Footing flooded"))

    member.apply_change(build_signature(entry))

    assert get_state(member, open_request) == "requested"


def test_guest_signature_leaves_the_request_to_the_member_open(member, entry, open_request):
    member.apply_change(build_signature(entry, is_guest=True))

    assert get_state(member, open_request) == "requested"


def test_refusal_keeps_its_reason_and_notifies_the_requester(owner, member, open_request):
    refusal = member.apply_change(build_refusal(open_request, "The depth is wrong"))

    assert (refusal["state"], refusal["decline_reason"]) == ("declined", "The depth is wrong")
    assert list_kinds(owner, "notification") == ["signature_declined"]


def test_refusal_needs_a_reason(member, open_request):
    [result] = member.push(build_refusal(open_request, " "))

    assert result["status"] == 422


def test_only_the_named_member_declines(owner, open_request):
    [result] = owner.push(build_refusal(open_request))

    assert result["error"]["code"] == "permission_denied"


def test_requester_cancels(owner, member, entry):
    request = member.apply_change(build_request(entry, owner))

    assert member.apply_change(build_cancellation(request))["state"] == "cancelled"


def test_member_cannot_cancel_the_request_of_another(member, open_request):
    [result] = member.push(build_cancellation(open_request))

    assert result["error"]["code"] == "permission_denied"


def test_late_cancellation_leaves_the_signature(owner, member, entry, open_request):
    member.apply_change(build_signature(entry, open_request["id"]))

    assert owner.apply_change(build_cancellation(open_request))["state"] == "signed"


def test_offline_signature_is_kept_after_a_cancellation(owner, member, entry, open_request):
    owner.apply_change(build_cancellation(open_request))

    assert member.apply_change(build_signature(entry, open_request["id"]))["state"] == "signed"
