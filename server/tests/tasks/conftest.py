import pytest

from tests.tasks.builders import build_create_task


@pytest.fixture
def member(owner):
    return owner.add_member("member")


@pytest.fixture
def create_task(owner, member, logbook_id):
    """Creates a task for `member`, and returns its server copy."""
    return lambda **fields: owner.apply_change(build_create_task(logbook_id, member, **fields))
