import logging
import time

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waypost.errors import ApiError
from waypost.server_time import build_server_time_header

MAX_JSON_BODY_BYTES = 1024**2
MAX_PHOTO_BODY_BYTES = 8 * 1024**2

logger = logging.getLogger("waypost.requests")


class BodyLimitMiddleware:
    """Rejects an oversized body before it is buffered, with an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_photo = scope["path"].startswith("/media/")
        max_bytes = MAX_PHOTO_BODY_BYTES if is_photo else MAX_JSON_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > max_bytes:
                raise ApiError(413, "body_too_large", f"request body exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


class ResponseHeadersMiddleware:
    """Adds the server's time, and forbids caching unless a route allows it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(build_server_time_header())
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_headers)


class RequestLogMiddleware:
    """Logs the route template, because paths and queries hold share slugs and coordinates."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        started_at = time.perf_counter()
        # The response to an unhandled exception is sent outside this middleware.
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "method=%s route=%s status=%d duration_ms=%.1f",
                scope["method"],
                getattr(scope.get("route"), "path", "unmatched"),
                status_code,
                (time.perf_counter() - started_at) * 1000,
            )
