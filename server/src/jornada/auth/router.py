from datetime import timedelta

from fastapi import APIRouter, Depends, Request

from jornada.auth import codes, profile, sessions
from jornada.auth.models import DeviceSession, User
from jornada.auth.schemas import (
    AccessToken,
    CodeRequest,
    CodeVerification,
    ProfileUpdate,
    RefreshRequest,
    SignInResult,
    UserProfile,
)
from jornada.auth.tokens import decode_refresh_token
from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.rate_limits import RateLimit, enforce_rate_limit

CODES_PER_ADDRESS = RateLimit("codes_per_address", 5, timedelta(minutes=15))

router = APIRouter(tags=["auth"])


def limit_client(request: Request, runtime: CurrentRuntime) -> None:
    limit = RateLimit("sign_in_per_client", runtime.settings.sign_in_requests_per_client, timedelta(hours=1))
    enforce_rate_limit(runtime, limit, request.client.host if request.client else "unknown")


@router.post("/auth/request", status_code=204, dependencies=[Depends(limit_client)])
def request_code(body: CodeRequest, runtime: CurrentRuntime) -> None:
    enforce_rate_limit(runtime, CODES_PER_ADDRESS, body.email)
    codes.send_code(runtime, body)


@router.post("/auth/verify", dependencies=[Depends(limit_client)])
def verify_code(body: CodeVerification, runtime: CurrentRuntime) -> SignInResult:
    return codes.verify_code(runtime, body)


@router.post("/auth/refresh")
def refresh_session(body: RefreshRequest, runtime: CurrentRuntime) -> AccessToken:
    with runtime.begin_transaction() as transaction:
        return AccessToken(access_token=sessions.refresh_session(transaction, body.refresh_token))


@router.post("/auth/sign-out", status_code=204)
def sign_out(body: RefreshRequest, runtime: CurrentRuntime) -> None:
    session_id = decode_refresh_token(runtime.settings, body.refresh_token)
    with runtime.begin_transaction() as transaction:
        sessions.revoke_sessions(transaction, DeviceSession.id == session_id)


@router.get("/me")
def get_profile(caller: CurrentCaller, runtime: CurrentRuntime) -> UserProfile:
    with runtime.begin_snapshot() as session:
        return UserProfile.model_validate(session.get_one(User, caller.user_id))


@router.patch("/me")
def update_profile(body: ProfileUpdate, caller: CurrentCaller, runtime: CurrentRuntime) -> UserProfile:
    with runtime.begin_transaction() as transaction:
        return UserProfile.model_validate(profile.update_profile(transaction, caller.user_id, body))
