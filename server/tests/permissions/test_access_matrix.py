"""Tries every route and every push operation as every kind of caller."""

import re

import pytest

from jornada.app import create_routes
from tests.permissions.callers import CALLERS, READERS, create_caller
from tests.permissions.operation_cases import OPERATION_CASES
from tests.permissions.route_cases import PUBLIC_ROUTES, ROUTE_CASES
from tests.permissions.scene import SECRET, Scene
from tests.support.changes import create_id

OPENAPI = create_routes().openapi()
PATH_PARAMETER = re.compile(r"\{(\w+)\}")


def remove_variant(case_name):
    return case_name.split(",")[0]


TESTED_ROUTES = {remove_variant(case_name) for case_name in ROUTE_CASES}


@pytest.fixture(params=CALLERS)
def caller_name(request):
    return request.param


@pytest.fixture
def scene(owner, caller_name):
    return Scene(owner, author=owner if caller_name == "owner" else owner.add_member("admin", "Dana Kim"))


def test_every_route_is_in_the_table():
    routes = {f"{method.upper()} {path}" for path, methods in OPENAPI["paths"].items() for method in methods}

    assert routes == TESTED_ROUTES | PUBLIC_ROUTES


def test_every_operation_is_in_the_table():
    change_schema = OPENAPI["components"]["schemas"]["PushRequest"]["properties"]["changes"]["items"]

    assert set(change_schema["discriminator"]["mapping"]) == set(map(remove_variant, OPERATION_CASES))


@pytest.mark.parametrize("route", sorted(TESTED_ROUTES))
def test_route_needs_an_access_token(client, route):
    method, template = route.split()

    assert client.request(method, PATH_PARAMETER.sub(create_id(), template)).status_code == 401


@pytest.mark.parametrize("case_name", ROUTE_CASES)
def test_route_access(scene, case_name, caller_name):
    allowed_callers, build_arguments = ROUTE_CASES[case_name]
    method, template = remove_variant(case_name).split()
    arguments = {"workspace_id": scene.workspace_id, **build_arguments(scene)}
    path = template.format(**arguments)
    options = {name: arguments[name] for name in ("params", "json", "files") if name in arguments}

    response = create_caller(scene, caller_name).request(method, path, **options)

    if caller_name in allowed_callers:
        assert response.is_success, response.text
    else:
        assert response.status_code in (403, 404), response.text
    if caller_name not in READERS:
        assert SECRET not in response.text


@pytest.mark.parametrize("case_name", OPERATION_CASES)
def test_operation_access(scene, case_name, caller_name):
    allowed_callers, build_change = OPERATION_CASES[case_name]
    change = build_change(scene)
    caller = create_caller(scene, caller_name)
    records_before = scene.owner.pull_records(change["entity_type"])

    response = caller.request(
        "POST", "/sync/push", json={"workspace_id": scene.workspace_id, "changes": [change]}
    )

    status = response.json()["results"][0]["status"] if response.is_success else response.status_code
    assert change["operation"] == remove_variant(case_name)
    assert status == (200 if caller_name in allowed_callers else 403), response.text
    if caller_name not in allowed_callers:
        assert scene.owner.pull_records(change["entity_type"]) == records_before
    if caller_name not in READERS:
        assert SECRET not in response.text


def test_owner_cannot_revoke_the_session_of_a_member(owner):
    member = owner.add_member("member")
    [session] = member.request("GET", "/me/sessions").json()

    owner.request("DELETE", f"/me/sessions/{session['id']}")

    assert member.request("GET", "/me").is_success
