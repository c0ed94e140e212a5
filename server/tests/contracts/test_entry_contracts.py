import json
from decimal import Decimal
from pathlib import Path
from uuid import UUID, uuid4, uuid5

import pytest
from pydantic import ValidationError

from jornada.entries.content import EntryContent
from jornada.entries.merge import find_invalid_fields
from jornada.reports.stock import compute_stock_balances
from jornada.text import normalize_text


def load_contract(name):
    return json.loads((Path(__file__).parents[3] / "contracts" / f"{name}.json").read_text())


VALIDATION = load_contract("entry-validation")


def list_invalid_fields(changes):
    try:
        content = EntryContent.model_validate(VALIDATION["base_content"] | changes)
    except ValidationError as error:
        return [detail["loc"][-1] for detail in error.errors()]
    return ["title"] if "title" in find_invalid_fields(content.model_dump(mode="json")) else []


@pytest.mark.parametrize("case", VALIDATION["cases"], ids=lambda case: case["name"])
def test_validation_names_the_invalid_field(case):
    expected_fields = [case["invalid_field"]] if case["invalid_field"] else []

    assert list_invalid_fields(case["changes"]) == expected_fields


@pytest.mark.parametrize("limit", VALIDATION["length_limits"])
def test_a_text_may_reach_but_not_pass_its_limit(limit):
    field, longest_text = limit["field"], limit["character"] * limit["max_length"]

    assert list_invalid_fields({field: longest_text}) == []
    assert list_invalid_fields({field: longest_text + "x"}) == [field]


@pytest.mark.parametrize("case", load_contract("stock"), ids=lambda case: case["name"])
def test_stock_balance(case):
    logbook_id = uuid4()

    balances = compute_stock_balances((logbook_id, movement, True) for movement in case["movements"])

    assert [(item.item_name, item.unit, item.balance) for item in balances] == [
        (item["item_name"], item["unit"], Decimal(item["balance"])) for item in case["balances"]
    ]


@pytest.mark.parametrize("case", load_contract("tag-ids"), ids=lambda case: case["label"])
def test_tag_id(case):
    assert str(uuid5(UUID(case["workspace_id"]), normalize_text(case["label"]))) == case["id"]
