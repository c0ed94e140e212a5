"""The cases that the app's tests run too."""

import json
from pathlib import Path

CONTRACT_DIRECTORY = Path(__file__).parents[3] / "contracts"


def load_contract(name):
    return json.loads((CONTRACT_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
