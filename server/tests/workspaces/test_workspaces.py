import pytest

from tests.support.changes import create_id
from tests.support.media import build_reference, create_image

SETTINGS = {"name": "Ribera Works", "logo": None, "currency": "EUR", "time_zone": "Europe/Madrid"}


def test_new_workspace_is_free_and_owned_by_its_creator(server):
    workspace = server.sign_in().request("POST", "/workspaces", json={"id": create_id(), **SETTINGS}).json()

    assert (workspace["plan"], workspace["role"]) == ("free", "owner")


def test_retried_creation_makes_one_workspace(owner):
    owner.request("POST", "/workspaces", json={"id": owner.workspace_id, **SETTINGS}).raise_for_status()

    assert len(owner.request("GET", "/workspaces").json()) == 1


def test_creation_with_the_id_of_another_workspace_grants_nothing(server, owner):
    stranger = server.sign_in()

    response = stranger.request("POST", "/workspaces", json={"id": owner.workspace_id, **SETTINGS})

    assert response.json()["code"] == "not_a_member"
    assert stranger.request("GET", "/workspaces").json() == []


def test_collaborator_can_download_the_logo(owner, logbook_id):
    image = create_image()
    logo = build_reference(image, "image/jpeg")
    owner.request("PUT", "/workspaces/{workspace_id}", json={**SETTINGS, "logo": logo})
    owner.upload_media(logo["id"], image)

    assert owner.add_member("viewer", logbook_ids=[logbook_id]).download_media(logo["id"]).content == image


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("currency", "euro"), ("time_zone", "Mars/Base")]
)
def test_invalid_setting_is_named(owner, field, value):
    error = owner.request("PUT", "/workspaces/{workspace_id}", json={**SETTINGS, field: value}).json()

    assert list(error["details"]["fields"]) == [f"body.{field}"]
