"""Conditional responses for shared content, whose access is checked on every request."""

from collections.abc import Callable
from typing import Annotated

from fastapi import Header, Response

IfNoneMatch = Annotated[str | None, Header(include_in_schema=False)]


def build_revalidated_response(
    version: str, if_none_match: str | None, build_response: Callable[[], Response]
) -> Response:
    """Returns 304 if the client has `version`, and otherwise calls `build_response`."""
    etag = f'"{version}"'
    response = Response(status_code=304) if etag in (if_none_match or "") else build_response()
    response.headers.update({"ETag": etag, "Cache-Control": "private, no-cache"})
    return response
