import json
from pathlib import Path
from types import SimpleNamespace

import pytest

from jornada.signatures.validity import compute_snapshot_sha256, is_signature_current

CASES = json.loads((Path(__file__).parents[3] / "contracts" / "signatures.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_contract(case):
    signature = SimpleNamespace(**case["signature"])
    entry = SimpleNamespace(**case["entry"])

    assert is_signature_current(signature, entry) == case["is_current"]


def test_snapshot_hash_does_not_depend_on_key_order():
    assert compute_snapshot_sha256({"a": 1, "b": 2}) == compute_snapshot_sha256({"b": 2, "a": 1})
