from uuid import UUID

from jornada.activity.service import Topic, notify_users
from jornada.workspaces.access import WriteContext, load_team_access


def report_locked_edit(context: WriteContext, entry_id: UUID, logbook_id: UUID, title: str) -> None:
    """Tell the admins that an author proposed a correction of a signed entry."""
    team = load_team_access(context.session, context.access.workspace_id)
    admin_ids = [access.user_id for access in team if access.has_permission("edit_any_entry")]
    notify_users(context, "correction_proposed", Topic(title, logbook_id, entry_id), admin_ids)
