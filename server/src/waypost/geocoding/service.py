"""Reverse geocoding. docs/geocoding.md describes the method and its accuracy."""

import math

from tzfpy import get_tz

from waypost.geocoding.countries import get_country_name, load_country_codes_by_time_zone
from waypost.geocoding.place_index import Place, load_place_indexes
from waypost.geocoding.schemas import GeocodeOutput
from waypost.geometry import get_distance_km

CITY_SEARCH_RADIUS_KM = 50
REGION_SEARCH_RADIUS_KM = 300
MIN_CANDIDATE_RADIUS_KM = 12
MIN_POPULATION = 1000
URBAN_RADIUS_COEFFICIENT_KM = 0.012
# From this population, the urban radius exceeds MIN_CANDIDATE_RADIUS_KM.
LARGE_CITY_POPULATION = (MIN_CANDIDATE_RADIUS_KM / URBAN_RADIUS_COEFFICIENT_KM) ** 2
POPULATION_EXPONENT = 0.75
REGION_CONFLICT_PENALTY = 2
PARENT_CITY_POPULATION_RATIO = 3


def preload_place_data() -> None:
    """Geocodes one position on land, so that no request waits for the data to load."""
    geocode_position(51.5, 0)


def geocode_position(lat: float, lon: float) -> GeocodeOutput:
    time_zone = get_tz(lon, lat) or "UTC"
    country_codes = load_country_codes_by_time_zone().get(time_zone)
    if country_codes is None:
        return GeocodeOutput(time_zone=time_zone)
    nearest = _find_nearest_place(lat, lon, country_codes)
    city = _choose_city(lat, lon, nearest) if nearest else None
    region = city or nearest
    country_code = region.country_code if region else country_codes[0]
    return GeocodeOutput(
        city=city.name if city else None,
        county=region.county if region else None,
        state=region.state if region else None,
        country=get_country_name(country_code),
        country_code=country_code,
        time_zone=time_zone,
    )


def _find_nearest_place(lat: float, lon: float, country_codes: list[str]) -> Place | None:
    indexes = load_place_indexes()
    places = [
        indexes[code].find_nearest(lat, lon, REGION_SEARCH_RADIUS_KM)
        for code in country_codes
        if code in indexes
    ]
    return min(
        filter(None, places),
        key=lambda place: get_distance_km(lat, lon, place.lat, place.lon),
        default=None,
    )


def _choose_city(lat: float, lon: float, nearest: Place) -> Place | None:
    """Returns the best place by distance and population, or the city it is a district of."""
    distances_km = _find_candidates(lat, lon, nearest.country_code)
    if not distances_km:
        return None

    def get_cost(place: Place) -> float:
        penalty = REGION_CONFLICT_PENALTY if _has_region_conflict(place, nearest) else 1
        weight = math.pow(max(place.population, MIN_POPULATION), POPULATION_EXPONENT)
        return penalty * distances_km[place] / weight

    best = min(distances_km, key=get_cost)
    parent_cities = [
        place
        for place, distance_km in distances_km.items()
        if place.population >= PARENT_CITY_POPULATION_RATIO * best.population
        and distance_km <= _get_urban_radius_km(place)
        and not _has_region_conflict(place, nearest)
    ]
    return max(parent_cities, key=lambda place: place.population, default=best)


def _find_candidates(lat: float, lon: float, country_code: str) -> dict[Place, float]:
    """Returns the distance in kilometres to each place that is near enough for its size."""
    index = load_place_indexes()[country_code]
    distances_km = index.find_within_radius(lat, lon, MIN_CANDIDATE_RADIUS_KM)
    large_cities = index.find_within_radius(lat, lon, CITY_SEARCH_RADIUS_KM, LARGE_CITY_POPULATION)
    for city, distance_km in large_cities.items():
        if distance_km <= _get_urban_radius_km(city):
            distances_km[city] = distance_km
    return distances_km


def _get_urban_radius_km(place: Place) -> float:
    return URBAN_RADIUS_COEFFICIENT_KM * math.sqrt(place.population)


def _has_region_conflict(place: Place, other: Place) -> bool:
    has_other_state = place.state and other.state and place.state != other.state
    has_other_county = place.county and other.county and place.county != other.county
    return bool(has_other_state or has_other_county)
