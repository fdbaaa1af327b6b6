"""Decides which coordinates of a spot its readers get."""

from waypost.geometry import get_distance_km
from waypost.users.models import User

HOME_AREA_RADIUS_KM = 1.5
READER_COORDINATE_DECIMALS = 3


def get_reader_position(
    owner: User, lat: float | None, lon: float | None
) -> tuple[float, float] | None:
    """Returns the rounded (lat, lon), or None without a position or in the home area of `owner`."""
    if lat is None or lon is None or _is_in_home_area(owner, lat, lon):
        return None
    return round(lat, READER_COORDINATE_DECIMALS), round(lon, READER_COORDINATE_DECIMALS)


def _is_in_home_area(owner: User, lat: float, lon: float) -> bool:
    if owner.home_lat is None or owner.home_lon is None:
        return False
    return get_distance_km(owner.home_lat, owner.home_lon, lat, lon) <= HOME_AREA_RADIUS_KM
