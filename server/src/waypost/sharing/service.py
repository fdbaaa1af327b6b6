"""Builds the readers' view of a trip. Pages and JSON both take their data from here."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from itertools import groupby, pairwise
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from waypost.geometry import get_distance_km
from waypost.sharing.schemas import SharedDayOutput, SharedSpotOutput, SharedTripOutput
from waypost.trips.days import group_spots_by_day
from waypost.trips.links import build_photo_url, build_share_url
from waypost.trips.models import Spot, Trip
from waypost.trips.reader_positions import get_reader_position
from waypost.trips.spot_rows import SpotRow, load_spot_rows
from waypost.users.models import User
from waypost.users.schemas import AuthorOutput

UNKNOWN_PLACE_NAME = "Unknown place"


@dataclass(slots=True)
class _SharedSpotRow(SpotRow):
    description: str
    lat: float | None
    lon: float | None
    country: str | None
    displayed_media_key: UUID
    width: int
    height: int


def build_shared_trip(session: Session, trip: Trip, owner: User) -> SharedTripOutput:
    spots = load_spot_rows(session, trip.id, _SharedSpotRow)
    days = [
        _build_day(day.day_index, day.date, [_build_spot(spot, trip, owner) for spot in day.spots])
        for day in group_spots_by_day(spots, trip.time_zone)
    ]
    route = [spot for day in days for spot in day.spots]
    chosen_cover = next((spot for spot in route if spot.id == trip.cover_spot_id), None)
    return SharedTripOutput(
        id=trip.id,
        share_slug=trip.share_slug,
        share_url=build_share_url(trip.share_slug),
        title=trip.title,
        summary=trip.summary,
        visibility=trip.visibility,
        time_zone=trip.time_zone,
        author=AuthorOutput.model_validate(owner),
        cover=chosen_cover or (route[0] if route else None),
        start_date=days[0].date if days else None,
        end_date=days[-1].date if days else None,
        save_count=trip.save_count,
        day_count=days[-1].day_index if days else 0,
        spot_count=len(spots),
        city_count=len({(spot.place_name, spot.country) for spot in spots if spot.place_name}),
        countries=list(dict.fromkeys(spot.country for spot in route if spot.country)),
        distance_km=_measure_route_km(route),
        days=days,
    )


def is_photo_displayed(session: Session, trip: Trip, key: UUID) -> bool:
    """Returns whether a spot of `trip` displays `key`. The original behind an edit is not."""
    query = select(exists().where(Spot.trip_id == trip.id, Spot.displayed_media_key == key))
    return session.scalars(query).one()


def _build_day(day_index: int, day_date: date, spots: list[SharedSpotOutput]) -> SharedDayOutput:
    place_names = [
        spot.place_name
        for spot in spots
        if spot.place_name and spot.place_name != UNKNOWN_PLACE_NAME
    ]
    return SharedDayOutput(
        day_index=day_index,
        date=day_date,
        place_names=[place_name for place_name, _ in groupby(place_names)],
        distance_km=_measure_route_km(spots),
        spots=spots,
    )


def _build_spot(spot: _SharedSpotRow, trip: Trip, owner: User) -> SharedSpotOutput:
    lat, lon = get_reader_position(owner, spot.lat, spot.lon) or (None, None)
    return SharedSpotOutput(
        id=spot.id,
        description=spot.description,
        taken_at=spot.taken_at,
        utc_offset_minutes=spot.utc_offset_minutes,
        place_name=spot.place_name or (None if spot.lat is None else UNKNOWN_PLACE_NAME),
        country=spot.country,
        country_code=spot.country_code,
        lat=lat,
        lon=lon,
        media_key=spot.displayed_media_key,
        photo_url=build_photo_url(trip.share_slug, spot.displayed_media_key),
        width=spot.width,
        height=spot.height,
    )


def _measure_route_km(spots: Iterable[SharedSpotOutput]) -> float:
    """Uses reader coordinates only, so that a distance cannot reveal a hidden position."""
    positions = [
        (spot.lat, spot.lon) for spot in spots if spot.lat is not None and spot.lon is not None
    ]
    return round(sum(get_distance_km(*start, *end) for start, end in pairwise(positions)), 1)
