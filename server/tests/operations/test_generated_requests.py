"""Sends each operation of the OpenAPI document valid and invalid requests that Schemathesis generates."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode

from jornada.app import create_routes

# Raise it for a thorough run.
EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "10"))
SCHEMA = schemathesis.openapi.from_dict(create_routes().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def replace_ids(values, known_ids):
    """Name existing records, so that a request passes the access checks."""
    if isinstance(values, dict):
        return {name: known_ids.get(name) or replace_ids(value, known_ids) for name, value in values.items()}
    if isinstance(values, list):
        return [replace_ids(value, known_ids) for value in values]
    return values


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_causes_no_server_error(server, owner, logbook_id, operation):
    known_ids = {
        "workspace_id": owner.workspace_id,
        "logbook_id": logbook_id,
        "entry_id": owner.create_entry(logbook_id)["id"],
        "user_id": owner.add_member("member").id,
    }

    @given(strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def send_request(case):
        case.path_parameters = replace_ids(case.path_parameters, known_ids)
        case.query = replace_ids(case.query, known_ids)
        case.body = replace_ids(case.body, known_ids)
        request = case.as_transport_kwargs(base_url="http://testserver")
        body = {name: request[name] for name in ("json", "data", "files") if name in request}
        if isinstance(body.get("data"), bytes | str):
            body["content"] = body.pop("data")

        response = owner.request(request["method"], request["url"], params=request["params"], **body)

        assert response.status_code < 500, response.text
        assert '"internal_error"' not in response.text

    send_request()
