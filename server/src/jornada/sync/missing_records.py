from uuid import UUID

from sqlalchemy import exists, select

from jornada.errors import ApiError, ErrorCode
from jornada.sync.models import Tombstone
from jornada.workspaces.access import WriteContext


def build_missing_record_error(context: WriteContext, record_id: UUID) -> ApiError:
    """Reject a change that needs a deleted record, and hold one whose record has not arrived yet."""
    has_tombstone = exists().where(
        Tombstone.workspace_id == context.access.workspace_id, Tombstone.entity_id == record_id
    )
    if context.session.scalar(select(has_tombstone)):
        return ApiError(ErrorCode.PARENT_DELETED, f"Record {record_id} is deleted.")
    return build_held_error(record_id)


def build_held_error(record_id: UUID) -> ApiError:
    return ApiError(
        ErrorCode.DEPENDENCY_HELD,
        f"An earlier change of record {record_id} is held.",
        record_id=str(record_id),
    )
