from typing import Literal
from uuid import UUID

from jornada.media.schemas import MediaReference
from jornada.schema_types import Currency, Instant, Name, Schema, TimeZoneName
from jornada.sync.base_schemas import SyncedRecord
from jornada.workspaces.models import MemberStatus
from jornada.workspaces.permissions import Role

Plan = Literal["free", "pro_trial", "pro"]


class PlanUsage(Schema):
    logbook_count: int
    # Members besides the owner, pending invitations included.
    member_count: int
    media_bytes: int


class WorkspaceView(Schema):
    """A workspace as one member sees it."""

    id: UUID
    name: str
    logo: MediaReference | None
    currency: str
    time_zone: str
    plan: Plan
    trial_ends_at: Instant | None
    pro_ends_at: Instant | None
    usage: PlanUsage
    role: Role
    logbook_ids: list[UUID] | None
    access_version: int


class WorkspaceSettings(Schema):
    name: Name
    logo: MediaReference | None
    currency: Currency
    time_zone: TimeZoneName


class NewWorkspace(WorkspaceSettings):
    # Chosen by the device, so that a retried request creates one workspace.
    id: UUID


class MemberRecord(SyncedRecord):
    """`id` is the user's ID."""

    email: str
    display_name: str
    role: Role
    status: MemberStatus
    logbook_ids: list[UUID] | None
