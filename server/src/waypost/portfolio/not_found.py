"""Serves the 404 page to browsers. Errors of API routes stay JSON."""

from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from starlette.datastructures import Headers
from starlette.types import Receive, Scope, Send

from waypost.errors import NotFoundError
from waypost.portfolio.rendering import build_security_headers, render_template


class PageRoute(APIRoute):
    """Responds with the 404 page if the record is missing or the path is malformed."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (NotFoundError, RequestValidationError):
                return _build_not_found_response()

        return handle_page_request


@asynccontextmanager
async def install_not_found_page(app: FastAPI) -> AsyncIterator[None]:
    """Responds with the 404 page if no route matches and the client accepts HTML."""
    handle_by_default = app.router.default

    async def handle_unmatched_request(scope: Scope, receive: Receive, send: Send) -> None:
        accepts_html = "text/html" in Headers(scope=scope).get("Accept", "")
        respond = _build_not_found_response() if accepts_html else handle_by_default
        await respond(scope, receive, send)

    app.router.default = handle_unmatched_request
    yield
    app.router.default = handle_by_default


def _build_not_found_response() -> Response:
    return HTMLResponse(render_template("not_found.html"), 404, build_security_headers())
