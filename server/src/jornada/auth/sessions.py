"""Device sessions, and the caller that an access token names."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update

from jornada.auth.models import DeviceSession, User
from jornada.auth.schemas import SignInResult, UserProfile
from jornada.auth.tokens import (
    create_access_token,
    create_refresh_token,
    decode_access_token,
    decode_refresh_token,
)
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.realtime.publishing import publish_to_users
from jornada.runtime import Runtime, Transaction

SESSION_LIFETIME = timedelta(days=180)

SELECT_SESSION_USER = select(DeviceSession.user_id).where(DeviceSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


def create_session(transaction: Transaction, user: User, device_name: str) -> SignInResult:
    device_session = DeviceSession(
        user_id=user.id, device_name=device_name, expires_at=get_current_time() + SESSION_LIFETIME
    )
    transaction.session.add(device_session)
    transaction.session.flush()
    return SignInResult(
        access_token=create_access_token(transaction.settings, device_session.id),
        refresh_token=create_refresh_token(transaction.settings, device_session.id),
        user=UserProfile.model_validate(user),
    )


def refresh_session(transaction: Transaction, refresh_token: str) -> str:
    """Extend the session that `refresh_token` names, and return a new access token."""
    now = get_current_time()
    session_id = transaction.session.scalar(
        update(DeviceSession)
        .where(
            DeviceSession.id == decode_refresh_token(transaction.settings, refresh_token),
            DeviceSession.expires_at > now,
        )
        .values(last_used_at=now, expires_at=now + SESSION_LIFETIME)
        .returning(DeviceSession.id)
    )
    if session_id is None:
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "The session is revoked or expired.")
    return create_access_token(transaction.settings, session_id)


def revoke_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, and make their WebSockets close."""
    user_ids = transaction.session.scalars(
        delete(DeviceSession).where(condition).returning(DeviceSession.user_id)
    )
    publish_to_users(transaction, "access.changed", set(user_ids), workspace_id=None)


def authenticate_token(runtime: Runtime, access_token: str) -> Caller:
    return load_caller(runtime, decode_access_token(runtime.settings, access_token))


def load_caller(runtime: Runtime, session_id: UUID) -> Caller:
    with runtime.autocommit_engine.connect() as connection:
        user_id = connection.scalar(SELECT_SESSION_USER, {"session_id": session_id})
    if user_id is None:
        raise ApiError(ErrorCode.INVALID_ACCESS_TOKEN, "The session is revoked.")
    return Caller(user_id, session_id)
