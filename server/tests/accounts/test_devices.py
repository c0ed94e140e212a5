import pytest


@pytest.fixture
def other_device(server, owner):
    return server.sign_in(email=owner.email)


def list_sessions(user):
    return user.request("GET", "/me/sessions").json()


def is_signed_in(user):
    return user.request("GET", "/me").status_code == 200


def test_the_current_device_is_listed_first(owner, other_device):
    assert [session["is_current"] for session in list_sessions(owner)] == [True, False]


def test_a_revoked_device_is_refused_at_once(owner, other_device):
    owner.request("DELETE", f"/me/sessions/{list_sessions(other_device)[0]['id']}")
    assert (is_signed_in(owner), is_signed_in(other_device)) == (True, False)


def test_the_device_of_another_user_cannot_be_revoked(server, owner):
    server.sign_in().request("DELETE", f"/me/sessions/{list_sessions(owner)[0]['id']}")
    assert is_signed_in(owner)


def test_revoking_all_other_devices_affects_only_the_caller(server, owner, other_device):
    other_user = server.sign_in()
    owner.request("DELETE", "/me/sessions")
    assert [is_signed_in(user) for user in (owner, other_device, other_user)] == [True, False, True]
