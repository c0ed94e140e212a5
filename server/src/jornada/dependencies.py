"""What routes receive by injection. None holds a database connection between calls."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from jornada.auth.sessions import Caller, authenticate_token
from jornada.errors import ApiError, ErrorCode
from jornada.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_caller(runtime: CurrentRuntime, credentials: BearerCredentials) -> Caller:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_ACCESS_TOKEN, "The Authorization header has no bearer token.")
    caller = authenticate_token(runtime, credentials.credentials)
    runtime.throttle.count_request(caller.user_id)
    return caller


CurrentCaller = Annotated[Caller, Depends(get_caller)]
