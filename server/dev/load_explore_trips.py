"""Bulk-loads public trips into the migrated database of DATABASE_URL, to benchmark Explore.

The trips have listings and search terms, but no spots, photos or rows for their saves.
"""

import argparse
import os
from collections import defaultdict
from datetime import UTC, datetime, timedelta
from functools import cache
from itertools import accumulate
from random import Random
from typing import Any
from uuid import UUID

import psycopg
from psycopg import sql
from psycopg.types.json import Jsonb

from waypost.explore.listing_updates import build_trip_terms
from waypost.geocoding.place_index import Place, load_place_indexes
from waypost.geometry import EARTH_RADIUS_KM

TRIPS_PER_USER = 10
MAX_CITIES_PER_TRIP = 6
MIN_CITY_POPULATION = 15_000
MAX_SAVE_COUNT = 10_000
PUBLICATION_START = datetime(2022, 1, 1, tzinfo=UTC)
PUBLICATION_PERIOD_SECONDS = 3 * 365 * 24 * 3600

Row = dict[str, Any]


def load_explore_trips(database_url: str, trip_count: int, seed: int) -> None:
    """Adds `trip_count` trips. A second call for the same database needs another `seed`."""
    rows_by_table = _generate_rows(Random(seed), trip_count)
    with psycopg.connect(database_url, autocommit=True) as connection:
        with connection.transaction():
            for table_name, rows in rows_by_table.items():
                _copy_rows(connection, table_name, rows)
        # Builds the statistics and visibility maps that autovacuum maintains in production.
        for table_name in rows_by_table:
            connection.execute(sql.SQL("VACUUM ANALYZE {}").format(sql.Identifier(table_name)))


def _copy_rows(connection: psycopg.Connection, table_name: str, rows: list[Row]) -> None:
    columns = sql.SQL(", ").join(map(sql.Identifier, rows[0]))
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(sql.Identifier(table_name), columns)
    with connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(list(row.values()))


def _generate_rows(random: Random, trip_count: int) -> dict[str, list[Row]]:
    rows_by_table: dict[str, list[Row]] = defaultdict(list)
    for index in range(trip_count):
        if index % TRIPS_PER_USER == 0:
            rows_by_table["users"].append(_generate_user(random))
        owner_id = rows_by_table["users"][-1]["id"]
        cities = _choose_cities(random)
        trip = _generate_trip(random, owner_id, index % TRIPS_PER_USER + 1, cities[0])
        listing = _generate_listing(random, trip["id"], cities)
        rows_by_table["trips"].append(trip)
        rows_by_table["trip_listings"].append(listing)
        rows_by_table["trip_search_terms"] += [
            {
                "trip_id": trip["id"],
                "term": term,
                "owner_id": owner_id,
                "published_at": listing["published_at"],
                "save_count": trip["save_count"],
            }
            for term in build_trip_terms((city.name, city.country_code) for city in cities)
        ]
    return rows_by_table


def _generate_user(random: Random) -> Row:
    user_id = _generate_id(random)
    return {
        "id": user_id,
        "display_name": f"Traveller {user_id.hex[:4]}",
        "handle": f"traveller-{user_id.hex[:12]}",
        "auth_provider": "email",
        "revision": TRIPS_PER_USER,
    }


def _generate_trip(random: Random, owner_id: UUID, revision: int, first_city: Place) -> Row:
    return {
        "id": _generate_id(random),
        "owner_id": owner_id,
        "revision": revision,
        "updated_at_by_group": Jsonb({}),
        "title": f"Around {first_city.name}",
        "visibility": "public",
        "time_zone": "UTC",
        "share_slug": random.randbytes(12).hex(),
        "save_count": min(int(random.paretovariate(1.2)) - 1, MAX_SAVE_COUNT),
    }


def _generate_listing(random: Random, trip_id: UUID, cities: list[Place]) -> Row:
    offset = timedelta(seconds=random.randrange(PUBLICATION_PERIOD_SECONDS))
    published_at = PUBLICATION_START + offset
    day_count = random.randint(1, 21)
    photos = [
        {"media_key": str(_generate_id(random)), "width": 2048, "height": 1536} for _ in range(3)
    ]
    return {
        "trip_id": trip_id,
        "start_date": published_at.date() - timedelta(days=day_count - 1),
        "end_date": published_at.date(),
        "day_count": day_count,
        "spot_count": random.randint(MAX_CITIES_PER_TRIP, 200),
        "city_count": len(cities),
        "places": [city.name for city in cities],
        "country_codes": list(dict.fromkeys(city.country_code for city in cities)),
        "photos": Jsonb(photos),
        "published_at": published_at,
    }


def _choose_cities(random: Random) -> list[Place]:
    """Draws cities by population, so that a query matches from none to most of the trips."""
    cities, cumulative_populations = _load_cities()
    city_count = random.randint(1, MAX_CITIES_PER_TRIP)
    chosen = random.choices(cities, cum_weights=cumulative_populations, k=city_count)
    return list(dict.fromkeys(chosen))


@cache
def _load_cities() -> tuple[list[Place], list[int]]:
    cities = [
        place
        for index in load_place_indexes().values()
        for place in index.find_within_radius(0, 0, radius_km=2 * EARTH_RADIUS_KM)
        if place.population >= MIN_CITY_POPULATION
    ]
    return cities, list(accumulate(city.population for city in cities))


def _generate_id(random: Random) -> UUID:
    return UUID(bytes=random.randbytes(16), version=4)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--count", type=int, required=True, help="the number of trips to add")
    parser.add_argument("--seed", type=int, default=1, help="must differ per run on one database")
    arguments = parser.parse_args()
    if not os.environ.get("DATABASE_URL"):
        parser.error("DATABASE_URL must name the database to load")
    load_explore_trips(os.environ["DATABASE_URL"], arguments.count, arguments.seed)
