"""Decides who may read a trip."""

from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import select
from sqlalchemy.orm import Session

from waypost.errors import NotFoundError
from waypost.schemas import TEXT_PATTERN
from waypost.trips.models import Trip
from waypost.users.models import User

IS_SHARED = (Trip.visibility != "private") & Trip.unpublished_at.is_(None)

ShareSlugPath = Annotated[str, Path(alias="shareSlug", pattern=TEXT_PATTERN)]


def get_own_trip(session: Session, owner_id: UUID, trip_id: UUID) -> Trip:
    trip = session.get(Trip, trip_id)
    if trip is None or trip.owner_id != owner_id:
        raise NotFoundError("trip")
    return trip


def get_shared_trip(session: Session, share_slug: str) -> tuple[Trip, User]:
    """Returns the trip that readers may open at `share_slug`, and its owner."""
    query = select(Trip, User).join(User).where(Trip.share_slug == share_slug, IS_SHARED)
    row = session.execute(query).first()
    if row is None:
        raise NotFoundError("trip")
    trip, owner = row
    return trip, owner
