import pytest

from jornada.entries.merge import merge_edits
from tests.support.changes import build_content
from tests.support.contracts import load_contract


@pytest.mark.parametrize("case", load_contract("entry-merge"), ids=lambda case: case["name"])
def test_merge_of_one_field(case):
    field = case["field"]
    edits = {field: {"base_value": case["base"], "new_value": case["new"]}}

    result = merge_edits(build_content(**{field: case["current"]}), edits)

    assert (result.merged[field], result.proposed[field]) == (
        case["expected_merged"],
        case["expected_proposed"],
    )
