"""Decides who may read a trip."""

from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from waypost.errors import NotFoundError
from waypost.schemas import TEXT_PATTERN
from waypost.trips.models import Trip
from waypost.users.models import User

IS_SHARED = (Trip.visibility != "private") & Trip.unpublished_at.is_(None)
_SHARED_TRIP_BY_SLUG = (
    select(Trip, User).join(User).where(Trip.share_slug == bindparam("share_slug"), IS_SHARED)
)

ShareSlugPath = Annotated[str, Path(alias="shareSlug", pattern=TEXT_PATTERN)]


def get_own_trip(session: Session, owner_id: UUID, trip_id: UUID) -> Trip:
    trip = session.get(Trip, trip_id)
    if trip is None or trip.owner_id != owner_id:
        raise NotFoundError("trip")
    return trip


def get_shared_trip(session: Session, share_slug: str) -> tuple[Trip, User]:
    """Returns the trip that readers may open at `share_slug`, and its owner."""
    row = session.execute(_SHARED_TRIP_BY_SLUG, {"share_slug": share_slug}).first()
    if row is None:
        raise NotFoundError("trip")
    trip, owner = row
    return trip, owner
