"""Loads chosen columns of a trip's spots, which is much faster than loading Spot entities."""

from dataclasses import dataclass, fields
from datetime import date, datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from waypost.trips.models import Spot


@dataclass(slots=True)
class SpotRow:
    """The order and the place of a spot. A subclass adds further attributes of Spot by name."""

    id: UUID
    taken_at: datetime
    utc_offset_minutes: int | None
    manual_order: bool
    order_in_day: int
    order_date: date | None
    place_name: str | None
    country_code: str | None


RowT = TypeVar("RowT", bound=SpotRow)


def load_spot_rows(session: Session, trip_id: UUID, row_class: type[RowT]) -> list[RowT]:
    columns = [getattr(Spot, field.name) for field in fields(row_class)]
    rows = session.execute(select(*columns).where(Spot.trip_id == trip_id))
    return [row_class(*row) for row in rows]
