from fastapi import APIRouter, Request, Response

from waypost.database import DatabaseSession
from waypost.portfolio.assets import build_asset_response
from waypost.portfolio.rendering import build_page_response, render_template
from waypost.sharing.body_cache import get_cached_body
from waypost.sharing.indexing import restrict_indexing
from waypost.sharing.service import build_shared_trip
from waypost.trips.access import ShareSlugPath, get_shared_trip

router = APIRouter(include_in_schema=False)


@router.get("/t/{shareSlug}")
def get_trip_page(
    share_slug: ShareSlugPath, request: Request, session: DatabaseSession
) -> Response:
    trip, owner = get_shared_trip(session, share_slug)
    body = get_cached_body(
        ("page", share_slug, owner.revision),
        lambda: render_template("trip.html", trip=build_shared_trip(session, trip, owner)),
    )
    return restrict_indexing(build_page_response(request, body), trip)


@router.get("/static/{file_name}")
def get_asset(file_name: str, request: Request) -> Response:
    return build_asset_response(request, file_name)
