import pytest


@pytest.fixture
def author(owner):
    return owner.add_member("member")


@pytest.fixture
def entry(author, logbook_id):
    return author.create_entry(logbook_id, title="Original")
