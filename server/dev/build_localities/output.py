import csv
import gzip
from io import StringIO
from typing import NamedTuple

from dev.build_localities.coordinates import locate_offices
from dev.build_localities.names import format_district, format_name, is_delivery_center
from dev.build_localities.offices import Office, fill_districts
from scrapline.localities.districts import DISTRICT_ALIASES
from scrapline.localities.terms import build_key

# About 11 m.
COORDINATE_DECIMAL_PLACES = 4


class LocalityRow(NamedTuple):
    """The columns of the localities table that follow `id`, in the table's order."""

    label: str
    lat: float
    lng: float
    pin_code: str
    name_key: str
    district_key: str
    search_key: str


def build_rows(offices: list[Office]) -> list[LocalityRow]:
    """Return one row per name and PIN code, sorted by name so that a prefix search reads adjacent pages."""
    rows: dict[tuple[str, str], LocalityRow] = {}
    for office, point in locate_offices(fill_districts(offices)).items():
        name, district = format_name(office), format_district(office)
        name_key, district_key = build_key(name), build_key(district)
        row = LocalityRow(
            label=f"{name}, {district} {office.pin_code}",
            lat=round(point.lat, COORDINATE_DECIMAL_PLACES),
            lng=round(point.lng, COORDINATE_DECIMAL_PLACES),
            pin_code=office.pin_code,
            name_key=name_key,
            district_key=district_key,
            search_key=name_key + district_key + build_key(DISTRICT_ALIASES.get(district, "")),
        )
        if name_key and not is_delivery_center(office):
            rows.setdefault((name_key, office.pin_code), row)
    return [rows[key] for key in sorted(rows)]


def serialize_rows(rows: list[LocalityRow]) -> bytes:
    buffer = StringIO()
    writer = csv.writer(buffer, lineterminator="\n")
    writer.writerow(("id", *LocalityRow._fields))
    writer.writerows((locality_id, *row) for locality_id, row in enumerate(rows, start=1))
    # mtime=0 keeps the output reproducible.
    return gzip.compress(buffer.getvalue().encode(), mtime=0)
