from concurrent.futures import ThreadPoolExecutor

import pytest

from jornada.auth.models import RateLimitWindow, SignInCode
from jornada.database import get_current_time
from tests.support.rows import update_rows

EMAIL = "ana@example.com"


def request_code(server, email=EMAIL, language="en"):
    return server.client.post("/auth/request", json={"email": email, "language": language})


def receive_code(server, email=EMAIL):
    request_code(server, email).raise_for_status()
    return server.list_emails(email)[0]["Subject"][:6]


def verify_code(server, code, email=EMAIL):
    body = {"email": email, "code": code, "language": "en", "device_name": "Pixel 8"}
    return server.client.post("/auth/verify", json=body).json()


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_emailed_code_signs_in(server):
    result = verify_code(server, receive_code(server))

    profile = server.client.get("/me", headers={"Authorization": f"Bearer {result['access_token']}"}).json()

    assert profile["email"] == EMAIL


def test_email_is_in_the_requested_language(server):
    request_code(server, language="es")

    assert server.list_emails(EMAIL)[0]["Subject"].endswith("es tu código de Jornada")


def test_case_of_the_address_does_not_make_a_second_account(server):
    first = verify_code(server, receive_code(server, "Ana@Example.com"), "ANA@example.com")
    second = verify_code(server, receive_code(server))

    assert first["user"]["id"] == second["user"]["id"]


def test_code_works_once_under_concurrent_requests(server):
    code = receive_code(server)

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(lambda _: verify_code(server, code), range(4)))

    assert sum("access_token" in result for result in results) == 1


def test_expired_code_is_refused(server):
    code = receive_code(server)
    update_rows(server, SignInCode, expires_at=get_current_time())

    assert verify_code(server, code)["code"] == "code_expired"


def test_code_of_another_address_is_refused(server):
    assert verify_code(server, receive_code(server), "luis@example.com")["code"] == "code_expired"


def test_five_wrong_attempts_end_the_code(server):
    code = receive_code(server)

    errors = [verify_code(server, get_other_code(code))["code"] for _ in range(5)]

    assert errors == ["invalid_code"] * 5
    assert verify_code(server, code)["code"] == "too_many_attempts"


def test_sixth_request_for_an_address_is_limited(server):
    responses = [request_code(server) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 901


def test_limit_ends_with_its_window(server):
    for _ in range(6):
        request_code(server)
    update_rows(server, RateLimitWindow, ends_at=get_current_time())

    assert request_code(server).status_code == 204


def test_client_is_limited_across_addresses(server, monkeypatch):
    monkeypatch.setattr(server.runtime.settings, "sign_in_requests_per_client", 2)

    statuses = [request_code(server, f"user{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


@pytest.mark.parametrize("email", ["", "ana", "ana@example.com\nBcc: luis@example.com"])
def test_invalid_address_is_refused(server, email):
    assert request_code(server, email).json()["code"] == "invalid_input"
