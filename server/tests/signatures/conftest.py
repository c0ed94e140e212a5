import pytest


@pytest.fixture
def member(owner):
    return owner.add_member("member")


@pytest.fixture
def entry(owner, logbook_id):
    return owner.create_entry(logbook_id)
