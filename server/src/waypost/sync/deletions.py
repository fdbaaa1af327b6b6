from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from waypost.errors import ApiError, NotFoundError
from waypost.explore.listing_updates import refresh_listing
from waypost.sync.models import RecordType, Tombstone
from waypost.trips.models import Spot, Trip
from waypost.users.models import User


def find_deleted_ids(
    session: Session, owner: User, record_type: RecordType, ids: Iterable[UUID]
) -> set[UUID]:
    query = select(Tombstone.id).filter_by(owner_id=owner.id, record_type=record_type)
    return set(session.scalars(query.where(Tombstone.id.in_(ids))))


def reject_deleted_trip(session: Session, owner: User, trip_id: UUID) -> None:
    if find_deleted_ids(session, owner, "trip", [trip_id]):
        raise ApiError(410, "trip_deleted", f"trip {trip_id} has been deleted")


def delete_trip(session: Session, owner: User, trip_id: UUID) -> None:
    """Replaces the trip and its spots with tombstones. An unknown `trip_id` gets one too."""
    trip = session.get(Trip, trip_id)
    if trip is not None:
        if trip.owner_id != owner.id:
            raise NotFoundError("trip")
        spot_ids = set(session.scalars(select(Spot.id).where(Spot.trip_id == trip_id)))
        _add_tombstones(session, owner, "spot", spot_ids)
        session.delete(trip)
    _add_tombstones(session, owner, "trip", {trip_id})


def delete_spot(session: Session, owner: User, spot_id: UUID) -> None:
    """Replaces the spot with a tombstone. An unknown `spot_id` gets one too."""
    spot = session.get(Spot, spot_id)
    if spot is not None:
        if spot.owner_id != owner.id:
            raise NotFoundError("spot")
        session.delete(spot)
        refresh_listing(session, session.get_one(Trip, spot.trip_id))
    _add_tombstones(session, owner, "spot", {spot_id})


def _add_tombstones(session: Session, owner: User, record_type: RecordType, ids: set[UUID]) -> None:
    session.add_all(
        Tombstone(
            owner_id=owner.id,
            record_type=record_type,
            id=record_id,
            revision=owner.increment_revision(),
        )
        for record_id in ids - find_deleted_ids(session, owner, record_type, ids)
    )
