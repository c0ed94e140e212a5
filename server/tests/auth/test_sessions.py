from datetime import timedelta

import pytest

from jornada.auth import tokens
from jornada.auth.models import DeviceSession
from jornada.database import get_current_time
from tests.support.rows import count_rows, update_rows


def refresh_session(server, refresh_token):
    return server.client.post("/auth/refresh", json={"refresh_token": refresh_token})


def test_expired_access_token_is_replaced_by_a_refresh(server, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))
        user = server.sign_in()
    assert user.request("GET", "/me").json()["code"] == "invalid_access_token"

    user.access_token = refresh_session(server, user.refresh_token).json()["access_token"]

    assert user.request("GET", "/me").status_code == 200


def test_refresh_token_does_not_rotate(server):
    user = server.sign_in()

    assert [refresh_session(server, user.refresh_token).status_code for _ in range(2)] == [200, 200]


def test_expired_session_cannot_be_refreshed(server):
    user = server.sign_in()
    update_rows(server, DeviceSession, expires_at=get_current_time())

    assert refresh_session(server, user.refresh_token).json()["code"] == "invalid_refresh_token"


def test_sign_out_revokes_both_tokens_of_that_device_only(server):
    user = server.sign_in()
    other_device = server.sign_in(email=user.email)

    server.client.post("/auth/sign-out", json={"refresh_token": user.refresh_token})

    assert user.request("GET", "/me").status_code == 401
    assert refresh_session(server, user.refresh_token).status_code == 401
    assert other_device.request("GET", "/me").status_code == 200


def test_one_kind_of_token_does_not_pass_for_the_other(server):
    user = server.sign_in()

    assert refresh_session(server, user.access_token).status_code == 401
    assert (
        user.request("GET", "/me", headers={"Authorization": f"Bearer {user.refresh_token}"}).status_code
        == 401
    )


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}, {"Authorization": "Basic YTpi"}])
def test_request_without_a_valid_token_is_refused(server, headers):
    assert server.client.get("/me", headers=headers).json()["code"] == "invalid_access_token"


def test_new_display_name_reaches_teammates(owner):
    member = owner.add_member("member")
    since = owner.pull()["next_since"]

    member.request("PATCH", "/me", json={"display_name": "Luis M."})

    assert [record["display_name"] for record in owner.pull(since)["records"]["member"]] == ["Luis M."]


def test_clean_up_deletes_only_expired_sessions(server):
    server.sign_in()
    update_rows(server, DeviceSession, expires_at=get_current_time())
    server.sign_in()

    server.run_job("delete_expired_rows")

    assert count_rows(server, DeviceSession) == 1
