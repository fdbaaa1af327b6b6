"""Keeps the listing and the search terms of a trip current. Callers hold the owner's lock."""

from collections.abc import Iterable
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from waypost.explore.models import ListingPhoto, TripListing, TripSearchTerm
from waypost.explore.search_terms import build_search_terms
from waypost.schemas import normalize_timestamp
from waypost.trips.days import group_spots_by_day
from waypost.trips.models import Spot, Trip
from waypost.trips.spot_rows import SpotRow, load_spot_rows

MAX_CARD_PLACE_COUNT = 12


def refresh_listing(session: Session, trip: Trip) -> None:
    """Derives the listing and the search terms from the current state of `trip` and its spots."""
    days = group_spots_by_day(load_spot_rows(session, trip.id, SpotRow), trip.time_zone)
    spots = [spot for day in days for spot in day.spots]
    places = dict.fromkeys((spot.place_name, spot.country_code) for spot in spots)
    place_names = [name for name, _ in places if name]

    listing = session.get(TripListing, trip.id) or TripListing(trip_id=trip.id)
    listing.photos = _choose_photos(session, [spot.id for spot in spots], trip.cover_spot_id)
    listing.start_date = days[0].date if days else None
    listing.end_date = days[-1].date if days else None
    listing.day_count = days[-1].day_index if days else 0
    listing.spot_count = len(spots)
    listing.city_count = len(place_names)
    listing.places = place_names[:MAX_CARD_PLACE_COUNT]
    listing.country_codes = list(dict.fromkeys(code for _, code in places if code))
    is_in_explore = trip.visibility == "public" and trip.unpublished_at is None and bool(spots)
    if is_in_explore and listing.published_at is None:
        listing.published_at = normalize_timestamp(datetime.now(UTC))
    session.add(listing)
    _replace_terms(session, trip, listing, build_trip_terms(places) if is_in_explore else set())


def build_trip_terms(places: Iterable[tuple[str | None, str | None]]) -> set[str]:
    """Returns the terms of each (place name, country code) in `places`, and the empty term.

    The empty term lets the empty query find a trip that has no located spot.
    """
    return {""}.union(*(build_search_terms(name, code) for name, code in places))


def _choose_photos(
    session: Session, spot_ids: list[UUID], cover_spot_id: UUID | None
) -> list[ListingPhoto]:
    """Returns the cover, then the photos at one third and two thirds of the route."""
    if not spot_ids:
        return []
    cover_id = cover_spot_id if cover_spot_id in spot_ids else spot_ids[0]
    other_ids = [spot_id for spot_id in spot_ids if spot_id != cover_id]
    if len(other_ids) > 2:
        other_ids = [other_ids[len(other_ids) // 3], other_ids[len(other_ids) * 2 // 3]]
    chosen_ids = [cover_id, *other_ids]
    spots = session.scalars(select(Spot).where(Spot.id.in_(chosen_ids)))
    return [
        ListingPhoto(media_key=str(spot.displayed_media_key), width=spot.width, height=spot.height)
        for spot in sorted(spots, key=lambda spot: chosen_ids.index(spot.id))
    ]


def _replace_terms(session: Session, trip: Trip, listing: TripListing, terms: set[str]) -> None:
    is_of_trip = TripSearchTerm.trip_id == trip.id
    stored_terms = set(session.scalars(select(TripSearchTerm.term).where(is_of_trip)))
    if stale_terms := stored_terms - terms:
        is_stale = TripSearchTerm.term.in_(stale_terms)
        session.execute(delete(TripSearchTerm).where(is_of_trip, is_stale))
    if new_terms := terms - stored_terms:
        statement = insert(TripSearchTerm).values(
            trip_id=trip.id,
            owner_id=trip.owner_id,
            published_at=listing.published_at,
            save_count=trip.save_count,
        )
        session.execute(statement, [{"term": term} for term in new_terms])
