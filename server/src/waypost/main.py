"""The API: `uvicorn --factory waypost.main:create_app --no-access-log`."""

from importlib.metadata import version

from fastapi import FastAPI

from waypost.domains import import_domain_modules
from waypost.errors import ErrorResponse, register_error_handlers
from waypost.logs import configure_logging
from waypost.middleware import BodyLimitMiddleware, RequestLogMiddleware, ResponseHeadersMiddleware
from waypost.settings import validate_settings


def create_app() -> FastAPI:
    configure_logging()
    app = FastAPI(
        title="Waypost",
        version=version("waypost"),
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
