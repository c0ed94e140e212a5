from collections.abc import Iterable
from uuid import UUID

from jornada.realtime.events import Event, EventMessage, EventName
from jornada.runtime import Transaction
from jornada.workspaces.access import load_team_access


def publish_to_users(
    transaction: Transaction,
    name: EventName,
    user_ids: Iterable[UUID],
    *,
    workspace_id: UUID | None,
    record_ids: Iterable[UUID] = (),
) -> None:
    message = EventMessage(name=name, workspace_id=workspace_id, record_ids=list(record_ids))
    transaction.publish_event(Event(message=message, user_ids=list(user_ids)))


def publish_to_readers(
    transaction: Transaction,
    name: EventName,
    *,
    workspace_id: UUID,
    logbook_id: UUID | None = None,
    record_ids: Iterable[UUID] = (),
) -> None:
    """Publish to the members who may read `logbook_id`, or to every member if it is None."""
    user_ids = [
        access.user_id
        for access in load_team_access(transaction.session, workspace_id)
        if logbook_id is None or access.can_read_logbook(logbook_id)
    ]
    publish_to_users(transaction, name, user_ids, workspace_id=workspace_id, record_ids=record_ids)
