import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from geolda.body_limit import BodyLimitMiddleware
from geolda.database import Database
from geolda.emails.sender import EmailSender
from geolda.error_handlers import register_error_handlers
from geolda.errors import ErrorResponse
from geolda.job_schedule import create_scheduler
from geolda.push.sender import PushSender
from geolda.realtime.hub import EventHub
from geolda.realtime.listener import run_listener
from geolda.routers import ROUTERS
from geolda.settings import Settings

# The default of 700 allocations starts a collection during almost every list response.
GARBAGE_COLLECTION_THRESHOLD = 20_000

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server failed."},
}


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes without any state, which is all that the OpenAPI export needs."""
    api = FastAPI(
        title="Geolda",
        version=version("geolda"),
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The complete description is the committed openapi.json.
        openapi_url=None,
    )
    api.add_middleware(BodyLimitMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(settings: Settings, push_sender: PushSender, email_sender: EmailSender) -> FastAPI:
    database = Database(settings.database_url)
    event_hub = EventHub()

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Excludes the start-up objects from garbage collection passes.
        gc.freeze()
        gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
        scheduler = create_scheduler(database, settings, push_sender, email_sender)
        async with run_listener(settings.database_url, event_hub):
            scheduler.start_jobs()
            yield
            scheduler.stop_jobs()
        await database.close_connections()

    app = create_api(lifespan)
    app.state.settings = settings
    app.state.database = database
    app.state.event_hub = event_hub
    return app
