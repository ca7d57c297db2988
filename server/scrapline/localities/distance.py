import math
from typing import NamedTuple

KM_PER_DEGREE = 111.2
NEARBY_DISTANCE_KM = 100


class Point(NamedTuple):
    lat: float
    lng: float


def compute_longitude_scale(origin: Point) -> float:
    return math.cos(math.radians(origin.lat))


def compute_distance_km(origin: Point, point: Point) -> float:
    """Return the distance in an equirectangular projection, which is accurate near `origin`."""
    longitude_offset = (point.lng - origin.lng) * compute_longitude_scale(origin)
    return KM_PER_DEGREE * math.hypot(point.lat - origin.lat, longitude_offset)
