import pytest
from fastapi import WebSocketDisconnect

from tests.support.changes import build_create_entry, build_create_logbook


def get_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_reader_is_told_which_entry_changed(owner, logbook_id):
    with owner.add_member("viewer").open_websocket() as websocket:
        entry = owner.create_entry(logbook_id)

        assert websocket.receive_json() == {
            "name": "entry.changed",
            "workspace_id": owner.workspace_id,
            "record_ids": [entry["id"]],
        }


def test_collaborator_gets_no_event_of_another_logbook(owner, logbook_id):
    with owner.add_member("member", logbook_ids=[logbook_id]).open_websocket() as websocket:
        owner.create_entry(owner.create_logbook("South site"))
        visible_entry = owner.create_entry(logbook_id)

        assert websocket.receive_json()["record_ids"] == [visible_entry["id"]]


def test_stranger_gets_no_event(server, owner, logbook_id):
    stranger = server.create_owner()
    with stranger.open_websocket() as websocket:
        owner.create_entry(logbook_id)
        stranger.create_logbook()

        assert websocket.receive_json()["workspace_id"] == stranger.workspace_id


def test_refused_change_publishes_no_event(owner, logbook_id):
    member = owner.add_member("member")
    with member.open_websocket() as websocket:
        member.push(build_create_logbook(), build_create_entry(logbook_id))

        assert websocket.receive_json()["name"] == "entry.changed"


@pytest.mark.parametrize("first_message", ['{"access_token": "wrong"}', "{}", "not JSON"])
def test_connection_without_a_valid_token_is_closed(server, first_message):
    with server.client.websocket_connect("/ws") as websocket:
        websocket.send_text(first_message)

        assert get_close_code(websocket) == 4401


def test_sign_out_closes_the_connection(server):
    user = server.sign_in()
    with user.open_websocket() as websocket:
        server.client.post("/auth/sign-out", json={"refresh_token": user.refresh_token})

        assert get_close_code(websocket) == 4401
