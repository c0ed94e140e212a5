from typing import get_args

import pytest

from jornada.workspaces.permissions import Permission, Role, can_edit_entry, has_permission
from tests.support.contracts import load_contract

CONTRACT = load_contract("permissions")
ROLES = CONTRACT["roles"]


def test_contract_names_every_role_and_permission():
    assert set(ROLES) == set(get_args(Role))
    assert set(CONTRACT["roles_by_permission"]) == set(get_args(Permission))


@pytest.mark.parametrize(("permission", "expected_roles"), CONTRACT["roles_by_permission"].items())
def test_roles_with_permission(permission, expected_roles):
    assert [role for role in ROLES if has_permission(role, permission)] == expected_roles


@pytest.mark.parametrize("case", CONTRACT["entry_edits"], ids=lambda case: case["name"])
def test_roles_that_can_edit_entry(case):
    entry = {"is_author": case["is_author"], "is_locked": case["is_locked"]}

    assert [role for role in ROLES if can_edit_entry(role, **entry)] == case["roles"]
