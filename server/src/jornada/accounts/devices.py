"""A user's signed-in devices. Revoking one refuses its next request."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.accounts.schemas import DeviceSessionView
from jornada.auth.models import DeviceSession
from jornada.auth.sessions import Caller, revoke_sessions
from jornada.database import get_current_time
from jornada.runtime import Transaction


def list_sessions(session: Session, caller: Caller) -> list[DeviceSessionView]:
    """Return the caller's device first, then the others by last use."""
    is_current = (DeviceSession.id == caller.session_id).label("is_current")
    rows = session.execute(
        select(
            DeviceSession.id,
            DeviceSession.device_name,
            DeviceSession.created_at,
            DeviceSession.last_used_at,
            is_current,
        )
        .where(DeviceSession.user_id == caller.user_id, DeviceSession.expires_at > get_current_time())
        .order_by(is_current.desc(), DeviceSession.last_used_at.desc())
    )
    return [DeviceSessionView.model_validate(row) for row in rows]


def revoke_session(transaction: Transaction, caller: Caller, session_id: UUID) -> None:
    revoke_sessions(transaction, (DeviceSession.user_id == caller.user_id) & (DeviceSession.id == session_id))


def revoke_other_sessions(transaction: Transaction, caller: Caller) -> None:
    revoke_sessions(
        transaction, (DeviceSession.user_id == caller.user_id) & (DeviceSession.id != caller.session_id)
    )
