import json
from dataclasses import dataclass
from datetime import date
from functools import cache

from waypost.explore.schemas import TripCard
from waypost.portfolio.assets import get_asset_path


@dataclass(frozen=True)
class VisitedCountry:
    code: str
    name: str
    first_trip_date: date | None
    # SVG path data in the coordinates of world.svg; empty if Natural Earth lacks the country.
    outline: str


def list_visited_countries(trips: list[TripCard]) -> list[VisitedCountry]:
    """Returns each country of `trips` once, in the order of the first visit."""
    countries_by_code: dict[str, VisitedCountry] = {}
    for trip in sorted(trips, key=lambda trip: trip.start_date or date.max):
        for country in trip.countries:
            outline = _load_outlines().get(country.code, "")
            visited = VisitedCountry(country.code, country.name, trip.start_date, outline)
            countries_by_code.setdefault(country.code, visited)
    return list(countries_by_code.values())


@cache
def _load_outlines() -> dict[str, str]:
    outlines: dict[str, str] = json.loads(get_asset_path("country-outlines.json").read_bytes())
    return outlines
