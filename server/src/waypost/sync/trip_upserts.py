from uuid import UUID

from sqlalchemy.orm import Session

from waypost.errors import ApiError, NotFoundError
from waypost.explore.listing_updates import refresh_listing
from waypost.sync.deletions import reject_deleted_trip
from waypost.sync.merging import MAX_CLOCK_SKEW, apply_groups, find_winning_groups, has_clock_skew
from waypost.trips.models import Trip
from waypost.trips.schemas import TripInput
from waypost.users.models import User


def upsert_trip(session: Session, owner: User, trip_id: UUID, incoming: TripInput) -> Trip:
    """Merges `incoming` into the trip of the locked `owner`, and returns the merged trip."""
    reject_deleted_trip(session, owner, trip_id)
    stored = session.get(Trip, trip_id)
    if stored is not None and stored.owner_id != owner.id:
        raise NotFoundError("trip")
    if has_clock_skew(incoming):
        message = f"updatedAtByGroup is over {MAX_CLOCK_SKEW.seconds} s ahead of the server's clock"
        raise ApiError(422, "clock_skew", message)
    trip = stored or Trip(id=trip_id, owner_id=owner.id)
    if winning_groups := find_winning_groups(stored, incoming):
        apply_groups(trip, incoming, winning_groups)
        trip.revision = owner.increment_revision()
        session.add(trip)
        session.flush()
    # A listing depends on every group but details.
    if winning_groups.keys() - {"details"}:
        refresh_listing(session, trip)
    return trip
