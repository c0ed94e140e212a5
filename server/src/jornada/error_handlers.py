"""Answers every failure with an `ErrorBody`."""

from collections.abc import Mapping, Sequence
from typing import Any

from aiosmtplib import SMTPException
from botocore.exceptions import BotoCoreError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import JsonValue
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from jornada.errors import ApiError, ErrorCode

MAX_PROBLEM_COUNT = 20
# The message for an unknown discriminator quotes the value.
MAX_PROBLEM_LENGTH = 200
CODES_BY_HTTP_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
OUTAGE_ERRORS = (OperationalError, PoolTimeoutError, OSError, SMTPException, BotoCoreError)


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> JSONResponse:
    if retry_after_seconds := error.body.details.get("retry_after_seconds"):
        headers = {"Retry-After": str(retry_after_seconds)}
    return JSONResponse(error.body.model_dump(mode="json"), error.code.status, headers)


def build_validation_error(problems: Sequence[Mapping[str, Any]]) -> ApiError:
    """Name each invalid field and its rule."""
    fields: dict[str, JsonValue] = {
        ".".join(map(str, problem["loc"])): problem["msg"][:MAX_PROBLEM_LENGTH]
        for problem in problems[:MAX_PROBLEM_COUNT]
    }
    return ApiError(ErrorCode.INVALID_INPUT, f"Invalid fields: {', '.join(fields)}.", fields=fields)


def convert_unexpected_error(error: Exception) -> ApiError:
    if isinstance(error, OUTAGE_ERRORS):
        return ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "The database, file store or mail server is unavailable."
        )
    return ApiError(ErrorCode.INTERNAL_ERROR, "The request failed unexpectedly.")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(build_validation_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        if isinstance(error.__cause__, OSError):
            # The body could not be spooled to disk, which is not the client's fault.
            return build_error_response(convert_unexpected_error(error.__cause__))
        code = CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        return build_error_response(ApiError(code, error.detail), error.headers)
