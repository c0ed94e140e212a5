from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.entries.models import Entry, EntryVersion
from jornada.entries.schemas import EntryVersionView
from jornada.errors import ApiError, ErrorCode
from jornada.workspaces.access import Access


def list_versions(session: Session, access: Access, entry_id: UUID) -> list[EntryVersionView]:
    logbook_id = session.scalar(
        select(Entry.logbook_id).where(Entry.workspace_id == access.workspace_id, Entry.id == entry_id)
    )
    if logbook_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Entry {entry_id} does not exist.")
    access.require_logbook(logbook_id)
    versions = session.scalars(
        select(EntryVersion)
        .where(EntryVersion.workspace_id == access.workspace_id, EntryVersion.entry_id == entry_id)
        .order_by(EntryVersion.version.desc(), EntryVersion.applied, EntryVersion.created_at.desc())
    )
    return [EntryVersionView.model_validate(version) for version in versions]
