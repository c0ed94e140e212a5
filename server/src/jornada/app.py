"""The FastAPI application."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from jornada.accounts.router import router as accounts_router
from jornada.auth.router import router as auth_router
from jornada.billing.router import router as billing_router
from jornada.entries.router import router as entries_router
from jornada.error_handlers import add_error_handlers
from jornada.errors import ErrorBody
from jornada.exports.router import router as exports_router
from jornada.imports.router import router as imports_router
from jornada.media.router import router as media_router
from jornada.operations.middleware import (
    BodyLimitMiddleware,
    RequestLogMiddleware,
    SecurityHeadersMiddleware,
    UnexpectedErrorMiddleware,
)
from jornada.operations.router import router as operations_router
from jornada.realtime.hub import EventHub
from jornada.realtime.router import router as realtime_router
from jornada.reports.router import router as reports_router
from jornada.runtime import Runtime
from jornada.search.router import router as search_router
from jornada.services import Services
from jornada.settings import Settings
from jornada.support.router import router as support_router
from jornada.sync.router import MAX_CONCURRENT_PULL_COUNT
from jornada.sync.router import router as sync_router
from jornada.team.router import router as team_router
from jornada.transcription.router import router as transcription_router
from jornada.workspaces.router import router as workspaces_router

# A full push allocates about this many containers, nearly all freed by reference counting.
GC_ALLOCATION_THRESHOLD = 50_000

ROUTERS = (
    accounts_router,
    auth_router,
    billing_router,
    entries_router,
    exports_router,
    imports_router,
    media_router,
    operations_router,
    realtime_router,
    reports_router,
    search_router,
    support_router,
    sync_router,
    team_router,
    transcription_router,
    workspaces_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # The objects of start-up never become garbage. Scanning them would pause each large push.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    async with app.state.event_hub.run_in_background():
        yield
    app.state.runtime.close()


def create_routes() -> FastAPI:
    """Return the application without its runtime, which is all that the OpenAPI file needs."""
    app = FastAPI(
        title="Jornada API",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={
            "default": {"model": ErrorBody, "description": "An error from the catalogue."},
            422: {"model": ErrorBody},
        },
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_routes()
    app.state.runtime = Runtime(settings, services)
    app.state.pull_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PULL_COUNT)
    app.state.event_hub = EventHub(settings)
    # The middleware that is added last sees a request first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnexpectedErrorMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[settings.web_origin],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
        max_age=7200,
    )
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
