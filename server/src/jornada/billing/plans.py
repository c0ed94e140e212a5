"""A workspace's plan, its usage, and the limits of the free tier."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, func, select
from sqlalchemy.orm import Session

from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.limits import MEGABYTE
from jornada.logbooks.models import Logbook
from jornada.media.models import Media
from jornada.team.models import Invitation
from jornada.workspaces.models import Member, Workspace
from jornada.workspaces.schemas import Plan, PlanUsage

FREE_LOGBOOK_LIMIT = 3
FREE_MEMBER_LIMIT = 1
FREE_MEDIA_BYTES_LIMIT = 2048 * MEGABYTE


def get_plan(workspace: Workspace) -> Plan:
    now = get_current_time()
    if workspace.has_pro_subscription and (workspace.pro_ends_at is None or workspace.pro_ends_at > now):
        return "pro"
    if workspace.trial_ends_at is not None and workspace.trial_ends_at > now:
        return "pro_trial"
    return "free"


@cache
def build_usage_query() -> Select[int, int, int]:
    """Every pull runs this statement, so it is built once."""
    workspace_id = bindparam("workspace_id", type_=Uuid)
    logbook_count = select(func.count()).where(Logbook.workspace_id == workspace_id)
    member_count = select(func.count()).where(
        Member.workspace_id == workspace_id, Member.status == "active", Member.role != "owner"
    )
    invitation_count = select(func.count()).where(
        Invitation.workspace_id == workspace_id, Invitation.expires_at > func.now()
    )
    media_bytes = select(func.coalesce(func.sum(Media.bytes), 0)).where(
        Media.workspace_id == workspace_id, Media.is_uploaded
    )
    return select(
        logbook_count.scalar_subquery().label("logbook_count"),
        (member_count.scalar_subquery() + invitation_count.scalar_subquery()).label("member_count"),
        media_bytes.scalar_subquery().label("media_bytes"),
    )


def load_usage(session: Session, workspace_id: UUID) -> PlanUsage:
    return PlanUsage.model_validate(
        session.execute(build_usage_query(), {"workspace_id": workspace_id}).one()
    )


def require_plan_capacity(
    session: Session,
    workspace_id: UUID,
    *,
    added_logbook_count: int = 0,
    added_member_count: int = 0,
    added_media_bytes: int = 0,
) -> None:
    """Raise if an addition would exceed a free limit. The caller holds the workspace lock."""
    if get_plan(session.get_one(Workspace, workspace_id)) != "free":
        return
    usage = load_usage(session, workspace_id)
    for code, added, used, limit in (
        (ErrorCode.LOGBOOK_LIMIT_REACHED, added_logbook_count, usage.logbook_count, FREE_LOGBOOK_LIMIT),
        (ErrorCode.MEMBER_LIMIT_REACHED, added_member_count, usage.member_count, FREE_MEMBER_LIMIT),
        (ErrorCode.STORAGE_LIMIT_REACHED, added_media_bytes, usage.media_bytes, FREE_MEDIA_BYTES_LIMIT),
    ):
        if added > 0 and used + added > limit:
            raise ApiError(code, f"Adding {added} to {used} exceeds the free limit of {limit}.", limit=limit)
