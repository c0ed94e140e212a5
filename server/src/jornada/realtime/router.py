"""The WebSocket. Its first message carries the access token, which therefore appears in no URL."""

import asyncio
import time
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from jornada.auth.schemas import AccessToken
from jornada.auth.sessions import Caller, authenticate_token, load_caller
from jornada.dependencies import CurrentRuntime
from jornada.errors import ApiError
from jornada.realtime.hub import EventHub, MessageQueue
from jornada.runtime import Runtime

UNAUTHORIZED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 20
SESSION_CHECK_SECONDS = 30

router = APIRouter(tags=["realtime"])


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            caller = await authenticate_connection(websocket, runtime)
            await serve_connection(websocket, runtime, caller)
        except (ApiError, ValidationError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (SQLAlchemyError, TimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def authenticate_connection(websocket: WebSocket, runtime: Runtime) -> Caller:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    credentials = AccessToken.model_validate_json(message.get("text") or "")
    return await run_in_threadpool(authenticate_token, runtime, credentials.access_token)


async def serve_connection(websocket: WebSocket, runtime: Runtime, caller: Caller) -> None:
    hub: EventHub = websocket.app.state.event_hub
    with hub.open_queue(caller.user_id) as queue:
        await websocket.send_json({"name": "ready"})
        tasks = [
            asyncio.create_task(wait_for_disconnect(websocket)),
            asyncio.create_task(forward_messages(websocket, runtime, caller, queue)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def forward_messages(
    websocket: WebSocket, runtime: Runtime, caller: Caller, queue: MessageQueue
) -> None:
    """Raise once the session is revoked. It is checked periodically, and on each `access.changed`."""
    next_check_time = time.monotonic() + SESSION_CHECK_SECONDS
    while True:
        message = None
        with suppress(TimeoutError):
            message = await asyncio.wait_for(queue.get(), next_check_time - time.monotonic())
        if message is None or message.name == "access.changed":
            await run_in_threadpool(load_caller, runtime, caller.session_id)
            next_check_time = time.monotonic() + SESSION_CHECK_SECONDS
        if message is not None:
            await websocket.send_text(message.model_dump_json())
