from datetime import UTC, datetime
from pathlib import PurePosixPath
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from waypost.explore.listing_updates import refresh_listing
from waypost.trips.models import Trip
from waypost.users.locking import lock_user


def find_trip(session: Session, reference: str) -> Trip | None:
    """Returns the trip whose id, share slug or share URL is `reference`."""
    identifier = PurePosixPath(urlsplit(reference.strip()).path).name
    try:
        trip_id = UUID(identifier)
    except ValueError:
        return session.scalar(select(Trip).where(Trip.share_slug == identifier))
    return session.get(Trip, trip_id)


def set_unpublished(session: Session, trip: Trip, is_unpublished: bool) -> None:
    """Closes `trip` to readers whatever its visibility, or lets its visibility apply again."""
    owner = lock_user(session, trip.owner_id)
    session.refresh(trip)
    trip.unpublished_at = (trip.unpublished_at or datetime.now(UTC)) if is_unpublished else None
    trip.revision = owner.increment_revision()
    refresh_listing(session, trip)
