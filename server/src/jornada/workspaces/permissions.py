"""The permission table, shared with the app through `contracts/permissions.json`."""

from typing import Literal

Role = Literal["owner", "admin", "member", "viewer"]
Permission = Literal[
    "export_reports",
    "create_entries",
    "comment",
    "sign",
    "work_on_tasks",
    "edit_any_entry",
    "manage_logbooks",
    "manage_tags",
    "manage_tasks",
    "manage_templates",
    "manage_members",
    "manage_workspace",
    "transfer_data",
    "manage_plan",
    "delete_workspace",
]

VIEWER_PERMISSIONS: frozenset[Permission] = frozenset({"export_reports"})
MEMBER_PERMISSIONS: frozenset[Permission] = VIEWER_PERMISSIONS | {
    "create_entries",
    "comment",
    "sign",
    "work_on_tasks",
}
ADMIN_PERMISSIONS: frozenset[Permission] = MEMBER_PERMISSIONS | {
    "edit_any_entry",
    "manage_logbooks",
    "manage_tags",
    "manage_tasks",
    "manage_templates",
    "manage_members",
    "manage_workspace",
    "transfer_data",
}
PERMISSIONS_BY_ROLE: dict[Role, frozenset[Permission]] = {
    "viewer": VIEWER_PERMISSIONS,
    "member": MEMBER_PERMISSIONS,
    "admin": ADMIN_PERMISSIONS,
    "owner": ADMIN_PERMISSIONS | {"manage_plan", "delete_workspace"},
}


def has_permission(role: Role, permission: Permission) -> bool:
    return permission in PERMISSIONS_BY_ROLE[role]


def can_edit_entry(role: Role, *, is_author: bool, is_locked: bool) -> bool:
    if has_permission(role, "edit_any_entry"):
        return True
    return has_permission(role, "create_entries") and is_author and not is_locked
