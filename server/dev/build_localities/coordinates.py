"""Rejects implausible coordinates and replaces missing ones with medians."""

from collections import defaultdict
from statistics import median

from dev.build_localities.offices import Office
from scrapline.localities.distance import Point, compute_distance_km

ACCEPTED_GEO_QUALITIES = {"original", "swapped"}
MAX_PIN_CODES_PER_POINT = 2
MIN_OUTLIER_DISTANCE_KM = 25
OUTLIER_DISTANCE_FACTOR = 4

OfficePoints = dict[Office, Point]


def compute_median_point(points: list[Point]) -> Point:
    return Point(median(point.lat for point in points), median(point.lng for point in points))


def group_by_region(office_points: OfficePoints) -> dict[tuple[str, str], list[Point]]:
    points_by_region = defaultdict(list)
    for office, point in office_points.items():
        points_by_region[office.region].append(point)
    return points_by_region


def reject_shared_points(office_points: OfficePoints) -> OfficePoints:
    pin_codes_by_point = defaultdict(set)
    for office, point in office_points.items():
        pin_codes_by_point[point].add(office.pin_code)
    return {
        office: point
        for office, point in office_points.items()
        if len(pin_codes_by_point[point]) <= MAX_PIN_CODES_PER_POINT
    }


def select_inliers(points: list[Point]) -> set[Point]:
    center = compute_median_point(points)
    median_distance_km = median(compute_distance_km(center, point) for point in points)
    max_distance_km = max(MIN_OUTLIER_DISTANCE_KM, OUTLIER_DISTANCE_FACTOR * median_distance_km)
    return {point for point in points if compute_distance_km(center, point) <= max_distance_km}


def reject_outliers(office_points: OfficePoints) -> OfficePoints:
    inliers = {region: select_inliers(points) for region, points in group_by_region(office_points).items()}
    return {office: point for office, point in office_points.items() if point in inliers[office.region]}


def locate_offices(offices: list[Office]) -> OfficePoints:
    """Omit an office only when neither its PIN code nor its district has an accepted point."""
    source_points = {
        office: office.point
        for office in offices
        if office.point and office.geo_quality in ACCEPTED_GEO_QUALITIES
    }
    office_points = reject_outliers(reject_shared_points(source_points))
    points_by_region = group_by_region(office_points)
    points_by_pin_code = defaultdict(list)
    for office, point in office_points.items():
        points_by_pin_code[office.pin_code].append(point)

    for office in offices:
        neighbor_points = points_by_pin_code.get(office.pin_code) or points_by_region.get(office.region)
        if office not in office_points and neighbor_points:
            office_points[office] = compute_median_point(neighbor_points)
    return office_points
