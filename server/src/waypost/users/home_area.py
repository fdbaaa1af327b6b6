"""Stores a shifted centre in place of the home, which the hidden area's edge would reveal."""

import math
import random

from waypost.geometry import EARTH_RADIUS_KM, get_distance_km
from waypost.hashing import hash_with_secret_key
from waypost.schemas import Position
from waypost.users.models import User

MAX_HOME_SHIFT_KM = 0.5


def set_home_area(user: User, home: Position | None) -> None:
    if home is None:
        user.home_lat = user.home_lon = None
    elif not _is_near_stored_centre(user, home):
        # Independent shifts would average to the home. This secret seed repeats the shift if the
        # user removes the home area and sets it again, also from a slightly different GPS fix.
        seed = hash_with_secret_key(f"home:{user.id}:{home.lat:.2f}:{home.lon:.2f}")
        generator = random.Random(seed)
        # The square root makes the distribution uniform over the disc.
        distance_km = MAX_HOME_SHIFT_KM * math.sqrt(generator.random())
        bearing_radians = generator.uniform(0, math.tau)
        user.home_lat, user.home_lon = _shift_position(home, distance_km, bearing_radians)


def _is_near_stored_centre(user: User, home: Position) -> bool:
    if user.home_lat is None or user.home_lon is None:
        return False
    return get_distance_km(user.home_lat, user.home_lon, home.lat, home.lon) <= MAX_HOME_SHIFT_KM


def _shift_position(
    start: Position, distance_km: float, bearing_radians: float
) -> tuple[float, float]:
    """Returns the latitude and longitude at the end of a great-circle arc from `start`."""
    arc = distance_km / EARTH_RADIUS_KM
    start_lat = math.radians(start.lat)
    north = math.sin(arc) * math.cos(bearing_radians)
    east = math.sin(arc) * math.sin(bearing_radians)
    polar = math.sin(start_lat) * math.cos(arc) + math.cos(start_lat) * north
    equatorial = math.cos(start_lat) * math.cos(arc) - math.sin(start_lat) * north
    lat = math.degrees(math.atan2(polar, math.hypot(equatorial, east)))
    lon = start.lon + math.degrees(math.atan2(east, equatorial))
    return lat, math.remainder(lon, 360)
