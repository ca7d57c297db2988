from dataclasses import replace

import pytest

from dev.build_localities.coordinates import locate_offices
from dev.build_localities.names import format_name
from dev.build_localities.offices import Office, fill_districts
from dev.build_localities.output import build_rows
from scrapline.localities.distance import Point

CENTER = Point(18.5, 73.8)
NEARBY_POINT = Point(18.6, 73.8)


def build_office(**overrides):
    return replace(Office("Aundh S.O", "411007", "PUNE", "MAHARASHTRA", CENTER, "original"), **overrides)


def build_neighbors(spacing_degrees=0.01):
    return [
        build_office(pin_code="411001", point=Point(CENTER.lat + offset * spacing_degrees, CENTER.lng))
        for offset in range(-2, 3)
    ]


@pytest.mark.parametrize(
    ("geo_quality", "expected_point"),
    [("original", NEARBY_POINT), ("swapped", NEARBY_POINT), ("suspect", CENTER)],
)
def test_only_original_and_swapped_points_are_kept(geo_quality, expected_point):
    office = build_office(point=NEARBY_POINT, geo_quality=geo_quality)

    assert locate_offices([office, *build_neighbors()])[office] == expected_point


@pytest.mark.parametrize(("pin_code_count", "expected_point"), [(2, NEARBY_POINT), (3, CENTER)])
def test_point_shared_by_three_pin_codes_is_rejected(pin_code_count, expected_point):
    offices = [build_office(pin_code=f"41110{index}", point=NEARBY_POINT) for index in range(pin_code_count)]

    assert locate_offices(offices + build_neighbors())[offices[0]] == expected_point


def test_point_over_25_km_from_a_small_district_is_rejected():
    office = build_office(point=Point(18.75, 73.8))

    assert locate_offices([office, *build_neighbors()])[office] == CENTER


def test_outlier_distance_grows_with_the_district():
    office = build_office(point=Point(19.2, 73.8))

    assert locate_offices([office, *build_neighbors(spacing_degrees=0.2)])[office] == office.point


def test_missing_point_prefers_the_pin_code_median():
    office = build_office(point=None)

    office_points = locate_offices([office, build_office(point=NEARBY_POINT), *build_neighbors()])

    assert office_points[office] == NEARBY_POINT


def test_office_without_any_fallback_point_is_omitted():
    assert locate_offices([build_office(point=None)]) == {}


def test_missing_district_comes_from_the_pin_code():
    assert fill_districts([build_office(district=""), build_office()])[0].district == "PUNE"


@pytest.mark.parametrize(
    ("office_name", "expected_name"),
    [
        ("Saket SO South Delhi", "Saket"),
        ("Lajpat Nagar South Delhi SO", "Lajpat Nagar"),
        ("Khanapur S.O (Sangli)", "Khanapur"),
        ("SOMNAPUR B.O.", "Somnapur"),
        ("Jaipur G.P.O.", "Jaipur"),
        ("Heerapura (Beerpur)B.O", "Heerapura (Beerpur)"),
        ("Abhiya BazarBO", "Abhiya Bazar"),
        ("Rohini sec11 SO", "Rohini Sector 11"),
        ("Dakshinpuri PhaseI SO", "Dakshinpuri Phase I"),
        ("IGI Airport SO", "IGI Airport"),
        ("Baroda House SO", "Baroda House"),
    ],
)
def test_name_has_proper_case_and_no_office_suffix(office_name, expected_name):
    assert format_name(build_office(name=office_name)) == expected_name


def test_delhi_district_is_labelled_delhi():
    rows = build_rows([build_office(name="Saket SO", pin_code="110017", district="SOUTH", state="DELHI")])

    assert [row.label for row in rows] == ["Saket, Delhi 110017"]


def test_offices_with_one_name_and_pin_code_are_merged():
    assert len(build_rows([build_office(name="Aundh S.O"), build_office(name="AUNDH BO")])) == 1


def test_delivery_center_is_omitted():
    assert build_rows([build_office(name="NDC Aundh")]) == []
