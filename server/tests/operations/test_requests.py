from unittest.mock import Mock

import pytest

from jornada.limits import MAX_PUSH_BYTES
from jornada.operations.throttling import RequestThrottle
from jornada.workspaces import service


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_needs_no_token(server, path):
    assert server.client.get(path).json() == {"status": "ok"}


def test_unknown_path_is_answered_from_the_error_catalogue(server):
    assert server.client.get("/unknown").json()["code"] == "not_found"


def test_unexpected_error_is_readable_by_the_web_app_and_reveals_nothing(owner, settings, monkeypatch):
    monkeypatch.setattr(service, "list_workspaces", Mock(side_effect=RuntimeError("internal detail")))

    response = owner.request("GET", "/workspaces", headers={"Origin": settings.web_origin})

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert response.headers["Access-Control-Allow-Origin"] == settings.web_origin
    assert "internal detail" not in response.text


def test_mail_outage_is_reported_to_the_user_who_signs_in(server, monkeypatch):
    monkeypatch.setattr(
        server.runtime.services.mailer, "send_message", Mock(side_effect=ConnectionRefusedError)
    )

    response = server.client.post("/auth/request", json={"email": "ana@example.com", "language": "en"})

    assert response.json()["code"] == "service_unavailable"


def test_other_origin_is_not_allowed(server):
    response = server.client.get("/health", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_responses_are_not_cached(owner):
    assert owner.request("GET", "/me").headers["Cache-Control"] == "no-store"


def test_request_id_of_a_proxy_is_kept(server):
    assert (
        server.client.get("/health", headers={"X-Request-ID": "proxy-1234"}).headers["X-Request-ID"]
        == "proxy-1234"
    )


def test_malformed_request_id_is_replaced(server):
    assert (
        server.client.get("/health", headers={"X-Request-ID": "<two words>"})
        .headers["X-Request-ID"]
        .isalnum()
    )


@pytest.mark.parametrize("is_length_declared", [True, False])
def test_body_past_the_limit_is_refused(owner, is_length_declared):
    body = bytes(MAX_PUSH_BYTES + 1)

    error = owner.request("POST", "/sync/push", content=body if is_length_declared else iter([body])).json()

    assert (error["code"], error["details"]) == ("body_too_large", {"limit": MAX_PUSH_BYTES})


def test_runaway_user_is_throttled_alone(server, monkeypatch):
    monkeypatch.setattr(server.runtime, "throttle", RequestThrottle(2))
    user = server.sign_in()

    statuses = [user.request("GET", "/me").status_code for _ in range(3)]

    assert statuses == [200, 200, 429]
    assert server.sign_in().request("GET", "/me").status_code == 200
