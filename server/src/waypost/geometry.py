import math

EARTH_RADIUS_KM = 6371.0088


def get_distance_km(lat_a: float, lon_a: float, lat_b: float, lon_b: float) -> float:
    """Returns the great-circle distance between two positions in degrees."""
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lon_b - lon_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))
