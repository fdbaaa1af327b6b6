"""Groups spots into days. The app has the same derivation; both test day_grouping_cases.json."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta, timezone
from typing import Generic, Protocol, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo


class OrderedSpot(Protocol):
    """The fields that decide the day and the order of a spot."""

    @property
    def id(self) -> UUID: ...
    @property
    def taken_at(self) -> datetime: ...
    @property
    def utc_offset_minutes(self) -> int | None: ...
    @property
    def manual_order(self) -> bool: ...
    @property
    def order_in_day(self) -> int: ...
    @property
    def order_date(self) -> date | None: ...


SpotT = TypeVar("SpotT", bound=OrderedSpot)


@dataclass(frozen=True)
class Day(Generic[SpotT]):
    day_index: int
    date: date
    spots: list[SpotT]


def get_local_time(spot: OrderedSpot, trip_zone: ZoneInfo) -> datetime:
    """Returns the instant of `spot` at its own offset; a floating time is read in `trip_zone`."""
    if spot.utc_offset_minutes is None:
        return spot.taken_at.astimezone(UTC).replace(tzinfo=trip_zone)
    return spot.taken_at.astimezone(timezone(timedelta(minutes=spot.utc_offset_minutes)))


def _get_instant(spot: OrderedSpot, trip_zone: ZoneInfo) -> datetime:
    """Like `get_local_time`, without the cost of a conversion to the offset of `spot`."""
    return get_local_time(spot, trip_zone) if spot.utc_offset_minutes is None else spot.taken_at


def group_spots_by_day(spots: Iterable[SpotT], time_zone: str) -> list[Day[SpotT]]:
    trip_zone = ZoneInfo(time_zone)
    spots_by_date = defaultdict(list)
    for spot in spots:
        spots_by_date[_get_instant(spot, trip_zone).astimezone(trip_zone).date()].append(spot)
    dates = sorted(spots_by_date)
    return [
        Day(
            day_index=(day_date - dates[0]).days + 1,
            date=day_date,
            spots=_sort_spots(spots_by_date[day_date], day_date, trip_zone),
        )
        for day_date in dates
    ]


def _sort_spots(spots: list[SpotT], day_date: date, trip_zone: ZoneInfo) -> list[SpotT]:
    def get_sort_key(spot: SpotT) -> tuple[float, float, UUID]:
        is_manual = spot.manual_order and spot.order_date == day_date
        manual_rank = spot.order_in_day if is_manual else float("inf")
        return manual_rank, _get_instant(spot, trip_zone).timestamp(), spot.id

    return sorted(spots, key=get_sort_key)
