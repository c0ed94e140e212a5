"""What memberships and invitations share: a list of logbooks."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.errors import ApiError, ErrorCode
from jornada.logbooks.models import Logbook
from jornada.workspaces.access import WriteContext


def validate_logbook_ids(context: WriteContext, logbook_ids: list[UUID] | None) -> list[UUID] | None:
    """Return `logbook_ids` sorted and without repeats, or raise if one is not in the workspace."""
    if logbook_ids is None:
        return None
    existing_ids = set(
        context.session.scalars(
            select(Logbook.id).where(
                Logbook.workspace_id == context.access.workspace_id, Logbook.id.in_(logbook_ids)
            )
        )
    )
    for logbook_id in logbook_ids:
        if logbook_id not in existing_ids:
            raise ApiError(ErrorCode.NOT_FOUND, f"The workspace has no logbook {logbook_id}.")
    return sorted(existing_ids)


def load_logbook_names(
    session: Session, workspace_id: UUID, logbook_ids: list[UUID] | None
) -> list[str] | None:
    if logbook_ids is None:
        return None
    names = select(Logbook.name).where(Logbook.workspace_id == workspace_id, Logbook.id.in_(logbook_ids))
    return list(session.scalars(names.order_by(Logbook.name)))
