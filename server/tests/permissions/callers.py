"""The callers of the access matrix, and the sets of them that a case can allow."""

from tests.support.team import remove_member, set_access

CALLERS = ("owner", "admin", "member", "viewer", "outside_collaborator", "removed_member", "stranger")

NOBODY = frozenset()
OWNER = frozenset({"owner"})
ADMINS = OWNER | {"admin"}
WRITERS = ADMINS | {"member"}
READERS = WRITERS | {"viewer"}
# An outside collaborator is a member of the workspace, on another logbook than the scene's.
MEMBERS = READERS | {"outside_collaborator"}
EVERYONE = frozenset(CALLERS)


def create_caller(scene, caller_name):
    """Give the scene's author the access that `caller_name` names, and return the user who calls."""
    owner, author = scene.owner, scene.author
    if caller_name in ("member", "viewer"):
        set_access(owner, author, caller_name).raise_for_status()
    elif caller_name == "outside_collaborator":
        other_logbook_id = owner.create_logbook("Yard")
        owner.create_entry(other_logbook_id)
        set_access(owner, author, "member", [other_logbook_id]).raise_for_status()
    elif caller_name == "removed_member":
        remove_member(owner, author).raise_for_status()
    elif caller_name == "stranger":
        stranger = scene.server.create_owner()
        stranger.workspace_id = scene.workspace_id
        return stranger
    return author
