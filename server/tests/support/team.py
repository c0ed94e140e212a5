"""Requests and changes of the team features."""

from tests.support.changes import build_change

INVITATIONS_PATH = "/workspaces/{workspace_id}/invitations"


def get_member_path(user):
    return f"/workspaces/{{workspace_id}}/members/{user.id}"


def set_access(caller, user, role, logbook_ids=None):
    return caller.request("PUT", get_member_path(user), json={"role": role, "logbook_ids": logbook_ids})


def remove_member(caller, user, **parameters):
    return caller.request("DELETE", get_member_path(user), params=parameters)


def send_invitations(caller, *emails, role="member", logbook_ids=None):
    body = {"emails": emails, "role": role, "logbook_ids": logbook_ids}
    return caller.request("POST", INVITATIONS_PATH, json=body)


def invite_address(caller, email, **grant):
    [invitation] = send_invitations(caller, email, **grant).raise_for_status().json()
    return invitation


def accept_invitation(user, invitation):
    response = user.request("POST", f"/invitations/{invitation['id']}/accept")
    if response.is_success:
        user.workspace_id = response.json()["id"]
    return response


def build_create_comment(target, text="Pump is booked.", mentioned_users=()):
    """Build a comment on `target`, the server copy of an entry or a task."""
    fields = {
        "logbook_id": target["logbook_id"],
        "target_type": "entry" if "content" in target else "task",
        "target_id": target["id"],
        "text": text,
        "mentioned_user_ids": [user.id for user in mentioned_users],
    }
    return build_change("comment", "create_comment", fields=fields)


def list_kinds(user, entity_type):
    """Return the kinds of the activities or notifications that `user` pulls, oldest first."""
    return [record["kind"] for record in user.pull_records(entity_type)]
