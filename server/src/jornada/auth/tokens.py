"""Signed tokens. Each names one revocable `DeviceSession`."""

from datetime import timedelta
from uuid import UUID

import jwt

from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


def get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def create_access_token(settings: Settings, session_id: UUID) -> str:
    claims = {"aud": "access", "sid": str(session_id), "exp": get_current_time() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, get_signing_key(settings), ALGORITHM)


def create_refresh_token(settings: Settings, session_id: UUID) -> str:
    """The token has no expiry of its own: its session's expiry slides with each use."""
    claims = {"aud": "refresh", "sid": str(session_id)}
    return jwt.encode(claims, get_signing_key(settings), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> UUID:
    return decode_session_id(settings, token, "access", ErrorCode.INVALID_ACCESS_TOKEN)


def decode_refresh_token(settings: Settings, token: str) -> UUID:
    return decode_session_id(settings, token, "refresh", ErrorCode.INVALID_REFRESH_TOKEN)


def decode_session_id(settings: Settings, token: str, audience: str, error_code: ErrorCode) -> UUID:
    try:
        claims = jwt.decode(token, get_signing_key(settings), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise ApiError(error_code, f"The {audience} token is invalid or expired.") from error
    return UUID(claims["sid"])
