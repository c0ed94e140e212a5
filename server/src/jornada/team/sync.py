from jornada.sync.definitions import EntityDefinition
from jornada.workspaces.models import Member
from jornada.workspaces.schemas import MemberRecord

MEMBER_ENTITY = EntityDefinition(
    entity_type="member",
    model=Member,
    record_schema=MemberRecord,
    filter_readable=lambda access: Member.workspace_id == access.workspace_id,
)
