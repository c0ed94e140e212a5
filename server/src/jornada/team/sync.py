from typing import Any

from sqlalchemy import ColumnElement, case, func, or_, select, true

from jornada.sync.definitions import EntityDefinition
from jornada.workspaces.access import Access
from jornada.workspaces.models import Member
from jornada.workspaces.schemas import MemberRecord


def filter_readable_members(access: Access) -> ColumnElement[bool]:
    """A collaborator receives only the people who share a logbook with them."""
    if access.logbook_ids is None:
        return true()
    return or_(
        Member.id == access.user_id,
        Member.logbook_ids.is_(None),
        Member.logbook_ids.overlap(access.logbook_ids),
    )


def mask_foreign_logbooks(access: Access) -> dict[str, ColumnElement[Any]]:
    """Of another collaborator's logbooks, a collaborator receives only those that they share."""
    if access.logbook_ids is None:
        return {}
    logbook_id = func.unnest(Member.logbook_ids).column_valued("logbook_id")
    shared_ids = select(logbook_id).where(access.filter_logbooks(logbook_id)).correlate(Member)
    return {"logbook_ids": case((Member.logbook_ids.is_not(None), func.array(shared_ids.scalar_subquery())))}


MEMBER_ENTITY = EntityDefinition(
    entity_type="member",
    model=Member,
    record_schema=MemberRecord,
    filter_readable=filter_readable_members,
    get_column_overrides=mask_foreign_logbooks,
)
