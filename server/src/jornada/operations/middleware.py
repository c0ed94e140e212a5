"""ASGI middleware that applies to every HTTP request."""

import re
import time
from dataclasses import dataclass
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jornada.error_handlers import build_error_response, convert_unexpected_error
from jornada.errors import ApiError, ErrorCode
from jornada.limits import MAX_FILE_BYTES, MAX_PUSH_BYTES, MEGABYTE

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
# One file, with room for the multipart framing and the other fields.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + MEGABYTE
# The API serves no page, so nothing that it returns may run, be framed or be cached.
SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'; sandbox",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}

logger = structlog.get_logger()


@dataclass
class HttpMiddleware:
    """Passes WebSocket and lifespan messages through."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.handle_request if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        raise NotImplementedError


class RequestLogMiddleware(HttpMiddleware):
    """Gives each request an ID and logs it by its route's pattern, never by its URL."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = Headers(scope=scope).get("X-Request-ID", "")
        if not REQUEST_ID_PATTERN.fullmatch(request_id):
            request_id = uuid4().hex
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
                logger.info(
                    "request",
                    method=scope["method"],
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            await self.app(scope, receive, send_and_log)


class SecurityHeadersMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in SECURITY_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class UnexpectedErrorMiddleware(HttpMiddleware):
    """Answers an exception with an `ErrorBody`. Starlette's own handler runs outside the CORS middleware."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as error:
            if has_response_started:
                raise
            logger.exception("request_failed")
            await build_error_response(convert_unexpected_error(error))(scope, receive, send)


class BodyLimitMiddleware(HttpMiddleware):
    """Refuses a large body by its declared length, or as soon as more than the limit has arrived."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(scope=scope)
        is_upload = headers.get("Content-Type", "").startswith("multipart/form-data")
        limit = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_PUSH_BYTES
        error = ApiError(ErrorCode.BODY_TOO_LARGE, f"The request body exceeds {limit} bytes.", limit=limit)
        if int(headers.get("Content-Length", 0)) > limit:
            await build_error_response(error)(scope, receive, send)
            return
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit:
                # FastAPI's body parser lets only this type of exception pass.
                raise HTTPException(error.code.status) from error
            return message

        await self.app(scope, receive_within_limit, send)
