import hashlib
import sys
from threading import Lock
from urllib.parse import urlsplit

from cachetools import LRUCache, cached
from fastapi import Request, Response
from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup
from pydantic_core import to_json

from waypost.portfolio import formatting, photo_layout
from waypost.portfolio.assets import get_asset_url
from waypost.portfolio.settings import get_portfolio_settings
from waypost.settings import build_public_url
from waypost.sharing.body_cache import EncodedBody, build_body_response, encode_body
from waypost.sharing.schemas import SharedDayOutput

MAX_DAY_CACHE_BYTES = 32 * 1024**2

_templates = Environment(
    loader=PackageLoader("waypost.portfolio"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.globals.update(get_asset_url=get_asset_url, build_public_url=build_public_url)
_templates.filters.update(
    format_count=formatting.format_count,
    format_date_range=formatting.format_date_range,
    format_day=formatting.format_day,
    format_local_time=formatting.format_local_time,
    format_number=formatting.format_number,
    format_place=formatting.format_place,
    format_route=formatting.format_route,
    select_noun=formatting.select_noun,
    build_srcset=photo_layout.build_srcset,
    classify_shape=photo_layout.classify_shape,
    split_into_rows=photo_layout.split_into_rows,
)


def render_template(template_name: str, **context: object) -> bytes:
    return _templates.get_template(template_name).render(context).encode()


@cached(
    LRUCache(MAX_DAY_CACHE_BYTES, getsizeof=sys.getsizeof),
    key=lambda day, time_zone: (hashlib.sha256(to_json(day)).digest(), time_zone),
    lock=Lock(),
)
def render_day(day: SharedDayOutput, time_zone: str) -> Markup:
    """Caches by content, so that an edit renders only the days that it changed."""
    return Markup(_templates.get_template("parts/day.html").render(day=day, time_zone=time_zone))


def render_page(request: Request, template_name: str, **context: object) -> Response:
    return build_page_response(request, encode_body(render_template(template_name, **context)))


def build_page_response(request: Request, body: EncodedBody) -> Response:
    response = build_body_response(request, body, "text/html")
    response.headers.update(build_security_headers())
    return response


def build_security_headers() -> dict[str, str]:
    image_sources = "'self'"
    if tile_url := get_portfolio_settings().map_tile_url:
        url_parts = urlsplit(tile_url)
        # Leaflet cancels a tile request by replacing its source with a data URL.
        image_sources += f" {url_parts.scheme}://{url_parts.netloc} data:"
    directives = [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "connect-src 'self'",
        f"img-src {image_sources}",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
    # The path of an unlisted page is its secret, so a referrer holds the origin only.
    return {"Content-Security-Policy": "; ".join(directives), "Referrer-Policy": "strict-origin"}
