from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from waypost.database import DatabaseSession
from waypost.errors import NotFoundError
from waypost.explore.listings import list_recent_trips, list_trips_of_author
from waypost.media.responses import JpegResponse
from waypost.portfolio.assets import build_asset_response
from waypost.portfolio.not_found import PageRoute, install_not_found_page
from waypost.portfolio.preview_image import render_site_preview, render_trip_preview
from waypost.portfolio.rendering import (
    build_page_response,
    render_day,
    render_page,
    render_template,
)
from waypost.portfolio.settings import get_portfolio_settings
from waypost.portfolio.visited_countries import list_visited_countries
from waypost.revalidation import IfNoneMatch, build_revalidated_response
from waypost.settings import get_settings
from waypost.sharing.body_cache import get_cached_body
from waypost.sharing.indexing import restrict_indexing
from waypost.sharing.service import build_shared_trip
from waypost.trips.access import ShareSlugPath, get_shared_trip
from waypost.users.models import User
from waypost.users.schemas import HandlePath

RECENT_TRIP_COUNT = 9

router = APIRouter(include_in_schema=False, route_class=PageRoute, lifespan=install_not_found_page)


@router.get("/t/{shareSlug}")
def get_trip_page(
    share_slug: ShareSlugPath, request: Request, session: DatabaseSession
) -> Response:
    trip, owner = get_shared_trip(session, share_slug)
    body = get_cached_body(
        ("page", share_slug, owner.revision),
        lambda: render_template(
            "trip.html",
            trip=build_shared_trip(session, trip, owner),
            render_day=render_day,
            tile_url=get_portfolio_settings().map_tile_url,
        ),
    )
    return restrict_indexing(build_page_response(request, body), trip)


@router.get("/t/{shareSlug}/preview.jpg")
def get_trip_preview(
    share_slug: ShareSlugPath, session: DatabaseSession, if_none_match: IfNoneMatch = None
) -> Response:
    trip, owner = get_shared_trip(session, share_slug)
    body = get_cached_body(
        ("preview", share_slug, owner.revision),
        lambda: render_trip_preview(build_shared_trip(session, trip, owner)),
    )
    response = build_revalidated_response(
        body.digest, if_none_match, lambda: JpegResponse(body.content)
    )
    return restrict_indexing(response, trip)


@router.get("/u/{handle}")
def get_author_page(handle: HandlePath, request: Request, session: DatabaseSession) -> Response:
    author = session.scalar(select(User).where(User.handle == handle, User.display_name != ""))
    if author is None:
        raise NotFoundError("user")
    trips = list_trips_of_author(session, author.id)
    countries = list_visited_countries(trips)
    return render_page(request, "author.html", author=author, trips=trips, countries=countries)


@router.get("/")
def get_landing_page(request: Request, session: DatabaseSession) -> Response:
    return render_page(request, "landing.html", trips=list_recent_trips(session, RECENT_TRIP_COUNT))


@router.get("/privacy")
def get_privacy_page(request: Request) -> Response:
    return render_page(request, "privacy.html", support_email=get_settings().support_email)


@router.get("/support")
def get_support_page(request: Request) -> Response:
    return render_page(request, "support.html", support_email=get_settings().support_email)


@router.get("/preview.jpg")
def get_site_preview() -> Response:
    return JpegResponse(render_site_preview(), headers={"Cache-Control": "public, max-age=86400"})


@router.get("/static/{file_name}")
def get_asset(file_name: str, request: Request) -> Response:
    return build_asset_response(request, file_name)
