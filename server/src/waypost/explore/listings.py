"""Reads listings as trip cards."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, select
from sqlalchemy.orm import Session, load_only

from waypost.explore.models import SavedTrip, TripListing, TripSearchTerm
from waypost.explore.schemas import CardCountry, CardPhoto, TripCard
from waypost.geocoding.countries import get_country_name
from waypost.trips.access import IS_SHARED
from waypost.trips.links import build_photo_url
from waypost.trips.models import Trip
from waypost.users.models import User
from waypost.users.schemas import AuthorOutput

# Each trip in Explore has exactly one empty term.
_NEWEST_TRIP_IDS = (
    select(TripSearchTerm.trip_id)
    .where(TripSearchTerm.term == "")
    .order_by(TripSearchTerm.published_at.desc(), TripSearchTerm.trip_id.desc())
)
_IS_SAVED = exists().where(
    SavedTrip.user_id == bindparam("viewer_id"), SavedTrip.trip_id == Trip.id
)
_CARD_QUERY = (
    select(
        Trip.share_slug,
        Trip.title,
        Trip.summary,
        Trip.save_count,
        TripListing.__table__,
        User,
        _IS_SAVED.label("is_saved"),
    )
    .join_from(Trip, TripListing)
    .join_from(Trip, User)
    .where(Trip.id.in_(bindparam("trip_ids")), IS_SHARED, (Trip.visibility == "public") | _IS_SAVED)
    .options(load_only(User.display_name, User.handle, User.avatar_media_key))
)


def list_recent_trips(session: Session, limit: int) -> list[TripCard]:
    """Returns the newest `limit` trips in Explore."""
    return load_trip_cards(session, list(session.scalars(_NEWEST_TRIP_IDS.limit(limit))))


def list_trips_of_author(session: Session, author_id: UUID) -> list[TripCard]:
    """Returns every trip of `author_id` that is in Explore, newest first."""
    query = _NEWEST_TRIP_IDS.join(Trip).where(Trip.owner_id == author_id)
    return load_trip_cards(session, list(session.scalars(query)))


def load_trip_cards(
    session: Session, trip_ids: list[UUID], viewer_id: UUID | None = None
) -> list[TripCard]:
    """Returns the cards of `trip_ids` in order: of public trips, and of saved unlisted ones."""
    rows = session.execute(_CARD_QUERY, {"trip_ids": trip_ids, "viewer_id": viewer_id})
    cards_by_trip_id = {row.trip_id: _build_card(row) for row in rows}
    return [cards_by_trip_id[trip_id] for trip_id in trip_ids if trip_id in cards_by_trip_id]


def _build_card(row: Row[*tuple[Any, ...]]) -> TripCard:
    return TripCard(
        share_slug=row.share_slug,
        title=row.title,
        summary=row.summary,
        author=AuthorOutput.model_validate(row.User),
        start_date=row.start_date,
        end_date=row.end_date,
        day_count=row.day_count,
        spot_count=row.spot_count,
        city_count=row.city_count,
        places=row.places,
        countries=[
            CardCountry(code=code, name=get_country_name(code)) for code in row.country_codes
        ],
        photos=[
            CardPhoto(
                url=build_photo_url(row.share_slug, photo["media_key"]),
                width=photo["width"],
                height=photo["height"],
            )
            for photo in row.photos
        ],
        save_count=row.save_count,
        is_saved=row.is_saved,
    )
