from datetime import date, datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waypost.database import Base
from waypost.trips.models import TripForeignKey
from waypost.users.models import UserForeignKey


class ListingPhoto(TypedDict):
    media_key: str
    width: int
    height: int


class TripListing(Base):
    """What a trip card shows of the trip's spots. `refresh_listing` keeps it current.

    It holds no coordinates or distance, so a change of the home area cannot make it stale.
    """

    __tablename__ = "trip_listings"

    trip_id: Mapped[TripForeignKey] = mapped_column(primary_key=True)
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    day_count: Mapped[int]
    spot_count: Mapped[int]
    city_count: Mapped[int]
    places: Mapped[list[str]] = mapped_column(ARRAY(Text))
    country_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    photos: Mapped[list[ListingPhoto]] = mapped_column(JSONB)
    # The first appearance in Explore. Never reset, so that toggling visibility gains no rank.
    published_at: Mapped[datetime | None]
    last_unsaved_at: Mapped[datetime | None] = mapped_column(index=True)


class TripSearchTerm(Base):
    """One searchable phrase of a trip that is in Explore; other trips have no rows.

    The owner and the sort keys are copied here so that a page takes one index-only scan: of the
    term index for a rare prefix, and of the index in sort order for a frequent one.
    """

    __tablename__ = "trip_search_terms"
    __table_args__ = (
        Index(
            None, "term", postgresql_include=["save_count", "published_at", "trip_id", "owner_id"]
        ),
        Index(None, "published_at", "trip_id", "term", postgresql_include=["owner_id"]),
        Index(
            None, "save_count", "published_at", "trip_id", "term", postgresql_include=["owner_id"]
        ),
    )

    trip_id: Mapped[TripForeignKey] = mapped_column(primary_key=True)
    # In the C collation, the terms that share a prefix are one contiguous range.
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    owner_id: Mapped[UUID]
    published_at: Mapped[datetime]
    save_count: Mapped[int]


class SavedTrip(Base):
    __tablename__ = "saved_trips"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    trip_id: Mapped[TripForeignKey] = mapped_column(primary_key=True, index=True)
    saved_at: Mapped[datetime]
