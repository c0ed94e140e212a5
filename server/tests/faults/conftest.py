import pytest


@pytest.fixture
def api(deployment):
    return deployment.start_api()


@pytest.fixture
def owner(api):
    """The owner of a new PRO workspace, whose requests go to the API process."""
    return api.create_owner()
