"""Caches rendered bodies of shared trips. The caller checks access before each lookup."""

import gzip
import hashlib
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from threading import Condition

from cachetools import LRUCache, cached
from fastapi import Request, Response

from waypost.revalidation import build_revalidated_response

MAX_CACHE_BYTES = 16 * 1024**2
GZIP_LEVEL = 3


@dataclass(frozen=True)
class EncodedBody:
    content: bytes
    gzip_content: bytes
    # As the ETag, a digest changes with a release and reveals no edit to the owner's other trips.
    digest: str

    @property
    def size_bytes(self) -> int:
        return len(self.content) + len(self.gzip_content)


def encode_body(content: bytes) -> EncodedBody:
    digest = hashlib.sha256(content).hexdigest()[:32]
    return EncodedBody(content, gzip.compress(content, GZIP_LEVEL, mtime=0), digest)


@cached(
    LRUCache(MAX_CACHE_BYTES, getsizeof=lambda body: body.size_bytes),
    key=lambda cache_key, render_content: cache_key,
    # Concurrent misses of one key wait for a single rendering.
    condition=Condition(),
)
def get_cached_body(cache_key: Hashable, render_content: Callable[[], bytes]) -> EncodedBody:
    """Returns the body stored under `cache_key`, and calls `render_content` on a miss."""
    return encode_body(render_content())


def is_gzip_accepted(request: Request) -> bool:
    return "gzip" in request.headers.get("Accept-Encoding", "")


def build_body_response(request: Request, body: EncodedBody, media_type: str) -> Response:
    """Returns 304, or `body` in an encoding that the client accepts."""
    version, content, headers = body.digest, body.content, {}
    if is_gzip_accepted(request):
        version, content, headers = (
            f"{version}-gzip",
            body.gzip_content,
            {"Content-Encoding": "gzip"},
        )
    response = build_revalidated_response(
        version,
        request.headers.get("If-None-Match"),
        lambda: Response(content, headers=headers, media_type=media_type),
    )
    response.headers["Vary"] = "Accept-Encoding"
    return response
