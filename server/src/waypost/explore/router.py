from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from waypost.auth.dependencies import CurrentUser, LockedUser
from waypost.database import DatabaseSession
from waypost.explore import saved_trips, search
from waypost.explore.schemas import AuthorTripsPage, ExploreSort, SaveState, TripCard
from waypost.schemas import TEXT_PATTERN, Page
from waypost.trips.access import ShareSlugPath
from waypost.trips.schemas import TripOutput
from waypost.users.schemas import HandlePath

MAX_QUERY_LENGTH = 200

SearchQuery = Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH, pattern=TEXT_PATTERN)]

router = APIRouter(tags=["explore"])


@router.get("/explore")
def search_trips(
    viewer: CurrentUser,
    session: DatabaseSession,
    search_text: SearchQuery = "",
    sort: ExploreSort = "newest",
    cursor: str | None = None,
) -> Page[TripCard]:
    return search.search_trips(session, viewer.id, search_text, sort, cursor)


@router.get("/users/{handle}/trips")
def list_author_trips(
    handle: HandlePath, viewer: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> AuthorTripsPage:
    return search.list_author_trips(session, viewer.id, handle, cursor)


@router.get("/saved-trips")
def list_saved_trips(
    user: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> Page[TripCard]:
    return saved_trips.list_saved_trips(session, user.id, cursor)


@router.get("/saved-trips/{shareSlug}")
def get_save_state(
    share_slug: ShareSlugPath, user: CurrentUser, session: DatabaseSession
) -> SaveState:
    return saved_trips.get_save_state(session, user.id, share_slug)


@router.put("/saved-trips/{shareSlug}")
def save_trip(share_slug: ShareSlugPath, user: CurrentUser, session: DatabaseSession) -> SaveState:
    return saved_trips.save_trip(session, user.id, share_slug)


@router.delete("/saved-trips/{shareSlug}", status_code=204)
def unsave_trip(share_slug: ShareSlugPath, user: CurrentUser, session: DatabaseSession) -> None:
    saved_trips.unsave_trip(session, user.id, share_slug)


@router.post("/trips/{id}/share-slug")
def replace_share_slug(
    trip_id: Annotated[UUID, Path(alias="id")], owner: LockedUser, session: DatabaseSession
) -> TripOutput:
    return TripOutput.model_validate(saved_trips.replace_share_slug(session, owner, trip_id))
