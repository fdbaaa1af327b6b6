from uuid import UUID

from fastapi import APIRouter, Request, Response
from pydantic_core import to_json

from waypost.database import DatabaseSession
from waypost.errors import NotFoundError
from waypost.media.responses import JpegResponse
from waypost.media.schemas import RenditionSizeQuery
from waypost.media.storage import read_photo
from waypost.revalidation import IfNoneMatch, build_revalidated_response
from waypost.sharing.body_cache import build_body_response, get_cached_body
from waypost.sharing.indexing import restrict_indexing
from waypost.sharing.schemas import SharedTripOutput
from waypost.sharing.service import build_shared_trip, is_photo_displayed
from waypost.trips import access
from waypost.trips.access import ShareSlugPath

router = APIRouter(tags=["sharing"])


@router.get("/shared-trips/{shareSlug}", response_model=SharedTripOutput)
def get_shared_trip(
    share_slug: ShareSlugPath, request: Request, session: DatabaseSession
) -> Response:
    trip, owner = access.get_shared_trip(session, share_slug)
    body = get_cached_body(
        ("json", share_slug, owner.revision, trip.save_count),
        lambda: to_json(build_shared_trip(session, trip, owner), by_alias=True),
    )
    return restrict_indexing(build_body_response(request, body, "application/json"), trip)


@router.get("/shared-trips/{shareSlug}/photos/{key}", response_class=JpegResponse)
def get_shared_photo(
    share_slug: ShareSlugPath,
    key: UUID,
    session: DatabaseSession,
    size: RenditionSizeQuery = None,
    if_none_match: IfNoneMatch = None,
) -> Response:
    trip, owner = access.get_shared_trip(session, share_slug)
    if not is_photo_displayed(session, trip, key):
        raise NotFoundError("photo")
    response = build_revalidated_response(
        key.hex, if_none_match, lambda: JpegResponse(read_photo(owner.id, key, size))
    )
    return restrict_indexing(response, trip)
