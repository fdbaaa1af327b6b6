"""The API: `uvicorn --factory waypost.main:create_app --no-access-log`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from waypost.domains import import_domain_modules
from waypost.errors import ErrorResponse, register_error_handlers
from waypost.geocoding.service import preload_place_data
from waypost.logs import configure_logging
from waypost.middleware import BodyLimitMiddleware, RequestLogMiddleware, ResponseHeadersMiddleware
from waypost.settings import validate_settings


@asynccontextmanager
async def prepare_process(_app: FastAPI) -> AsyncIterator[None]:
    preload_place_data()
    # Rendering a long trip triggers a full collection, and scanning the modules and the place data
    # would double its latency.
    gc.freeze()
    yield


def create_app() -> FastAPI:
    configure_logging()
    app = FastAPI(
        title="Waypost",
        version=version("waypost"),
        lifespan=prepare_process,
        # The interactive documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    for module in import_domain_modules("router"):
        app.include_router(module.router)
    validate_settings()
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
