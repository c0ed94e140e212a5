from sqlalchemy import ColumnElement, or_, true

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


MEMBER_ENTITY = EntityDefinition(
    entity_type="member",
    model=Member,
    record_schema=MemberRecord,
    filter_readable=filter_readable_members,
)
