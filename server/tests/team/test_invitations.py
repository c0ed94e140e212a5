import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from jornada.auth.models import User
from jornada.database import get_current_time
from jornada.team.models import Invitation
from jornada.workspaces.models import Workspace
from tests.support.rows import count_rows, update_rows
from tests.support.team import (
    INVITATIONS_PATH,
    accept_invitation,
    invite_address,
    list_kinds,
    remove_member,
    send_invitations,
)


@pytest.fixture
def invitee(server):
    return server.sign_in("Omar Díaz", "omar@example.com")


@pytest.fixture
def free_owner(server):
    return server.create_owner(plan="free")


def expire_invitations(server):
    update_rows(server, Invitation, expires_at=get_current_time() - timedelta(seconds=1))


def resend_invitation(caller, invitation):
    return caller.request("POST", f"{INVITATIONS_PATH}/{invitation['id']}/resend")


def read_latest_email(server, address):
    server.run_jobs()
    return server.list_emails(address)[0]


def test_accepting_gives_the_invited_role_and_logbooks(owner, invitee, logbook_id):
    invitation = invite_address(owner, invitee.email, role="viewer", logbook_ids=[logbook_id])

    workspace = accept_invitation(invitee, invitation).json()

    assert (workspace["role"], workspace["logbook_ids"]) == ("viewer", [logbook_id])
    assert workspace == invitee.pull()["workspace"]


def test_accepting_ends_the_invitation_and_tells_the_inviter(owner, invitee):
    accept_invitation(invitee, invite_address(owner, invitee.email)).raise_for_status()

    assert owner.request("GET", INVITATIONS_PATH).json() == []
    assert list_kinds(owner, "notification") == ["member_joined"]
    assert list_kinds(owner, "activity") == ["member_joined"]


def test_address_in_another_case_gives_one_account_and_one_membership(server, owner):
    send_invitations(owner, "Ana@Example.com", "ANA@example.com").raise_for_status()
    identity = {"email": "ana@example.com", "language": "en"}
    server.client.post("/auth/request", json=identity).raise_for_status()
    code = re.search(r"\d{6}", server.list_emails("ana@example.com")[0]["Subject"]).group()
    session = server.client.post("/auth/verify", json={**identity, "code": code, "device_name": "Phone"})
    headers = {"Authorization": f"Bearer {session.json()['access_token']}"}

    [invitation] = server.client.get("/invitations", headers=headers).json()
    server.client.post(f"/invitations/{invitation['id']}/accept", headers=headers).raise_for_status()

    assert [member["email"] for member in owner.pull_records("member")] == [owner.email, "ana@example.com"]
    assert count_rows(server, User) == 2


def test_invitee_sees_who_invited_them_to_what(owner, invitee, logbook_id):
    invite_address(owner, invitee.email, logbook_ids=[logbook_id])

    [invitation] = invitee.request("GET", "/invitations").json()

    assert invitation["workspace_name"] == "Ribera Works"
    assert invitation["inviter_name"] == "Ana Ruiz"
    assert invitation["logbook_names"] == ["North site"]


def test_each_address_gets_an_email_with_its_own_link(server, settings, owner):
    invitations = send_invitations(owner, "omar@example.com", "eva@example.com").json()

    for invitation in invitations:
        assert invitation["url"] == f"{settings.web_url}/invitations/{invitation['id']}"
        assert (
            invitation["url"]
            in read_latest_email(server, invitation["email"]).get_body("plain").get_content()
        )
    assert len({invitation["url"] for invitation in invitations}) == 2


def test_email_is_in_the_language_of_the_inviter(server, owner, invitee):
    owner.request("PATCH", "/me", json={"language": "es"}).raise_for_status()

    invite_address(owner, invitee.email)

    subject = read_latest_email(server, invitee.email)["Subject"]
    assert subject == "Ana Ruiz te ha invitado a Ribera Works en Jornada"


def test_names_in_the_email_stay_text(server, owner):
    logbook_id = owner.create_logbook("<b>{email}</b>")

    invite_address(owner, "omar@example.com", logbook_ids=[logbook_id])

    html = read_latest_email(server, "omar@example.com").get_body("html").get_content()
    assert "&lt;b&gt;{email}&lt;/b&gt;" in html


def test_signed_in_invitee_is_told_on_the_websocket(owner, invitee):
    with invitee.open_websocket() as websocket:
        invitation = invite_address(owner, invitee.email)

        assert websocket.receive_json() == {
            "name": "member.invited",
            "workspace_id": None,
            "record_ids": [invitation["id"]],
        }


def test_link_does_not_work_for_another_address(server, owner):
    invitation = invite_address(owner, "omar@example.com")

    assert accept_invitation(server.sign_in(), invitation).json()["code"] == "invitation_not_found"


def test_address_of_a_member_refuses_the_whole_request(owner):
    member = owner.add_member("viewer")

    error = send_invitations(owner, "omar@example.com", member.email.upper()).json()

    assert (error["code"], error["details"]) == ("already_a_member", {"email": member.email})
    assert owner.request("GET", INVITATIONS_PATH).json() == []


def test_invalid_address_is_refused(owner):
    assert send_invitations(owner, "omar@").status_code == 422


def test_invitation_from_a_second_logbook_adds_to_the_first(owner, logbook_id):
    other_logbook_id = owner.create_logbook("Yard")
    first = invite_address(owner, "omar@example.com", logbook_ids=[logbook_id])

    second = invite_address(owner, "omar@example.com", logbook_ids=[other_logbook_id])

    assert second["id"] == first["id"]
    assert set(second["logbook_ids"]) == {logbook_id, other_logbook_id}


def test_declined_invitation_cannot_be_accepted(owner, invitee):
    invitation = invite_address(owner, invitee.email)

    invitee.request("POST", f"/invitations/{invitation['id']}/decline").raise_for_status()

    assert accept_invitation(invitee, invitation).json()["code"] == "invitation_not_found"


def test_revoked_invitation_cannot_be_accepted(owner, invitee):
    invitation = invite_address(owner, invitee.email)

    owner.request("DELETE", f"{INVITATIONS_PATH}/{invitation['id']}").raise_for_status()

    assert accept_invitation(invitee, invitation).json()["code"] == "invitation_not_found"


def test_expired_invitation_is_hidden_and_cannot_be_accepted(server, owner, invitee):
    invitation = invite_address(owner, invitee.email)

    expire_invitations(server)

    assert invitee.request("GET", "/invitations").json() == []
    assert accept_invitation(invitee, invitation).json()["code"] == "invitation_expired"


def test_resending_renews_an_expired_invitation(server, owner, invitee):
    invitation = invite_address(owner, invitee.email)
    expire_invitations(server)

    resend_invitation(owner, invitation).raise_for_status()

    server.run_jobs()
    assert len(server.list_emails(invitee.email)) == 2
    assert accept_invitation(invitee, invitation).is_success


def test_removed_member_can_be_invited_back(owner):
    member = owner.add_member("admin")
    remove_member(owner, member).raise_for_status()

    workspace = accept_invitation(member, invite_address(owner, member.email, role="viewer")).json()

    assert (workspace["role"], workspace["access_version"]) == ("viewer", 3)


def test_concurrent_acceptances_join_once(owner, invitee):
    invitation = invite_address(owner, invitee.email)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: accept_invitation(invitee, invitation), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_free_plan_admits_one_person(free_owner, invitee):
    assert accept_invitation(invitee, invite_address(free_owner, invitee.email)).is_success


def test_pending_invitation_counts_toward_the_free_limit(free_owner):
    invite_address(free_owner, "omar@example.com")

    assert send_invitations(free_owner, "eva@example.com").json()["code"] == "member_limit_reached"


def test_pending_invitation_can_be_resent_at_the_free_limit(free_owner):
    assert resend_invitation(free_owner, invite_address(free_owner, "omar@example.com")).is_success


def test_expired_invitation_cannot_be_resent_past_the_free_limit(server, free_owner):
    expired_invitation = invite_address(free_owner, "omar@example.com")
    expire_invitations(server)
    invite_address(free_owner, "eva@example.com")

    assert resend_invitation(free_owner, expired_invitation).json()["code"] == "member_limit_reached"


def test_concurrent_invitations_do_not_exceed_the_free_limit(free_owner):
    emails = [f"person{index}@example.com" for index in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda email: send_invitations(free_owner, email), emails))

    assert sorted(response.status_code for response in responses) == [201, 402, 402, 402]


def test_acceptance_after_a_downgrade_is_refused_and_keeps_the_invitation(server, owner, invitee):
    owner.add_member("member")
    invitation = invite_address(owner, invitee.email)
    update_rows(server, Workspace, has_pro_subscription=False)

    assert accept_invitation(invitee, invitation).json()["code"] == "member_limit_reached"
    assert len(invitee.request("GET", "/invitations").json()) == 1
